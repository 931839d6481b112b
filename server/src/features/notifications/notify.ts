import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';
import { visibleTo } from '../visibility/index.ts';
import type { NewNotification } from './notification.ts';
import { messagePushJob, notificationPushJob } from './push-jobs.ts';

const notificationsPerJob = 250;

/**
 * Adds a notification to each recipient's inbox and queues their pushes, in at most two statements for any
 * number of recipients. Inside a transaction, pass the `ctx` of `runTransaction`.
 */
export async function notifyMembers(
  ctx: Context,
  tx: Sql,
  recipientIds: readonly string[],
  notification: NewNotification,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const { kind, actorId, idempotencyKey, ...params } = { actorId: null, ...notification };

  // The row lock skips a recipient whose account is being deleted, instead of violating the foreign key.
  const rows = await tx<{ id: string; recipientId: string; hasDevice: boolean }[]>`
    insert into notifications as n (recipient_id, kind, actor_id, params, idempotency_key, created_at)
    select u.id, ${kind}, ${actorId}, ${tx.json(params)}, ${idempotencyKey ?? null}, ${ctx.clock.now()}
    from users u
    where u.id = any(${[...recipientIds]}::uuid[])
      and ${actorId ? visibleTo(tx, actorId, { member: 'u.id' }) : tx`true`}
    for key share of u
    on conflict do nothing
    returning n.id, n.recipient_id, exists (
      select from sessions s join device_tokens d on d.session_id = s.id
      where s.user_id = n.recipient_id) as has_device`;
  if (rows.length === 0) return;

  const pushIds = ctx.push ? rows.filter((row) => row.hasDevice).map((row) => row.id) : [];
  const batches = Array.from({ length: Math.ceil(pushIds.length / notificationsPerJob) }, (_, index) => ({
    items: pushIds.slice(index * notificationsPerJob, (index + 1) * notificationsPerJob),
  }));
  await ctx.jobs.enqueue(tx, notificationPushJob, batches);
  ctx.realtime.toMembers(
    rows.map((row) => row.recipientId),
    'inboxChanged',
    {},
  );
}

/** Queues the push for a committed chat message, off the request's path. Messages have no inbox entry. */
export function notifyNewMessage(ctx: Context, messageId: string): void {
  if (ctx.push) ctx.jobs.enqueueBuffered(messagePushJob, messageId);
}
