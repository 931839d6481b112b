import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServerProcess } from '../../../bench/server-process.ts';
import { createTestEvent, createTestMembers, getTestEvent, joinTestEvent } from '../../support/events.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();
let secondServer;

beforeAll(async () => {
  const { DATABASE_URL, TOKEN_SECRET } = world.ctx.settings;
  const { settings: paymentSettings } = world.standIns.wechatPay.simulator;
  secondServer = await startServerProcess(DATABASE_URL, world.mediaDir, { TOKEN_SECRET, ...paymentSettings });
});
afterAll(() => secondServer.stop());

/** Joins with all members at once, half on each process. Returns the sorted ticket states and error codes. */
async function joinSimultaneously(members, event) {
  const serverUrls = [world.url, secondServer.url];
  const outcomes = await Promise.all(
    members.map((member, index) =>
      joinTestEvent(member.via(serverUrls[index % 2]), event).then(
        (ticket) => ticket.state,
        (error) => error.code,
      ),
    ),
  );
  return outcomes.sort();
}

test('500 simultaneous joins for 60 seats over two server processes give 60 tickets', async () => {
  const event = await createTestEvent(world, { priceFen: 100, capacity: 60 });
  const members = await createTestMembers(world, 500);

  const outcomes = await joinSimultaneously(members, event);

  expect(outcomes).toEqual([...Array(440).fill('event_full'), ...Array(60).fill('pending')]);
  expect(await getTestEvent(members[0], event)).toMatchObject({ seatsTaken: 60, seatsLeft: 0 });
});

test('two processes never both sell the last seat', async () => {
  const members = await createTestMembers(world, 2);

  for (let round = 0; round < 20; round++) {
    const event = await createTestEvent(world, { capacity: 1 });
    expect(await joinSimultaneously(members, event)).toEqual(['event_full', 'paid']);
  }
});
