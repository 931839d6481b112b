import { matching } from '@expat/contract/matching';
import { profiles } from '@expat/contract/profiles';
import { safety } from '@expat/contract/safety';
import { expect, test } from 'vitest';
import { createTestMatch, sendLike, sendPass } from '../../support/matching.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

const createPair = (first, second) => Promise.all([world.member(first), world.member(second)]);
const createPairs = (pairCount) => Promise.all(Array.from({ length: pairCount }, () => createPair()));

async function countActiveMatches(members) {
  const ids = members.map(({ id }) => id);
  return (await world.sql`select from matches where state = 'active' and user_a = any(${ids}::uuid[])`)
    .length;
}

test('a like in one direction makes no match', async () => {
  const [anna, bo] = await createPair();
  expect(await sendLike(anna, bo)).toBeNull();
});

test('a like answered by a pass makes no match', async () => {
  const [anna, bo] = await createPair();
  await sendLike(anna, bo);
  await sendPass(bo, anna);
  expect(await countActiveMatches([anna, bo])).toBe(0);
});

test('a mutual like sends each member the match with the other', async () => {
  const [anna, bo] = await createPair();
  const [annaSocket, boSocket] = await Promise.all([anna.openSocket(), bo.openSocket()]);
  await sendLike(anna, bo);

  const match = await sendLike(bo, anna);

  expect(match.member.id).toBe(anna.id);
  expect(await boSocket.next('matchCreated')).toEqual(match);
  expect(await annaSocket.next('matchCreated')).toMatchObject({ id: match.id, member: { id: bo.id } });
});

test('a repeated like returns the same match and notifies the other member once', async () => {
  const [anna, bo] = await createPair();
  await sendLike(anna, bo);

  const match = await sendLike(bo, anna);

  expect(await sendLike(bo, anna)).toEqual(match);
  expect(await world.sql`select kind from notifications where recipient_id = ${anna.id}`).toEqual([
    { kind: 'match' },
  ]);
});

test('a like replaces an earlier pass', async () => {
  const [anna, bo] = await createPair();
  await sendLike(anna, bo);
  await sendPass(bo, anna);
  expect(await sendLike(bo, anna)).not.toBeNull();
});

test.each([
  ['dating', 'dating', 'dating'],
  ['dating', 'friends', 'friends'],
])('statuses %s and %s give a match labelled %s', async (firstStatus, secondStatus, expectedKind) => {
  const [anna, bo] = await createPair({ status: firstStatus }, { status: secondStatus });
  await sendLike(anna, bo);
  expect((await sendLike(bo, anna)).kind).toBe(expectedKind);
});

test.each([
  [{ status: 'hidden' }, 'status_hidden'],
  [{ isWithheld: true }, 'profile_withheld'],
])('a member with %o cannot like', async (columns, expectedCode) => {
  const [anna, bo] = await createPair(columns);
  await expectRefusal(sendLike(anna, bo), expectedCode);
});

test('a like from a stale card makes no match with a member who is now hidden', async () => {
  const [anna, bo] = await createPair();
  await sendLike(anna, bo);
  await anna.call(profiles.setStatus, { status: 'hidden' });
  expect(await sendLike(bo, anna)).toBeNull();
});

test('a member cannot like themselves', async () => {
  const anna = await world.member();
  await expectRefusal(sendLike(anna, anna), 'not_found');
});

test('a like does not cross a block', async () => {
  const [anna, bo] = await createPair();
  await anna.call(safety.blockMember, { memberId: bo.id });
  await expectRefusal(sendLike(bo, anna), 'not_found');
});

test('200 simultaneous mutual likes, across two servers, make 200 matches', async () => {
  const otherUrl = await world.startAnotherServer();
  const pairs = await createPairs(200);

  await Promise.all(pairs.flatMap(([anna, bo]) => [sendLike(anna, bo), sendLike(bo.via(otherUrl), anna)]));

  expect(await countActiveMatches(pairs.flat())).toBe(200);
});

test('a like that races a block leaves no active match', async () => {
  const pairs = await createPairs(30);
  await Promise.all(pairs.map(([anna, bo]) => sendLike(anna, bo)));

  await Promise.allSettled(
    pairs.flatMap(([anna, bo]) => [sendLike(bo, anna), anna.call(safety.blockMember, { memberId: bo.id })]),
  );

  expect(await countActiveMatches(pairs.flat())).toBe(0);
});

test('unmatching tells the other member and clears both likes', async () => {
  const [anna, bo] = await createPair();
  const { id: matchId } = await createTestMatch(world, anna, bo);
  const socket = await bo.openSocket();

  await anna.call(matching.endMatch, { matchId });

  expect(await socket.next('matchEnded')).toEqual({ matchId });
  expect(await world.sql`select from likes where from_id in (${anna.id}, ${bo.id})`).toHaveLength(0);
});

test('new likes do not restore an ended match', async () => {
  const [anna, bo] = await createPair();
  await anna.call(matching.endMatch, { matchId: (await createTestMatch(world, anna, bo)).id });

  await sendLike(anna, bo);

  expect(await sendLike(bo, anna)).toBeNull();
});

test('only its two members can end a match', async () => {
  const { id: matchId } = await createTestMatch(world, ...(await createPair()));
  await expectRefusal((await world.member()).call(matching.endMatch, { matchId }), 'not_found');
});
