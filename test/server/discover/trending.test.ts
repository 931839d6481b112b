import { discover } from '@expat/contract/discover';
import { venues } from '@expat/contract/venues';
import { beforeEach, expect, test } from 'vitest';
import { createTestEvent, createTestTicket } from '../../support/events.ts';
import { createTestPost } from '../../support/feed.ts';
import { createTestReview, hideTestReview } from '../../support/reviews.ts';
import { useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';

const world = useWorld();
let cityId = 0;

beforeEach(async () => {
  [{ id: cityId }] = await world.sql`select id from cities where id > ${cityId} order by id limit 1`;
});

const createVenue = (columns) => createTestVenue(world, { cityId, ...columns });
const getCityPage = async () => (await world.member()).call(discover.getCityPage, { cityId });
const getTrendingIds = async () => (await getCityPage()).trendingVenues.map(({ id }) => id);

async function addReviews(venue, count) {
  for (let index = 0; index < count; index++) await createTestReview(await world.member(), venue);
}

test('a city without activity lists its venues outside Trending', async () => {
  const venue = await createVenue();
  expect(await getCityPage()).toMatchObject({ trendingVenues: [], otherVenues: [{ id: venue.id }] });
});

test('a review makes its venue trend without waiting for the job', async () => {
  const venue = await createVenue();
  await addReviews(venue, 1);
  expect(await getCityPage()).toMatchObject({
    trendingVenues: [{ id: venue.id, reviewCount: 1 }],
    otherVenues: [],
  });
});

test('two members outrank one member with many actions', async () => {
  const [twoMemberVenue, oneMemberVenue, member] = await Promise.all([
    createVenue(),
    createVenue(),
    world.member(),
  ]);
  await addReviews(twoMemberVenue, 2);
  await createTestReview(member, oneMemberVenue);
  await member.call(venues.saveVenue, { venueId: oneMemberVenue.id });
  for (let index = 0; index < 3; index++)
    await createTestPost(member, { venueId: oneMemberVenue.id, cityId });
  await world.runJobs();
  expect(await getTrendingIds()).toEqual([twoMemberVenue.id, oneMemberVenue.id]);
});

test('one recent member outranks three from three weeks ago', async () => {
  const [earlier, recent] = await Promise.all([createVenue(), createVenue()]);
  await addReviews(earlier, 3);
  world.clock.advance({ days: 21 });
  await addReviews(recent, 1);
  await world.runJobs();
  expect(await getTrendingIds()).toEqual([recent.id, earlier.id]);
});

test('activity stops counting after 30 days', async () => {
  await addReviews(await createVenue(), 1);
  world.clock.advance({ days: 31 });
  await world.runJobs();
  expect(await getTrendingIds()).toEqual([]);
});

test('saves, tagged posts and check-ins each count', async () => {
  const [saved, tagged, visited, member] = await Promise.all([
    createVenue(),
    createVenue(),
    createVenue(),
    world.member(),
  ]);
  await member.call(venues.saveVenue, { venueId: saved.id });
  await createTestPost(member, { venueId: tagged.id, cityId });
  await createTestTicket(world, await createTestEvent(world, { venueId: visited.id }), member, {
    state: 'checkedIn',
  });
  await world.runJobs();
  expect((await getTrendingIds()).sort()).toEqual([saved.id, tagged.id, visited.id].sort());
});

test('the member who added a venue cannot make it trend', async () => {
  const member = await world.member();
  await createTestReview(member, await createVenue({ source: 'member', addedBy: member.id }));
  expect(await getTrendingIds()).toEqual([]);
});

test('a hidden review stops counting', async () => {
  await hideTestReview(world, await createTestReview(await world.member(), await createVenue()));
  expect(await getTrendingIds()).toEqual([]);
});

test('a venue that closes leaves the page without waiting for the job', async () => {
  const venue = await createVenue();
  await addReviews(venue, 1);
  await world.sql`update venues set status = 'closed' where id = ${venue.id}`;
  expect(await getCityPage()).toMatchObject({ trendingVenues: [], otherVenues: [] });
});
