import { isLiveSession } from '../../platform/auth/session-access.ts';
import type { Job } from '../../platform/jobs.ts';

export const cleanUpJob: Job = {
  name: 'accounts.clean-up',
  cron: '17 * * * *',
  async run(ctx) {
    const { sql } = ctx;
    // Expired codes still count towards the daily allowance.
    const dayAgo = sql`${ctx.clock.now()}::timestamptz - interval '1 day'`;
    await sql`delete from codes where created_at < ${dayAgo}`;
    await sql`delete from wrong_code_tries where tried_at < ${dayAgo}`;
    await sql`delete from sessions s where not ${isLiveSession(ctx)}`;
  },
};
