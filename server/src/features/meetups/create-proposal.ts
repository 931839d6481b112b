import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { findProposalTimeError, type MeetProposal, type meetups } from '@expat/contract/meetups';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { appendMessageWithAttachment } from '../chat/index.ts';
import { selectCurrentVenueId } from '../venues/index.ts';

/** Follows a merge, since a client may hold the id of a venue that has been merged. */
async function resolveOpenVenueId(tx: Transaction, venueId: string): Promise<string> {
  const venue = found(
    await tx<{ id: string; status: string }[]>`
      select id, status from venues
      where id = ${selectCurrentVenueId(tx, venueId)} and status <> 'hidden'`,
  );
  if (venue.status !== 'visible') throw new Refusal('proposal_venue_closed');
  return venue.id;
}

export async function createProposal(
  ctx: Context,
  { id, matchId, venueId, at }: ParsedInputOf<typeof meetups.createProposal>,
  viewer: Viewer,
): Promise<MeetProposal> {
  const now = ctx.clock.now();
  const message = { id, matchId, senderId: viewer.id, kind: 'meetProposal' } as const;
  const { content } = await appendMessageWithAttachment(ctx, message, async (tx) => {
    const timeErrorCode = findProposalTimeError(at, now.getTime());
    if (timeErrorCode) throw new Refusal(timeErrorCode);
    const openVenueId = await resolveOpenVenueId(tx, venueId);
    await tx`
      insert into meet_proposals (id, match_id, proposer_id, venue_id, at, state, created_at)
      values (${id}, ${matchId}, ${viewer.id}, ${openVenueId}, ${at}, 'pending', ${now})`;
  });
  if (content.kind !== 'meetProposal') throw new Refusal('id_taken');
  return content.proposal;
}
