import { eventRules } from '@expat/contract/events';
import { DateTime, type DurationLikeObject } from 'luxon';

export function addDuration(date: Date, duration: DurationLikeObject): Date {
  return DateTime.fromJSDate(date).plus(duration).toJSDate();
}

/** An event that started at or before the returned instant has ended by `now`. */
export function getEndedCutoff(now: Date): Date {
  return addDuration(now, { hours: -eventRules.inProgressHours });
}
