import { BIGRAM_STORE } from '@/persistence/bigram-store';
import type { StoreRegistry } from '@/persistence/store-registry';
import { MAX_USER_WORD_LENGTH, USER_WORD_STORE } from '@/persistence/user-word-store';
import { containsUrduLetter } from '../../engine/orthography';
import { isWordSegment, type Composition, type Segment, type WordSegment } from './composition';
import { getPreviousWords, splitWords } from './text-context';

type WordPair = readonly [previousWord: string, nextWord: string];

/** Excludes numbers and key mashing, which are often private and never worth predicting. */
const PREDICTABLE_WORD = /^\P{N}{1,24}$/u;

/** Writes what one field's committed words teach to the learned-word and bigram stores. */
export class Learner {
  /** Has an entry for every word seen, so that a reopened word is not counted twice. */
  private readonly learnedPairsBySegment = new WeakMap<Segment, readonly WordPair[]>();
  /** The keys of one word share a segment list, which needs only one pass. */
  private readonly seenSegmentLists = new WeakSet<readonly Segment[]>();

  constructor(private readonly stores: StoreRegistry) {}

  /** A word committed while `isEnabled` is false is never learned, even if learning is enabled later. */
  learnCommittedWords({ precedingText, segments }: Composition, isEnabled: boolean): void {
    if (this.seenSegmentLists.has(segments)) return;
    this.seenSegmentLists.add(segments);
    let text = precedingText;
    for (const segment of segments) {
      if (!this.learnedPairsBySegment.has(segment)) {
        const isLearnable = isEnabled && isWordSegment(segment) && segment.kind !== 'verbatimToken';
        this.learnedPairsBySegment.set(segment, isLearnable ? this.learnWord(segment, text) : []);
      }
      text += segment.insertedText;
    }
  }

  /** Takes back the bigrams of words that were deleted, replaced, or turned out to start a URL. */
  unlearnBigrams(removedSegments: readonly Segment[]): void {
    for (const segment of removedSegments) {
      const pairs = this.learnedPairsBySegment.get(segment);
      if (!pairs) continue;
      for (const pair of pairs) this.stores.getStore(BIGRAM_STORE).unlearnBigram(...pair);
      this.learnedPairsBySegment.set(segment, []);
    }
  }

  /** Ignores letter case, because English candidates follow the case of the typed word. */
  forgetCandidate(text: string): void {
    const userWords = this.stores.getStore(USER_WORD_STORE);
    for (const { id, urdu } of userWords.getWords()) {
      if (urdu.toLowerCase() === text.toLowerCase()) userWords.deleteWord(id);
    }
    this.stores.getStore(BIGRAM_STORE).deleteBigramsByNextWord(splitWords(text).at(0) ?? text);
  }

  private learnWord(
    { typedKeys, insertedText, isUserChoice }: WordSegment,
    precedingText: string,
  ): WordPair[] {
    const userWords = this.stores.getStore(USER_WORD_STORE);
    const fitsStore = Math.max(typedKeys.length, insertedText.length) <= MAX_USER_WORD_LENGTH;
    if (isUserChoice && fitsStore) userWords.learnWord(typedKeys, insertedText);
    else userWords.updateLastUsed(typedKeys, insertedText);

    const pairs = getWordPairs(precedingText, insertedText);
    for (const pair of pairs) this.stores.getStore(BIGRAM_STORE).learnBigram(...pair);
    return pairs;
  }
}

function getWordPairs(precedingText: string, insertedText: string): WordPair[] {
  const previousWords = getPreviousWords(precedingText).slice(-1);
  const adjacentWords = previousWords.filter((word) => precedingText.endsWith(`${word} `));
  const words = [...adjacentWords, ...splitWords(insertedText)];
  return words
    .slice(1)
    .map((nextWord, index): WordPair => [words[index], nextWord])
    .filter(isPredictablePair);
}

function isPredictablePair(pair: WordPair): boolean {
  return (
    pair.every((word) => PREDICTABLE_WORD.test(word)) &&
    containsUrduLetter(pair[0]) === containsUrduLetter(pair[1])
  );
}
