import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { type matching, matchingLimits } from '@expat/contract/matching';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { literal } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isEligible, selectDecidedIds } from './eligibility.ts';
import { buildRankedCardsJson } from './ranking.ts';

const maxCandidates = 200;

// Events have no end time, so the period counts from the start.
function buildClosingTime(sql: Sql): Fragment {
  return sql`e.starts_at + make_interval(hours => ${matchingLimits.metTonightHours})`;
}

/** True while the stack of the row `events e` is open. */
export function isMetTonightOpen({ sql, clock }: Context): Fragment {
  return sql`(${buildClosingTime(sql)} > ${clock.now()})`;
}

function selectAttendedEvents(sql: Sql, memberId: string): Fragment {
  return sql`
    select e.* from tickets t join events e on e.id = t.event_id
    where t.user_id = ${memberId} and t.state = 'checkedIn' and e.cancelled_at is null`;
}

function hasJoined(sql: Sql, memberId: string): Fragment {
  return sql`exists (select from met_tonight_guests where event_id = e.id and member_id = ${memberId})`;
}

function buildEventJson(sql: Sql, memberId: string): Fragment {
  return sql`json_build_object(
    'id', e.id, 'title', json_build_object('en', e.title_en, 'zh', e.title_zh),
    'closesAt', ${buildClosingTime(sql)}, 'hasJoined', ${hasJoined(sql, memberId)})`;
}

/** The `MetTonightEvent[]` whose stack the member can use now. */
export function buildOpenEventsJson(ctx: Context, memberId: string): Fragment {
  const { sql } = ctx;
  return jsonArray(
    sql,
    sql`
      select ${buildEventJson(sql, memberId)} from (${selectAttendedEvents(sql, memberId)}) e
      where ${isMetTonightOpen(ctx)} order by e.starts_at desc`,
  );
}

export function selectMetTonight(
  ctx: Context,
  { eventId, status }: ParsedInputOf<typeof matching.getMetTonight>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  const candidateIds = sql`
    with decided as (${selectDecidedIds(ctx, viewer.id)})
    select u.id from met_tonight_guests g join users u on u.id = g.member_id
    join tickets t on t.event_id = g.event_id and t.user_id = g.member_id and t.state = 'checkedIn'
    where g.event_id = e.id and ${isMetTonightOpen(ctx)} and ${hasJoined(sql, viewer.id)}
      and ${isEligible(ctx, viewer.id, { status })}
    limit ${literal(sql, maxCandidates)}`;
  return sql`
    select json_build_object(
      'event', ${buildEventJson(sql, viewer.id)}, 'isOpen', ${isMetTonightOpen(ctx)},
      'cards', ${buildRankedCardsJson(ctx, viewer.id, candidateIds)})
    from (${selectAttendedEvents(sql, viewer.id)}) e join users me on me.id = ${viewer.id}
    where e.id = ${eventId}`;
}

export async function setMetTonightJoined(
  ctx: Context,
  input: ParsedInputOf<typeof matching.setMetTonightJoined>,
  viewer: Viewer,
): Promise<void> {
  const { sql } = ctx;
  const { eventId } = input;
  const { isOpen } = found(
    await sql<{ isOpen: boolean }[]>`
      select ${isMetTonightOpen(ctx)} as is_open from (${selectAttendedEvents(sql, viewer.id)}) e where e.id = ${eventId}`,
  );
  if (!input.hasJoined) {
    await sql`delete from met_tonight_guests where event_id = ${eventId} and member_id = ${viewer.id}`;
    return;
  }
  if (!isOpen) throw new Refusal('met_tonight_closed');
  await sql`insert into met_tonight_guests (event_id, member_id) values (${eventId}, ${viewer.id}) on conflict do nothing`;
}
