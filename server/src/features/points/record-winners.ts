import type { Job } from '../../platform/jobs.ts';
import { buildMonthKey, buildRankKey, getMonthStart } from './month.ts';

const winnerCount = 3;

/** Records a month's winners once. It is scheduled daily, so that downtime on the 1st only delays it. */
export const recordWinnersJob: Job = {
  name: 'points.record-winners',
  cron: '0 0 * * *',
  retries: { retryLimit: 5, retryDelay: 60 },
  async run({ sql, clock }) {
    const month = buildMonthKey(sql, getMonthStart(clock.now()).minus({ months: 1 }));
    await sql`
      insert into monthly_winners (month, rank, member_id, points)
      select total.month, row_number() over (order by ${buildRankKey(sql, 'total')}), total.member_id, total.points
      from monthly_points total
      join users u on u.id = total.member_id
      where total.month = ${month} and total.points > 0 and u.suspended_at is null
        and not exists (select from monthly_winners where month = ${month})
      order by ${buildRankKey(sql, 'total')} limit ${winnerCount}
      on conflict do nothing`;
  },
};
