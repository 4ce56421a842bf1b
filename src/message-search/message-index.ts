import type { QuickMessage } from '@/persistence/quick-message-store';
import { extractSearchWords } from './search-words';

const MAX_KEY_LENGTH = 2;

/** A search word and the index of every message that contains it. */
type Posting = { word: string; messageIndexes: readonly number[] };

/** An inverted index over the texts and topics of `messages`. */
export type MessageIndex = {
  messages: readonly QuickMessage[];
  /** A posting is listed under each prefix of its word up to `MAX_KEY_LENGTH`. */
  postingsByPrefix: ReadonlyMap<string, readonly Posting[]>;
};

/** Yields after each small step, so that the caller can spread the work over several frames. */
export function* buildMessageIndex(messages: readonly QuickMessage[]): Generator<void, MessageIndex> {
  // Normalization is the slow step, so it runs once for each distinct token.
  const messageIndexesByToken = new Map<string, number[]>();
  for (const [messageIndex, { text, topic = '' }] of messages.entries()) {
    for (const token of `${text} ${topic}`.split(' ')) {
      appendValue(messageIndexesByToken, token, messageIndex);
    }
    yield;
  }

  const postingsByPrefix = new Map<string, Posting[]>();
  for (const [token, messageIndexes] of messageIndexesByToken) {
    for (const word of extractSearchWords(token)) {
      for (let length = 1; length <= Math.min(word.length, MAX_KEY_LENGTH); length++) {
        appendValue(postingsByPrefix, word.slice(0, length), { word, messageIndexes });
      }
    }
    yield;
  }
  for (const [prefix, postings] of postingsByPrefix) {
    if (prefix.length === 1) postingsByPrefix.set(prefix, mergePostings(prefix, postings, messages));
    yield;
  }
  return { messages, postingsByPrefix };
}

/**
 * Replaces the words that start with `letter` by one wildcard posting, beside the letter as a whole word.
 * A query's first key then visits each message once, however many of its words match.
 */
function mergePostings(
  letter: string,
  postings: readonly Posting[],
  messages: readonly QuickMessage[],
): Posting[] {
  const matchFlags = new Uint8Array(messages.length);
  for (const { messageIndexes } of postings) {
    for (let offset = 0; offset < messageIndexes.length; offset++) matchFlags[messageIndexes[offset]] = 1;
  }
  const messageIndexes = [...messages.keys()].filter((messageIndex) => matchFlags[messageIndex] === 1);
  return [...postings.filter(({ word }) => word === letter), { word: `${letter}*`, messageIndexes }];
}

function getCandidatePostings({ postingsByPrefix }: MessageIndex, prefix: string): readonly Posting[] {
  return postingsByPrefix.get(prefix.slice(0, MAX_KEY_LENGTH)) ?? [];
}

/** Returns the postings of the words that start with `prefix`. */
export function findPostings(index: MessageIndex, prefix: string): Posting[] {
  return getCandidatePostings(index, prefix).filter(({ word }) => word.startsWith(prefix));
}

function containsPrefix(index: MessageIndex, prefix: string): boolean {
  return getCandidatePostings(index, prefix).some(({ word }) => word.startsWith(prefix));
}

/** Appends each of `suffixes` to each of `prefixes`, and returns the results that start an indexed word. */
export function extendPrefixes(
  index: MessageIndex,
  prefixes: readonly string[],
  suffixes: readonly string[],
): string[] {
  const extendedPrefixes = new Set(prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix)));
  return [...extendedPrefixes].filter((prefix) => containsPrefix(index, prefix));
}

export function containsWord(index: MessageIndex, word: string): boolean {
  return findPostings(index, word).some((posting) => posting.word === word);
}

/** Skips `value` if it is already the last one for `key`. */
function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (!values) valuesByKey.set(key, [value]);
  else if (values[values.length - 1] !== value) values.push(value);
}
