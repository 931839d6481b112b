import { follows, maxFollowingCount } from '@expat/contract/follows';
import { expect, test } from 'vitest';
import { removeFollowsBetween } from '../../../server/src/features/follows/index.ts';
import { lockPair } from '../../../server/src/platform/db/locks.ts';
import { createTestFollow, insertTestBlock } from '../../support/feed.ts';
import { createTestMembers } from '../../support/members.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

const listFollows = async (viewer, member, side) =>
  (await viewer.call(follows.listFollows, { memberId: member.id, side })).items;
const unfollow = (follower, followee) =>
  follower.call(follows.setFollowing, { memberId: followee.id, isFollowing: false });

test('a repeated follow appears once in both members’ lists', async () => {
  const [follower, followee] = await createTestMembers(world, 2);

  await Promise.all([createTestFollow(follower, followee), createTestFollow(follower, followee)]);

  expect(await listFollows(follower, follower, 'following')).toMatchObject([
    { member: { id: followee.id }, followerCount: 1, isFollowing: true },
  ]);
  expect(await listFollows(followee, followee, 'followers')).toMatchObject([
    { member: { id: follower.id }, followerCount: 0, isFollowing: false },
  ]);
});

test('an unfollow and a deleted account each lower the follower count', async () => {
  const [followee, staying, leaving, deleted] = await createTestMembers(world, 4);
  await Promise.all([staying, leaving, deleted].map((follower) => createTestFollow(follower, followee)));

  await unfollow(leaving, followee);
  await world.sql`delete from users where id = ${deleted.id}`;

  expect(await listFollows(staying, staying, 'following')).toMatchObject([{ followerCount: 1 }]);
});

test('following again after an unfollow sends no second notification', async () => {
  const [follower, followee] = await createTestMembers(world, 2);

  await createTestFollow(follower, followee);
  await unfollow(follower, followee);
  await createTestFollow(follower, followee);

  expect(await world.sql`select from notifications where recipient_id = ${followee.id}`).toHaveLength(1);
});

test('a member cannot follow themselves', async () => {
  const member = await world.member();

  await expectRefusal(createTestFollow(member, member), 'cannot_follow_self');
});

test('a block prevents following and hides each member from the other’s lists', async () => {
  const [blocker, blocked, mutual] = await createTestMembers(world, 3);
  await createTestFollow(blocker, mutual);
  await insertTestBlock(world, blocker, blocked);

  await expectRefusal(createTestFollow(blocked, blocker), 'not_found');
  await expectRefusal(listFollows(blocked, blocker, 'following'), 'not_found');
  expect(await listFollows(blocked, mutual, 'followers')).toEqual([]);
});

test('a follow that arrives during a block’s transaction is rejected', async () => {
  const [blocker, blocked] = await createTestMembers(world, 2);
  let errorCode;

  await world.sql.begin(async (tx) => {
    await lockPair(tx, blocker.id, blocked.id);
    await insertTestBlock({ sql: tx }, blocker, blocked);
    await removeFollowsBetween(world.ctx, tx, blocker.id, blocked.id);
    errorCode = createTestFollow(blocked, blocker).catch((error) => error.code);
    await expect
      .poll(
        () => tx`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
        {
          timeout: 10_000,
        },
      )
      .toHaveLength(1);
  });

  expect(await errorCode).toBe('not_found');
});

test('a follow past the limit is rejected', async () => {
  const [follower, last, excess] = await createTestMembers(world, 3);
  await world.sql`
    with followees as (
      insert into users (address, created_at, last_active_at)
      select gen_random_uuid(), now(), now() from generate_series(2, ${maxFollowingCount}::int) returning id)
    insert into follows select ${follower.id}, id, now() from followees`;

  await createTestFollow(follower, last);

  await expectRefusal(createTestFollow(follower, excess), 'follow_limit_reached');
});
