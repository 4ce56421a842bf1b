import type { QuickMessage } from '@/persistence/quick-message-store';
import { findPostings, type MessageIndex } from './message-index';
import type { QueryTerm } from './query-terms';

const WHOLE_WORD_SCORE = 300;
const PREFIX_SCORE = 100;

/** One score for each indexed message. Zero means no match. */
export type Scores = Uint16Array;

/** Scores each message by the best spelling of `term` that it contains. */
export function scoreTerm(index: MessageIndex, term: QueryTerm): Scores {
  const scores = new Uint16Array(index.messages.length);
  term.forEach((spelling, rank) => {
    const [firstWord, ...otherWords] = spelling.split(' ');
    const hasOtherWords = otherWords.length > 0 ? createWordFilter(index, otherWords) : null;
    for (const { word, messageIndexes } of findPostings(index, firstWord)) {
      const score = Math.ceil((word === firstWord ? WHOLE_WORD_SCORE : PREFIX_SCORE) / (rank + 1));
      raiseScores(scores, hasOtherWords ? messageIndexes.filter(hasOtherWords) : messageIndexes, score);
    }
  });
  return scores;
}

/** Returns the messages that match every term, best first. Equal scores keep their order. */
export function rankMessages(
  messages: readonly QuickMessage[],
  scoresByTerm: readonly Scores[],
): QuickMessage[] {
  const totalScores = new Uint16Array(messages.length);
  let messageIndexes = [...messages.keys()];
  for (const scores of scoresByTerm) {
    messageIndexes = messageIndexes.filter((messageIndex) => scores[messageIndex] > 0);
    for (const messageIndex of messageIndexes) totalScores[messageIndex] += scores[messageIndex];
  }
  return messageIndexes
    .sort((first, second) => totalScores[second] - totalScores[first])
    .map((messageIndex) => messages[messageIndex]);
}

/** The hot loop. Without a JIT, an index is faster than an iterator. */
function raiseScores(scores: Scores, messageIndexes: readonly number[], minScore: number): void {
  for (let offset = 0; offset < messageIndexes.length; offset++) {
    const messageIndex = messageIndexes[offset];
    if (scores[messageIndex] < minScore) scores[messageIndex] = minScore;
  }
}

/** Returns a predicate for the messages that have a word starting with each of `prefixes`. */
function createWordFilter(
  index: MessageIndex,
  prefixes: readonly string[],
): (messageIndex: number) => boolean {
  const scoresByPrefix = prefixes.map((prefix) => scoreTerm(index, [prefix]));
  return (messageIndex) => scoresByPrefix.every((scores) => scores[messageIndex] > 0);
}
