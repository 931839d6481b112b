import { matching } from '@expat/contract/matching';
import { safety } from '@expat/contract/safety';
import { beforeEach, expect, test } from 'vitest';
import { addHours, createTestEvent, createTestTicket } from '../../support/events.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
let event;

beforeEach(async () => {
  event = await createTestEvent(world, { startsAt: addHours(world.clock.now(), -2) });
});

const setJoined = (member, hasJoined) =>
  member.call(matching.setMetTonightJoined, { eventId: event.id, hasJoined });

async function createGuest({ hasJoined = true, ...columns } = {}) {
  const guest = await world.member(columns);
  await createTestTicket(world, event, guest, { state: 'checkedIn' });
  await setJoined(guest, hasJoined);
  return guest;
}

async function getGuestIds(member, filters) {
  const { cards } = await member.call(matching.getMetTonight, { eventId: event.id, ...filters });
  return cards.map(({ profile }) => profile.id);
}

test('the stack holds only the guests who joined it', async () => {
  const [viewer, joined] = [await createGuest(), await createGuest()];
  await createGuest({ hasJoined: false });

  expect(await getGuestIds(viewer)).toEqual([joined.id]);
});

test('a guest who leaves sees nobody and is seen by nobody', async () => {
  const [viewer, other] = [await createGuest(), await createGuest()];

  await setJoined(viewer, false);

  expect([await getGuestIds(viewer), await getGuestIds(other)]).toEqual([[], []]);
});

test('a ticket holder who did not check in can neither read nor join it', async () => {
  const absentee = await world.member();
  await createTestTicket(world, event, absentee);

  await expectRefusal(getGuestIds(absentee), 'not_found');
  await expectRefusal(setJoined(absentee, true), 'not_found');
});

test('blocks, the hidden status and the status filter apply', async () => {
  const viewer = await createGuest();
  const [dater, blocked] = [await createGuest({ status: 'dating' }), await createGuest({ status: 'dating' })];
  await createGuest({ status: 'hidden' });
  await createGuest({ status: 'friends' });
  await blocked.call(safety.blockMember, { memberId: viewer.id });

  expect(await getGuestIds(viewer, { status: 'dating' })).toEqual([dater.id]);
});

test('the People stack lists the event until it closes', async () => {
  const viewer = await createGuest({ hasJoined: false });
  expect((await viewer.call(matching.getStack, {})).metTonightEvents).toMatchObject([
    { id: event.id, hasJoined: false },
  ]);

  world.clock.set(addHours(event.startsAt, 48));

  expect((await viewer.call(matching.getStack, {})).metTonightEvents).toEqual([]);
});

test('it closes 48 hours after the event starts', async () => {
  const [viewer, other] = [await createGuest(), await createGuest()];

  world.clock.set(addHours(event.startsAt, 47.5));
  await world.runJobs();
  expect(await getGuestIds(viewer)).toEqual([other.id]);

  world.clock.set(addHours(event.startsAt, 48));
  expect(await getGuestIds(viewer)).toEqual([]);
  await expectRefusal(setJoined(viewer, true), 'met_tonight_closed');
});

test('a guest whose check-in is undone leaves the stack', async () => {
  const [viewer, other] = [await createGuest(), await createGuest()];

  await world.sql`update tickets set state = 'paid', checked_in_at = null where user_id = ${other.id}`;

  expect(await getGuestIds(viewer)).toEqual([]);
});
