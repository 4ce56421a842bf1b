import { addCount, type Counts } from '../counts';

/** Starts and ends every sequence. It sorts before every other symbol. */
export const BOUNDARY = '\0';
const UNSEEN_SYMBOL_PROBABILITY = 0.001;

export type KneserNeyOptions = {
  order: number;
  /** What an n-gram with a count of 1, 2 and so on gives up to the lower orders. The last one repeats. */
  discounts: readonly number[];
};

/** An n-gram model over symbols, with interpolated modified Kneser-Ney smoothing. */
export class KneserNeyModel {
  /** Occurrences of each n-gram of every order. */
  readonly ngramCounts: Counts = new Map();
  private readonly order: number;
  private readonly discountedCounts: Counts = new Map();
  private readonly contextCounts: Counts = new Map();
  private readonly contextDiscounts: Counts = new Map();

  /** Each sequence has one code unit for each symbol. */
  constructor(sequences: readonly string[], { order, discounts }: KneserNeyOptions) {
    this.order = order;
    // The longest n-gram at each position counts occurrences; a shorter one counts distinct predecessors.
    const counts: Counts = new Map();
    for (const symbols of sequences) {
      for (const longestNgram of this.listNgrams(symbols)) {
        addCount(counts, longestNgram);
        for (let ngram = longestNgram; ngram !== ''; ngram = ngram.slice(1)) {
          if (ngram.length > 1 && !this.ngramCounts.has(ngram)) addCount(counts, ngram.slice(1));
          addCount(this.ngramCounts, ngram);
        }
      }
    }
    for (const [ngram, count] of counts) {
      const discount = discounts[Math.min(count, discounts.length) - 1];
      this.discountedCounts.set(ngram, count - discount);
      addCount(this.contextCounts, ngram.slice(0, -1), count);
      addCount(this.contextDiscounts, ngram.slice(0, -1), discount);
    }
  }

  /** Returns the probability of the last symbol of `ngram` after the others. */
  getProbability(ngram: string): number {
    if (ngram === '') return UNSEEN_SYMBOL_PROBABILITY;
    const context = ngram.slice(0, -1);
    const ownProbability = (this.discountedCounts.get(ngram) ?? 0) / (this.contextCounts.get(context) ?? 1);
    return ownProbability + this.getBackoffWeight(context) * this.getProbability(ngram.slice(1));
  }

  getBackoffWeight(context: string): number {
    return (this.contextDiscounts.get(context) ?? 1) / (this.contextCounts.get(context) ?? 1);
  }

  /** Returns the longest n-gram that ends at each symbol and at the final boundary. */
  private listNgrams(symbols: string): string[] {
    const text = BOUNDARY + symbols + BOUNDARY;
    return Array.from({ length: text.length - 1 }, (_, index) =>
      text.slice(Math.max(0, index + 2 - this.order), index + 2),
    );
  }
}
