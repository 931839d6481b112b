import { randomUUID } from 'node:crypto';
import { feed } from '@expat/contract/feed';
import { follows } from '@expat/contract/follows';
import { cities } from './world.ts';

/** Returns the input that was sent, including its `id`. */
export async function createTestPost(author, overrides = {}) {
  const input = {
    id: randomUUID(),
    text: 'A quiet morning on Wukang Road.',
    cityId: cities.shanghai,
    ...overrides,
  };
  await author.call(feed.createPost, input);
  return input;
}

/** Returns the input that was sent, including its `id`. */
export async function createTestComment(author, post, overrides = {}) {
  const input = { id: randomUUID(), postId: post.id, text: 'Looks lovely.', ...overrides };
  await author.call(feed.createComment, input);
  return input;
}

export function likeTestPost(member, post) {
  return member.call(feed.setLiked, { postId: post.id, isLiked: true });
}

export function createTestFollow(follower, followee) {
  return follower.call(follows.setFollowing, { memberId: followee.id, isFollowing: true });
}

export async function getTestPost(viewer, post) {
  return (await viewer.call(feed.getPost, { postId: post.id })).post;
}

/** Inserts `count` posts a millisecond apart, bypassing rate limits and points. Returns them newest first. */
export async function insertTestPosts(world, author, count, columns = {}) {
  const now = world.clock.now().getTime();
  const rows = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    authorId: author.id,
    text: `Post ${index + 1}.${' More text.'.repeat((index * 7) % 12)}`,
    cityId: cities.shanghai,
    createdAt: new Date(now - index),
    ...columns,
  }));
  await world.sql`insert into posts ${world.sql(rows)}`;
  return rows;
}

/** Inserts only the `blocks` row, without the side effects of blocking. */
export async function insertTestBlock({ sql }, blocker, blocked) {
  await sql`insert into blocks (blocker_id, blocked_id, created_at) values (${blocker.id}, ${blocked.id}, now())`;
}

/** The member's lifetime points. */
export async function getTotalPoints({ sql }, member) {
  const [{ points }] = await sql`select points from users where id = ${member.id}`;
  return points;
}

/** Scrolls a list of `insertTestPosts` posts, a screen per frame, until the post numbered `number` is mounted. */
export async function scrollToPost(phone, number) {
  await phone
    .getByRole('article')
    .first()
    .evaluate(async (article, marker) => {
      let list = article;
      while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement;
      while (!list.textContent.includes(marker)) {
        list.scrollTop += list.clientHeight;
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      }
    }, `Post ${number}.`);
}
