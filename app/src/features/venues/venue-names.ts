import type { Locale } from '@expat/contract/core/fields';
import type { VenueSummary } from '@expat/contract/venues';

export type NamedVenue = Pick<VenueSummary, 'nameEn' | 'nameZh' | 'nameLocal' | 'namePinyin'>;

function listNames({ nameEn, nameZh, nameLocal, namePinyin }: NamedVenue, locale: Locale): string[] {
  // An English reader gets pinyin under a name that exists only in Chinese.
  const names =
    locale === 'zh' ? [nameZh, nameEn, nameLocal] : [nameEn ?? nameLocal, nameZh, nameLocal, namePinyin];
  return [...new Set(names.filter((name) => name !== null))];
}

/** The name in the reader's language, falling back to whichever name the venue has. */
export function getVenueName(venue: NamedVenue, locale: Locale): string {
  return listNames(venue, locale)[0] ?? '';
}

/** The two lines of a `BilingualName`: the entry for `locale` is the first line. */
export function getVenueNames(venue: NamedVenue, locale: Locale): Record<Locale, string | null> {
  const [first = null, second = null] = listNames(venue, locale);
  return locale === 'zh' ? { zh: first, en: second } : { en: first, zh: second };
}

/** The name on one line, followed by its pinyin where the reader needs that. */
export function formatReadableName(venue: NamedVenue, locale: Locale): string {
  const [first = '', second] = listNames(venue, locale);
  return second === venue.namePinyin ? `${first} ${second}` : first;
}
