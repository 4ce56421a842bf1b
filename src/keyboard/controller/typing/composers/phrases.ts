import type { UrduEngine } from '../../../engine/types';
import { isSpaceSegment, type Segment } from '../composition';

const MAX_PHRASE_TOKEN_COUNT = 6;
/** A token keeps its trailing hyphen, by which the engine recognizes an izafat (`talib-e-ilm`). */
const PHRASE_TOKEN = /[^ -]+-?/g;

/** `segmentCount` counts the committed segments that the phrase replaces along with the active word. */
export type Phrase = { segmentCount: number; text: string };

/** Finds a phrase that ends with `typedKeys` and starts within `segments`. */
export function findPhrase(
  segments: readonly Segment[],
  typedKeys: string,
  engine: UrduEngine,
): Phrase | null {
  const tokens = [typedKeys.toLowerCase()];
  const segmentCountByTokenCount = new Map<number, number>();
  for (let index = segments.length - 2; index >= 0 && tokens.length < MAX_PHRASE_TOKEN_COUNT; index -= 2) {
    const [word, separator] = [segments[index], segments[index + 1]];
    if (word.kind !== 'romanWord' || word.isUserChoice) break;
    if (!isSpaceSegment(separator) && separator.typedKeys !== '-') break;
    tokens.unshift(...((word.typedKeys + separator.typedKeys).toLowerCase().match(PHRASE_TOKEN) ?? []));
    segmentCountByTokenCount.set(tokens.length, segments.length - index);
  }

  const match = tokens.length > 1 ? engine.findPhrase(tokens) : null;
  // A match that starts inside an already merged phrase has no entry.
  const segmentCount = match && segmentCountByTokenCount.get(match.tokenCount);
  return match && segmentCount ? { segmentCount, text: match.text } : null;
}
