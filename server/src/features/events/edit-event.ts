import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { eventRules, type events, getEventTopic } from '@expat/contract/events';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { logEditorAction } from '../audit/index.ts';
import { attachMedia } from '../media/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { buildEventColumns } from './event-columns.ts';
import { addDuration } from './event-times.ts';
import { lockEvent } from './lock-event.ts';
import { isSeatOccupied } from './seat-counts.ts';

/** Saves an edit and notifies the holders of a move. The caller offers any added seats to the waitlist. */
export async function editEvent(
  ctx: Context,
  tx: Transaction,
  { eventId, ...fields }: ParsedInputOf<typeof events.updateEvent>,
  editorId: string,
): Promise<void> {
  const event = await lockEvent(tx, eventId);
  if (event.cancelledAt) throw new Refusal('event_cancelled');
  const columns = await buildEventColumns(ctx, tx, fields, event);

  const now = ctx.clock.now();
  const seats = await tx<{ userId: string | null; priceFen: number }[]>`
    select user_id, price_fen from tickets t where t.event_id = ${eventId} and ${isSeatOccupied(tx, 't', now)}`;
  if (fields.capacity < seats.length) {
    throw new Refusal('capacity_below_seats_taken', { seatsTaken: seats.length });
  }

  const startsAt = new Date(fields.startsAt);
  const isMoved = fields.venueId !== event.venueId || startsAt.getTime() !== event.startsAt.getTime();
  const hasRefundTime = startsAt >= addDuration(now, { hours: eventRules.minMoveNoticeHours });
  if (isMoved && !hasRefundTime && seats.some(({ priceFen }) => priceFen > 0)) {
    throw new Refusal('event_move_too_late', { hours: eventRules.minMoveNoticeHours });
  }

  await tx`update events set ${tx(columns)}, seats_version = seats_version + 1 where id = ${eventId}`;
  const photoIds = fields.coverId ? [fields.coverId] : [];
  await attachMedia(tx, { ownerId: editorId, holderId: eventId, photoIds });
  await logEditorAction(ctx, tx, { editorId, action: 'event.update', targetId: eventId });

  const holderIds = seats.flatMap(({ userId }) => userId ?? []);
  if (isMoved) await notifyMembers(ctx, tx, holderIds, { kind: 'eventChanged', eventId });
  ctx.realtime.toMembers(holderIds, 'ticketChanged', { eventId });
  ctx.realtime.toTopic(getEventTopic(eventId), 'eventChanged', { eventId });
}
