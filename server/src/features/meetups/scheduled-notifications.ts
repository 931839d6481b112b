import { DateTime } from 'luxon';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import type { Job } from '../../platform/jobs.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { notifyMembers } from '../notifications/index.ts';
import { getFinishedCutoff, isOpenForFeedback } from './plans.ts';
import { isProposalVisible } from './proposal-visibility.ts';

const reminderLeadHours = 2;

interface DueMeetup {
  matchId: string;
  venueId: string;
  userA: string;
  userB: string;
  /** False when the match has ended or the job ran too late. */
  isRelevant: boolean;
}

async function sendReminders(ctx: Context, tx: Transaction): Promise<void> {
  const now = ctx.clock.now();
  const reminderCutoff = DateTime.fromJSDate(now).plus({ hours: reminderLeadHours }).toJSDate();
  const dueMeetups = await tx<DueMeetup[]>`
    update meet_proposals p set next_notification = 'meetupFollowUp' from matches m
    where m.id = p.match_id and p.state = 'accepted' and p.next_notification = 'meetupReminder'
      and p.at <= ${reminderCutoff}
    returning p.match_id, p.venue_id, m.user_a, m.user_b,
      m.state = 'active' and p.at > ${now} and ${isProposalVisible(tx)} and not exists (
        select from users where id in (m.user_a, m.user_b) and suspended_at is not null) as is_relevant`;

  for (const { matchId, venueId, userA, userB } of dueMeetups.filter((meetup) => meetup.isRelevant)) {
    await notifyMembers(ctx, tx, [userA], { kind: 'meetupReminder', actorId: userB, matchId, venueId });
    await notifyMembers(ctx, tx, [userB], { kind: 'meetupReminder', actorId: userA, matchId, venueId });
  }
}

async function sendFollowUps(ctx: Context, tx: Transaction): Promise<void> {
  const now = ctx.clock.now();
  const dueMeetups = await tx<DueMeetup[]>`
    update meet_proposals p set next_notification = null from matches m
    where m.id = p.match_id and p.state = 'accepted' and p.next_notification = 'meetupFollowUp'
      and p.at <= ${getFinishedCutoff(now)}
    returning p.match_id, p.venue_id, m.user_a, m.user_b,
      ${isOpenForFeedback(tx, now)} and not exists (
        select from blocks_either_way where member_id = m.user_a and other_id = m.user_b) as is_relevant`;

  for (const { venueId, userA, userB } of dueMeetups.filter((meetup) => meetup.isRelevant)) {
    await notifyMembers(ctx, tx, [userA, userB], { kind: 'meetupFollowUp', venueId });
  }
}

export const meetupNotificationsJob: Job = {
  name: 'meetups.send-notifications',
  cron: '*/5 * * * *',
  async run(ctx) {
    await runTransaction(ctx, sendReminders);
    await runTransaction(ctx, sendFollowUps);
  },
};
