import { convertToSyllables, hasHan, splitSearchWords } from '../../platform/search-text.ts';
import type { VenueDetails } from './venue-row.ts';

// Scripts that are written without spaces, in which a query may start at any character.
const unspacedScript =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}]/u;

const umlautSyllable = /^([ln])v/;

const maxKeyLengths = { han: 2, name: 3, word: 5 };
/** Keeps a lexeme far below PostgreSQL's limit of 2,046 bytes. */
const maxWordLength = 48;

export function truncateSearchWord(word: string): string {
  return word.length > maxWordLength ? [...word].slice(0, maxWordLength).join('') : word;
}

/** The lexeme of a filterable attribute. `splitSearchWords` never yields "#", so no name collides with it. */
export function formatFacet(attribute: 'category' | 'cuisine' | 'price', value: string | number): string {
  return `#${attribute}.${value}`;
}

/** The prefixes of `word` that the GIN index stores, shortest first. A leading "^" is not counted. */
export function listIndexKeys(word: string): string[] {
  const marker = word.startsWith('^') ? '^' : '';
  const characters = [...word.slice(marker.length)];
  const maxLength = hasHan(characters[0] ?? '') ? maxKeyLengths.han : maxKeyLengths[marker ? 'name' : 'word'];
  let prefix = marker;
  return characters.slice(0, maxLength).map((character) => (prefix += character));
}

function listSuffixes(parts: string[]): string[] {
  return parts.map((_, index) => parts.slice(index, index + maxWordLength).join(''));
}

function listNameWords(name: string, isChinese: boolean): string[] {
  const words = splitSearchWords(name);
  const nameWords = [
    `^${words.join('')}$`,
    ...words.flatMap((word) => (unspacedScript.test(word) ? listSuffixes([...word]) : word)),
  ];
  if (!isChinese) return nameWords;

  const syllables = convertToSyllables(words);
  const initials = syllables.map((syllable) => [...syllable][0] ?? '');
  const spellings = [syllables, initials];
  // People type ü as v or as u.
  if (syllables.some((syllable) => umlautSyllable.test(syllable))) {
    spellings.push(syllables.map((syllable) => syllable.replace(umlautSyllable, '$1u')));
  }
  return [...nameWords, ...spellings.flatMap((parts) => [`^${parts.join('')}$`, ...listSuffixes(parts)])];
}

function formatVector(lexemes: string[]): string {
  return [...new Set(lexemes)].join(' ');
}

/**
 * `searchWords` holds what a query term may be a prefix of: each word, each suffix of Chinese text, of its
 * pinyin and of its initials, and each whole name between "^" and "$". `searchKeys` holds short prefixes of those
 * and the whole names, so that a common word needs no partial-match scan of the GIN index.
 */
export function buildSearchColumns(venue: VenueDetails): { searchWords: string; searchKeys: string } {
  const allWords = [venue.nameEn, venue.nameZh, venue.nameLocal]
    .flatMap((name) => (name ? listNameWords(name, name === venue.nameZh) : []))
    .map(truncateSearchWord);
  const words = [...new Set(allWords)];
  const facets = [
    formatFacet('category', venue.category),
    ...venue.cuisines.map((cuisine) => formatFacet('cuisine', cuisine)),
    ...(venue.priceLevel ? [formatFacet('price', venue.priceLevel)] : []),
  ];
  return {
    searchWords: formatVector([...words, ...facets]),
    searchKeys: formatVector([
      ...words.flatMap(listIndexKeys),
      ...words.filter((word) => word.startsWith('^')),
      ...facets,
    ]),
  };
}
