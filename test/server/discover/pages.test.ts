import { discover } from '@expat/contract/discover';
import { reviews } from '@expat/contract/reviews';
import { describe, expect, test } from 'vitest';
import { createTestEvent } from '../../support/events.ts';
import { createTestGuide } from '../../support/guides.ts';
import { insertTestBlock } from '../../support/feed.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestReview } from '../../support/reviews.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();

const getVenuePage = (viewer, { id }) => viewer.call(discover.getVenuePage, { venueId: id });
const addHours = (hours) => new Date(world.clock.now().getTime() + hours * 3_600_000);

describe('venue page', () => {
  test('the embedded reviews continue in the paged endpoint', async () => {
    const [venue, viewer] = await Promise.all([createTestVenue(world), world.member()]);
    await Promise.all(Array.from({ length: 12 }, async () => createTestReview(await world.member(), venue)));

    const { reviews: embedded } = await getVenuePage(viewer, venue);
    const remaining = await viewer.call(reviews.listByVenue, { venueId: venue.id, cursor: embedded.next });
    const expected = await viewer.call(reviews.listByVenue, { venueId: venue.id });
    expect([...embedded.items, ...remaining.items]).toEqual(expected.items);
  });

  test('only upcoming events that are not cancelled are listed, soonest first', async () => {
    const venue = await createTestVenue(world);
    const createEvent = (hours, columns) =>
      createTestEvent(world, { venueId: venue.id, startsAt: addHours(hours), ...columns });
    const [later, sooner] = await Promise.all([
      createEvent(48),
      createEvent(2),
      createEvent(-30),
      createEvent(5, { cancelledAt: addHours(0) }),
    ]);
    expect((await getVenuePage(await world.member(), venue)).events).toMatchObject([
      { id: sooner.id },
      { id: later.id },
    ]);
  });

  test("a block removes the member's photos, lists and stories", async () => {
    const [venue, author, viewer] = await Promise.all([
      createTestVenue(world),
      world.member({ isExpert: true }),
      world.member(),
    ]);
    const photo = await uploadTestPhoto(author);
    await createTestReview(author, venue, { photoIds: [photo.id] });
    const list = await createTestGuide(author, [venue]);
    const story = await createTestStory(author, { venueIds: [venue.id] });
    expect(await getVenuePage(viewer, venue)).toMatchObject({
      gallery: [photo],
      guides: [{ id: list.id }],
      stories: [{ id: story.id }],
    });

    await insertTestBlock(world, author, viewer);
    expect(await getVenuePage(viewer, venue)).toMatchObject({ gallery: [], guides: [], stories: [] });
  });

  test('a hidden venue is returned only to editors and to the member who added it', async () => {
    const adder = await world.member();
    const venue = await createTestVenue(world, { status: 'hidden', source: 'member', addedBy: adder.id });
    expect(await getVenuePage(adder, venue)).toMatchObject({ status: 'hidden' });
    expect(await getVenuePage(await world.editor(), venue)).toMatchObject({ status: 'hidden' });
    await expectRefusal(getVenuePage(await world.member(), venue), 'not_found');
  });

  test.each([
    ['community', { source: 'member' }],
    ['verified', { source: 'member', verifiedAt: new Date(0) }],
    ['imported', { source: 'import' }],
  ])('the provenance is %s', async (provenance, columns) => {
    expect(await getVenuePage(await world.member(), await createTestVenue(world, columns))).toMatchObject({
      provenance,
    });
  });
});

describe('city page', () => {
  test("only the city's own venues, events, lists and guides are listed", async () => {
    const inChengdu = { cityId: cities.chengdu };
    const [venue, otherCityVenue, editor] = await Promise.all([
      createTestVenue(world, inChengdu),
      createTestVenue(world),
      world.editor(),
    ]);
    const event = await createTestEvent(world, { venueId: venue.id, ...inChengdu });
    const list = await createTestGuide(editor, [venue], inChengdu);
    const guide = await createTestGuide(editor, [], {
      ...inChengdu,
      kind: 'guide',
      body: { en: 'Tea.', zh: '喝茶。' },
    });
    await createTestEvent(world, { venueId: otherCityVenue.id });
    await createTestGuide(editor, [otherCityVenue]);

    expect(await editor.call(discover.getCityPage, inChengdu)).toMatchObject({
      otherVenues: [{ id: venue.id }],
      events: [{ id: event.id }],
      lists: [{ id: list.id }],
      guides: [{ id: guide.id }],
    });
  });

  test('a story that tags the city appears once, before newer stories from elsewhere', async () => {
    const inBangkok = { cityId: cities.bangkok };
    const [author, ...taggedVenues] = await Promise.all([
      world.member(),
      createTestVenue(world, inBangkok),
      createTestVenue(world, inBangkok),
    ]);
    const venueIds = taggedVenues.map(({ id }) => id);
    const local = await createTestStory(author, { venueIds });
    world.clock.set(addHours(1));
    const elsewhere = await createTestStory(author);
    await createTestStory(author, { venueIds, publish: false });

    const { stories } = await author.call(discover.getCityPage, inBangkok);
    expect(stories.filter((story) => story.author.id === author.id)).toMatchObject([
      { id: local.id },
      { id: elsewhere.id },
    ]);
  });
});
