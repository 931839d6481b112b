import { matching } from '@expat/contract/matching';
import { beforeEach, expect, test } from 'vitest';
import { getStackIds, hideAllMembers, sendLike } from '../../support/matching.ts';
import { createTestReview } from '../../support/reviews.ts';
import { useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
let viewer;

beforeEach(async () => {
  await hideAllMembers(world);
  viewer = await world.member({
    interests: ['coffee', 'hiking', 'film'],
    tastes: ['sichuan', 'thai'],
    countriesVisited: ['JP'],
    languagesSpoken: ['en'],
    languagesLearning: ['zh'],
  });
});

const createCandidate = (columns) => world.member({ interests: ['tea', 'yoga', 'tech'], ...columns });
const getDateBefore = (dayCount) => new Date(world.clock.now() - dayCount * 86_400_000);

async function saveVenue(member, venue) {
  await world.sql`insert into saved_venues (member_id, venue_id, created_at) values (${member.id}, ${venue.id}, now())`;
}

async function getTopReasons() {
  const { cards } = await viewer.call(matching.getStack, {});
  return cards[0].reasons;
}

test.each([
  { interests: ['coffee', 'yoga', 'tech'] },
  { tastes: ['thai'] },
  { countriesVisited: ['JP'] },
  { languagesSpoken: ['zh'] },
  { languagesSpoken: ['en'] },
  { languagesLearning: ['en'] },
])('a member with %o ranks above one with nothing in common', async (columns) => {
  const similar = await createCandidate({ ...columns, lastActiveAt: getDateBefore(0.5) });
  const dissimilar = await createCandidate();

  expect(await getStackIds(viewer)).toEqual([similar.id, dissimilar.id]);
});

test('recent activity outweighs one shared country', async () => {
  const inactive = await createCandidate({ countriesVisited: ['JP'], lastActiveAt: getDateBefore(40) });
  const active = await createCandidate();

  expect(await getStackIds(viewer)).toEqual([active.id, inactive.id]);
});

test('a card has its three strongest reasons, with only the shared items', async () => {
  await createCandidate({
    interests: ['coffee', 'tea', 'film'],
    tastes: ['sichuan', 'pizza'],
    countriesVisited: ['JP'],
    languagesSpoken: ['zh'],
  });

  expect(await getTopReasons()).toEqual([
    { kind: 'interests', items: ['coffee', 'film'] },
    { kind: 'speaksWhatYouLearn', items: ['zh'] },
    { kind: 'tastes', items: ['sichuan'] },
  ]);
});

test('a venue that both saved raises the rank and is a reason', async () => {
  const [candidate, venue] = [await createCandidate(), await createTestVenue(world)];
  await createCandidate({ tastes: ['thai'] });
  await saveVenue(viewer, venue);
  await saveVenue(candidate, venue);

  expect(await getTopReasons()).toMatchObject([{ kind: 'savedVenues', items: [{ id: venue.id }] }]);
});

test('a venue that both rated 4 or more is a reason', async () => {
  const [candidate, venue] = [await createCandidate(), await createTestVenue(world)];
  await createTestReview(viewer, venue, { rating: 4 });
  await createTestReview(candidate, venue, { rating: 5 });

  expect(await getTopReasons()).toMatchObject([{ kind: 'ratedVenues', items: [{ id: venue.id }] }]);
});

test('a save that only one of them made is not revealed', async () => {
  const [candidate, venue] = [await createCandidate(), await createTestVenue(world)];
  await saveVenue(candidate, venue);
  await createTestReview(viewer, venue, { rating: 5 });

  expect(await getTopReasons()).toEqual([]);
});

test('a closed venue, or one that either rated 2 or less, is not a reason', async () => {
  const candidate = await createCandidate();
  const venues = await Promise.all(
    [{}, {}, { status: 'closed' }].map((columns) => createTestVenue(world, columns)),
  );
  await Promise.all(venues.flatMap((venue) => [saveVenue(viewer, venue), saveVenue(candidate, venue)]));
  await createTestReview(viewer, venues[0], { rating: 2 });
  await createTestReview(candidate, venues[1], { rating: 1 });

  expect(await getTopReasons()).toEqual([]);
});

test('a member who liked the viewer is ranked even when many others were active more recently', async () => {
  await world.sql`
    insert into users (address, display_name, birth_year, home_city_id, nationality, last_active_at, created_at)
    select n || '@crowd.example', 'Member', 1990, ${cities.shanghai}, 'CN', ${world.clock.now()}, now()
    from generate_series(1, 300) n`;
  const liker = await createCandidate({ interests: viewer.interests, lastActiveAt: getDateBefore(3) });
  await sendLike(liker, viewer);

  expect((await getStackIds(viewer, { cityId: cities.shanghai }))[0]).toBe(liker.id);
});
