import { randomUUID } from 'node:crypto';
import { matching } from '@expat/contract/matching';
import { meetups } from '@expat/contract/meetups';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestChat, createTestProposal } from '../../support/chat.ts';
import { addHours, createTestEvent } from '../../support/events.ts';
import { createTestReview } from '../../support/reviews.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
let emma, haoran, match;

beforeEach(async () => {
  await world.sql`update venues set status = 'closed'`;
  ({ emma, haoran, match } = await createTestChat(
    world,
    { tastes: ['sichuan', 'pizza'] },
    { tastes: ['thai', 'sichuan'] },
  ));
});

function createVenue(nameEn, columns = {}) {
  return createTestVenue(world, { nameEn, category: 'restaurant', ...columns });
}

async function createRatedVenue(nameEn, columns = {}) {
  const venue = await createVenue(nameEn, columns);
  await createTestReview(await world.member(), venue, { rating: 5 });
  return venue;
}

async function saveVenue(venue, members) {
  const rows = members.map(({ id }) => ({ memberId: id, venueId: venue.id, createdAt: world.clock.now() }));
  await world.sql`insert into saved_venues ${world.sql(rows)}`;
}

async function addToEditorialList(venue) {
  const guideId = randomUUID();
  await world.sql`
    insert into guides (id, kind, is_by_expert, city_id, title_en, title_zh, created_at)
    values (${guideId}, 'list', false, ${venue.cityId}, 'Picks', '精选', ${world.clock.now()})`;
  await world.sql`insert into guide_venues (guide_id, venue_id, position) values (${guideId}, ${venue.id}, 1)`;
}

function fetchSuggestions(member = emma) {
  return member.call(meetups.getSuggestions, { matchId: match.id });
}

async function fetchVenueReasons(member) {
  const { venues } = await fetchSuggestions(member);
  return venues.map(({ venue, reason }) => [venue.nameEn, reason]);
}

describe('venue suggestions', () => {
  test('are the three with the strongest reasons', async () => {
    await createRatedVenue('Popular');
    await createVenue('Spicy', { cuisines: ['noodles', 'sichuan'] });
    await saveVenue(await createVenue('Saved'), [emma, haoran]);
    const likedVenue = await createVenue('Liked');
    for (const member of [emma, haoran]) await createTestReview(member, likedVenue, { rating: 4 });

    expect(await fetchVenueReasons()).toEqual([
      ['Saved', { kind: 'bothSaved' }],
      ['Liked', { kind: 'bothRatedHighly' }],
      ['Spicy', { kind: 'sharedTaste', cuisine: 'sichuan' }],
    ]);
  });

  test("use editors' picks and each member's tastes when there is no history", async () => {
    await createVenue('Pizza', { cuisines: ['pizza'] });
    await createVenue('Thai', { cuisines: ['thai'] });
    await addToEditorialList(await createVenue('Pick'));

    expect(await fetchVenueReasons()).toEqual([
      ['Pick', { kind: 'editorPick' }],
      ['Thai', { kind: 'theirTaste', cuisine: 'thai' }],
      ['Pizza', { kind: 'ownTaste', cuisine: 'pizza' }],
    ]);
  });

  test('fall back to cafés in a city without reviews', async () => {
    await createVenue('Café', { category: 'cafe' });
    await createVenue('Hotel', { category: 'hotel' });

    expect(await fetchVenueReasons()).toEqual([['Café', { kind: 'cafe' }]]);
  });

  test('do not reveal a save by one member', async () => {
    await saveVenue(await createVenue('Private'), [haoran]);
    await saveVenue(await createRatedVenue('Popular'), [haoran]);

    expect(await fetchVenueReasons(emma)).toEqual([['Popular', { kind: 'wellRated' }]]);
  });

  test('exclude a venue that either member rated 2, even if both saved it', async () => {
    const venue = await createVenue('Disliked');
    await saveVenue(venue, [emma, haoran]);
    await createTestReview(haoran, venue, { rating: 2 });

    expect(await fetchVenueReasons(emma)).toEqual([]);
    expect(await fetchVenueReasons(haoran)).toEqual([]);
  });

  test.each([{ status: 'closed' }, { status: 'hidden' }, { cityId: cities.bangkok }])(
    'exclude a venue with %o, even if both saved it',
    async (columns) => {
      await saveVenue(await createVenue('Excluded', columns), [emma, haoran]);
      expect(await fetchVenueReasons()).toEqual([]);
    },
  );

  test('exclude an unverified venue that one of the two added', async () => {
    await createRatedVenue('Own bar', { cuisines: ['sichuan'], source: 'member', addedBy: haoran.id });
    expect(await fetchVenueReasons()).toEqual([]);
  });

  test("are in the other member's city when the caller has a trip there", async () => {
    await world.sql`update users set home_city_id = ${cities.bangkok} where id = ${haoran.id}`;
    expect((await fetchSuggestions()).city.id).toBe(cities.shanghai);

    const nextWeek = addHours(world.clock.now(), 7 * 24)
      .toISOString()
      .slice(0, 10);
    await emma.call(matching.saveTrip, {
      id: randomUUID(),
      cityId: cities.bangkok,
      startsOn: nextWeek,
      endsOn: nextWeek,
    });

    expect((await fetchSuggestions()).city.id).toBe(cities.bangkok);
  });

  test('are not available to a third member', async () => {
    await expectRefusal(fetchSuggestions(await world.member()), 'not_found');
  });
});

describe('the event suggestion', () => {
  test('prefers an event at a venue that suits both to an earlier one', async () => {
    const venue = await createVenue('Spicy', { cuisines: ['sichuan'] });
    await createTestEvent(world, { startsAt: addHours(world.clock.now(), 5) });
    const expectedEvent = await createTestEvent(world, { venueId: venue.id });

    expect((await fetchSuggestions()).event).toMatchObject({
      event: { id: expectedEvent.id },
      reason: { kind: 'sharedTaste', cuisine: 'sichuan' },
    });
  });

  test('needs two free seats', async () => {
    await createTestEvent(world, { capacity: 1, startsAt: addHours(world.clock.now(), 5) });
    const expectedEvent = await createTestEvent(world, { capacity: 2 });

    expect((await fetchSuggestions()).event).toMatchObject({
      event: { id: expectedEvent.id },
      reason: { kind: 'seatsForTwo' },
    });
  });

  test('is never at a venue that either member rated 2 or less', async () => {
    const event = await createTestEvent(world);
    await createTestReview(haoran, { id: event.venueId }, { rating: 1 });

    expect((await fetchSuggestions()).event).toBeNull();
  });
});

test('alternatives to a proposal are independently reviewed, of its category first, nearest first', async () => {
  const proposedVenue = await createVenue('Proposed', { category: 'bar', lat: 31.2 });
  await createRatedVenue('Far bar', { category: 'bar', lat: 31.3 });
  await createRatedVenue('Near bar', { category: 'bar', lat: 31.21 });
  await createRatedVenue('Restaurant', { lat: 31.2 });
  await createTestReview(emma, await createVenue('Reviewed by the proposer', { category: 'bar' }), {
    rating: 5,
  });
  const proposal = await createTestProposal(world, emma, match, proposedVenue);

  const alternatives = await haoran.call(meetups.listAlternatives, { proposalId: proposal.id });
  expect(alternatives.map(({ nameEn }) => nameEn)).toEqual(['Near bar', 'Far bar', 'Restaurant']);
});
