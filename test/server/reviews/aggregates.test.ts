import { curation } from '@expat/contract/curation';
import { discover } from '@expat/contract/discover';
import { reviews } from '@expat/contract/reviews';
import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { anonymiseMemberReviews } from '../../../server/src/features/reviews/index.ts';
import { getTotalPoints, insertTestBlock } from '../../support/feed.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestReview, hideTestReview } from '../../support/reviews.ts';
import { useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
let reader;
beforeAll(async () => void (reader = await world.member()));

const getVenuePage = (venue, viewer = reader) => viewer.call(discover.getVenuePage, { venueId: venue.id });
const createMembers = (count) => Promise.all(Array.from({ length: count }, () => world.member()));
const mergeVenues = async (source, target) =>
  (await world.editor()).call(curation.mergeVenue, { venueId: source.id, targetVenueId: target.id });

function addReviews(venue, overridesList, authorColumns) {
  return Promise.all(
    overridesList.map(async (overrides) =>
      createTestReview(await world.member(authorColumns), venue, overrides),
    ),
  );
}

function addRatings(venue, ratings, authorColumns) {
  return addReviews(
    venue,
    ratings.map((rating) => ({ rating })),
    authorColumns,
  );
}

describe('average', () => {
  test('ratings of 4, 2 and 5 average 3.7', async () => {
    const venue = await createTestVenue(world);
    await addRatings(venue, [4, 2, 5]);
    expect(await getVenuePage(venue)).toMatchObject({
      venue: { avgRating: 3.7, reviewCount: 3 },
      stats: { ratingCounts: [0, 1, 0, 1, 1] },
    });
  });

  test('87 over 20 rounds up to 4.4', async () => {
    const venue = await createTestVenue(world);
    await addRatings(venue, [...Array(7).fill(5), ...Array(13).fill(4)]);
    expect((await getVenuePage(venue)).venue.avgRating).toBe(4.4);
  });

  test('the average ignores the language filter and blocks', async () => {
    const [venue, viewer] = await Promise.all([createTestVenue(world), world.member()]);
    const [blocked] = await addReviews(venue, [{ rating: 1 }, { rating: 4, lang: 'zh' }]);
    await insertTestBlock(world, viewer, blocked.author);

    expect(await viewer.call(discover.getVenuePage, { venueId: venue.id, lang: 'en' })).toMatchObject({
      venue: { avgRating: 2.5 },
      stats: { languageCounts: { en: 1, zh: 1 } },
      reviews: { items: [] },
    });
  });

  test('hiding the only review clears every aggregate', async () => {
    const [venue, author] = await Promise.all([createTestVenue(world), world.member()]);
    const photoIds = [(await uploadTestPhoto(author)).id];
    await hideTestReview(
      world,
      await createTestReview(author, venue, { photoIds, tags: ['quiet'], spendFen: 4000 }),
    );

    expect(await getVenuePage(venue)).toMatchObject({
      venue: { avgRating: null, reviewCount: 0, cover: null },
      stats: { tagCounts: [], usualSpendFen: null },
      gallery: [],
    });
  });
});

describe('statistics', () => {
  test('tags are counted in descending order', async () => {
    const venue = await createTestVenue(world);
    await addReviews(venue, [{ tags: ['english_menu', 'quiet'] }, { tags: ['quiet'] }]);
    expect((await getVenuePage(venue)).stats.tagCounts).toEqual([
      { tag: 'quiet', count: 2 },
      { tag: 'english_menu', count: 1 },
    ]);
  });

  test('the usual spend is the median of the reviews that give one', async () => {
    const venue = await createTestVenue(world);
    await addReviews(venue, [{ spendFen: 5000 }, { spendFen: 6000 }, { spendFen: 900_000 }, {}]);
    expect((await getVenuePage(venue)).stats.usualSpendFen).toBe(6000);
  });

  test('the group averages appear when each group has five reviews', async () => {
    const venue = await createTestVenue(world);
    await addRatings(venue, [3, 3, 3, 4], { nationality: 'CN' });
    await addRatings(venue, [5, 5, 5, 5, 4], { residency: 'living' });
    expect((await getVenuePage(venue)).stats.groupAverages).toBeNull();

    await addRatings(venue, [4], { residency: 'local' });
    expect((await getVenuePage(venue)).stats.groupAverages).toEqual({ local: 3.4, international: 4.8 });
  });

  test('a Shanghai local counts as an international in Bangkok', async () => {
    const venue = await createTestVenue(world, { cityId: cities.bangkok });
    await addRatings(venue, Array(5).fill(2), { nationality: 'CN', residency: 'local' });
    await addRatings(venue, Array(5).fill(4), { nationality: 'TH' });
    expect((await getVenuePage(venue)).stats.groupAverages).toEqual({ local: 4, international: 2 });
  });
});

describe('concurrency', () => {
  test('40 simultaneous reviews leave the exact count and average', async () => {
    const [venue, members] = await Promise.all([createTestVenue(world), createMembers(40)]);
    await Promise.all(
      members.map((member, index) => createTestReview(member, venue, { rating: (index % 5) + 1 })),
    );
    expect(await getVenuePage(venue)).toMatchObject({
      venue: { avgRating: 3, reviewCount: 40 },
      stats: { ratingCounts: [8, 8, 8, 8, 8] },
    });
  });

  test('simultaneous reviews by one member leave one review and 10 points', async () => {
    const [venue, member] = await Promise.all([createTestVenue(world), world.member()]);
    await Promise.all(Array.from({ length: 8 }, () => createTestReview(member, venue)));
    expect((await getVenuePage(venue)).venue.reviewCount).toBe(1);
    expect(await getTotalPoints(world, member)).toBe(10);
  });

  test('reviews written during a merge all reach the target', async () => {
    const [source, target, members] = await Promise.all([
      createTestVenue(world),
      createTestVenue(world),
      createMembers(16),
    ]);
    await Promise.all([
      mergeVenues(source, target),
      ...members.map((member) => createTestReview(member, source)),
    ]);
    expect((await getVenuePage(target)).venue.reviewCount).toBe(16);
  });
});

describe('merging', () => {
  test('an author who reviewed both venues keeps the newest review and 10 points', async () => {
    const [source, target, author] = await Promise.all([
      createTestVenue(world),
      createTestVenue(world),
      world.member(),
    ]);
    await createTestReview(author, target, { rating: 1 });
    world.clock.advance({ seconds: 1 });
    await createTestReview(author, source, { rating: 5 });
    await addRatings(target, [4]);
    await mergeVenues(source, target);

    expect((await getVenuePage(source)).venue).toMatchObject({
      id: target.id,
      avgRating: 4.5,
      reviewCount: 2,
    });
    expect(await getTotalPoints(world, author)).toBe(10);
  });
});

test('an anonymised review still counts, without its author or photos', async () => {
  const [venue, author] = await Promise.all([createTestVenue(world), world.member()]);
  await createTestReview(author, venue, { rating: 2, photoIds: [(await uploadTestPhoto(author)).id] });
  await world.sql.begin((tx) => anonymiseMemberReviews(world.ctx, tx, author.id));

  expect(await getVenuePage(venue)).toMatchObject({
    venue: { avgRating: 2, reviewCount: 1, cover: null },
    reviews: { items: [{ author: null, photos: [] }] },
    gallery: [],
  });
});

test('any sequence of saves, deletions, hides and restores leaves matching aggregates', async () => {
  const members = await createMembers(3);
  const operation = fc.record({
    kind: fc.constantFrom('save', 'save', 'delete', 'hide', 'restore'),
    memberIndex: fc.nat(members.length - 1),
    rating: fc.integer({ min: 1, max: 5 }),
  });

  async function checkSequence(operations) {
    const venue = await createTestVenue(world);
    const savedReviews = new Map();
    for (const { kind, memberIndex, rating } of operations) {
      const member = members[memberIndex];
      const review = savedReviews.get(member);
      if (kind === 'save' || !review) {
        savedReviews.set(member, await createTestReview(member, venue, { rating }));
      } else if (kind === 'delete') {
        await member.call(reviews.deleteReview, { reviewId: review.id });
        savedReviews.delete(member);
      } else {
        await hideTestReview(world, review, kind === 'hide');
      }
    }

    const page = await getVenuePage(venue);
    const ratings = page.reviews.items.map(({ rating }) => rating);
    const ratingSum = ratings.reduce((sum, rating) => sum + rating, 0);
    expect(page.venue).toMatchObject({
      reviewCount: ratings.length,
      avgRating: ratings.length > 0 ? Math.round((ratingSum * 10) / ratings.length) / 10 : null,
    });
  }

  await fc.assert(fc.asyncProperty(fc.array(operation, { minLength: 4, maxLength: 10 }), checkSequence), {
    seed: 6,
    numRuns: 12,
  });
});
