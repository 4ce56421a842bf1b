import { createAlphabet, encodeLetters } from '@/keyboard/engine/alphabet';
import { UNKNOWN_WORD_ID, type LanguageModel } from '@/keyboard/engine/language-model';
import { packIntegers } from '@/keyboard/engine/packed-integers';
import { findLikeliestIndexes, packProbabilities } from '@/keyboard/engine/packed-probabilities';
import { joinRows } from '@/keyboard/engine/sorted-string-table';
import type { LexiconData } from '@/keyboard/engine/urdu/lexicon';
import { addCount, selectTopKeys, sumValues, type Counts } from '../counts';
import { findEndingVariants } from './ending-variants';
import type { Spelling, SpellingSources } from './spellings';

/** Each kind of evidence, in occurrences of running text. */
const EVIDENCE = {
  /** A table row is worth this, plus `labelCountPerUse` for each use of its token in comments. */
  labelCount: 1.5,
  labelCountPerUse: 0.3,
};
const MAX_READING_COUNT = 5;
/** A reading with a lower share of its token's count is noise. */
const MIN_READING_SHARE = 0.004;
/** Only this many of the most frequent tokens serve as corrections, completions or halves of a split. */
const COMMON_TOKEN_COUNT = 10_000;

export type LexiconSources = SpellingSources & { pronounced: Spelling[] };

/** Merges labels and counted spellings into P(urdu | roman) for each known token. */
export function buildLexicon(sources: LexiconSources, languageModel: LanguageModel): LexiconData {
  const countsByToken = countReadings(sources, languageModel);
  const tokens = [...countsByToken.keys()].sort();
  const tokenCounts = tokens.map((token) => sumValues(countsByToken.get(token)!.values()));
  const totalCount = sumValues(tokenCounts);

  const offsets = [0];
  const readings = tokens.flatMap((token, tokenIndex) => {
    const counts = countsByToken.get(token)!;
    const texts = selectTopKeys(counts, MAX_READING_COUNT).filter(
      (text) => counts.get(text)! >= MIN_READING_SHARE * tokenCounts[tokenIndex],
    );
    offsets.push(offsets[tokenIndex] + texts.length);
    return texts.map((text) => ({ text, probability: counts.get(text)! / tokenCounts[tokenIndex] }));
  });

  const unlistedTexts = [...new Set(readings.map(({ text }) => text))]
    .filter((text) => languageModel.findWordId(text) === UNKNOWN_WORD_ID)
    .sort();
  const idByUnlistedText = new Map(
    unlistedTexts.map((text, index) => [text, languageModel.words.rowCount + index]),
  );
  const alphabet = createAlphabet(unlistedTexts);
  const tokenProbabilities = packProbabilities(tokenCounts.map((count) => count / totalCount));
  const commonTokenIds = findLikeliestIndexes(tokenProbabilities, 0, tokens.length, COMMON_TOKEN_COUNT);
  return {
    tokens: joinRows(tokens),
    tokenProbabilities,
    commonTokens: commonTokenIds.map((tokenId) => tokens[tokenId]).join(' '),
    offsets: packIntegers(offsets),
    textIds: packIntegers(
      readings.map(({ text }) => idByUnlistedText.get(text) ?? languageModel.findWordId(text)),
    ),
    probabilities: packProbabilities(readings.map(({ probability }) => probability)),
    unlistedTexts: joinRows(unlistedTexts.map((text) => encodeLetters(text, alphabet))),
    alphabet,
  };
}

function countReadings(sources: LexiconSources, languageModel: LanguageModel): Map<string, Counts> {
  const labelled = sources.labelled.map(({ roman, urdu, count }) => {
    const useCount = sources.tokenCounts.get(roman) ?? 0;
    return { roman, urdu, count: count * (EVIDENCE.labelCount + EVIDENCE.labelCountPerUse * useCount) };
  });
  const spellings = [...labelled, ...sources.runningText, ...sources.pronounced];
  const countsByToken = new Map<string, Counts>();
  for (const { roman, urdu, count } of [...spellings, ...findEndingVariants(labelled, languageModel)]) {
    if (roman.includes(' ')) continue;
    if (!countsByToken.has(roman)) countsByToken.set(roman, new Map());
    addCount(countsByToken.get(roman)!, urdu, count);
  }
  return countsByToken;
}
