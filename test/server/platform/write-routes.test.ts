import { randomUUID } from 'node:crypto';
import { accounts } from '@expat/contract/accounts';
import { chat } from '@expat/contract/chat';
import { feed } from '@expat/contract/feed';
import { beforeAll, expect, test } from 'vitest';
import { demoCities } from '../../../dev/seed/cast.ts';
import { createTestPost, likeTestPost } from '../../support/feed.ts';
import { createTestMatch } from '../../support/matching.ts';
import { createTestMembers } from '../../support/members.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
const postContent = { text: 'Hello', cityId: demoCities.shanghai };
let member, matchId, ownPost, likedPost;

beforeAll(async () => {
  const [firstMember, other] = await createTestMembers(world, 2);
  member = firstMember;
  await createTestMatch(world, member, other);
  [{ id: matchId }] = await world.sql`select id from matches`;
  ownPost = await createTestPost(member);
  likedPost = await createTestPost(other);
  await likeTestPost(member, likedPost);
  await member.call(accounts.signOut, {});
});

test.each([
  ['a post', () => member.call(feed.createPost, { ...postContent, id: randomUUID() })],
  ['a retried post', () => member.call(feed.createPost, { ...postContent, id: ownPost.id })],
  ['an invalid post', () => member.call(feed.createPost, {})],
  ['a like', () => likeTestPost(member, ownPost)],
  ['an unlike', () => member.call(feed.setLiked, { postId: likedPost.id, isLiked: false })],
  ['a message', () => member.call(chat.sendText, { id: randomUUID(), matchId, text: 'Hello' })],
])('%s from an ended session is refused and changes nothing', async (_name, sendRequest) => {
  await expectRefusal(sendRequest(), 'signed_out');

  const [rowCounts] = await world.sql`
    select (select count(*) from posts) as posts, (select count(*) from post_likes) as likes,
      (select count(*) from messages) as messages`;
  expect(rowCounts).toEqual({ posts: 2, likes: 1, messages: 0 });
});
