import type { Locale } from '@expat/contract/core/fields';
import { type RegionCode, regionCode, regionNames } from '@expat/contract/labels/regions';

const aliases: Partial<Record<RegionCode, string[]>> = {
  AE: ['UAE', '阿联酋'],
  AU: ['澳洲'],
  CI: ['Ivory Coast'],
  CN: ['PRC', '中国大陆'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  HK: ['中国香港'],
  ID: ['印尼'],
  MO: ['Macao', '中国澳门'],
  NL: ['Holland'],
  TR: ['Turkey'],
  TW: ['中国台湾'],
  US: ['USA', 'America'],
};

/** Removes case, accents, character width, spaces and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** 0 for an exact name, 1 for a prefix, 2 for the ISO code, 3 for any other substring, -1 for no match. */
function rankRegion(code: RegionCode, query: string): number {
  const names = [...Object.values(regionNames[code]), ...(aliases[code] ?? [])].map(normalizeName);
  return [
    names.includes(query),
    names.some((name) => name.startsWith(query)),
    code.toLowerCase() === query,
    names.some((name) => name.includes(query)),
  ].indexOf(true);
}

/** Matches English, Chinese, pinyin and ISO codes. Equal matches are in the alphabetical order of `locale`. */
export function searchRegions(text: string, locale: Locale): RegionCode[] {
  const query = normalizeName(text);
  return regionCode.options
    .map((code) => ({
      code,
      rank: rankRegion(code, query),
      sortKey: normalizeName(regionNames[code][locale === 'zh' ? 'pinyin' : 'en']),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ code }) => code);
}
