import { LanguageModel, type LanguageModelData } from '@/keyboard/engine/language-model';
import { removeDiacritics } from '@/keyboard/engine/orthography';
import { joinRows } from '@/keyboard/engine/sorted-string-table';
import type { UrduData } from '@/keyboard/engine/urdu/data';
import { buildLanguageModel } from '../build-language-model';
import { addCount, type Counts } from '../counts';
import { readTable } from '../source-files';
import { alignSpellings } from './align-spellings';
import { buildLetterCosts } from './build-letter-costs';
import { buildLexicon } from './build-lexicon';
import { buildPairModel } from './build-pair-model';
import {
  countCorpus,
  readCorpusSources,
  readListedWords,
  type CorpusSource,
  type RewriteWord,
} from './corpora';
import { mergeSpellings, readSpellingSources, type Spelling, type SpellingSources } from './spellings';
import { Standardizer } from './standardizer';
import { selectVocabulary } from './vocabulary';

export const NGRAM_LIMITS = [330_000, 130_000];

export function buildUrduData(sourceDirectory: string): UrduData {
  const corpusSources = readCorpusSources(sourceDirectory);
  const { standardizeWord } = createStandardizer(sourceDirectory, corpusSources);
  const spellings = readSpellingSources(sourceDirectory, standardizeWord);
  const languageModelData = buildUrduLanguageModel(
    sourceDirectory,
    corpusSources,
    spellings,
    standardizeWord,
  );
  const languageModel = new LanguageModel(languageModelData);
  const pairModel = buildPairModel(alignSpellings(listTrainingSpellings(spellings)));

  return {
    languageModel: languageModelData,
    letterCosts: buildLetterCosts(pairModel, languageModel.words),
    pairModel,
    lexicon: buildLexicon(spellings, languageModel),
    phrases: joinRows(spellings.phrases.map(({ roman, urdu }) => `${roman}\t${urdu}`).sort()),
  };
}

function listWords(spellings: readonly Spelling[]): string[] {
  return spellings.flatMap(({ urdu }) => urdu.split(' '));
}

export function createStandardizer(
  sourceDirectory: string,
  corpusSources: readonly CorpusSource[],
): Standardizer {
  const markedWordCounts: Counts = new Map();
  const textCounts: Counts = new Map();
  for (const source of corpusSources) {
    const [wordCounts, bigramCounts] = countCorpus(source, (word) => [word], 2).countsByOrder;
    for (const [word, count] of wordCounts) addCount(markedWordCounts, word, count);
    for (const [text, count] of [...wordCounts, ...bigramCounts])
      addCount(textCounts, removeDiacritics(text), count);
  }
  const { labelled, phrases } = readSpellingSources(sourceDirectory, (word) => [removeDiacritics(word)]);
  return new Standardizer({
    markedWordCounts,
    textCounts,
    standardByVariant: new Map(
      readTable('spelling-variants.tsv').map(([variant, standard]) => [variant, standard]),
    ),
    protectedWords: new Set(listWords([...labelled, ...phrases])),
  });
}

export function buildUrduLanguageModel(
  sourceDirectory: string,
  corpusSources: readonly CorpusSource[],
  { labelled, runningText, phrases }: SpellingSources,
  standardizeWord: RewriteWord,
): LanguageModelData {
  const corpora = corpusSources.map((source) => countCorpus(source, standardizeWord, 3));
  const wordFrequencies = selectVocabulary({
    corpora,
    listedWords: new Set(
      readListedWords(sourceDirectory, ['words', 'persons', 'locations']).flatMap(standardizeWord),
    ),
    requiredWords: new Set(listWords([...labelled, ...runningText, ...phrases])),
  });
  const offensiveWords = new Set(readTable('offensive-urdu-words.txt').map(([word]) => word));
  return buildLanguageModel({ wordFrequencies, corpora, ngramLimits: NGRAM_LIMITS, offensiveWords });
}

/** Returns each distinct one-word spelling once, so that the pair model learns from types, not tokens. */
export function listTrainingSpellings({ elicited, runningText, labelled }: SpellingSources): Spelling[] {
  return mergeSpellings([...elicited, ...runningText, ...labelled], (word) => [word])
    .filter(({ roman, urdu }) => !roman.includes(' ') && !urdu.includes(' '))
    .map((spelling) => ({ ...spelling, count: 1 }));
}
