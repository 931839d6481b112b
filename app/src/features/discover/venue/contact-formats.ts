import type { Bilingual, Locale } from '@expat/contract/core/fields';

/** Tokens of OpenStreetMap's `opening_hours` syntax. A token precedes any token that it starts with. */
const hoursTokens: Record<string, Bilingual> = {
  '24/7': { en: 'Open 24 hours', zh: '24 小时营业' },
  'Mo-Su': { en: 'Daily', zh: '每天' },
  Mo: { en: 'Mon', zh: '周一' },
  Tu: { en: 'Tue', zh: '周二' },
  We: { en: 'Wed', zh: '周三' },
  Th: { en: 'Thu', zh: '周四' },
  Fr: { en: 'Fri', zh: '周五' },
  Sa: { en: 'Sat', zh: '周六' },
  Su: { en: 'Sun', zh: '周日' },
  PH: { en: 'Holidays', zh: '节假日' },
  off: { en: 'closed', zh: '休息' },
  closed: { en: 'closed', zh: '休息' },
};
const tokenPattern = new RegExp(`\\b(?:${Object.keys(hoursTokens).join('|')})\\b`, 'g');

/** Localises `opening_hours` syntax, one rule per line. Free text is returned unchanged. */
export function formatOpeningHours(hours: string, locale: Locale): string {
  const isFreeText = /[^\d\s:;,+-]/.test(hours.replace(tokenPattern, ''));
  if (isFreeText) return hours;
  return hours
    .replace(tokenPattern, (token) => hoursTokens[token]?.[locale] ?? token)
    .replace(/-/g, '–')
    .replace(/,\s*/g, locale === 'zh' ? '、' : ', ')
    .replace(/\s*;\s*/g, '\n')
    .trim();
}

/** A `tel:` URL for the first of the numbers in `phone`, without any extension. */
export function buildPhoneUrl(phone: string): string {
  const firstNumber = /\+?[\d(][\d\s().-]*/.exec(phone.normalize('NFKC'))?.[0] ?? '';
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}
