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
  type Segment,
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
import { findPhrase, getTypedWord, revisePreviousWord } from './phrases';
import type { Composer } from './types';

const ROMAN_LETTERS = /^[a-z]+$/i;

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
  const previousWords = getPreviousWords(getTextBeforeActiveWord(base));
  const candidates = engine.transliterateWord({
    typedWord: getTypedWord(typedKeys),
    previousWords,
    limit,
  });
  const segment: WordSegment = { kind: 'romanWord', typedKeys, insertedText: candidates[0].text };

  const phrase = findPhrase(base.segments, typedKeys, engine) ?? revisePreviousWord(base, typedKeys, engine);
  const followsChunk = base.segments.at(-1)?.kind === 'romanWord';
  if (!phrase && !followsChunk) return { base, segment, candidates };

  const leadingParts = base.segments.slice(-(phrase?.segmentCount ?? 1));
  const parts = [...leadingParts, segment];
  const mergedCandidates = removeDuplicateCandidates([
    ...findLearnedCandidates(parts, context),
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
    },
    candidates: mergedCandidates.slice(0, limit),
  };
}

/** The engine ranks single tokens, so a pick that spans several is looked up here. */
function findLearnedCandidates(parts: readonly Segment[], context: TypingContext): Candidate[] {
  return context.vocabulary
    .findWords(joinTypedKeys(parts))
    .map(({ urdu }) => ({ text: urdu, isLearned: true }));
}
