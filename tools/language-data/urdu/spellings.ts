import path from 'node:path';
import { addCount, type Counts } from '../counts';
import { readRows, readTable } from '../source-files';
import type { RewriteWord } from './corpora';
import { FOREIGN_WORD, tokenizeUrdu } from './tokenize';

/** Each further reading of a table row is this much less likely than the one before. */
const READING_DECAY = 0.2;
const ROMAN_TOKENS = /^[a-z]+( [a-z]+)*$/;

/** A Roman spelling of some Urdu text. Either side can hold spaces. */
export type Spelling = { roman: string; urdu: string; count: number };

export type SpellingSources = {
  /** Dakshina's lexicon: about the same number of spellings for each word, common or rare. */
  elicited: Spelling[];
  /** Dakshina's romanized sentences, with the count of each spelling. */
  runningText: Spelling[];
  /** The project's tables. A row's first reading has a count of 1. */
  labelled: Spelling[];
  phrases: Spelling[];
  /** How often each Roman token occurs in comments. */
  tokenCounts: Counts;
};

export function readSpellingSources(sourceDirectory: string, rewriteWord: RewriteWord): SpellingSources {
  const readSource = (fileName: string): string[][] =>
    readRows(path.join(sourceDirectory, 'transliteration', fileName));
  const readDakshina = (fileName: string): Spelling[] =>
    mergeSpellings(
      readSource(fileName).map(([urdu, roman, count = '1']) => ({ roman, urdu, count: Number(count) })),
      rewriteWord,
    );

  return {
    elicited: readDakshina('dakshina-words-train.tsv'),
    runningText: readDakshina('dakshina-tokens-train.tsv'),
    labelled: mergeSpellings(readLabels(['chat-spellings.tsv', 'loanwords.tsv', 'names.tsv']), rewriteWord),
    phrases: mergeSpellings(readLabels(['phrases.tsv']), rewriteWord),
    tokenCounts: new Map(
      readSource('roman-token-counts.tsv').map(([roman, count]) => [roman, Number(count)]),
    ),
  };
}

/** Where several tables have a token, the later ones' readings rank one step lower. */
function readLabels(fileNames: readonly string[]): Spelling[] {
  const seenTokens = new Set<string>();
  return fileNames.flatMap(readTable).flatMap(([roman, ...readings]) => {
    const firstRank = seenTokens.has(roman) ? 1 : 0;
    seenTokens.add(roman);
    return readings.map((urdu, index) => ({ roman, urdu, count: READING_DECAY ** (firstRank + index) }));
  });
}

/** Normalizes both sides, drops spellings with digits or foreign words, and sums the counts of equal ones. */
export function mergeSpellings(spellings: readonly Spelling[], rewriteWord: RewriteWord): Spelling[] {
  const counts: Counts = new Map();
  for (const spelling of spellings) {
    const roman = spelling.roman.toLowerCase().replaceAll('-', ' ');
    const words = tokenizeUrdu(spelling.urdu);
    if (!ROMAN_TOKENS.test(roman) || words.length === 0 || words.includes(FOREIGN_WORD)) continue;
    addCount(counts, `${roman}\t${words.flatMap(rewriteWord).join(' ')}`, spelling.count);
  }
  return [...counts].map(([key, count]) => {
    const [roman, urdu] = key.split('\t');
    return { roman, urdu, count };
  });
}
