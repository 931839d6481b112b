import type { Locale } from '@expat/contract/core/fields';
import type { TripDates } from '@expat/contract/matching';
import { DateTime } from 'luxon';

const patterns = {
  en: { full: 'd MMMM', sameMonth: ['d', 'd MMMM'] },
  zh: { full: 'M月d日', sameMonth: ['M月d日', 'd日'] },
} as const;

/** "3–10 March" or "3月3日–10日". */
export function formatTripDates({ startsOn, endsOn }: TripDates, locale: Locale): string {
  const start = DateTime.fromISO(startsOn, { locale: 'en-US' });
  const end = DateTime.fromISO(endsOn, { locale: 'en-US' });
  const { full, sameMonth } = patterns[locale];

  if (startsOn === endsOn) return start.toFormat(full);
  if (start.hasSame(end, 'month')) return `${start.toFormat(sameMonth[0])}–${end.toFormat(sameMonth[1])}`;
  return `${start.toFormat(full)} – ${end.toFormat(full)}`;
}
