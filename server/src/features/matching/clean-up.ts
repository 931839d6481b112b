import type { Job } from '../../platform/jobs.ts';
import { isExpiredPass } from './eligibility.ts';
import { isMetTonightOpen } from './met-tonight.ts';

/** Reads already ignore these rows. Deleting them keeps no more about a member than the app uses. */
export const deleteExpiredRowsJob: Job = {
  name: 'matching.delete-expired-rows',
  cron: '41 4 * * *',
  async run(ctx) {
    const { sql } = ctx;
    await sql`delete from likes l where ${isExpiredPass(ctx)}`;
    await sql`delete from trips where expires_at <= ${ctx.clock.now()}`;
    await sql`delete from met_tonight_guests g using events e where e.id = g.event_id and not ${isMetTonightOpen(ctx)}`;
  },
};
