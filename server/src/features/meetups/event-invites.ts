import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { EventInvite, meetups } from '@expat/contract/meetups';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { appendMessageWithAttachment, buildEventInviteJson, selectOpenChats } from '../chat/index.ts';

export async function inviteToEvent(
  ctx: Context,
  { id, matchId, eventId }: ParsedInputOf<typeof meetups.inviteToEvent>,
  viewer: Viewer,
): Promise<EventInvite> {
  const message = { id, matchId, senderId: viewer.id, kind: 'eventInvite', eventId } as const;
  const { content } = await appendMessageWithAttachment(ctx, message, async (tx) => {
    const { isUpcoming } = found(
      await tx<{ isUpcoming: boolean }[]>`
        select cancelled_at is null and starts_at > ${ctx.clock.now()} as is_upcoming from events where id = ${eventId}`,
    );
    if (!isUpcoming) throw new Refusal('invite_event_closed');
  });
  if (content.kind !== 'eventInvite') throw new Refusal('id_taken');
  return content.invite;
}

export function selectEventInvite(
  { sql, clock }: Context,
  { inviteId }: ParsedInputOf<typeof meetups.getEventInvite>,
  viewer: Viewer,
): Fragment {
  return sql`
    select ${buildEventInviteJson(sql, clock.now())}
    from messages m join (${selectOpenChats(sql, viewer.id)}) chat using (match_id)
    where m.id = ${inviteId} and m.kind = 'eventInvite' and m.status = 'visible'`;
}
