import { hasHan, splitSearchWords } from '../../platform/search-text.ts';

export interface VenueNames {
  nameEn: string | null;
  nameZh: string | null;
  nameLocal: string | null;
}

const nonLatinLetter = /[\p{L}--\p{Script=Latin}--\p{Script=Common}]/v;
const thirdScriptLetter = /[\p{L}--\p{Script=Latin}--\p{Script=Han}--\p{Script=Common}]/v;
const latinLetters = /\p{Script=Latin}/gu;

// A part that only names the kind of business or a branch continues the name, as in "Melax 咖啡".
const genericChinese =
  /^(咖啡[馆店厅]?|酒[吧馆店]|餐[厅饮]|火锅|甜品|面包|烘焙|披萨|剧场|影[城院].*|.{0,3}(菜|料理|店))$/u;
const genericEnglish = /^(cafe|caffe|coffee|tea|house|live|bar|club|restaurant|bistro|bbq|space|street)+$/;

/** Han characters are the local script here, and not Chinese. */
const regionsWithOwnHan = new Set(['JP', 'KR', 'KP']);

export const hasNonLatinLetter = (text: string): boolean => nonLatinLetter.test(text);
const countLatinLetters = (text: string): number => text.match(latinLetters)?.length ?? 0;

function isNamePair(latin: string, other: string, minLatinLetterCount: number): boolean {
  return (
    !hasNonLatinLetter(latin) &&
    countLatinLetters(latin) >= minLatinLetterCount &&
    countLatinLetters(other) === 0 &&
    !/^[^(（]*[)）]|[(（][^)）]*$/.test(latin) &&
    !genericEnglish.test(splitSearchWords(latin).join('')) &&
    !genericChinese.test(splitSearchWords(other).join('')) &&
    !/^[(（].*店[)）]$/.test(other)
  );
}

// Without a separator, a short Latin part is usually a brand within one name, as in "CoCo都可" or "85度C".
const boundaries = [
  { pattern: /\s*[-–—/|·]\s*|\s+|(?=[(（])/g, minLatinLetterCount: 3 },
  {
    pattern: /(?<=\p{Script=Han})(?=\p{Script=Latin})|(?<=\p{Script=Latin})(?=\p{Script=Han})/gu,
    minLatinLetterCount: 6,
  },
];

/** Splits "McDonald's 麦当劳" into its two names. Any other text is returned as the only element. */
export function splitBilingualText(text: string): string[] {
  if (!hasNonLatinLetter(text) || countLatinLetters(text) === 0) return [text];
  for (const { pattern, minLatinLetterCount } of boundaries) {
    for (const match of text.matchAll(pattern)) {
      const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
      if (isNamePair(before, after, minLatinLetterCount) || isNamePair(after, before, minLatinLetterCount)) {
        return [before, after].map((part) => part.replace(/^[(（]([^()（）]*)[)）]$/, '$1').trim());
      }
    }
  }
  return [text];
}

const latinLanguageCache = new Map<string, boolean>();

/** Whether the main language of the region is written in Latin letters and is not English. */
function hasOwnLatinLanguage(regionCode: string): boolean {
  let result = latinLanguageCache.get(regionCode);
  if (result === undefined) {
    const { language, script } = new Intl.Locale('und', { region: regionCode }).maximize();
    result = script === 'Latn' && language !== 'en';
    latinLanguageCache.set(regionCode, result);
  }
  return result;
}

export function classifyName(name: string, regionCode: string): keyof VenueNames {
  if (thirdScriptLetter.test(name)) return 'nameLocal';
  if (hasHan(name)) return regionsWithOwnHan.has(regionCode) ? 'nameLocal' : 'nameZh';
  return hasOwnLatinLanguage(regionCode) ? 'nameLocal' : 'nameEn';
}

/** Assigns names of unknown language to the three name columns. The first name of each language wins. */
export function assignNames(texts: string[], regionCode: string): VenueNames {
  const names: VenueNames = { nameEn: null, nameZh: null, nameLocal: null };
  for (const name of new Set(texts.filter(Boolean).flatMap(splitBilingualText))) {
    const column = classifyName(name, regionCode);
    // Beside a local name, a second one is its translation: "Tour Eiffel", then "Eiffel Tower".
    if (column === 'nameLocal' && names.nameLocal && !thirdScriptLetter.test(name)) {
      names[hasHan(name) ? 'nameZh' : 'nameEn'] ??= name;
    } else {
      names[column] ??= name;
    }
  }
  return names;
}
