import { feed } from '@expat/contract/feed';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setCommentHidden } from '../../../server/src/features/feed/index.ts';
import {
  createTestComment,
  createTestPost,
  getTestPost,
  insertTestBlock,
  likeTestPost,
} from '../../support/feed.ts';
import { createTestMembers } from '../../support/members.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

const listComments = async (viewer, post) => (await viewer.call(feed.getPost, { postId: post.id })).items;

async function expectExactTrendScore(post) {
  const [{ actual, expected }] = await world.sql`
    select coalesce((select trend_score from post_stats where post_id = ${post.id}), 0) as actual,
      coalesce(compute_trend_score(${post.id}), 0) as expected`;
  expect(actual).toBeCloseTo(expected, 3);
}

test('a repeated like counts once', async () => {
  const [author, reader] = await createTestMembers(world, 2);
  const post = await createTestPost(author);

  await Promise.all([likeTestPost(reader, post), likeTestPost(reader, post)]);

  expect(await getTestPost(reader, post)).toMatchObject({ likeCount: 1, isLiked: true });
  expect(await getTestPost(author, post)).toMatchObject({ likeCount: 1, isLiked: false });
});

test('a like can be removed', async () => {
  const [author, reader] = await createTestMembers(world, 2);
  const post = await createTestPost(author);
  await likeTestPost(reader, post);

  await reader.call(feed.setLiked, { postId: post.id, isLiked: false });

  expect(await getTestPost(reader, post)).toMatchObject({ likeCount: 0, isLiked: false });
});

test('concurrent likes, unlikes and comments leave exact counts and an exact trend score', async () => {
  const [author, ...readers] = await createTestMembers(world, 21);
  const post = await createTestPost(author);

  await Promise.all(
    readers.flatMap((reader) => [likeTestPost(reader, post), createTestComment(reader, post)]),
  );
  await expectExactTrendScore(post);
  await Promise.all(
    readers.slice(5).map((reader) => reader.call(feed.setLiked, { postId: post.id, isLiked: false })),
  );

  expect(await getTestPost(author, post)).toMatchObject({ likeCount: 5, commentCount: 20 });
});

test('the incremental trend score equals a recomputation after any sequence of interactions', async () => {
  const members = await createTestMembers(world, 4);
  const step = fc.record({ memberIndex: fc.nat(3), isLike: fc.boolean(), hours: fc.nat(12) });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const post = await createTestPost(members[0]);
      for (const { memberIndex, isLike, hours } of steps) {
        world.clock.advance({ hours });
        await (isLike ? likeTestPost : createTestComment)(members[memberIndex], post);
      }
      await expectExactTrendScore(post);
    }),
    { seed: 3, numRuns: 15 },
  );
});

test('a retried comment is stored and notified once', async () => {
  const [author, reader] = await createTestMembers(world, 2);
  const post = await createTestPost(author);
  const comment = await createTestComment(reader, post);

  await createTestComment(reader, post, comment);

  expect(await listComments(author, post)).toMatchObject([{ id: comment.id, author: { id: reader.id } }]);
  expect(await world.sql`select kind from notifications where recipient_id = ${author.id}`).toEqual([
    { kind: 'newComment' },
  ]);
});

test('only its author can edit a comment', async () => {
  const [author, reader] = await createTestMembers(world, 2);
  const post = await createTestPost(author);
  const { id: commentId } = await createTestComment(reader, post);

  await expectRefusal(author.call(feed.updateComment, { commentId, text: 'Replaced' }), 'not_found');
  await reader.call(feed.updateComment, { commentId, text: '真不错' });

  expect(await listComments(author, post)).toMatchObject([{ text: '真不错', editedAt: expect.any(String) }]);
});

test('a comment can be deleted by its author or the post’s author, and by nobody else', async () => {
  const [author, reader, stranger] = await createTestMembers(world, 3);
  const post = await createTestPost(author);
  const [first, second] = [await createTestComment(reader, post), await createTestComment(reader, post)];

  await expectRefusal(stranger.call(feed.deleteComment, { commentId: first.id }), 'not_found');
  await reader.call(feed.deleteComment, { commentId: first.id });
  await author.call(feed.deleteComment, { commentId: second.id });

  expect(await author.call(feed.getPost, { postId: post.id })).toMatchObject({
    items: [],
    post: { commentCount: 0 },
  });
});

test('a hidden comment is uncounted and visible only to its author', async () => {
  const [author, reader] = await createTestMembers(world, 2);
  const post = await createTestPost(author);
  const comment = await createTestComment(reader, post);

  await world.sql.begin((tx) => setCommentHidden(world.ctx, tx, comment.id, true));

  expect(await author.call(feed.getPost, { postId: post.id })).toMatchObject({
    items: [],
    post: { commentCount: 0 },
  });
  expect(await listComments(reader, post)).toMatchObject([{ isHidden: true }]);
});

test('a blocked member cannot read, like or comment on a post', async () => {
  const [author, reader] = await createTestMembers(world, 2);
  const post = await createTestPost(author);
  await insertTestBlock(world, author, reader);

  await expectRefusal(getTestPost(reader, post), 'not_found');
  await expectRefusal(reader.call(feed.listByMember, { memberId: author.id }), 'not_found');
  await expectRefusal(likeTestPost(reader, post), 'not_found');
  await expectRefusal(createTestComment(reader, post), 'not_found');
});

test('comments are hidden across a block in both directions', async () => {
  const [author, blocker, blocked] = await createTestMembers(world, 3);
  const post = await createTestPost(author);
  await Promise.all([createTestComment(blocker, post), createTestComment(blocked, post)]);
  await insertTestBlock(world, blocker, blocked);

  expect(await listComments(blocker, post)).toMatchObject([{ author: { id: blocker.id } }]);
  expect(await listComments(blocked, post)).toMatchObject([{ author: { id: blocked.id } }]);
});

test('deleting an account removes its likes and comments from the counts', async () => {
  const [author, reader] = await createTestMembers(world, 2);
  const post = await createTestPost(author);
  await likeTestPost(author, await createTestPost(reader));
  await likeTestPost(reader, post);
  await createTestComment(reader, post);

  await world.sql`delete from users where id = ${reader.id}`;

  expect(await getTestPost(author, post)).toMatchObject({ likeCount: 0, commentCount: 0 });
});
