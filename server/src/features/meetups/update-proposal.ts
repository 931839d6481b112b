import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { MeetProposal, meetups } from '@expat/contract/meetups';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { buildProposalJson, selectOpenChats } from '../chat/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { isProposalVisible } from './proposal-visibility.ts';

type StoredState = Exclude<MeetProposal['state'], 'expired'>;
type TargetState = Exclude<StoredState, 'pending'>;

interface Transition {
  sourceStates: StoredState[];
  isOpenToProposer: boolean;
  notificationKind: 'proposalAccepted' | 'proposalDeclined' | 'proposalCancelled';
}

const transitions: Record<TargetState, Transition> = {
  accepted: { sourceStates: ['pending'], isOpenToProposer: false, notificationKind: 'proposalAccepted' },
  declined: { sourceStates: ['pending'], isOpenToProposer: false, notificationKind: 'proposalDeclined' },
  cancelled: {
    sourceStates: ['pending', 'accepted'],
    isOpenToProposer: true,
    notificationKind: 'proposalCancelled',
  },
};

interface ProposalRow {
  matchId: string;
  proposerId: string;
  venueId: string;
  at: Date;
  state: StoredState;
  otherId: string;
}

async function lockProposal(tx: Transaction, proposalId: string, memberId: string): Promise<ProposalRow> {
  return found(
    await tx<ProposalRow[]>`
      select p.match_id, p.proposer_id, p.venue_id, p.at, p.state, chat.other_id
      from meet_proposals p join (${selectOpenChats(tx, memberId)}) chat using (match_id)
      where p.id = ${proposalId} and ${isProposalVisible(tx)}
      for no key update of p`,
  );
}

/** Repeating a transition that has already happened changes nothing and notifies nobody. */
function updateProposalState(
  ctx: Context,
  proposalId: string,
  targetState: TargetState,
  actorId: string,
): Promise<MeetProposal> {
  const { sourceStates, isOpenToProposer, notificationKind } = transitions[targetState];
  return runTransaction(ctx, async (ctx, tx) => {
    const { matchId, proposerId, venueId, at, state, otherId } = await lockProposal(tx, proposalId, actorId);
    const now = ctx.clock.now();
    if (proposerId === actorId && !isOpenToProposer) throw new Refusal('forbidden');

    if (state !== targetState) {
      if (!sourceStates.includes(state) || at <= now) throw new Refusal('proposal_closed');
      await tx`update meet_proposals set state = ${targetState} where id = ${proposalId}`;
      await notifyMembers(ctx, tx, [otherId], { kind: notificationKind, actorId, matchId, venueId });
      ctx.realtime.toMembers([actorId, otherId], 'messageChanged', { matchId });
    }
    return fetchJson(
      tx,
      tx`select ${buildProposalJson(tx, 'p.id', now)} from meet_proposals p where p.id = ${proposalId}`,
    );
  });
}

export function answerProposal(
  ctx: Context,
  { proposalId, answer }: ParsedInputOf<typeof meetups.answerProposal>,
  viewer: Viewer,
): Promise<MeetProposal> {
  return updateProposalState(ctx, proposalId, answer, viewer.id);
}

export function cancelProposal(
  ctx: Context,
  { proposalId }: ParsedInputOf<typeof meetups.cancelProposal>,
  viewer: Viewer,
): Promise<MeetProposal> {
  return updateProposalState(ctx, proposalId, 'cancelled', viewer.id);
}
