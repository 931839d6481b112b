import { randomUUID } from 'node:crypto';
import { reviews } from '@expat/contract/reviews';
import { describe, expect, test } from 'vitest';
import { createTestEvent, createTestTicket } from '../../support/events.ts';
import { getTotalPoints, insertTestBlock } from '../../support/feed.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestReview, hideTestReview } from '../../support/reviews.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';

const world = useWorld();

const createMemberAndVenue = (venueColumns) =>
  Promise.all([world.member(), createTestVenue(world, venueColumns)]);

async function listReviews(member, venue, input = {}) {
  return (await member.call(reviews.listByVenue, { venueId: venue.id, ...input })).items;
}

describe('saving', () => {
  test('a second review replaces the first, keeps its id and is marked edited', async () => {
    const [member, venue] = await createMemberAndVenue();
    const first = await createTestReview(member, venue, { rating: 2 });
    await createTestReview(member, venue, { rating: 5 });

    expect(first.isEdited).toBe(false);
    expect(await listReviews(member, venue)).toMatchObject([{ id: first.id, rating: 5, isEdited: true }]);
  });

  test('saving unchanged content does not mark the review edited', async () => {
    const [member, venue] = await createMemberAndVenue();
    await createTestReview(member, venue, { tags: ['quiet', 'english_menu'] });
    const saved = await createTestReview(member, venue, { tags: ['english_menu', 'quiet', 'quiet'] });
    expect(saved.isEdited).toBe(false);
  });

  test('a late retry does not overwrite a later edit', async () => {
    const [member, venue] = await createMemberAndVenue();
    const id = randomUUID();
    await createTestReview(member, venue, { id, rating: 2 });
    await createTestReview(member, venue, { rating: 5 });
    expect(await createTestReview(member, venue, { id, rating: 2 })).toMatchObject({ rating: 5 });
  });

  test('a late retry does not recreate a deleted review', async () => {
    const [member, venue] = await createMemberAndVenue();
    const { id } = await createTestReview(member, venue);
    await member.call(reviews.deleteReview, { reviewId: id });
    expect(await createTestReview(member, venue, { id })).toBeNull();
  });

  test.each([
    ['a rating of 0', { rating: 0 }],
    ['a rating of 6', { rating: 6 }],
    ['19 characters', { body: '好'.repeat(19) }],
    ['zero-width padding', { body: `Too short${'\u200b'.repeat(30)}` }],
    ['2,001 characters', { body: 'a'.repeat(2001) }],
    ['seven photos', { photoIds: Array.from({ length: 7 }, () => randomUUID()) }],
  ])('%s is rejected', async (_name, overrides) => {
    const [member, venue] = await createMemberAndVenue();
    await expectRefusal(createTestReview(member, venue, overrides), 'invalid_input');
  });

  test("another member's photo is rejected and nothing is saved", async () => {
    const [member, venue] = await createMemberAndVenue();
    const photo = await uploadTestPhoto(await world.member());
    await expectRefusal(createTestReview(member, venue, { photoIds: [photo.id] }), 'not_found');
    expect(await listReviews(member, venue)).toEqual([]);
  });

  test('a closed venue rejects reviews', async () => {
    const [member, venue] = await createMemberAndVenue({ status: 'closed' });
    await expectRefusal(createTestReview(member, venue), 'reviews_closed');
  });

  test('a review sent to a merged venue is saved on the merge target', async () => {
    const [member, target] = await createMemberAndVenue();
    const merged = await createTestVenue(world, { status: 'merged', mergedInto: target.id });
    expect(await createTestReview(member, merged)).toMatchObject({ venueId: target.id });
  });

  test('only the author can delete a review', async () => {
    const [member, venue] = await createMemberAndVenue();
    const { id } = await createTestReview(member, venue);
    await expectRefusal((await world.editor()).call(reviews.deleteReview, { reviewId: id }), 'not_found');
  });
});

describe('points', () => {
  test('editing, deleting and reposting earn 10 points in total', async () => {
    const [member, venue] = await createMemberAndVenue();
    await createTestReview(member, venue);
    const { id } = await createTestReview(member, venue, { rating: 1 });
    expect(await getTotalPoints(world, member)).toBe(10);

    await member.call(reviews.deleteReview, { reviewId: id });
    expect(await getTotalPoints(world, member)).toBe(0);
    await createTestReview(member, venue);
    expect(await getTotalPoints(world, member)).toBe(10);
  });

  test('hiding revokes the points and restoring returns them once', async () => {
    const [member, venue] = await createMemberAndVenue();
    const review = await createTestReview(member, venue);
    await hideTestReview(world, review);
    expect(await getTotalPoints(world, member)).toBe(0);

    await hideTestReview(world, review, false);
    await hideTestReview(world, review, false);
    expect(await getTotalPoints(world, member)).toBe(10);
  });
});

