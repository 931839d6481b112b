import { matching } from '@expat/contract/matching';
import { members } from '@expat/contract/members';
import { safety } from '@expat/contract/safety';
import { expect, test } from 'vitest';
import { createTestFollow, createTestPost } from '../../support/feed.ts';
import { createTestMatch } from '../../support/matching.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestReview } from '../../support/reviews.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';

const world = useWorld();

const getMemberPage = (viewer, member) => viewer.call(members.getMember, { memberId: member.id });

test('the page has the member’s reviews, posts and stories', async () => {
  const [viewer, author] = [await world.member(), await world.member()];
  const review = await createTestReview(author, await createTestVenue(world));
  const post = await createTestPost(author);
  const story = await createTestStory(author);

  expect(await getMemberPage(viewer, author)).toMatchObject({
    reviews: { items: [{ review: { id: review.id } }] },
    posts: { items: [{ id: post.id }] },
    stories: { items: [{ id: story.id }] },
  });
});

test('the page counts follows in each direction', async () => {
  const [follower, followee] = [await world.member(), await world.member()];
  await createTestFollow(follower, followee);

  expect(await getMemberPage(follower, followee)).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    isFollowing: true,
  });
  expect(await getMemberPage(followee, follower)).toMatchObject({
    followerCount: 0,
    followingCount: 1,
    isFollowing: false,
  });
});

test('matchId is set only for the two members of an active match', async () => {
  const [viewer, member, stranger] = [await world.member(), await world.member(), await world.member()];
  const { id: matchId } = await createTestMatch(world, viewer, member);
  expect((await getMemberPage(viewer, member)).matchId).toBe(matchId);
  expect((await getMemberPage(stranger, member)).matchId).toBeNull();

  await member.call(matching.endMatch, { matchId });

  expect((await getMemberPage(viewer, member)).matchId).toBeNull();
});

test('the birth year and the gender preference stay private', async () => {
  const { profile } = await getMemberPage(
    await world.member(),
    await world.member({ gendersShown: ['man'] }),
  );

  expect(profile).not.toHaveProperty('birthYear');
  expect(profile).not.toHaveProperty('gendersShown');
});

test('only its owner sees the photos and bio of a profile that moderation hid', async () => {
  const viewer = await world.member();
  const photo = await uploadTestPhoto(viewer);
  const member = await world.member({ isWithheld: true, bio: 'Reported text', photos: [photo.id] });

  expect((await getMemberPage(viewer, member)).profile).toMatchObject({ photos: [], bio: '' });
  expect((await getMemberPage(member, member)).profile).toMatchObject({
    photos: [photo],
    bio: 'Reported text',
  });
});

test('a block hides the page in both directions', async () => {
  const [blocker, blocked] = [await world.member(), await world.member()];
  await blocker.call(safety.blockMember, { memberId: blocked.id });

  await expectRefusal(getMemberPage(blocker, blocked), 'not_found');
  await expectRefusal(getMemberPage(blocked, blocker), 'not_found');
});

test.each([{ suspendedAt: new Date(0) }, { displayName: null }])(
  'an account with %o has no page',
  async (columns) => {
    await expectRefusal(getMemberPage(await world.member(), await world.member(columns)), 'not_found');
  },
);
