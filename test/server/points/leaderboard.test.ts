import { randomUUID } from 'node:crypto';
import { feed } from '@expat/contract/feed';
import { points, pointValues } from '@expat/contract/points';
import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import {
  awardPoints,
  rebuildRankCheckpoints,
  restorePoints,
  revokePoints,
} from '../../../server/src/features/points/index.ts';
import { recordWinnersJob } from '../../../server/src/features/points/record-winners.ts';
import { createTestPost, getTotalPoints, insertTestBlock } from '../../support/feed.ts';
import { createTestMembers } from '../../support/members.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();
const lastMillisecondOfJanuary = '2030-01-31T23:59:59.999+08:00';
const startOfFebruary = '2030-02-01T00:00:00.000+08:00';

beforeEach(async () => {
  await world.sql`delete from users`;
  await world.sql`delete from monthly_winners`;
  world.clock.freeze('2030-01-15T12:00:00+08:00');
});

const getLeaderboard = (viewer) => viewer.call(points.getLeaderboard, {});
const getMemberIds = (entries) => entries.map(({ member }) => member.id);
const applyToLedger = (operation, source) => world.sql.begin((tx) => operation(world.ctx, tx, source));

async function earnPoints(member, kind) {
  const source = { memberId: member.id, kind, sourceId: randomUUID() };
  await applyToLedger(awardPoints, source);
  world.clock.advance({ seconds: 1 });
  return source;
}

test.each([
  ['review', 10],
  ['story', 20],
  ['post', 2],
  ['checkIn', 15],
])('a %s earns %i points', async (kind, expected) => {
  const member = await world.member();
  await earnPoints(member, kind);

  expect((await getLeaderboard(member)).own).toMatchObject({ rank: 1, points: expected });
});

test('the leaderboard resets at 00:00 on the 1st in Asia/Shanghai without a job, and the lifetime total stays', async () => {
  const member = await world.member();
  world.clock.freeze(lastMillisecondOfJanuary);
  await createTestPost(member);
  expect((await getLeaderboard(member)).own).toMatchObject({ rank: 1, points: 2 });

  world.clock.freeze(startOfFebruary);
  expect(await getLeaderboard(member)).toMatchObject({ entries: [], own: { rank: null, points: 0 } });

  await createTestPost(member);
  expect((await getLeaderboard(member)).own.points).toBe(2);
  expect(await getTotalPoints(world, member)).toBe(4);
});

test('a tie goes to whoever reached the total first', async () => {
  const [startedFirst, finishedFirst] = await createTestMembers(world, 2);
  for (const member of [startedFirst, finishedFirst, finishedFirst, startedFirst])
    await earnPoints(member, 'review');

  const { entries, own } = await getLeaderboard(startedFirst);

  expect(getMemberIds(entries)).toEqual([finishedFirst.id, startedFirst.id]);
  expect(own.rank).toBe(2);
});

test('revoking the latest entry restores the earlier tie-break time', async () => {
  const [first, second] = await createTestMembers(world, 2);
  await earnPoints(first, 'review');
  await earnPoints(second, 'review');

  await applyToLedger(revokePoints, await earnPoints(first, 'post'));

  expect(getMemberIds((await getLeaderboard(first)).entries)).toEqual([first.id, second.id]);
});

test('deleting a post and posting again earns nothing more', async () => {
  const member = await world.member();
  for (let count = 0; count < 3; count++) {
    await member.call(feed.deletePost, { postId: (await createTestPost(member)).id });
  }
  expect(await getLeaderboard(member)).toMatchObject({ entries: [], own: { rank: null } });

  await createTestPost(member);

  expect((await getLeaderboard(member)).own.points).toBe(2);
  expect(await getTotalPoints(world, member)).toBe(2);
});

test('a review deleted and rewritten in a later month keeps its first month', async () => {
  const member = await world.member();
  const source = await earnPoints(member, 'review');
  world.clock.freeze(startOfFebruary);

  await applyToLedger(revokePoints, source);
  await applyToLedger(awardPoints, source);

  expect((await getLeaderboard(member)).own.points).toBe(0);
  expect(await getTotalPoints(world, member)).toBe(10);
});

