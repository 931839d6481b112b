import { matchingLimits, type StatusFilter } from '@expat/contract/matching';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { buildAge } from '../profiles/index.ts';
import { visibleTo } from '../visibility/index.ts';

interface CandidateFilters {
  status: StatusFilter;
  minAge?: number;
  maxAge?: number;
}

/** True for a row `likes l` that is a pass old enough for the member to be shown again. */
export function isExpiredPass({ sql, clock }: Context): Fragment {
  return sql`(l.value = 'pass'
    and l.created_at <= (select ${clock.now()}::timestamptz - make_interval(days => ${matchingLimits.passDays})))`;
}

/** Selects the members whom the viewer has liked, recently passed or ever matched. */
export function selectDecidedIds(ctx: Context, viewerId: string): Fragment {
  return ctx.sql`
    select l.to_id as id from likes l where l.from_id = ${viewerId} and not ${isExpiredPass(ctx)}
    union all select user_b from matches where user_a = ${viewerId}
    union all select user_a from matches where user_b = ${viewerId}`;
}

/**
 * True when the row `users u` may appear in a stack of the row `users me`, whose id is `viewerId`.
 * The statement defines the CTE `decided` as `selectDecidedIds`.
 */
export function isEligible(ctx: Context, viewerId: string, filters: CandidateFilters): Fragment {
  const { sql } = ctx;
  const { status, minAge = 0, maxAge = 1000 } = filters;
  const statuses = status === 'all' ? ['friends', 'dating'] : [status];

  // The first line is the predicate of the two stack indexes. A gender preference applies only
  // between two members who are both dating.
  return sql`
    u.display_name is not null and u.status <> 'hidden' and not u.is_withheld and u.suspended_at is null
    and u.id <> me.id
    and u.status = any(${statuses}::text[])
    and ${buildAge(ctx)} between ${minAge}::int and ${maxAge}::int
    and (u.status <> 'dating' or me.status <> 'dating' or
      (me.genders_shown = '{}' or u.gender = any(me.genders_shown))
      and (u.genders_shown = '{}' or me.gender = any(u.genders_shown)))
    and u.id not in (select id from decided)
    and ${visibleTo(sql, viewerId, { member: 'u.id' })}`;
}