describe('hidden reviews', () => {
  test('a hidden review is listed only for its author', async () => {
    const [member, venue] = await createMemberAndVenue();
    await hideTestReview(world, await createTestReview(member, venue));
    expect(await listReviews(member, venue)).toMatchObject([{ status: 'hidden' }]);
    expect(await listReviews(await world.member(), venue)).toEqual([]);
  });

  test('editing does not unhide a review', async () => {
    const [member, venue] = await createMemberAndVenue();
    await hideTestReview(world, await createTestReview(member, venue));
    expect(await createTestReview(member, venue, { rating: 1 })).toMatchObject({ status: 'hidden' });
    expect(await getTotalPoints(world, member)).toBe(0);
  });

  test('deleting and reposting does not unhide a review', async () => {
    const [member, venue] = await createMemberAndVenue();
    const review = await createTestReview(member, venue);
    await hideTestReview(world, review);
    await member.call(reviews.deleteReview, { reviewId: review.id });
    expect(await createTestReview(member, venue)).toMatchObject({ id: review.id, status: 'hidden' });
  });
});

describe('visit marks', () => {
  test.each([
    ['oneYuanTreat', { kind: 'treat', priceFen: 100 }, 'checkedIn'],
    ['treat', { kind: 'treat', priceFen: 0 }, 'checkedIn'],
    ['checkedIn', { kind: 'connect' }, 'checkedIn'],
    [null, { kind: 'treat', priceFen: 100 }, 'paid'],
  ])('the mark %s is previewed and then saved', async (visitMark, eventColumns, state) => {
    const [member, venue] = await createMemberAndVenue();
    const event = await createTestEvent(world, { venueId: venue.id, ...eventColumns });
    await createTestTicket(world, event, member, { state });

    expect(await member.call(reviews.getOwnReview, { venueId: venue.id })).toMatchObject({ visitMark });
    expect(await createTestReview(member, venue)).toMatchObject({ visitMark });
  });

  test('a check-in after posting does not mark the review', async () => {
    const [member, venue] = await createMemberAndVenue();
    await createTestReview(member, venue);
    await createTestTicket(world, await createTestEvent(world, { venueId: venue.id }), member, {
      state: 'checkedIn',
    });
    expect(await listReviews(member, venue)).toMatchObject([{ visitMark: null }]);
  });
});

describe('listing', () => {
  test('the language filter returns only that language', async () => {
    const [member, venue] = await createMemberAndVenue();
    await createTestReview(member, venue);
    const chinese = await createTestReview(await world.member(), venue, { lang: 'zh' });
    expect(await listReviews(member, venue, { lang: 'zh' })).toEqual([chinese]);
  });

  test('paging returns each review once when timestamps are equal', async () => {
    const [member, venue] = await createMemberAndVenue();
    const expectedIds = [];
    for (let index = 0; index < 5; index++)
      expectedIds.push((await createTestReview(await world.member(), venue)).id);
    await world.sql`update reviews set created_at = ${world.clock.now()} where venue_id = ${venue.id}`;

    const listedIds = [];
    let cursor;
    do {
      const page = await member.call(reviews.listByVenue, { venueId: venue.id, limit: 2, cursor });
      listedIds.push(...page.items.map(({ id }) => id));
      cursor = page.next;
    } while (cursor);
    expect(listedIds).toEqual(expectedIds.sort().reverse());
  });

  test('a block hides reviews in both directions', async () => {
    const [blocker, venue] = await createMemberAndVenue();
    const blocked = await world.member();
    const blockerReview = await createTestReview(blocker, venue);
    const blockedReview = await createTestReview(blocked, venue);
    await insertTestBlock(world, blocker, blocked);

    expect(await listReviews(blocker, venue)).toEqual([blockerReview]);
    expect(await listReviews(blocked, venue)).toEqual([blockedReview]);
    expect((await blocked.call(reviews.listByMember, { memberId: blocker.id })).items).toEqual([]);
  });

  test("a member's reviews omit venues that are hidden", async () => {
    const [author, venue] = await createMemberAndVenue();
    const hiddenVenue = await createTestVenue(world);
    await createTestReview(author, venue);
    await createTestReview(author, hiddenVenue);
    await world.sql`update venues set status = 'hidden' where id = ${hiddenVenue.id}`;

    const page = await (await world.member()).call(reviews.listByMember, { memberId: author.id });
    expect(page.items).toMatchObject([{ venue: { id: venue.id } }]);
  });
});
