import { removeDiacritics } from '@/keyboard/engine/orthography';
import type { Counts } from '../counts';

/** A word takes do zabar or khari zabar if at least this share of its occurrences has the mark. */
const MIN_MARKED_SHARE = 0.3;
/** A word is run together if its two halves occur this many times as often with a space between them. */
const MIN_SPLIT_RATIO = 25;
/** Writers mostly drop a space where its absence does not show, so there far less evidence is needed. */
const MIN_INVISIBLE_SPLIT_RATIO = 2;
const SPACE_AFTER_NON_JOINING_LETTER = /[اآدڈذرڑزژوؤءںے] /;
const STRAY_LETTER = /^[^وآ] | .$/;

/** A rule applies if its result occurs at least `minRatio` times as often as the word itself. */
const RESPELLING_RULES = [
  { pattern: /(?<=[^اآو])ئی?ے$/, replacement: 'یے', minRatio: 0.2 }, // لئے, چاہئیے
  { pattern: /ئ$/, replacement: 'ئی', minRatio: 1 }, // کوئ
  { pattern: /ئو|وء|ءو/, replacement: 'ؤ', minRatio: 1 }, // جائو
  { pattern: /(?<=[اآ])و(?=ں?$)/, replacement: 'ؤ', minRatio: 2 }, // بتاو
  { pattern: /^ھ|(?<=[اآوی])ھ/, replacement: 'ہ', minRatio: 1 }, // ھے
  { pattern: /ھ/, replacement: 'ہ', minRatio: 20 }, // رھا
  { pattern: /ہ/, replacement: 'ھ', minRatio: 50 }, // مجہے
  { pattern: /^ا/, replacement: 'آ', minRatio: 50 }, // ادمی
  { pattern: /ذ/, replacement: 'ز', minRatio: 20 }, // ذندگی
  { pattern: /ز/, replacement: 'ذ', minRatio: 20 }, // زکر
];

/** Letters change shape where a space is left out: کریں گے becomes کرینگے, and کرے گا becomes کریگا. */
const JOINED_FUTURE_RULES = [
  { pattern: /(?<=[وی])ن(گ[ایے])$/, replacement: 'ں $1' },
  { pattern: /ی(گ[ای])$/, replacement: 'ے $1' },
];

export type StandardizerSource = {
  /** Counts of words as the corpora write them, marks included. */
  markedWordCounts: Counts;
  /** Counts of words and of bigrams, without marks. */
  textCounts: Counts;
  standardByVariant: ReadonlyMap<string, string>;
  /** Words without marks that no rule may change. */
  protectedWords: ReadonlySet<string>;
};

/** Maps each misspelled, run-together or variant word of the corpora to its standard spelling. */
export class Standardizer {
  private readonly source: StandardizerSource;
  private readonly markedFormByWord = new Map<string, string>();
  private readonly resultByWord = new Map<string, string[]>();

  constructor(source: StandardizerSource) {
    this.source = source;
    const ascendingCounts = [...source.markedWordCounts].sort((first, second) => first[1] - second[1]);
    for (const [form, count] of ascendingCounts) {
      const word = removeDiacritics(form);
      if (form !== word && count >= MIN_MARKED_SHARE * this.getCount(word)) {
        // The mark is often typed before the last letter, which it belongs after.
        this.markedFormByWord.set(word, form.replace(/([\u064B\u0670])([ای])$/, '$2$1'));
      }
    }
  }

  standardizeWord = (word: string): string[] => {
    let result = this.resultByWord.get(word);
    if (!result) {
      result = this.respellWord(removeDiacritics(word)).map(
        (part) => this.markedFormByWord.get(part) ?? part,
      );
      this.resultByWord.set(word, result);
    }
    return result;
  };

  private respellWord(word: string): string[] {
    const { standardByVariant, protectedWords } = this.source;
    const standardText = standardByVariant.get(word);
    if (standardText) return standardText.split(' ');
    if (protectedWords.has(word)) return [word];
    const text = this.findRespelling(word) ?? this.findSplit(word);
    return text ? text.split(' ').flatMap((part) => this.respellWord(part)) : [word];
  }

  private findRespelling(word: string): string | null {
    for (const { pattern, replacement, minRatio } of RESPELLING_RULES) {
      const text = word.replace(pattern, replacement);
      if (text !== word && this.getCount(text) > minRatio * (this.getCount(word) + 1)) return text;
    }
    return null;
  }

  private findSplit(word: string): string | null {
    const splits = [
      ...Array.from(word.slice(1), (_, index) => `${word.slice(0, index + 1)} ${word.slice(index + 1)}`),
      ...JOINED_FUTURE_RULES.map(({ pattern, replacement }) => word.replace(pattern, replacement)),
    ];
    const supportedSplits = splits.filter((text) => {
      const minRatio = SPACE_AFTER_NON_JOINING_LETTER.test(text)
        ? MIN_INVISIBLE_SPLIT_RATIO
        : MIN_SPLIT_RATIO;
      return this.getCount(text) > minRatio * (this.getCount(word) + 1) && !STRAY_LETTER.test(text);
    });
    return supportedSplits.sort((first, second) => this.getCount(second) - this.getCount(first))[0] ?? null;
  }

  private getCount(text: string): number {
    return this.source.textCounts.get(text) ?? 0;
  }
}
