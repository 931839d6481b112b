import { expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../bench/server-process.ts';
import { createTestEvent, createTestMembers, getTestEvent, joinTestEvent } from '../../support/events.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();

test('500 simultaneous joins for 60 seats over two server processes give 60 tickets', async () => {
  const { DATABASE_URL, TOKEN_SECRET } = world.ctx.settings;
  const { settings: paymentSettings } = world.standIns.wechatPay.simulator;
  const secondServer = await startServerProcess(DATABASE_URL, world.mediaDir, {
    TOKEN_SECRET,
    ...paymentSettings,
  });
  onTestFinished(() => secondServer.stop());
  const serverUrls = [world.url, secondServer.url];
  const event = await createTestEvent(world, { priceFen: 100, capacity: 60 });
  const members = await createTestMembers(world, 500);

  const outcomes = await Promise.all(
    members.map((member, index) =>
      joinTestEvent(member.via(serverUrls[index % 2]), event).then(
        (ticket) => ticket.state,
        (error) => error.code,
      ),
    ),
  );

  expect(outcomes.toSorted()).toEqual([...Array(440).fill('event_full'), ...Array(60).fill('pending')]);
  expect(await getTestEvent(members[0], event)).toMatchObject({ seatsTaken: 60, seatsLeft: 0 });
});
