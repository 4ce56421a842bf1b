import { LanguageModel, type LanguageModelData } from '@/keyboard/engine/language-model';
import { removeDiacritics } from '@/keyboard/engine/orthography';
import { joinRows } from '@/keyboard/engine/sorted-string-table';
import type { UrduData } from '@/keyboard/engine/urdu/data';
import { buildLanguageModel, encodeWordList } from '../build-language-model';
import { addCount, type Counts } from '../counts';
import { readTable } from '../source-files';
import { buildLetterCosts } from './build-letter-costs';
import { buildLexicon } from './build-lexicon';
import { buildPairModel } from './build-pair-model';
import { createChatAdaptation } from './chat-adaptation';
import {
  countCorpus,
  readCorpusSources,
  readListedWords,
  type CorpusSource,
  type RewriteWord,
} from './corpora';
import { findPronouncedLoanwords } from './pronounced-loanwords';
import { readSpellingSources, type Spelling, type SpellingSources } from './spellings';
import { Standardizer } from './standardizer';
import { alignTrainingSpellings, removeMisalignedSpellings } from './training-spellings';
import { selectVocabulary } from './vocabulary';

/** Bigrams and trigrams, sized so that all language files together stay under 10 MB. */
const NGRAM_LIMITS = [350_000, 170_000];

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
  const alignments = alignTrainingSpellings(spellings);
  const pairModel = buildPairModel(alignments);
  const runningText = removeMisalignedSpellings(spellings.runningText, alignments);
  const knownTokens = new Set(
    [...spellings.labelled, ...spellings.elicited, ...runningText].map(({ roman }) => roman),
  );
  const pronounced = findPronouncedLoanwords(sourceDirectory, languageModel.words, knownTokens);

  return {
    languageModel: encodeWordList(languageModelData),
    letterCosts: buildLetterCosts(pairModel, languageModel.words),
    pairModel,
    lexicon: buildLexicon({ ...spellings, runningText, pronounced }, languageModel),
    phrases: Object.fromEntries(spellings.phrases.map(({ roman, urdu }) => [roman, urdu])),
    izafatWords: joinRows(readTable('izafat-words.txt').flat().sort()),
  };
}

function listWords(spellings: readonly Spelling[]): string[] {
  return spellings.flatMap(({ urdu }) => urdu.split(' '));
}

function createStandardizer(sourceDirectory: string, corpusSources: readonly CorpusSource[]): Standardizer {
  const markedWordCounts: Counts = new Map();
  const textCounts: Counts = new Map();
  for (const source of corpusSources) {
    const [wordCounts, bigramCounts] = countCorpus(source, (word) => [word], 2).countsByOrder;
    for (const [word, count] of wordCounts) addCount(markedWordCounts, word, count);
    for (const [text, count] of [...wordCounts, ...bigramCounts]) {
      addCount(textCounts, removeDiacritics(text), count);
    }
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

function buildUrduLanguageModel(
  sourceDirectory: string,
  corpusSources: readonly CorpusSource[],
  spellings: SpellingSources,
  standardizeWord: RewriteWord,
): LanguageModelData {
  const corpora = corpusSources.map((source) => countCorpus(source, standardizeWord, 3));
  const offensiveWords = new Set(readTable('offensive-urdu-words.txt').flat());
  const wordFrequencies = selectVocabulary({
    corpora,
    offensiveWords,
    listedWords: new Set(readListedWords(sourceDirectory).flatMap(standardizeWord)),
    requiredWords: new Set(
      listWords([...spellings.labelled, ...spellings.runningText, ...spellings.phrases]),
    ),
  });
  return buildLanguageModel({
    wordFrequencies,
    corpora,
    ngramLimits: NGRAM_LIMITS,
    offensiveWords,
    getWordFactor: createChatAdaptation(spellings, wordFrequencies),
  });
}
