import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { type MeetProposal, meetupRules, type meetups } from '@expat/contract/meetups';
import { Duration } from 'luxon';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { appendMessageWithAttachment } from '../chat/index.ts';

const maxLeadTimeMs = Duration.fromObject({ days: meetupRules.maxDaysAhead }).toMillis();

function assertValidTime(at: string, now: Date): void {
  const leadTimeMs = Date.parse(at) - now.getTime();
  if (leadTimeMs <= 0) throw new Refusal('proposal_time_passed');
  if (leadTimeMs > maxLeadTimeMs) throw new Refusal('proposal_time_too_far');
}

/** Follows a merge, since a client may hold the id of a venue that has been merged. */
async function resolveOpenVenueId(tx: Transaction, venueId: string): Promise<string> {
  const venue = found(
    await tx<{ id: string; status: string }[]>`
      select id, status from venues
      where id = (select coalesce(merged_into, id) from venues where id = ${venueId}) and status <> 'hidden'`,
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
    assertValidTime(at, now);
    const openVenueId = await resolveOpenVenueId(tx, venueId);
    await tx`
      insert into meet_proposals (id, match_id, proposer_id, venue_id, at, state, created_at)
      values (${id}, ${matchId}, ${viewer.id}, ${openVenueId}, ${at}, 'pending', ${now})`;
  });
  if (content.kind !== 'meetProposal') throw new Refusal('id_taken');
  return content.proposal;
}
