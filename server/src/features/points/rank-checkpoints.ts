import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { lockName } from '../../platform/db/locks.ts';
import type { Job } from '../../platform/jobs.ts';
import { buildMonthKey, buildRankKey, getMonthStart } from './month.ts';

/** Stores a checkpoint at every `interval`th member of the current month, and empties the change log. */
export async function rebuildRankCheckpoints(
  { sql, clock }: Pick<Context, 'sql' | 'clock'>,
  interval = 200,
): Promise<void> {
  await sql.begin(async (tx) => {
    await lockName(tx, 'rank checkpoints');
    await tx`delete from rank_checkpoints`;
    // One statement, so that exactly the changes that the new checkpoints include are deleted.
    await tx`
      with included_changes as (delete from rank_changes)
      insert into rank_checkpoints
      select distinct month, rank_key, rank - 1
      from (
        select month, rank_key, rank() over ranking, row_number() over ranking
        from monthly_points where month = ${buildMonthKey(tx, getMonthStart(clock.now()))} and rank_key is not null
        window ranking as (order by rank_key)) ranked
      where row_number % ${interval} = 0`;
  });
}

export const rebuildRankCheckpointsJob: Job = {
  name: 'points.rebuild-rank-checkpoints',
  cron: '* * * * *',
  run: (ctx) => rebuildRankCheckpoints(ctx),
};

/**
 * How many members rank ahead of the row `monthly_points own`: those ahead of the nearest checkpoint, corrected by the
 * change log, plus those between it and `own`. The count is exact however old the checkpoints are, and without any.
 */
export function countMembersAhead(sql: Sql): Fragment {
  return sql`(
    select coalesce(checkpoint.ahead_count, 0)
      + (select coalesce(sum(delta), 0) from rank_changes where month = own.month and rank_key < checkpoint.rank_key)
      + (select count(*) from monthly_points other
          where other.month = own.month and other.rank_key >= coalesce(checkpoint.rank_key, '-infinity')
            and (${buildRankKey(sql, 'other')}) < (${buildRankKey(sql, 'own')}))
    from (select) single_row left join (
      select rank_key, ahead_count from rank_checkpoints where month = own.month and rank_key <= own.rank_key
      order by rank_key desc limit 1) checkpoint on true)`;
}
