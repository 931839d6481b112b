import type { Locale } from '@expat/contract/core/fields';

const hanCharacter = /\p{Script=Han}/gu;
const latinWord = /\p{Script=Latin}+/gu;
const otherScriptLetter = /(?![\p{Script=Han}\p{Script=Latin}])\p{Letter}/gu;

const hanCharactersPerWord = 2;
// Below this share, foreign words are usually names of dishes or places.
const minForeignShare = 0.4;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Judges by script only, so any language in Latin script counts as English. */
export function isForeignText(text: string, readerLocale: Locale): boolean {
  const wordCounts = {
    en: countMatches(text, latinWord),
    zh: countMatches(text, hanCharacter) / hanCharactersPerWord,
  };
  const totalCount = wordCounts.en + wordCounts.zh + countMatches(text, otherScriptLetter);
  return totalCount > 0 && 1 - wordCounts[readerLocale] / totalCount >= minForeignShare;
}
