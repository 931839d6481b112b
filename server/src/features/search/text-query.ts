import { hasHan, splitSearchWords } from '../../platform/search-text.ts';
import {
  buildTermKeyQuery,
  formatCityPrefix,
  formatNameKey,
  isShortTerm,
  truncateSearchWord,
} from '../venues/index.ts';
import { findKeywordGroups, isolateKeywords, removeStopWords } from './keywords.ts';

/** One condition as two tsquery strings: exact on `search_words`, and a superset on the indexed `search_keys`. */
export interface TextQuery {
  words: string;
  keys: string;
}

const maxTermCount = 12;

type MatchMode = 'exact' | 'prefix';

function formatOperand(lexeme: string, mode: MatchMode): string {
  return mode === 'prefix' ? `'${lexeme}':*` : `'${lexeme}'`;
}

function matchWord(word: string, mode: MatchMode): TextQuery {
  const lexeme = truncateSearchWord(word);
  return { words: formatOperand(lexeme, mode), keys: buildTermKeyQuery(lexeme) };
}

function matchName(text: string, mode: MatchMode): TextQuery {
  const name = mode === 'exact' ? `^${text}$` : `^${text}`;
  return {
    words: formatOperand(truncateSearchWord(name), mode),
    keys: formatOperand(formatNameKey(name), mode),
  };
}

/** Rewrites `query` to search only the index keys of `cityId`. */
export function restrictToCity(query: TextQuery, cityId: number): TextQuery {
  return { ...query, keys: query.keys.replace(/'([^']+)'/g, `'${formatCityPrefix(cityId)}$1'`) };
}

export function matchFacet(facet: string): TextQuery {
  return { words: `'${facet}'`, keys: `'${facet}'` };
}

export function combineQueries(operator: '&' | '|', queries: TextQuery[]): TextQuery {
  const joinOperands = (part: keyof TextQuery): string =>
    `(${[...new Set(queries.map((query) => query[part]))].join(operator)})`;
  return { words: joinOperands('words'), keys: joinOperands('keys') };
}

/** Matches `term` in a name, or else the category or cuisine that it names, or that word in the other language. */
function matchTermOrKeyword(term: string): TextQuery {
  const groups = findKeywordGroups(term);
  const translations = groups.flatMap(({ words }) => words).filter((word) => hasHan(word) !== hasHan(term));
  return combineQueries('|', [
    matchWord(term, 'prefix'),
    ...groups.flatMap(({ facet }) => (facet ? [matchFacet(facet)] : [])),
    ...translations.map((word) => matchWord(word, hasHan(word) ? 'prefix' : 'exact')),
  ]);
}

/** Beside two longer terms, a short one is left out of the index search, where it would cost more than it excludes. */
function matchEveryTerm(terms: string[], matchTerm: (term: string) => TextQuery): TextQuery {
  const queries = terms.map(matchTerm);
  const longQueries = queries.filter((_, index) => !isShortTerm(terms[index] ?? ''));
  return {
    words: combineQueries('&', queries).words,
    keys: combineQueries('&', longQueries.length >= 2 ? longQueries : queries).keys,
  };
}

/**
 * The relevance tiers of `query`, best first: a whole name, the start of a name, every term in a name, and every
 * term in a name or as a keyword. A query without letters or digits has none.
 */
export function buildTierQueries(query: string): TextQuery[] {
  const allTerms = splitSearchWords(query);
  if (allTerms.length === 0) return [];
  const terms = allTerms.slice(0, maxTermCount);
  const keywordTerms = removeStopWords(isolateKeywords(terms));
  const hasKeyword = keywordTerms.some((term) => findKeywordGroups(term).length > 0);
  return [
    matchName(allTerms.join(''), 'exact'),
    matchName(allTerms.join(''), 'prefix'),
    matchEveryTerm(terms, (term) => matchWord(term, 'prefix')),
    ...(hasKeyword ? [matchEveryTerm(keywordTerms, matchTermOrKeyword)] : []),
  ];
}

/** Removes from each tier what an earlier one matches, so that no venue is listed twice. */
export function excludeEarlierTiers(tiers: TextQuery[]): TextQuery[] {
  return tiers.map((tier, index) =>
    index === 0
      ? tier
      : { ...tier, words: `(${tier.words}&!${combineQueries('|', tiers.slice(0, index)).words})` },
  );
}
