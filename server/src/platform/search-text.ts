import { createRequire } from 'node:module';
import type * as PinyinPro from 'pinyin-pro';
import { createLazyValue } from './lazy.ts';

const require = createRequire(import.meta.url);

const getPinyinPro = createLazyValue(() => require('pinyin-pro') as typeof PinyinPro);
const getConverters = createLazyValue(() => {
  const { Converter } = require('opencc-js/t2cn') as {
    Converter: (options: { from: 'hk' | 'tw'; to: 'cn' }) => (text: string) => string;
  };
  return {
    fromHongKong: Converter({ from: 'hk', to: 'cn' }),
    fromTaiwan: Converter({ from: 'tw', to: 'cn' }),
  };
});

const hanCharacters = /\p{Script=Han}/gu;
const simplifiedCache = new Map<string, string>();

export function hasHan(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

function simplifyCharacter(character: string): string {
  let simplified = simplifiedCache.get(character);
  if (simplified === undefined) {
    const { fromHongKong, fromTaiwan } = getConverters();
    simplified = fromTaiwan(fromHongKong(character));
    simplifiedCache.set(character, simplified);
  }
  return simplified;
}

/** Converts per character, so a substring of a name converts to a substring of the converted name. */
export function convertToSimplified(text: string): string {
  return text.replace(hanCharacters, simplifyCharacter);
}

// Letters that Unicode decomposition leaves unchanged.
const letterFolds: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Splits `text` into lower-case words without accents. A run of Han characters is one word, in Simplified. */
export function splitSearchWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’ʼ`]|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[ßæœøđðþłıς]/g, (letter) => letterFolds[letter] ?? letter)
    .normalize('NFC');
  return convertToSimplified(folded).match(/\p{Script=Han}+|[[\p{L}\p{M}\p{N}]--\p{Script=Han}]+/gv) ?? [];
}

/** Replaces each Han word of `words` with its toneless pinyin syllables. ü is written as v, as it is typed. */
export function convertToSyllables(words: string[]): string[] {
  return words.flatMap((word) =>
    hasHan(word) ? getPinyinPro().pinyin(word, { type: 'array', toneType: 'none', v: true }) : word,
  );
}

/** Pinyin with tone marks for display, such as "Xīng Bā Kè". Other characters are kept. */
export function formatPinyin(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/\p{Script=Han}+/gu, (run) => {
      const syllables = getPinyinPro().pinyin(getConverters().fromHongKong(run), { type: 'array' });
      return ` ${syllables.map((syllable) => syllable.charAt(0).toUpperCase() + syllable.slice(1)).join(' ')} `;
    })
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=[),;:!?])/g, '')
    .trim();
}
