import { hasHan } from '../../platform/search-text.ts';

// The keys of the GIN index, and the tsquery over them that finds a superset of a term's matches.
// An exact key is intersected cheaply. A partial match (":*") first collects all its entries, so it suits rare terms.

const maxKeyLengths = { name: 24, suffix: 10, han: 2 };
const [shortPrefixLength, longPrefixLength] = [3, 5];

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? [...text].slice(0, maxLength).join('') : text;
}

/** The key of a whole name between "^" and "$", or of the start of one. */
export function formatNameKey(name: string): string {
  return truncateText(name, maxKeyLengths.name);
}

/** The key of a suffix of unspaced text, of pinyin or of initials. */
export function formatSuffixKey(suffix: string): string {
  return truncateText(suffix, hasHan(suffix) ? maxKeyLengths.han : maxKeyLengths.suffix);
}

/** The keys of a word of spaced text. The "=" keeps them out of partial matches on suffixes. */
export function listWordKeys(word: string): [short: string, long: string] {
  return [`=${truncateText(word, shortPrefixLength)}`, `=${truncateText(word, longPrefixLength)}`];
}

/** The prefix of the copy of each key that is searched within a city, so that no other city's entries are read. */
export function formatCityPrefix(cityId: number): string {
  return `/${cityId}/`;
}

/** Whether `term` is so short that the index has only a partial match for it. */
export function isShortTerm(term: string): boolean {
  return [...term].length < (hasHan(term) ? maxKeyLengths.han : shortPrefixLength);
}

/** Matches the keys of every venue with a word or suffix that starts with `term`. */
export function buildTermKeyQuery(term: string): string {
  const characters = [...term];
  if (isShortTerm(term)) return `('${term}':*|'=${term}':*)`;
  if (hasHan(term)) {
    const bigrams = characters.slice(1).map((character, index) => `'${characters[index]}${character}'`);
    return `(${bigrams.join('&')})`;
  }
  const [shortKey, longKey] = listWordKeys(term);
  return `('${formatSuffixKey(term)}':*|'${characters.length < longPrefixLength ? shortKey : longKey}')`;
}
