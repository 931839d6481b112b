import { randomUUID } from 'node:crypto';
import { matching } from '@expat/contract/matching';
import { meetups } from '@expat/contract/meetups';
import { safety } from '@expat/contract/safety';
import { describe, expect, test } from 'vitest';
import {
  acceptTestProposal,
  createTestChat,
  createTestProposal,
  fetchAllMessages,
} from '../../support/chat.ts';
import { addHours, createTestEvent, createTestTicket } from '../../support/events.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';

const world = useWorld();
const noPlans = { upcoming: [], awaitingFeedback: [] };

async function createAcceptedMeetup() {
  const { emma, haoran, match } = await createTestChat(world);
  const proposal = await createTestProposal(world, emma, match, await createTestVenue(world));
  await acceptTestProposal(haoran, proposal);
  return { emma, haoran, match, proposal };
}

async function fetchPlanIds(member) {
  const { upcoming, awaitingFeedback } = await member.call(meetups.listPlans, {});
  const getIds = (plans) => plans.map(({ proposal }) => proposal.id);
  return { upcoming: getIds(upcoming), awaitingFeedback: getIds(awaitingFeedback) };
}

async function countNotifications(member, kind) {
  const rows =
    await world.sql`select from notifications where recipient_id = ${member.id} and kind = ${kind}`;
  return rows.length;
}

describe('plans', () => {
  test('keep an accepted meet-up for three hours after its start, then ask for feedback', async () => {
    const { emma, proposal } = await createAcceptedMeetup();

    world.clock.set(addHours(proposal.at, 2.9));
    expect(await fetchPlanIds(emma)).toEqual({ upcoming: [proposal.id], awaitingFeedback: [] });
    world.clock.set(addHours(proposal.at, 3));
    expect(await fetchPlanIds(emma)).toEqual({ upcoming: [], awaitingFeedback: [proposal.id] });
  });

  test('drop a meet-up whose match ended before it, and never ask about it', async () => {
    const { emma, haoran, match, proposal } = await createAcceptedMeetup();
    await haoran.call(matching.endMatch, { matchId: match.id });

    expect(await fetchPlanIds(emma)).toEqual(noPlans);
    world.clock.set(addHours(proposal.at, 4));
    expect(await fetchPlanIds(emma)).toEqual(noPlans);
  });
});

describe('feedback', () => {
  test('changes nothing that the other member can read', async () => {
    const { emma, haoran, match, proposal } = await createAcceptedMeetup();
    world.clock.set(addHours(proposal.at, 4));
    const fetchOtherView = () =>
      Promise.all([haoran.call(meetups.listPlans, {}), fetchAllMessages(haoran, match)]);
    const expectedView = await fetchOtherView();

    await emma.call(meetups.saveFeedback, { proposalId: proposal.id, outcome: 'problem' });

    expect(await fetchPlanIds(emma)).toEqual(noPlans);
    expect(await fetchOtherView()).toEqual(expectedView);
  });

  test('is still requested when the other member unmatches after the meet-up', async () => {
    const { emma, haoran, match, proposal } = await createAcceptedMeetup();
    world.clock.set(addHours(proposal.at, 4));
    await haoran.call(matching.endMatch, { matchId: match.id });

    expect((await fetchPlanIds(emma)).awaitingFeedback).toEqual([proposal.id]);
  });

  test('is not requested across a block', async () => {
    const { emma, haoran, proposal } = await createAcceptedMeetup();
    world.clock.set(addHours(proposal.at, 4));
    await haoran.call(safety.blockMember, { memberId: emma.id });

    expect(await fetchPlanIds(emma)).toEqual(noPlans);
  });

  test('is rejected before the meet-up', async () => {
    const { emma, proposal } = await createAcceptedMeetup();
    await expectRefusal(
      emma.call(meetups.saveFeedback, { proposalId: proposal.id, outcome: 'good' }),
      'not_found',
    );
  });
});

describe('the notification job', () => {
  test.each([
    { kind: 'meetupReminder', dueHours: -2 },
    { kind: 'meetupFollowUp', dueHours: 3 },
  ])('sends each member one $kind at $dueHours hours', async ({ kind, dueHours }) => {
    const { emma, haoran, proposal } = await createAcceptedMeetup();
    world.clock.set(addHours(proposal.at, dueHours - 0.5));
    await world.runJobs();
    expect(await countNotifications(emma, kind)).toBe(0);

    world.clock.set(addHours(proposal.at, dueHours));
    await world.runJobs();
    await world.runJobs();

    expect(await countNotifications(emma, kind)).toBe(1);
    expect(await countNotifications(haoran, kind)).toBe(1);
  });

  test('sends no follow-up across a block, where there is no question to answer', async () => {
    const { emma, haoran, proposal } = await createAcceptedMeetup();
    world.clock.set(addHours(proposal.at, 3));
    await emma.call(safety.blockMember, { memberId: haoran.id });

    await world.runJobs();

    expect(await countNotifications(emma, 'meetupFollowUp')).toBe(0);
  });

  test('sends no reminder after an unmatch', async () => {
    const { emma, match, proposal } = await createAcceptedMeetup();
    await emma.call(matching.endMatch, { matchId: match.id });
    world.clock.set(addHours(proposal.at, -1));
    await world.runJobs();

    expect(await countNotifications(emma, 'meetupReminder')).toBe(0);
  });
});

describe('an event invitation', () => {
  async function createInvite(eventColumns = {}) {
    const { emma, haoran, match } = await createTestChat(world);
    const event = await createTestEvent(world, eventColumns);
    const invite = await emma.call(meetups.inviteToEvent, {
      id: randomUUID(),
      matchId: match.id,
      eventId: event.id,
    });
    return { emma, haoran, event, invite };
  }

  test('lists a paid ticket, but neither an unpaid hold nor a third member', async () => {
    const { emma, haoran, event, invite } = await createInvite();
    await createTestTicket(world, event, emma);
    await createTestTicket(world, event, haoran, {
      state: 'pending',
      holdExpiresAt: addHours(world.clock.now(), 0.1),
    });
    await createTestTicket(world, event, await world.member());

    const { ticketHolderIds } = await haoran.call(meetups.getEventInvite, { inviteId: invite.id });
    expect(ticketHolderIds).toEqual([emma.id]);
  });

  test('cannot be read by a third member', async () => {
    const { invite } = await createInvite();
    await expectRefusal(
      (await world.member()).call(meetups.getEventInvite, { inviteId: invite.id }),
      'not_found',
    );
  });

  test.each(['startsAt', 'cancelledAt'])("is rejected when the event's %s has passed", async (column) => {
    await expectRefusal(createInvite({ [column]: addHours(world.clock.now(), -1) }), 'invite_event_closed');
  });
});
