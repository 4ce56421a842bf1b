import path from 'node:path';
import { getWordKey, isWordKey, splitAffixes } from '@/keyboard/engine/english/word-forms';
import { mixWordFrequencies, type Corpus } from '../build-language-model';
import { addCount, countNgrams, sumValues, type Counts } from '../counts';
import { readLines } from '../source-files';
import { readEnglishTable } from './read-english-table';

const SUBTITLE_WEIGHT = 0.5;
const LEIPZIG_WEIGHT = 0.25;
const COMMON_VOICE_WEIGHT = 0.15;
/** The chat sentences are too few to be a corpus, so each of their bigrams adds this to the Leipzig counts. */
const CHAT_BIGRAM_COUNT = 12_000;

/** The stock people, places and languages of Tatoeba's example sentences, which the Leipzig bigrams include. */
const TATOEBA_STOCK_WORDS = new Set(
  (
    'tom mary john alice sami layla fadil rima ziri yanni skura baya mennad jackson tatoeba ' +
    'boston australia algeria algerian algiers kabylie french berber kabyle esperanto'
  ).split(' '),
);
/** Tatoeba's sentence templates also end in "do that" far more often than real text does. */
const TATOEBA_TEMPLATE_BIGRAM = /^(to do|(do|does|did|doing|done) that)$/;
const TATOEBA_TEMPLATE_WEIGHT = 0.25;

const WORD = /\p{L}+(?:['’]\p{L}+)*/gu;

/** Returns the words of each sentence in their written case. */
export function splitSentences(lines: readonly string[]): string[][] {
  return lines
    .flatMap((line) => line.split(/[.!?"“”]/))
    .map((sentence) => sentence.match(WORD) ?? [])
    .filter((words) => words.length > 0);
}

export function readCorpora(englishDirectory: string, commonVoiceSentences: string[][]): Corpus[] {
  const [leipzigWords, leipzigBigrams] = readLeipzigCounts(englishDirectory);
  const [, chatBigrams] = countKeyNgrams(splitSentences(readEnglishTable('chat-sentences.txt')));
  for (const [bigram, count] of chatBigrams) addCount(leipzigBigrams, bigram, CHAT_BIGRAM_COUNT * count);

  const sentenceCorpora = [
    { weight: LEIPZIG_WEIGHT, countsByOrder: [leipzigWords, leipzigBigrams] },
    { weight: COMMON_VOICE_WEIGHT, countsByOrder: countKeyNgrams(commonVoiceSentences) },
  ];
  const subtitleCounts = readSubtitleCounts(englishDirectory, mixWordFrequencies(sentenceCorpora));
  return [...sentenceCorpora, { weight: SUBTITLE_WEIGHT, countsByOrder: [subtitleCounts] }];
}

function countKeyNgrams(sentences: string[][]): Counts[] {
  return countNgrams(
    sentences.map((words) => words.map(getWordKey)),
    2,
  );
}

function readLeipzigCounts(englishDirectory: string): Counts[] {
  const wordCounts: Counts = new Map();
  const bigramCounts: Counts = new Map();
  for (const line of readLines(path.join(englishDirectory, 'leipzig-bigrams.txt'))) {
    const [firstWord, secondWord, listedCount] = getWordKey(line).split(' ');
    if ([firstWord, secondWord].some((word) => TATOEBA_STOCK_WORDS.has(splitAffixes(word).stem))) continue;
    const bigram = `${firstWord} ${secondWord}`;
    const count = Number(listedCount) * (TATOEBA_TEMPLATE_BIGRAM.test(bigram) ? TATOEBA_TEMPLATE_WEIGHT : 1);
    addCount(bigramCounts, bigram, count);
    addCount(wordCounts, firstWord, count);
    addCount(wordCounts, secondWord, count);
  }
  return [wordCounts, bigramCounts];
}

/**
 * The subtitle list counts "don't" as "don" and "'t". Contractions, and the stems of negative ones,
 * therefore take their share from `sentenceFrequencies`.
 */
function readSubtitleCounts(englishDirectory: string, sentenceFrequencies: Counts): Counts {
  const counts: Counts = new Map();
  for (const line of readLines(path.join(englishDirectory, 'subtitle-unigrams.txt'))) {
    const [key, count] = getWordKey(line).split(' ');
    if (isWordKey(key)) addCount(counts, key, Number(count));
  }
  const scale = sumValues(counts.values()) / sumValues(sentenceFrequencies.values());
  const contractions = [...sentenceFrequencies.keys()].filter((key) => key.includes("'"));
  const negativeStems = contractions.filter((key) => key.endsWith("n't")).map((key) => key.slice(0, -2));
  for (const key of [...contractions, ...negativeStems]) {
    counts.set(key, scale * (sentenceFrequencies.get(key) ?? 0));
  }
  return counts;
}
