import type { Locale } from '@expat/contract/core/fields';
import type { CitySummary } from '@expat/contract/geo';

export function formatCityName(city: CitySummary, locale: Locale): string {
  return locale === 'zh' ? (city.nameZh ?? city.nameEn) : city.nameEn;
}
