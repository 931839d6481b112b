import type { Locale } from '@expat/contract/core/fields';
import { isForeignText } from '../translation';

export const languageOptions: { value: Locale; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '中文' },
];

export function detectLanguage(text: string, interfaceLocale: Locale): Locale {
  const otherLocale = interfaceLocale === 'en' ? 'zh' : 'en';
  return isForeignText(text, interfaceLocale) ? otherLocale : interfaceLocale;
}
