import type { UrduEngine } from '../../../engine/types';
import { memoizeByIdentity } from '../../memoize';
import {
  getTextBeforeActiveWord,
  isSpaceSegment,
  type Composition,
  type Segment,
  type WordSegment,
} from '../composition';
import { getPreviousWords } from '../text-context';
import { appendPossessiveSuffix, hasPossessiveSuffix, removePossessiveSuffix } from './possessives';

/** A phrase has up to this many tokens before the active one. */
const MAX_LEADING_TOKEN_COUNT = 5;
/** A token keeps its trailing hyphen, by which the engine recognizes an izafat (`talib-e-ilm`). */
const PHRASE_TOKEN = /[^ -]+-?/g;

/** `segmentCount` counts the committed segments that the phrase replaces along with the active word. */
type Phrase = { segmentCount: number; text: string; isRevision?: boolean };

type LeadingTokens = { tokens: readonly string[]; segmentCountByTokenCount: ReadonlyMap<number, number> };

/** Returns the text that `typedKeys` form together with the last words of `base`, if any. */
export function findPhrase(base: Composition, typedKeys: string, engine: UrduEngine): Phrase | null {
  if (!hasPossessiveSuffix(typedKeys)) {
    return findEnginePhrase(base.segments, typedKeys, engine) ?? revisePreviousWord(base, typedKeys, engine);
  }
  const typedStem = removePossessiveSuffix(typedKeys);
  const phrase = findPhrase(base, typedStem, engine);
  return phrase && { ...phrase, text: appendPossessiveSuffix(phrase.text, typedStem) };
}

/** The engine would read the suffix of a possessive as part of its stem. */
function isRewritableWord(segment: Segment): segment is WordSegment {
  return segment.kind === 'romanWord' && !segment.isUserChoice && !hasPossessiveSuffix(segment.typedKeys);
}

/** Returns the tokens at the end of `segments` that can begin a phrase. */
const findLeadingTokens = memoizeByIdentity((segments: readonly Segment[]): LeadingTokens => {
  const tokens: string[] = [];
  const segmentCountByTokenCount = new Map<number, number>();
  for (let index = segments.length - 2; index >= 0 && tokens.length < MAX_LEADING_TOKEN_COUNT; index -= 2) {
    const [word, separator] = [segments[index], segments[index + 1]];
    if (!isRewritableWord(word)) break;
    if (!isSpaceSegment(separator) && separator.typedKeys !== '-') break;
    tokens.unshift(...((word.typedKeys + separator.typedKeys).toLowerCase().match(PHRASE_TOKEN) ?? []));
    segmentCountByTokenCount.set(tokens.length, segments.length - index);
  }
  return { tokens, segmentCountByTokenCount };
});

/** Finds a phrase that ends with `typedKeys` and starts within `segments`. */
function findEnginePhrase(
  segments: readonly Segment[],
  typedKeys: string,
  engine: UrduEngine,
): Phrase | null {
  const { tokens, segmentCountByTokenCount } = findLeadingTokens(segments);
  const match = tokens.length > 0 ? engine.findPhrase([...tokens, typedKeys.toLowerCase()]) : null;
  // A match that starts inside an already merged phrase has no entry.
  const segmentCount = match && segmentCountByTokenCount.get(match.tokenCount - 1);
  return match && segmentCount ? { segmentCount, text: match.text } : null;
}

/** Returns the last committed word and `typedKeys` as a phrase, if they change how that word reads. */
function revisePreviousWord(base: Composition, typedKeys: string, engine: UrduEngine): Phrase | null {
  const [word, separator] = base.segments.slice(-2);
  // An automatic space follows a tapped candidate, which the user has confirmed.
  if (separator?.kind !== 'space' || !isRewritableWord(word) || word.parts) return null;

  const precedingText = getTextBeforeActiveWord(base).slice(
    0,
    -(word.insertedText + separator.insertedText).length,
  );
  const revisedWord = engine.reviseWord({
    previousWords: getPreviousWords(precedingText),
    typedWord: getTypedWord(word.typedKeys),
    text: word.insertedText,
    nextTypedWord: getTypedWord(typedKeys),
  });
  if (!revisedWord) return null;

  const previousWords = getPreviousWords(precedingText + revisedWord);
  const [candidate] = engine.transliterateWord({
    typedWord: getTypedWord(typedKeys),
    previousWords,
    limit: 1,
  });
  return { segmentCount: 2, text: revisedWord + separator.insertedText + candidate.text, isRevision: true };
}

/** Drops the apostrophes that a token can hold, as in `jama'at`. */
export function getTypedWord(typedKeys: string): string {
  return typedKeys.replaceAll("'", '');
}
