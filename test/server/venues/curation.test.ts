import { curation } from '@expat/contract/curation';
import { search } from '@expat/contract/search';
import { venues } from '@expat/contract/venues';
import { beforeAll, describe, expect, test } from 'vitest';
import { setVenueHidden } from '../../../server/src/features/venues/index.ts';
import { createTestEvent } from '../../support/events.ts';
import { createTestPost } from '../../support/feed.ts';
import { createTestReview } from '../../support/reviews.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { addTestVenue, createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
let editor;
beforeAll(async () => void (editor = await world.editor()));

async function updateVenue({ id: venueId }, changes) {
  const { fields } = await editor.call(curation.getVenue, { venueId });
  await editor.call(curation.updateVenue, { venueId, ...fields, ...changes });
}

const getFields = async ({ id }) => (await editor.call(curation.getVenue, { venueId: id })).fields;
const findIds = async (query) => (await editor.call(search.findVenues, { query })).items.map(({ id }) => id);
const listQueueIds = async () =>
  (await editor.call(curation.listQueue, {})).items.map(({ venue }) => venue.id);
const mergeVenues = (source, target) =>
  editor.call(curation.mergeVenue, { venueId: source.id, targetVenueId: target.id });

test('a member’s place waits in the queue until it is verified, and an editor’s does not', async () => {
  const { id: venueId } = await addTestVenue(await world.member());
  await addTestVenue(editor);
  expect(await listQueueIds()).toEqual([venueId]);
  await editor.call(curation.verifyVenue, { venueId });
  expect(await listQueueIds()).toEqual([]);
});

test('a renamed venue is found by its new name only', async () => {
  const venue = await createTestVenue(world, { nameZh: '旧名字' });
  await updateVenue(venue, { nameZh: '新招牌' });
  expect(await findIds('xinzhaopai')).toEqual([venue.id]);
  expect(await findIds('旧名字')).toEqual([]);
});

test('moving a venue to another city moves its events', async () => {
  const event = await createTestEvent(world);
  await updateVenue({ id: event.venueId }, { position: { lat: 30.66, lng: 104.05 } });
  expect(await world.sql`select city_id from events where id = ${event.id}`).toEqual([
    { cityId: cities.chengdu },
  ]);
});

test('partner links are stored and read back', async () => {
  const venue = await createTestVenue(world);
  const partnerLinks = [
    { kind: 'reservation', url: 'https://example.com/Table?a=1' },
    { kind: 'train', url: 'https://example.com/trains' },
  ];
  await updateVenue(venue, { partnerLinks });
  expect((await getFields(venue)).partnerLinks).toEqual(partnerLinks);
});

test.each(['http://example.com', 'javascript:alert(1)', 'https://trip.example@other.example/', 'https://'])(
  'the partner link %s is refused',
  async (url) => {
    await expectRefusal(
      updateVenue(await createTestVenue(world), { partnerLinks: [{ kind: 'hotel', url }] }),
      'invalid_input',
    );
  },
);

test('a venue keeps at least one name', async () => {
  await expectRefusal(
    updateVenue(await createTestVenue(world), { nameEn: ' ', nameZh: '' }),
    'invalid_input',
  );
});

test('a closed venue leaves search until it is reopened', async () => {
  const { id: venueId } = await createTestVenue(world, { nameEn: 'Seasonal' });
  await editor.call(curation.setVenueClosed, { venueId, isClosed: true });
  expect(await findIds('seasonal')).toEqual([]);
  await editor.call(curation.setVenueClosed, { venueId, isClosed: false });
  expect(await findIds('seasonal')).toEqual([venueId]);
});

test('a venue with an upcoming event cannot be closed', async () => {
  const { venueId } = await createTestEvent(world);
  await expectRefusal(
    editor.call(curation.setVenueClosed, { venueId, isClosed: true }),
    'venue_has_upcoming_events',
  );
});