test('both totals equal the active entries after any sequence of awards, revocations and restorations', async () => {
  const operations = { awardPoints, revokePoints, restorePoints };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(operations)),
    fc.constantFrom('review', 'post', 'story'),
  );
  const sourceId = randomUUID();

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      const member = await world.member();
      const pointsByKind = new Map();
      for (const [name, kind] of steps) {
        await applyToLedger(operations[name], { memberId: member.id, kind, sourceId });
        if (name === 'awardPoints' || pointsByKind.has(kind)) {
          pointsByKind.set(kind, name === 'revokePoints' ? 0 : pointValues[kind]);
        }
      }
      const expected = [...pointsByKind.values()].reduce((sum, value) => sum + value, 0);
      expect(await getTotalPoints(world, member)).toBe(expected);
      expect((await getLeaderboard(member)).own.points).toBe(expected);
    }),
    { seed: 11, numRuns: 20 },
  );
});

test('the list holds 50 members, and a member below it gets their own rank', async () => {
  const members = await createTestMembers(world, 53);
  for (const member of members) await earnPoints(member, 'post');

  const { entries, own } = await getLeaderboard(members[52]);

  expect(getMemberIds(entries)).toEqual(members.slice(0, 50).map(({ id }) => id));
  expect(own.rank).toBe(53);
});

test('own rank equals the rank in the list, however old the checkpoints are', async () => {
  const members = await createTestMembers(world, 7);
  const sourceId = randomUUID();
  const operations = {
    award: (source) => applyToLedger(awardPoints, source),
    revoke: (source) => applyToLedger(revokePoints, source),
    advanceClock: () => world.clock.advance({ seconds: 1 }),
    rebuild: () => rebuildRankCheckpoints(world.ctx, 2),
  };
  const step = fc.tuple(
    fc.constantFrom('award', 'award', ...Object.keys(operations)),
    fc.constantFrom(...members.map(({ id }) => id)),
    fc.constantFrom('review', 'post'),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
      for (const [name, memberId, kind] of steps) await operations[name]({ memberId, kind, sourceId });
      for (const viewer of members) {
        const { entries, own } = await getLeaderboard(viewer);
        expect(own.rank).toBe(entries.find(({ member }) => member.id === viewer.id)?.rank ?? null);
      }
    }),
    { seed: 12, numRuns: 20 },
  );
});

test('an account deleted since the last checkpoint no longer counts as ahead', async () => {
  const members = await createTestMembers(world, 3);
  for (const member of members) await earnPoints(member, 'post');
  await rebuildRankCheckpoints(world.ctx, 2);

  await world.sql`delete from users where id = ${members[0].id}`;

  expect((await getLeaderboard(members[2])).own.rank).toBe(2);
});

test('blocked and suspended members are omitted without leaving a gap in the ranks', async () => {
  const [viewer, blockedAhead, blockedBehind] = await createTestMembers(world, 3);
  const suspended = await world.member({ suspendedAt: new Date() });
  for (const member of [blockedAhead, suspended, viewer, blockedBehind]) await earnPoints(member, 'post');
  await insertTestBlock(world, blockedAhead, viewer);
  await insertTestBlock(world, viewer, blockedBehind);

  expect(await getLeaderboard(viewer)).toMatchObject({
    entries: [{ rank: 1, member: { id: viewer.id } }],
    own: { rank: 1 },
  });
});

test('the job records last month’s top three once', async () => {
  const members = await createTestMembers(world, 4);
  const sources = [];
  for (const member of members) sources.push(await earnPoints(member, 'story'));
  world.clock.freeze(startOfFebruary);

  await recordWinnersJob.run(world.ctx);
  await applyToLedger(revokePoints, sources[0]);
  await recordWinnersJob.run(world.ctx);

  expect((await getLeaderboard(members[3])).lastMonthWinners).toMatchObject(
    members.slice(0, 3).map(({ id }, index) => ({ rank: index + 1, points: 20, member: { id } })),
  );
});
