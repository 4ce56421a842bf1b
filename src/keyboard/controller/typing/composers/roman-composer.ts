import { MAX_TOKEN_LENGTH } from '../../../engine/limits';
import type { Candidate } from '../../../engine/types';
import {
  appendSegments,
  commitActiveWord,
  getTextBeforeActiveWord,
  joinInsertedText,
  joinTypedKeys,
  removeLastSegments,
  type Composition,
  type WordSegment,
} from '../composition';
import { getPreviousWords } from '../text-context';
import type { TypingContext } from '../typing-context';
import {
  createCandidate,
  promoteCandidates,
  removeDuplicateCandidates,
  VISIBLE_CANDIDATE_COUNT,
} from './candidates';
import { findPhrase, getTypedWord } from './phrases';
import { appendPossessiveSuffix, hasPossessiveSuffix, removePossessiveSuffix } from './possessives';
import type { Composer } from './types';

const ROMAN_LETTERS = /^[a-z]+$/i;
/** Every key rewrites the whole active word, so chunks stop merging at this many keys. */
const MAX_MERGED_KEY_COUNT = 5 * MAX_TOKEN_LENGTH;

/** The keys of one token, and the composition before it. */
type Token = { base: Composition; typedKeys: string };
type Conversion = { base: Composition; segment: WordSegment; candidates: readonly Candidate[] };