test('every editor action is logged', async () => {
  const venue = await addTestVenue(editor);
  await updateVenue(venue, {});
  await editor.call(curation.verifyVenue, { venueId: venue.id });
  for (const isClosed of [true, false])
    await editor.call(curation.setVenueClosed, { venueId: venue.id, isClosed });
  await mergeVenues(venue, await createTestVenue(world));

  const rows =
    await world.sql`select action from editor_actions where target_id = ${venue.id} and editor_id = ${editor.id}`;
  expect(rows.map(({ action }) => action).sort()).toEqual(
    ['close', 'create', 'merge', 'reopen', 'update', 'verify'].map((verb) => `venue.${verb}`),
  );
});

describe('a merge', () => {
  const createVenues = (count) => Promise.all(Array.from({ length: count }, () => createTestVenue(world)));

  test('keeps each author’s newest review', async () => {
    const [source, target] = await createVenues(2);
    const [author, other] = [await world.member(), await world.member()];
    await createTestReview(author, target, { rating: 1 });
    world.clock.advance({ hours: 1 });
    await createTestReview(author, source, { rating: 5 });
    await createTestReview(other, source, { rating: 4 });

    await mergeVenues(source, target);

    expect(await editor.call(venues.get, { venueId: target.id })).toMatchObject({
      reviewCount: 2,
      avgRating: 4.5,
    });
  });

  test('moves saves, events and posts', async () => {
    const [source, target] = await createVenues(2);
    const member = await world.member();
    for (const { id } of [source, target]) await member.call(venues.saveVenue, { venueId: id });
    await createTestEvent(world, { venueId: source.id });
    await createTestPost(member, { venueId: source.id });

    await mergeVenues(source, target);

    for (const table of ['saved_venues', 'events', 'posts']) {
      const rows =
        await world.sql`select venue_id from ${world.sql(table)} where venue_id in (${source.id}, ${target.id})`;
      expect(rows, table).toEqual([{ venueId: target.id }]);
    }
  });

  test('fills only the fields that the target lacks', async () => {
    const source = await createTestVenue(world, {
      nameEn: 'Source',
      phone: '1',
      deliveryUrl: 'https://example.com/d',
    });
    const target = await createTestVenue(world, { nameEn: null, phone: '2' });
    await mergeVenues(source, target);
    expect(await getFields(target)).toMatchObject({
      nameEn: 'Source',
      phone: '2',
      partnerLinks: [{ kind: 'delivery' }],
    });
  });

  test('leaves old IDs leading to the last venue of a chain', async () => {
    const [first, second, third] = await createVenues(3);
    await mergeVenues(first, second);
    await mergeVenues(second, third);
    expect((await editor.call(venues.get, { venueId: first.id })).id).toBe(third.id);
  });

  test('cannot move an upcoming event to a closed venue', async () => {
    const { venueId } = await createTestEvent(world);
    const target = await createTestVenue(world, { status: 'closed' });

    await expectRefusal(mergeVenues({ id: venueId }, target), 'venue_has_upcoming_events');
  });

  test('into the venue itself is refused', async () => {
    const venue = await createTestVenue(world);
    await expectRefusal(mergeVenues(venue, venue), 'invalid_merge_target');
  });

  test('in both directions at once leaves exactly one venue', async () => {
    for (let round = 0; round < 5; round++) {
      const [a, b] = await createVenues(2);
      const results = await Promise.allSettled([mergeVenues(a, b), mergeVenues(b, a)]);
      expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['invalid_merge_target', undefined]);
    }
  });
});

test('a closed venue can be hidden, and is restored as closed', async () => {
  const { id } = await createTestVenue(world, { status: 'closed' });
  async function setHidden(isHidden) {
    await setVenueHidden(world.ctx, world.sql, id, isHidden);
    return (await world.sql`select status from venues where id = ${id}`)[0].status;
  }

  expect([await setHidden(true), await setHidden(false)]).toEqual(['hidden', 'closed']);
});

test('a venue that is moved to another city is found by a search in that city only', async () => {
  const venue = await createTestVenue(world, { nameEn: 'Wandering Wok' });
  await updateVenue(venue, { position: { lat: 51.5, lng: -0.12 } });

  const countMatches = async (cityId) =>
    (await editor.call(search.findVenues, { query: 'wandering', cityId })).items.length;
  expect([await countMatches(cities.shanghai), await countMatches(cities.london)]).toEqual([0, 1]);
});
