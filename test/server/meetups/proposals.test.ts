import { randomUUID } from 'node:crypto';
import { matching } from '@expat/contract/matching';
import { meetups } from '@expat/contract/meetups';
import { describe, expect, test } from 'vitest';
import {
  acceptTestProposal,
  createTestChat,
  createTestProposal,
  fetchAllMessages,
} from '../../support/chat.ts';
import { addHours } from '../../support/events.ts';
import { createTestReview } from '../../support/reviews.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();

/** Emma proposes to 浩然. */
async function createPendingProposal(venueColumns = {}) {
  const { emma, haoran, match } = await createTestChat(world);
  const venue = await createTestVenue(world, venueColumns);
  return { emma, haoran, match, venue, proposal: await createTestProposal(world, emma, match, venue) };
}

async function fetchProposal(member, match) {
  const [message] = await fetchAllMessages(member, match);
  return message.content.proposal;
}

async function fetchNotificationKinds(member) {
  const rows = await world.sql`select kind from notifications where recipient_id = ${member.id}`;
  return rows.map(({ kind }) => kind);
}

function declineProposal(member, proposal) {
  return member.call(meetups.answerProposal, { proposalId: proposal.id, answer: 'declined' });
}

describe('proposing', () => {
  test("adds a pending card to the chat, with the venue's time zone", async () => {
    const { haoran, match, proposal } = await createPendingProposal({ cityId: cities.bangkok });

    expect(proposal).toMatchObject({ state: 'pending', timeZone: 'Asia/Bangkok' });
    expect(await fetchProposal(haoran, match)).toEqual(proposal);
  });

  test('twice with one id adds one card', async () => {
    const { emma, match, venue, proposal } = await createPendingProposal();

    expect(await createTestProposal(world, emma, match, venue, { id: proposal.id })).toEqual(proposal);
    expect(await fetchAllMessages(emma, match)).toHaveLength(1);
  });

  test.each([
    { hoursAhead: -1, code: 'proposal_time_passed' },
    { hoursAhead: 366 * 24, code: 'proposal_time_too_far' },
  ])('$hoursAhead hours ahead is rejected with $code', async ({ hoursAhead, code }) => {
    const { emma, match } = await createTestChat(world);
    const at = addHours(world.clock.now(), hoursAhead).toISOString();

    await expectRefusal(createTestProposal(world, emma, match, await createTestVenue(world), { at }), code);
    expect(await fetchAllMessages(emma, match)).toEqual([]);
  });

  test.each([
    { status: 'closed', code: 'proposal_venue_closed' },
    { status: 'hidden', code: 'not_found' },
  ])('a $status venue is rejected with $code', async ({ status, code }) => {
    await expectRefusal(createPendingProposal({ status }), code);
  });

  test('a merged venue proposes the venue that it was merged into', async () => {
    const targetVenue = await createTestVenue(world);
    const { proposal } = await createPendingProposal({ status: 'merged', mergedInto: targetVenue.id });

    expect(proposal.venue.id).toBe(targetVenue.id);
  });

  test("in another pair's chat is rejected", async () => {
    const { match, venue } = await createPendingProposal();
    await expectRefusal(
      createTestProposal(world, await world.member(), match, venue, { id: randomUUID() }),
      'not_found',
    );
  });
});

