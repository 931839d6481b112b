import { type Access, accessLevels } from '@expat/contract/core/endpoint';
import type { Context } from '../context.ts';
import type { Fragment } from '../db/connection.ts';
import { literal } from '../db/paging.ts';
import { Refusal } from '../refusal.ts';
import type { Claims } from './tokens.ts';

type SessionContext = Pick<Context, 'sql' | 'clock'>;

/** What a live session may do. `level` is a position in `accessLevels`. */
export interface Standing {
  level: number;
  isDueTouch: boolean;
}

export const levelOf = (access: Access): number => accessLevels.indexOf(access);

/** True for a row of `sessions s` that has not been idle for too long. */
export function isLiveSession({ sql, clock }: SessionContext): Fragment {
  return sql`s.last_seen_at > ${clock.now()}::timestamptz - interval '90 days'`;
}

/** Selects the `Standing` of a token's session, or no row once it has ended. */
export function selectStanding(ctx: SessionContext, claims: Claims): Fragment {
  return ctx.sql`
    select
      case when u.display_name is null then 1 when u.role = 'editor' then 3 else 2 end as level,
      s.last_seen_at < ${ctx.clock.now()}::timestamptz - interval '1 hour' as is_due_touch
    from sessions s
    join users u on u.id = s.user_id
    where s.id = ${claims.sessionId} and u.auth_subject = ${claims.sub}
      and u.suspended_at is null and ${isLiveSession(ctx)}`;
}

/** True while the token's session is live and its user has a profile. */
export function isSignedInMember(ctx: SessionContext, claims: Claims): Fragment {
  return ctx.sql`exists (
    select from (${selectStanding(ctx, claims)}) standing where level >= ${literal(ctx.sql, levelOf('member'))})`;
}

/** Refuses a caller whose standing is too low. Activity is written hourly, so most requests only read. */
export async function admit<Row extends Standing>(
  { sql, clock }: SessionContext,
  claims: Claims,
  access: Access,
  standing: Row | undefined,
): Promise<Row> {
  if (!standing) throw new Refusal('signed_out');
  if (standing.level < levelOf(access))
    throw new Refusal(access === 'editor' ? 'forbidden' : 'profile_required');

  if (standing.isDueTouch) {
    await sql`update sessions set last_seen_at = ${clock.now()} where id = ${claims.sessionId}`;
    await sql`update users set last_active_at = ${clock.now()} where id = ${claims.memberId}`;
  }
  return standing;
}

export async function checkSession(ctx: SessionContext, claims: Claims, access: Access): Promise<Standing> {
  const [standing] = await ctx.sql<Standing[]>`${selectStanding(ctx, claims)}`;
  return admit(ctx, claims, access, standing);
}
