import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { type EventDetail, type events, getEventTopic } from '@expat/contract/events';
import type { Context } from '../../platform/context.ts';
import { fetchJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { editEvent, selectEventDetail } from '../events/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { voidTickets } from './cancel-tickets.ts';
import { setCheckInPoints } from './check-in-points.ts';
import { reallocateSeats, type SeatLock, withSeatLock } from './seat-lock.ts';
import { getHolderIds, type TicketRow } from './ticket-rows.ts';

export async function updateEvent(
  ctx: Context,
  input: ParsedInputOf<typeof events.updateEvent>,
  editor: Viewer,
): Promise<EventDetail> {
  await runTransaction(ctx, async (ctx, tx) => {
    await editEvent(ctx, tx, input, editor.id);
    await reallocateSeats(ctx, tx, input.eventId);
  });
  return fetchJson(ctx.sql, selectEventDetail(ctx, input, editor));
}

async function cancelLockedEvent(lock: SeatLock, editorId: string): Promise<void> {
  const { ctx, tx, event, now } = lock;
  const eventId = event.id;
  if (event.cancelledAt) return;
  await tx`update events set cancelled_at = ${now} where id = ${eventId}`;

  const checkedInTickets = await tx<TicketRow[]>`
    select * from tickets where event_id = ${eventId} and state = 'checkedIn' order by user_id`;
  for (const ticket of checkedInTickets) await setCheckInPoints(lock, ticket, false);

  const waitingMembers = await tx<{ userId: string }[]>`
    delete from waitlist_entries where event_id = ${eventId} returning member_id as user_id`;
  const voidedTickets = await voidTickets(lock, tx`true`);

  await notifyMembers(ctx, tx, getHolderIds([...voidedTickets, ...waitingMembers]), {
    kind: 'eventCancelled',
    eventId,
  });
  await logEditorAction(ctx, tx, { editorId, action: 'event.cancel', targetId: eventId });
  ctx.realtime.toMembers(getHolderIds(waitingMembers), 'ticketChanged', { eventId });
  ctx.realtime.toTopic(getEventTopic(eventId), 'eventChanged', { eventId });
}

export function cancelEvent(ctx: Context, { eventId }: { eventId: string }, editor: Viewer): Promise<void> {
  return runTransaction(ctx, (ctx, tx) =>
    withSeatLock(ctx, tx, eventId, (lock) => cancelLockedEvent(lock, editor.id)),
  );
}
