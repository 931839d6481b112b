import { feed } from '@expat/contract/feed';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createTestComment,
  createTestFollow,
  createTestPost,
  insertTestBlock,
  insertTestPosts,
  likeTestPost,
} from '../../support/feed.ts';
import { createTestMembers } from '../../support/members.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
beforeEach(async () => void (await world.sql`delete from users`));

const getIds = (items) => items.map(({ id }) => id);

async function readAllPages(viewer, endpoint, input = {}, afterPage = async () => {}) {
  const items = [];
  let cursor;
  do {
    const page = await viewer.call(endpoint, { ...input, cursor });
    items.push(...page.items);
    cursor = page.next;
    await afterPage();
  } while (cursor);
  return items;
}

describe('Following', () => {
  test('lists exactly the visible posts of the viewer and their followees, newest first', async () => {
    const [viewer, followee, stranger] = await createTestMembers(world, 3);
    await createTestFollow(viewer, followee);
    // Long runs by the stranger exhaust the scanned window, so both query strategies are exercised.
    const run = fc.record({
      authorIndex: fc.nat(2),
      count: fc.integer({ min: 1, max: 25 }),
      isHidden: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(run, { maxLength: 6 }), fc.constantFrom(4, 20), async (runs, limit) => {
        await world.sql`delete from posts`;
        const expectedIds = [];
        for (const { authorIndex, count, isHidden } of runs) {
          world.clock.advance({ minutes: 1 });
          const author = [viewer, followee, stranger][authorIndex];
          const posts = await insertTestPosts(world, author, count, {
            status: isHidden ? 'hidden' : 'visible',
          });
          if (author === viewer || (author === followee && !isHidden)) expectedIds.unshift(...getIds(posts));
        }
        expect(getIds(await readAllPages(viewer, feed.listFollowing, { limit }))).toEqual(expectedIds);
      }),
      { seed: 7, numRuns: 25 },
    );
  });

  test('paging while others post neither skips nor repeats, even within one millisecond', async () => {
    const [viewer, followee] = await createTestMembers(world, 2);
    await createTestFollow(viewer, followee);
    const posts = await insertTestPosts(world, followee, 30, { createdAt: world.clock.now() });

    const items = await readAllPages(viewer, feed.listFollowing, { limit: 4 }, () =>
      createTestPost(followee),
    );

    expect(getIds(items).sort()).toEqual(getIds(posts).sort());
  });

  test('suggests unfollowed experts to a new member, home city first', async () => {
    const viewer = await world.member();
    const remote = await world.member({ isExpert: true, homeCityId: cities.bangkok });
    const [local, followed] = [
      await world.member({ isExpert: true }),
      await world.member({ isExpert: true }),
    ];
    await Promise.all([createTestFollow(viewer, followed), createTestFollow(followed, remote)]);

    const { suggestedExperts } = await viewer.call(feed.listFollowing, {});

    expect(suggestedExperts.map(({ member }) => member.id)).toEqual([local.id, remote.id]);
  });

  test('stops suggesting experts after five follows', async () => {
    const [viewer, ...followees] = await createTestMembers(world, 6);
    await world.member({ isExpert: true });
    await Promise.all(followees.map((followee) => createTestFollow(viewer, followee)));

    expect((await viewer.call(feed.listFollowing, {})).suggestedExperts).toEqual([]);
  });
});

describe('Trending', () => {
  test('counts distinct members, not interactions', async () => {
    const [author, first, second] = await createTestMembers(world, 3);
    const [byOne, byTwo] = await insertTestPosts(world, author, 2);
    await Promise.all([likeTestPost(first, byTwo), createTestComment(second, byTwo)]);
    await Promise.all([
      likeTestPost(first, byOne),
      createTestComment(first, byOne),
      createTestComment(first, byOne),
    ]);

    expect(getIds(await readAllPages(author, feed.listTrending))).toEqual([byTwo.id, byOne.id]);
  });

  test('weighs one like today above two likes three days ago', async () => {
    const [author, first, second] = await createTestMembers(world, 3);
    const [likedEarlier, likedToday] = await insertTestPosts(world, author, 2);
    await Promise.all([likeTestPost(first, likedEarlier), likeTestPost(second, likedEarlier)]);
    world.clock.advance({ days: 3 });
    await likeTestPost(first, likedToday);

    expect(getIds(await readAllPages(author, feed.listTrending))).toEqual([likedToday.id, likedEarlier.id]);
  });

  test('ignores the author’s own interactions', async () => {
    const author = await world.member();
    const post = await createTestPost(author);
    await Promise.all([likeTestPost(author, post), createTestComment(author, post)]);

    expect(await readAllPages(author, feed.listTrending)).toMatchObject([{ id: post.id, isTrending: false }]);
  });

  test('a post with one like stops trending after a week', async () => {
    const [author, reader] = await createTestMembers(world, 2);
    await likeTestPost(reader, await createTestPost(author));

    expect(await readAllPages(reader, feed.listTrending)).toMatchObject([{ isTrending: true }]);
    world.clock.advance({ days: 7, minutes: 1 });
    expect(await readAllPages(reader, feed.listTrending)).toMatchObject([{ isTrending: false }]);
  });

  test('filters by city, following an edit of the post’s city', async () => {
    const [author, reader] = await createTestMembers(world, 2);
    const [moved, local] = [await createTestPost(author), await createTestPost(author)];
    await likeTestPost(reader, moved);
    await author.call(feed.updatePost, { ...moved, postId: moved.id, cityId: cities.london });

    expect(getIds(await readAllPages(reader, feed.listTrending, { cityId: cities.london }))).toEqual([
      moved.id,
    ]);
    expect(getIds(await readAllPages(reader, feed.listTrending, { cityId: cities.shanghai }))).toEqual([
      local.id,
    ]);
    expect(getIds(await readAllPages(reader, feed.listTrending))).toEqual([moved.id, local.id]);
  });

  test('omits hidden posts and posts across a block', async () => {
    const [viewer, blocked, author] = await createTestMembers(world, 3);
    const [blockedPost] = await insertTestPosts(world, blocked, 2);
    const [hiddenPost] = await insertTestPosts(world, author, 2);
    await Promise.all([likeTestPost(viewer, blockedPost), likeTestPost(viewer, hiddenPost)]);
    await world.sql`update posts set status = 'hidden' where author_id = ${author.id}`;
    await insertTestBlock(world, blocked, viewer);

    expect(await readAllPages(viewer, feed.listTrending)).toEqual([]);
  });

  test('paging while others post and like neither skips nor repeats', async () => {
    const [viewer, author, ...readers] = await createTestMembers(world, 4);
    const posts = await insertTestPosts(world, author, 24);
    for (const post of posts.slice(0, 10)) await likeTestPost(viewer, post);
    const postsToPromote = [posts[0], posts[23], posts[1], posts[20]];

    const items = await readAllPages(viewer, feed.listTrending, { limit: 4 }, async () => {
      await createTestPost(author);
      const post = postsToPromote.shift();
      if (post) await Promise.all(readers.map((reader) => likeTestPost(reader, post)));
    });

    expect(getIds(items)).toEqual(expect.arrayContaining(getIds(posts)));
    expect(new Set(getIds(items)).size).toBe(items.length);
  });

  test.each(['~', '1.2', '1..2~3', '1~yesterday', '1~2~3', `${'9'.repeat(20)}~1`])(
    'rejects the cursor %s',
    async (cursor) => {
      await expectRefusal((await world.member()).call(feed.listTrending, { cursor }), 'invalid_input');
    },
  );
});