/** Keeps the top candidate for the Roman buffer in the field, and merges phrases as they are typed. */
export const romanComposer: Composer = {
  acceptsKeys: (keys) => ROMAN_LETTERS.test(keys),

  editWord(composition, updateKeys, context) {
    const { base, typedKeys } = findEditableToken(composition);
    // An apostrophe inside a token has no text of its own, so backspace removes it with the next letter.
    return composeToken({ base, typedKeys: updateKeys(typedKeys).replace(/'$/, '') }, context);
  },

  suggestWords({ composition, activeWord, context, limit }) {
    const { segment, candidates } = activeWord;
    const defaultText = segment.insertedText;
    if (candidates && limit === VISIBLE_CANDIDATE_COUNT) return { candidates, defaultText };

    // Without the earlier segments, no candidate can span more text than the active word does.
    const isolated = { ...composition, precedingText: getTextBeforeActiveWord(composition), segments: [] };
    const conversion = convertToken(findEditableToken(isolated), context, limit);
    return {
      candidates: promoteCandidates([defaultText], conversion.candidates).slice(0, limit),
      defaultText,
    };
  },
};

/** Returns the token that the next key changes: the last one of a merged word, or an empty one. */
function findEditableToken(composition: Composition): Token {
  const base = { ...composition, activeWord: null };
  if (composition.activeWord) return splitLastToken(base, composition.activeWord.segment);

  // An apostrophe is a closing quotation mark until a letter follows it, as in `jama'at`.
  const [word, symbol] = composition.segments.slice(-2);
  if (word?.kind !== 'romanWord' || symbol?.typedKeys !== "'") return { base, typedKeys: '' };
  const token = splitLastToken(removeLastSegments(base, 2), word);
  return { ...token, typedKeys: token.typedKeys + symbol.typedKeys };
}

function splitLastToken(base: Composition, word: WordSegment): Token {
  const parts = word.parts ?? [word];
  return { base: appendSegments(base, parts.slice(0, -1)), typedKeys: joinTypedKeys(parts.slice(-1)) };
}

/** Converts a token longer than the engine's limit in chunks, which merge into one word. */
function composeToken({ base, typedKeys }: Token, context: TypingContext): Composition {
  let composition = base;
  for (let index = 0; index < typedKeys.length; index += MAX_TOKEN_LENGTH) {
    const chunk = {
      base: commitActiveWord(composition),
      typedKeys: typedKeys.slice(index, index + MAX_TOKEN_LENGTH),
    };
    const { base: remainder, ...activeWord } = convertToken(chunk, context, VISIBLE_CANDIDATE_COUNT);
    composition = { ...remainder, activeWord };
  }
  return composition;
}

function convertToken({ base, typedKeys }: Token, context: TypingContext, limit: number): Conversion {
  const engine = context.engines.loadLanguage('urdu');
  const candidates = findTokenCandidates({ base, typedKeys }, context, limit);
  const segment: WordSegment = { kind: 'romanWord', typedKeys, insertedText: candidates[0].text };

  const phrase = findPhrase(base, typedKeys, engine);
  const lastSegment = base.segments.at(-1);
  const followsChunk =
    lastSegment?.kind === 'romanWord' && lastSegment.typedKeys.length < MAX_MERGED_KEY_COUNT;
  if (!phrase && !followsChunk) return { base, segment, candidates };

  const leadingParts = base.segments.slice(-(phrase?.segmentCount ?? 1));
  const parts = [...leadingParts, segment];
  const mergedCandidates = removeDuplicateCandidates([
    ...findLearnedCandidates(joinTypedKeys(parts), context),
    ...(phrase ? [createCandidate(phrase.text)] : []),
    ...candidates.map(({ text }) => createCandidate(joinInsertedText(leadingParts) + text)),
  ]);
  return {
    base: removeLastSegments(base, leadingParts.length),
    segment: {
      kind: 'romanWord',
      typedKeys: joinTypedKeys(parts),
      insertedText: mergedCandidates[0].text,
      parts,
      isRevision: phrase?.isRevision,
    },
    candidates: mergedCandidates.slice(0, limit),
  };
}

function findTokenCandidates({ base, typedKeys }: Token, context: TypingContext, limit: number): Candidate[] {
  const typedWord = getTypedWord(typedKeys);
  const previousWords = getPreviousWords(getTextBeforeActiveWord(base));
  const readings = hasPossessiveSuffix(typedKeys)
    ? findPossessiveCandidates({ base, typedKeys }, context, limit)
    : context.engines.loadLanguage('urdu').transliterateWord({ typedWord, previousWords, limit });
  const candidates = [
    ...(typedWord === typedKeys ? [] : findLearnedCandidates(typedKeys, context)),
    ...readings,
  ].map((candidate) => applyTypedCapitals(candidate, typedKeys));
  return removeDuplicateCandidates(candidates).slice(0, limit);
}

/** The engine would read `ali's` as one unknown word, so it receives only the stem. */
function findPossessiveCandidates(
  { base, typedKeys }: Token,
  context: TypingContext,
  limit: number,
): Candidate[] {
  const typedStem = removePossessiveSuffix(typedKeys);
  // The engine offers a learned possessive as a completion of its stem.
  const learnedTexts = findLearnedCandidates(typedKeys, context).map(({ text }) => text);
  const [firstText, ...otherTexts] = findTokenCandidates({ base, typedKeys: typedStem }, context, limit).map(
    ({ text }) => (learnedTexts.includes(text) ? text : appendPossessiveSuffix(text, typedStem)),
  );
  return [firstText, typedKeys, ...otherTexts].map(createCandidate);
}

/** A word that was learned in Latin letters takes the capitals of `typedKeys`, if there are any. */
function applyTypedCapitals(candidate: Candidate, typedKeys: string): Candidate {
  const lowerCaseKeys = typedKeys.toLowerCase();
  const needsCapitals = typedKeys !== lowerCaseKeys && candidate.text.toLowerCase() === lowerCaseKeys;
  return needsCapitals ? { ...candidate, text: typedKeys } : candidate;
}

/** The engine receives only letters, so a pick for keys with a separator or an apostrophe is looked up here. */
function findLearnedCandidates(typedKeys: string, context: TypingContext): Candidate[] {
  return context.vocabulary.findWords(typedKeys).map(({ urdu }) => ({ text: urdu, isLearned: true }));
}
