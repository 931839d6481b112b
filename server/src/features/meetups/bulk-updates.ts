import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { isMatchBetween } from '../matching/index.ts';

/** Cancels the future proposals between two members. It sends no notification, because a block is silent. */
export async function cancelProposalsBetween(
  ctx: Context,
  tx: Transaction,
  memberId: string,
  otherId: string,
): Promise<void> {
  await tx`
    update meet_proposals p set state = 'cancelled' from matches m
    where m.id = p.match_id and ${isMatchBetween(tx, memberId, otherId)}
      and p.state in ('pending', 'accepted') and p.at > ${ctx.clock.now()}`;
}

export async function moveProposalsToVenue(
  tx: Transaction,
  sourceVenueId: string,
  targetVenueId: string,
): Promise<void> {
  await tx`update meet_proposals set venue_id = ${targetVenueId} where venue_id = ${sourceVenueId}`;
}
