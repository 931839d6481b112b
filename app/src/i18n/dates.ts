import type { Locale } from '@expat/contract/core/fields';
import { DateTime } from 'luxon';

/** Each takes an ISO instant. With a `zone` it shows that place's time; without, the phone's. */
export interface DateFormats {
  /** "Fri 8 Jan" or "1月8日 周五", with the year when it is not this one. */
  date: (instant: string, zone?: string) => string;
  /** "7:30 pm" or "19:30". */
  time: (instant: string, zone?: string) => string;
  /** Both, labelled with the zone when the phone's differs. */
  dateTime: (instant: string, zone?: string) => string;
  /** "January 2027" or "2027年1月". */
  month: (instant: string, zone?: string) => string;
  /** "Today", "Yesterday" or the date. */
  day: (instant: string) => string;
  /** "5 min ago", turning into a short date after a week. */
  ago: (instant: string) => string;
}

interface Wording {
  shortDate(at: DateTime, withYear: boolean): string;
  withWeekday(at: DateTime, date: string): string;
  time(at: DateTime): string;
  dateTime(date: string, time: string): string;
  inZone(text: string, offset: string): string;
  month(at: DateTime): string;
  days: Record<number, string>;
  justNow: string;
  ago(amount: number, unit: 'minutes' | 'hours' | 'days'): string;
}

// Spelled out, because phones' Intl data differs between versions and lacks relative times.
const wordings: Record<Locale, Wording> = {
  en: {
    shortDate: (at, withYear) => at.toFormat(withYear ? 'd MMM y' : 'd MMM'),
    withWeekday: (at, date) => `${at.toFormat('EEE')} ${date}`,
    time: (at) => at.toFormat('h:mm a').toLowerCase(),
    dateTime: (date, time) => `${date}, ${time}`,
    inZone: (text, offset) => `${text} (GMT${offset})`,
    month: (at) => at.toFormat('MMMM y'),
    days: { 0: 'Today', 1: 'Yesterday' },
    justNow: 'Just now',
    ago: (amount, unit) => `${amount} ${{ minutes: 'min', hours: 'h', days: 'd' }[unit]} ago`,
  },
  zh: {
    shortDate: (at, withYear) => `${withYear ? `${at.year}年` : ''}${at.month}月${at.day}日`,
    withWeekday: (at, date) => `${date} 周${'一二三四五六日'.charAt(at.weekday - 1)}`,
    time: (at) => at.toFormat('HH:mm'),
    dateTime: (date, time) => `${date} ${time}`,
    inZone: (text, offset) => `${text}（GMT${offset}）`,
    month: (at) => `${at.year}年${at.month}月`,
    days: { 0: '今天', 1: '昨天' },
    justNow: '刚刚',
    ago: (amount, unit) => `${amount}${{ minutes: '分钟', hours: '小时', days: '天' }[unit]}前`,
  },
};

const parse = (instant: string, zone?: string): DateTime =>
  DateTime.fromMillis(Date.parse(instant), { zone, locale: 'en-US' });

export function createDateFormats(locale: Locale, nowMs: () => number): DateFormats {
  const wording = wordings[locale];
  const now = (): DateTime => DateTime.fromMillis(nowMs());
  const shortDate = (at: DateTime): string => wording.shortDate(at, at.year !== now().year);
  const date = (at: DateTime): string => wording.withWeekday(at, shortDate(at));

  return {
    date: (instant, zone) => date(parse(instant, zone)),
    time: (instant, zone) => wording.time(parse(instant, zone)),
    month: (instant, zone) => wording.month(parse(instant, zone)),
    dateTime(instant, zone) {
      const at = parse(instant, zone);
      const text = wording.dateTime(date(at), wording.time(at));
      return at.offset === at.toLocal().offset ? text : wording.inZone(text, at.toFormat('Z'));
    },
    day(instant) {
      const at = parse(instant);
      return wording.days[now().startOf('day').diff(at.startOf('day'), 'days').days] ?? date(at);
    },
    ago(instant) {
      const at = parse(instant);
      const minutes = Math.floor((nowMs() - at.toMillis()) / 60_000);
      if (minutes < 1) return wording.justNow;
      if (minutes < 60) return wording.ago(minutes, 'minutes');
      if (minutes < 24 * 60) return wording.ago(Math.floor(minutes / 60), 'hours');
      return minutes < 7 * 24 * 60 ? wording.ago(Math.floor(minutes / (24 * 60)), 'days') : shortDate(at);
    },
  };
}
