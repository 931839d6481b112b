import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { transportLimits } from '@expat/contract/core/limits';
import { meetupRules, type meetups } from '@expat/contract/meetups';
import { DateTime } from 'luxon';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { literal } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { buildProposalJson, selectOpenChats } from '../chat/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { visibleTo } from '../visibility/index.ts';
import { isProposalVisible } from './proposal-visibility.ts';

/** A meet-up that started at or before the returned time is over at `now`. */
export function getFinishedCutoff(now: Date): Date {
  return DateTime.fromJSDate(now).minus({ hours: meetupRules.durationHours }).toJSDate();
}

/**
 * Whether `meet_proposals p` of `matches m` takes feedback. An unmatch after the meet-up does not withdraw
 * the question, because that is when a report is most likely to be needed.
 */
export function isOpenForFeedback(sql: Sql, now: Date): Fragment {
  const expiryCutoff = DateTime.fromJSDate(now).minus({ days: meetupRules.feedbackDays }).toJSDate();
  return sql`(p.state = 'accepted' and p.at > ${expiryCutoff} and p.at <= ${getFinishedCutoff(now)}
    and (m.state = 'active' or m.ended_at > p.at))`;
}

function selectFinishedMeetups(sql: Sql, memberId: string, now: Date): Fragment {
  return sql`
    select p.id, p.at, other.id as other_id
    from matches m
    join meet_proposals p on p.match_id = m.id,
    lateral (select case when m.user_a = ${memberId} then m.user_b else m.user_a end as id) other
    where ${memberId} in (m.user_a, m.user_b) and ${isOpenForFeedback(sql, now)}
      and ${visibleTo(sql, memberId, { member: 'other.id' })}`;
}

/** Accepted meet-ups sort first, so that a flood of pending proposals cannot push one past the limit. */
function selectUpcomingMeetups(sql: Sql, memberId: string, now: Date): Fragment {
  return sql`
    select p.id, p.at, chat.other_id
    from (${selectOpenChats(sql, memberId)}) chat
    join meet_proposals p using (match_id)
    where p.at > ${getFinishedCutoff(now)} and (p.state = 'accepted' or p.state = 'pending' and p.at > ${now})
      and ${isProposalVisible(sql)}
    order by p.state = 'pending', p.at limit ${literal(sql, transportLimits.pageRows)}`;
}

export function selectPlans({ sql, clock }: Context, memberId: string): Fragment {
  const now = clock.now();
  const meetupsWithoutFeedback = sql`
    ${selectFinishedMeetups(sql, memberId, now)}
      and not exists (select from meetup_feedback where proposal_id = p.id and member_id = ${memberId})
    order by p.at desc limit ${literal(sql, transportLimits.pageRows)}`;

  function buildPlansJson(meetupRows: Fragment): Fragment {
    return jsonArray(
      sql,
      sql`
        select json_build_object(
          'proposal', ${buildProposalJson(sql, 'meetup.id', now)}, 'member', ${memberSummaryJson(sql, 'meetup.other_id')})
        from (${meetupRows}) meetup order by meetup.at, meetup.id`,
    );
  }

  return sql`
    select json_build_object(
      'upcoming', ${buildPlansJson(selectUpcomingMeetups(sql, memberId, now))},
      'awaitingFeedback', ${buildPlansJson(meetupsWithoutFeedback)})`;
}

export async function saveFeedback(
  { sql, clock }: Context,
  { proposalId, outcome }: ParsedInputOf<typeof meetups.saveFeedback>,
  viewer: Viewer,
): Promise<void> {
  const now = clock.now();
  const result = await sql`
    insert into meetup_feedback (proposal_id, member_id, outcome, created_at)
    select meetup.id, ${viewer.id}, ${outcome}, ${now}
    from (${selectFinishedMeetups(sql, viewer.id, now)}) meetup where meetup.id = ${proposalId}
    on conflict (proposal_id, member_id) do update set outcome = excluded.outcome`;
  if (result.count === 0) throw new Refusal('not_found');
}
