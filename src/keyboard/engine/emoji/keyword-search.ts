import { normalizeUrdu, removeDiacritics } from '../orthography';
import type { SortedStringTable } from '../sorted-string-table';
import type { EmojiQuery } from './types';

const KEYWORD = /[a-z0-9\u00E0-\u00FF\u0621-\u064A\u0671-\u06D3]+/g;

// Each constant exceeds the costs that precede it, so whole keywords rank first, then prefixes,
// then transliterations.
const PREFIX_COST = 20;
const TRANSLITERATION_COST = 100;
const UNMATCHED_TERM_COST = 1000;
const COST_PER_UNTYPED_LETTER = 0.5;

type Match = { emojiIndex: number; cost: number };

/** Splits a query or an annotation into the normalized words that the keyword table holds. */
export function splitKeywords(text: string): string[] {
  return removeDiacritics(normalizeUrdu(text)).toLowerCase().match(KEYWORD) ?? [];
}

/** Returns emoji indexes in rank order. Emoji that match every word of `query.text` come first. */
export function searchKeywords(keywords: SortedStringTable, query: EmojiQuery): number[] {
  const transliterationMatches = (query.urduTerms ?? [])
    .flatMap(splitKeywords)
    .flatMap((term) => findMatches(keywords, term, `${term} `))
    .map(({ emojiIndex, cost }) => ({ emojiIndex, cost: cost + TRANSLITERATION_COST }));
  const costsByTerm = splitKeywords(query.text).map((term) =>
    getLowestCosts([...findMatches(keywords, term, term), ...transliterationMatches]),
  );

  return [...new Set(costsByTerm.flatMap((costs) => [...costs.keys()]))]
    .map((emojiIndex) => ({
      emojiIndex,
      cost: costsByTerm.reduce((sum, costs) => sum + (costs.get(emojiIndex) ?? UNMATCHED_TERM_COST), 0),
    }))
    .sort((first, second) => first.cost - second.cost || first.emojiIndex - second.emojiIndex)
    .slice(0, query.limit)
    .map(({ emojiIndex }) => emojiIndex);
}

/** Returns the matches of `term` in the rows that start with `rowPrefix`. */
function findMatches(keywords: SortedStringTable, term: string, rowPrefix: string): Match[] {
  const { start, end } = keywords.findPrefixRange(rowPrefix);
  const matches: Match[] = [];
  for (let rowIndex = start; rowIndex < end; rowIndex++) {
    const [keyword, ...postings] = keywords.getRow(rowIndex).split(' ');
    const untypedLength = keyword.length - term.length;
    const prefixCost = untypedLength > 0 ? PREFIX_COST + COST_PER_UNTYPED_LETTER * untypedLength : 0;
    for (const posting of postings) {
      const [emojiIndex, cost] = posting.split(':');
      matches.push({ emojiIndex: Number(emojiIndex), cost: Number(cost) + prefixCost });
    }
  }
  return matches;
}

function getLowestCosts(matches: readonly Match[]): Map<number, number> {
  const costByEmojiIndex = new Map<number, number>();
  for (const { emojiIndex, cost } of matches) {
    costByEmojiIndex.set(emojiIndex, Math.min(cost, costByEmojiIndex.get(emojiIndex) ?? Infinity));
  }
  return costByEmojiIndex;
}
