import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import type { Job } from '../../platform/jobs.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { addDuration, lockEvent } from '../events/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { reallocateSeats } from './seat-lock.ts';
import { getHolderIds } from './ticket-rows.ts';

const reminderLeadHours = [24, 2];

/** An expired hold frees its seat without this job. The job sends the waitlist offers and seat counts that follow. */
export const releaseHoldsJob: Job = {
  name: 'tickets.release-holds',
  cron: '* * * * *',
  async run(ctx) {
    const rows = await ctx.sql<{ eventId: string }[]>`
      select distinct event_id from tickets where state = 'pending' and hold_expires_at <= ${ctx.clock.now()}`;
    for (const { eventId } of rows) await runTransaction(ctx, (ctx, tx) => reallocateSeats(ctx, tx, eventId));
  },
};

/** Whether a reminder time of event `e` has passed since ticket `t` was created or last reminded. */
function isReminderDue(sql: Sql, now: Date): Fragment {
  return sql`t.state = 'paid' and exists (
    select from unnest(${reminderLeadHours}::int[]) lead_hours,
      lateral (select e.starts_at - make_interval(hours => lead_hours) as due_at) reminder
    where due_at <= ${now} and due_at > coalesce(t.reminded_at, t.created_at))`;
}

async function remindHolders(ctx: Context, eventId: string, now: Date): Promise<void> {
  await runTransaction(ctx, async (ctx, tx) => {
    await lockEvent(tx, eventId);
    const tickets = await tx<{ userId: string | null }[]>`
      update tickets t set reminded_at = ${now}
      from events e
      where e.id = ${eventId} and t.event_id = e.id and ${isReminderDue(tx, now)}
      returning t.user_id`;
    await notifyMembers(ctx, tx, getHolderIds(tickets), { kind: 'eventReminder', eventId });
  });
}

export const sendRemindersJob: Job = {
  name: 'tickets.send-reminders',
  cron: '*/5 * * * *',
  async run(ctx) {
    const { sql } = ctx;
    const now = ctx.clock.now();
    const dueEvents = await sql<{ id: string }[]>`
      select e.id from events e
      where e.starts_at > ${now} and e.starts_at <= ${addDuration(now, { hours: Math.max(...reminderLeadHours) })}
        and exists (select from tickets t where t.event_id = e.id and ${isReminderDue(sql, now)})`;
    for (const { id } of dueEvents) await remindHolders(ctx, id, now);
  },
};
