import path from 'node:path';
import type { Corpus } from '../build-language-model';
import { addCount, countNgrams, type Counts } from '../counts';
import { readLines, readRows, readTable } from '../source-files';
import { tokenizeSentences, tokenizeUrdu } from './tokenize';

/** Each source's share of the language model. Conversational text counts far above its size. */
const CORPUS_WEIGHTS = {
  wikipedia: 0.27,
  romanizedWikipedia: 0.03,
  makhzan: 0.12,
  leipzig: 0.1,
  commonVoice: 0.18,
  massive: 0.04,
  tatoeba: 0.04,
  chat: 0.22,
};

type CountedWords = { words: string[]; count: number };

/** A corpus as it is published: either running text or lists of counts. */
export type CorpusSource =
  | { weight: number; sentences: string[][] }
  | { weight: number; unigrams: CountedWords[]; bigrams: CountedWords[] };

/** Maps a word to the one or more words that replace it. */
export type RewriteWord = (word: string) => readonly string[];

export function readCorpusSources(sourceDirectory: string): CorpusSource[] {
  const getPath = (fileName: string): string => path.join(sourceDirectory, 'urdu', fileName);
  const readSentences = (fileName: string): string[][] => parseSentences(readRows(getPath(fileName)));
  const readCounts = (fileName: string): CountedWords[] => readLines(getPath(fileName)).map(parseCount);
  const leipzigBigrams = readCounts('leipzig-bigrams.txt');
  const romanizedText = readRows(path.join(sourceDirectory, 'transliteration', 'dakshina-tokens-train.tsv'))
    .map(([urdu]) => (urdu === '</s>' ? '۔' : urdu))
    .join(' ');

  return [
    { weight: CORPUS_WEIGHTS.romanizedWikipedia, sentences: tokenizeSentences(romanizedText) },
    { weight: CORPUS_WEIGHTS.wikipedia, sentences: readSentences('wikipedia-sentences.txt.gz') },
    { weight: CORPUS_WEIGHTS.commonVoice, sentences: readSentences('common-voice-sentences.txt') },
    { weight: CORPUS_WEIGHTS.massive, sentences: readSentences('massive-sentences.txt') },
    { weight: CORPUS_WEIGHTS.tatoeba, sentences: readSentences('tatoeba-sentences.tsv') },
    { weight: CORPUS_WEIGHTS.chat, sentences: parseSentences(readTable('chat-sentences.txt')) },
    {
      weight: CORPUS_WEIGHTS.makhzan,
      unigrams: readCounts('makhzan-unigrams.tsv'),
      bigrams: readCounts('makhzan-bigrams.tsv'),
    },
    {
      weight: CORPUS_WEIGHTS.leipzig,
      unigrams: leipzigBigrams.map(({ words, count }) => ({ words: words.slice(0, 1), count })),
      bigrams: leipzigBigrams,
    },
  ];
}

/** Returns the words of the UrduHack lists, which have no counts. */
export function readListedWords(sourceDirectory: string): string[] {
  return ['words', 'persons', 'locations']
    .flatMap((listName) => readLines(path.join(sourceDirectory, 'urdu', `urduhack-${listName}.txt`)))
    .flatMap(tokenizeUrdu);
}

export function countCorpus(source: CorpusSource, rewriteWord: RewriteWord, maxOrder: number): Corpus {
  if ('sentences' in source) {
    const sentences = source.sentences.map((words) => words.flatMap(rewriteWord));
    return { weight: source.weight, countsByOrder: countNgrams(sentences, maxOrder) };
  }
  const unigramCounts: Counts = new Map();
  for (const { words, count } of source.unigrams) {
    for (const word of words.flatMap(rewriteWord)) addCount(unigramCounts, word, count);
  }
  const bigramCounts: Counts = new Map();
  for (const { words, count } of source.bigrams) {
    if (words.length !== 2) continue;
    // The bigrams inside a split first word are counted in the rows where that word comes second.
    const chain = [...rewriteWord(words[0]).slice(-1), ...rewriteWord(words[1])];
    chain.slice(1).forEach((word, index) => addCount(bigramCounts, `${chain[index]} ${word}`, count));
  }
  return { weight: source.weight, countsByOrder: [unigramCounts, bigramCounts] };
}

function parseSentences(rows: string[][]): string[][] {
  return [...new Set(rows.map(([text]) => text))].flatMap(tokenizeSentences);
}

function parseCount(line: string): CountedWords {
  const fields = line.trim().split(/\s+/);
  return { words: tokenizeUrdu(fields.slice(0, -1).join(' ')), count: Number(fields.at(-1)) };
}
