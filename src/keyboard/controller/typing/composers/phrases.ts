import type { UrduEngine } from '../../../engine/types';
import { getTextBeforeActiveWord, isSpaceSegment, type Composition, type Segment } from '../composition';
import { memoizeByIdentity } from '../../memoize';
import { getPreviousWords } from '../text-context';
import { hasPossessiveSuffix } from './possessives';

/** A phrase has up to this many tokens before the active one. */
const MAX_LEADING_TOKEN_COUNT = 5;
/** A token keeps its trailing hyphen, by which the engine recognizes an izafat (`talib-e-ilm`). */
const PHRASE_TOKEN = /[^ -]+-?/g;

/** `segmentCount` counts the committed segments that the phrase replaces along with the active word. */
export type Phrase = { segmentCount: number; text: string; isRevision?: boolean };

type LeadingTokens = { tokens: readonly string[]; segmentCountByTokenCount: ReadonlyMap<number, number> };

/** Returns the tokens at the end of `segments` that can begin a phrase. */
const findLeadingTokens = memoizeByIdentity((segments: readonly Segment[]): LeadingTokens => {
  const tokens: string[] = [];
  const segmentCountByTokenCount = new Map<number, number>();
  for (let index = segments.length - 2; index >= 0 && tokens.length < MAX_LEADING_TOKEN_COUNT; index -= 2) {
    const [word, separator] = [segments[index], segments[index + 1]];
    if (word.kind !== 'romanWord' || word.isUserChoice) break;
    if (!isSpaceSegment(separator) && separator.typedKeys !== '-') break;
    tokens.unshift(...((word.typedKeys + separator.typedKeys).toLowerCase().match(PHRASE_TOKEN) ?? []));
    segmentCountByTokenCount.set(tokens.length, segments.length - index);
  }
  return { tokens, segmentCountByTokenCount };
});

/** Finds a phrase that ends with `typedKeys` and starts within `segments`. */
export function findPhrase(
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
export function revisePreviousWord(base: Composition, typedKeys: string, engine: UrduEngine): Phrase | null {
  const [word, separator] = base.segments.slice(-2);
  // An automatic space follows a tapped candidate, which the user has confirmed.
  if (separator?.kind !== 'space' || word.kind !== 'romanWord' || word.isUserChoice || word.parts)
    return null;
  if (hasPossessiveSuffix(word.typedKeys) || hasPossessiveSuffix(typedKeys)) return null;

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
