import { convertToSyllables, splitSearchWords } from '../../platform/search-text.ts';
import {
  formatCityPrefix,
  formatNameKey,
  formatSuffixKey,
  listWordKeys,
  truncateText,
} from './search-keys.ts';
import type { VenueDetails } from './venue-row.ts';

// Scripts that are written without spaces, in which a query may start at any character.
const unspacedScript =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}]/u;

const umlautSyllable = /^([ln])v/;

/** Keeps a lexeme far below PostgreSQL's limit of 2,046 bytes. */
const maxWordLength = 48;

export function truncateSearchWord(word: string): string {
  return truncateText(word, maxWordLength);
}

/** The lexeme of a filterable attribute. `splitSearchWords` never yields "#", so no name collides with it. */
export function formatFacet(attribute: 'category' | 'cuisine' | 'price', value: string | number): string {
  return `#${attribute}.${value}`;
}

function listSuffixes(parts: string[]): string[] {
  return parts.map((_, index) => parts.slice(index, index + maxWordLength).join(''));
}

/** The ways to type a Chinese name in Latin letters, each as a list of syllables or initials. */
function listSpellings(words: string[]): string[][] {
  const syllables = convertToSyllables(words);
  const spellings = [syllables, syllables.map((syllable) => truncateText(syllable, 1))];
  // People type ü as v or as u.
  if (syllables.some((syllable) => umlautSyllable.test(syllable))) {
    spellings.push(syllables.map((syllable) => syllable.replace(umlautSyllable, '$1u')));
  }
  return spellings;
}

function analyseName(name: string, isChinese: boolean): { lexemes: string[]; keys: string[] } {
  const words = splitSearchWords(name);
  const spellings = isChinese ? listSpellings(words) : [];
  const wholeNames = [words, ...spellings].map((parts) => `^${parts.join('')}$`);
  const spacedWords = words.filter((word) => !unspacedScript.test(word));
  const unspacedWords = words.filter((word) => unspacedScript.test(word));
  const suffixes = [...unspacedWords.map((word) => [...word]), ...spellings].flatMap(listSuffixes);
  return {
    lexemes: [...wholeNames, ...spacedWords, ...suffixes].map(truncateSearchWord),
    keys: [
      ...wholeNames.map(formatNameKey),
      ...spacedWords.flatMap(listWordKeys),
      ...suffixes.map(formatSuffixKey),
    ],
  };
}

function formatVector(lexemes: string[]): string {
  return [...new Set(lexemes)].join(' ');
}

/**
 * `searchWords` holds what a query term may be a prefix of: each word, each suffix of Chinese text, of its
 * pinyin and of its initials, and each whole name between "^" and "$". `searchKeys` holds their index keys,
 * once for worldwide search and once for the venue's city.
 */
export function buildSearchColumns(venue: VenueDetails): { searchWords: string; searchKeys: string } {
  const names = [venue.nameEn, venue.nameZh, venue.nameLocal].flatMap((name) =>
    name ? analyseName(name, name === venue.nameZh) : [],
  );
  const facets = [
    formatFacet('category', venue.category),
    ...venue.cuisines.map((cuisine) => formatFacet('cuisine', cuisine)),
    ...(venue.priceLevel ? [formatFacet('price', venue.priceLevel)] : []),
  ];
  const keys = [...names.flatMap((name) => name.keys), ...facets];
  const cityPrefix = formatCityPrefix(venue.cityId);
  return {
    searchWords: formatVector([...names.flatMap((name) => name.lexemes), ...facets]),
    searchKeys: formatVector([...keys, ...keys.map((key) => cityPrefix + key)]),
  };
}