describe('answering', () => {
  test("tells the proposer's socket to refetch the chat", async () => {
    const { emma, haoran, match, proposal } = await createPendingProposal();
    const socket = await emma.openSocket();
    await acceptTestProposal(haoran, proposal);

    expect(await socket.next('messageChanged')).toEqual({ matchId: match.id });
    expect((await fetchProposal(emma, match)).state).toBe('accepted');
  });

  test('twice notifies the proposer once', async () => {
    const { emma, haoran, proposal } = await createPendingProposal();
    await declineProposal(haoran, proposal);
    await declineProposal(haoran, proposal);

    expect(await fetchNotificationKinds(emma)).toEqual(['proposalDeclined']);
  });

  test('is open only to the other member of the match', async () => {
    const { emma, proposal } = await createPendingProposal();

    await expectRefusal(acceptTestProposal(emma, proposal), 'forbidden');
    await expectRefusal(acceptTestProposal(await world.member(), proposal), 'not_found');
  });

  test('is rejected after an unmatch', async () => {
    const { emma, haoran, match, proposal } = await createPendingProposal();
    await emma.call(matching.endMatch, { matchId: match.id });

    await expectRefusal(acceptTestProposal(haoran, proposal), 'not_found');
  });

  test('is rejected while moderation hides the proposal', async () => {
    const { haoran, proposal } = await createPendingProposal();
    await world.sql`update messages set status = 'hidden' where id = ${proposal.id}`;

    await expectRefusal(acceptTestProposal(haoran, proposal), 'not_found');
  });

  test('both ways at once applies exactly one answer', async () => {
    const { emma, haoran, match, venue } = await createPendingProposal();
    for (let attempt = 0; attempt < 10; attempt++) {
      const proposal = await createTestProposal(world, emma, match, venue);
      const results = await Promise.allSettled([
        acceptTestProposal(haoran, proposal),
        declineProposal(haoran, proposal),
      ]);
      expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    }
  });

  test('is rejected from the meeting time, when the proposal reads as expired', async () => {
    const { haoran, match, proposal } = await createPendingProposal();
    world.clock.set(proposal.at);

    await expectRefusal(acceptTestProposal(haoran, proposal), 'proposal_closed');
    expect((await fetchProposal(haoran, match)).state).toBe('expired');
  });
});

describe('cancelling', () => {
  test.each([
    ['emma', 'haoran'],
    ['haoran', 'emma'],
  ])('an accepted proposal by %s notifies %s', async (actorName, recipientName) => {
    const { proposal, ...members } = await createPendingProposal();
    await acceptTestProposal(members.haoran, proposal);

    const result = await members[actorName].call(meetups.cancelProposal, { proposalId: proposal.id });

    expect(result.state).toBe('cancelled');
    expect(await fetchNotificationKinds(members[recipientName])).toContain('proposalCancelled');
  });

  test('prevents a later acceptance', async () => {
    const { emma, haoran, proposal } = await createPendingProposal();
    await emma.call(meetups.cancelProposal, { proposalId: proposal.id });

    await expectRefusal(acceptTestProposal(haoran, proposal), 'proposal_closed');
  });
});

describe("the venue's background", () => {
  test('has no warning for a verified venue with an independent review', async () => {
    const { haoran, match, venue } = await createPendingProposal({ verifiedAt: world.clock.now() });
    await createTestReview(await world.member(), venue);
    await world.sql`update venues set usual_spend_fen = 8000 where id = ${venue.id}`;

    expect((await fetchProposal(haoran, match)).background).toEqual({
      listing: 'verified',
      independentReviewCount: 1,
      usualSpendFen: 8000,
      warnings: [],
    });
  });

  test('warns when the proposer added the venue and wrote its only review', async () => {
    const { emma, match } = await createTestChat(world);
    const venue = await createTestVenue(world, { source: 'member', addedBy: emma.id });
    await createTestReview(emma, venue, { rating: 5 });

    expect((await createTestProposal(world, emma, match, venue)).background).toMatchObject({
      listing: 'community',
      independentReviewCount: 0,
      warnings: ['addedByProposer', 'noIndependentReviews'],
    });
  });

  test('does not count a review by the member who added the venue as independent', async () => {
    const owner = await world.member();
    const { haoran, match, venue } = await createPendingProposal({ source: 'member', addedBy: owner.id });
    await createTestReview(owner, venue, { rating: 5 });

    expect((await fetchProposal(haoran, match)).background.warnings).toEqual(['noIndependentReviews']);
  });

  test('warns when the venue is hidden after the proposal', async () => {
    const { haoran, match, venue } = await createPendingProposal();
    await world.sql`update venues set status = 'hidden' where id = ${venue.id}`;

    expect((await fetchProposal(haoran, match)).background.warnings).toContain('unlisted');
  });
});
