import { accounts } from '@expat/contract/accounts';
import { closeCodes } from '@expat/contract/core/socket';
import { moderation } from '@expat/contract/moderation';
import { tickets } from '@expat/contract/tickets';
import { beforeEach, expect, test } from 'vitest';
import {
  buyTestTicket,
  cancelTestTicket,
  createTestEvent,
  getTestEvent,
  joinTestEvent,
} from '../../support/events.ts';
import { waitForBlockedQueries } from '../../support/locks.ts';
import { createTestMembers } from '../../support/members.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
let editor;
let member;

beforeEach(async () => {
  [editor, member] = await Promise.all([world.editor(), world.member()]);
});

function setSuspension({ id }, isSuspended) {
  return editor.call(moderation.setSuspension, { memberId: id, isSuspended });
}

async function signIn({ address }) {
  world.clock.advance({ minutes: 2 });
  await world.guest.call(accounts.requestCode, { address });
  return world.guest.call(accounts.signIn, { address, code: world.lastCode(address) });
}

async function listSuspendedIds() {
  return (await editor.call(moderation.searchMembers, { filter: 'suspended' })).items.map(({ id }) => id);
}

test('a suspension ends the member’s token and socket', async () => {
  const socket = await member.openSocket();
  await setSuspension(member, true);

  expect(await socket.closed).toBe(closeCodes.signedOut);
  await expectRefusal(member.call(accounts.current, {}), 'signed_out');
});

test('a suspension is not committed before its sessions are deleted', async () => {
  let suspension;
  await world.sql.begin(async (tx) => {
    await tx`select from sessions where user_id = ${member.id} for update`;
    suspension = setSuspension(member, true);
    await waitForBlockedQueries(world);
    expect(await listSuspendedIds()).not.toContain(member.id);
  });

  await suspension;
  expect(await listSuspendedIds()).toContain(member.id);
});

test('a suspended member can sign in only after the suspension is lifted', async () => {
  await setSuspension(member, true);
  await expectRefusal(signIn(member), 'suspended');

  await setSuspension(member, false);
  expect((await signIn(member)).account.id).toBe(member.id);
});

test('an editor cannot be suspended', async () => {
  await expectRefusal(setSuspension(await world.editor(), true), 'cannot_suspend_editor');
});

test('a freed seat skips a suspended member on the waitlist', async () => {
  const event = await createTestEvent(world, { capacity: 1 });
  const [holder, nextMember] = await createTestMembers(world, 2);
  const ticket = await joinTestEvent(holder, event);
  await member.call(tickets.joinWaitlist, { eventId: event.id });
  await nextMember.call(tickets.joinWaitlist, { eventId: event.id });

  await setSuspension(member, true);
  await cancelTestTicket(holder, ticket);

  expect(await getTestEvent(nextMember, event)).toMatchObject({ myTicket: { source: 'waitlist' } });
});

test('a suspension refunds a ticket that the member can no longer cancel themselves', async () => {
  const ticket = await buyTestTicket(world, member, await createTestEvent(world, { priceFen: 8800 }));

  await setSuspension(member, true);
  await world.runJobs();

  expect(await world.sql`select state from tickets where id = ${ticket.id}`).toEqual([{ state: 'refunded' }]);
});
