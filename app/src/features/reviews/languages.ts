import type { Locale } from '@expat/contract/core/fields';

export const languageOptions: { value: Locale; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '中文' },
];

/** Compares Han characters with Latin words, so that a dish name in the other script does not change the result. */
export function detectLanguage(text: string): Locale | undefined {
  const hanCount = text.match(/[\u3400-\u9fff]/g)?.length ?? 0;
  const wordCount = text.match(/[a-z]+/gi)?.length ?? 0;
  if (hanCount + wordCount === 0) return undefined;
  return hanCount > wordCount ? 'zh' : 'en';
}
