import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServerProcess } from '../../../bench/server-process.ts';
import { createTestEvent, getTestEvent, joinTestEvent } from '../../support/events.ts';
import { runBehindLocks } from '../../support/locks.ts';
import { createTestMembers } from '../../support/members.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();
let secondServer;

beforeAll(async () => {
  const { DATABASE_URL, TOKEN_SECRET } = world.ctx.settings;
  const { settings: paymentSettings } = world.standIns.wechatPay.simulator;
  secondServer = await startServerProcess(DATABASE_URL, world.mediaDir, { TOKEN_SECRET, ...paymentSettings });
});
afterAll(() => secondServer.stop());

/** Returns a join request for each member, half on each process. Each resolves to its ticket state or error code. */
function buildJoinRequests(members, event) {
  const serverUrls = [world.url, secondServer.url];
  return members.map(
    (member, index) => () =>
      joinTestEvent(member.via(serverUrls[index % 2]), event).then(
        (ticket) => ticket.state,
        (error) => error.code,
      ),
  );
}

test('500 simultaneous joins for 60 seats over two server processes give 60 tickets', async () => {
  const event = await createTestEvent(world, { priceFen: 100, capacity: 60 });
  const members = await createTestMembers(world, 500);

  const outcomes = await Promise.all(buildJoinRequests(members, event).map((sendRequest) => sendRequest()));

  expect(outcomes.sort()).toEqual([...Array(440).fill('event_full'), ...Array(60).fill('pending')]);
  expect(await getTestEvent(members[0], event)).toMatchObject({ seatsTaken: 60, seatsLeft: 0 });
});

test('the event lock keeps two processes from both selling the last seat', async () => {
  const event = await createTestEvent(world, { priceFen: 100, capacity: 1 });
  const members = await createTestMembers(world, 2);
  // Pauses a join after its seat check and before its commit, where only the event lock excludes the other join.
  const lockPayments = (tx) => tx`lock table payments in share mode`;

  const outcomes = await runBehindLocks(world, lockPayments, buildJoinRequests(members, event));

  expect(outcomes).toEqual(['pending', 'event_full']);
});
