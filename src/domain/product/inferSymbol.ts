import { deburr, once } from 'es-toolkit';

import { SYMBOL_IDS, type SymbolId } from '../symbols';
import {
  ENGLISH_KEYWORDS,
  FRENCH_KEYWORDS,
  GERMAN_KEYWORDS,
  JAPANESE_KEYWORDS,
  SPANISH_KEYWORDS,
} from './symbolKeywords';

interface KeywordMatch {
  readonly symbolId: SymbolId;
  readonly start: number;
  readonly end: number;
}

/** What follows one of these only describes the product: "bed with drawers", "lampe de bureau". */
const QUALIFIER_START = /[,(&+、]| (with|for|and|in|mit|fur|und|de|avec|pour|et|con|para|y) /;
/** German adjectives that would otherwise be read as compounds of "Tisch". */
const GERMAN_ADJECTIVES = /(automa|prak|quadra|roman)tisch/g;

function normalizeName(name: string): string {
  // `deburr` also decomposes kana, which NFKC composes again.
  return deburr(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’-]+/g, ' ');
}

/** Matches plurals too. A German keyword may end a compound, and Japanese has no word breaks. */
function createKeywordPatterns(symbolId: SymbolId): RegExp[] {
  const splitKeywords = (keywords: string) => normalizeName(keywords).split('|');
  const phrases = [ENGLISH_KEYWORDS, FRENCH_KEYWORDS, SPANISH_KEYWORDS].flatMap((keywords) =>
    splitKeywords(keywords[symbolId]),
  );
  return [
    ...phrases.map((phrase) => `\\b${phrase.replace(/\w+/g, '$&(e?s)?')}\\b`),
    ...splitKeywords(GERMAN_KEYWORDS[symbolId]).map((keyword) => `${keyword}(e|e?n|s)?\\b`),
    ...splitKeywords(JAPANESE_KEYWORDS[symbolId]),
  ].map((pattern) => new RegExp(pattern));
}

/** Deferred, so that startup does not compile several hundred regular expressions. */
const getKeywords = once(() =>
  SYMBOL_IDS.flatMap((symbolId) =>
    createKeywordPatterns(symbolId).map((pattern) => ({ symbolId, pattern })),
  ),
);

/** Returns the matches in text order, without those that are part of a longer one. */
function findKeywordMatches(text: string): KeywordMatch[] {
  const matches = getKeywords().flatMap(({ symbolId, pattern }) => {
    const match = pattern.exec(text);
    return match ? [{ symbolId, start: match.index, end: match.index + match[0].length }] : [];
  });
  const isPartOfLongerMatch = ({ start, end }: KeywordMatch) =>
    matches.some(
      (other) => other.start <= start && other.end >= end && other.end - other.start > end - start,
    );
  return matches
    .filter((match) => !isPartOfLongerMatch(match))
    .sort((first, second) => first.start - second.start);
}

/** Returns the symbol for the head noun of `productName`: "desk lamp" is a lamp, not a desk. */
export function inferSymbol(productName: string): SymbolId {
  const text = normalizeName(productName).replace(GERMAN_ADJECTIVES, '');
  const matches = findKeywordMatches(text);
  const headMatch = matches.find((match, index) => {
    const nextMatch = matches[index + 1];
    return !nextMatch || QUALIFIER_START.test(text.slice(match.end, nextMatch.start));
  });
  return headMatch?.symbolId ?? 'box';
}
