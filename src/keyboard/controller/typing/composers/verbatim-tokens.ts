import type { FieldType } from '../../input-field';
import {
  getAllSegments,
  insertHiddenSpace,
  isSpaceSegment,
  isWordSegment,
  joinTypedKeys,
  setLiteralWord,
  type Composition,
  type Segment,
} from '../composition';
import { measureVerbatimSuffix } from './verbatim-patterns';

/** Bounds the cost of pattern matching. A verbatim token of this length continues until a space. */
const MAX_SCAN_LENGTH = 80;

/**
 * If `keys` complete or continue a token that stays as typed, such as a URL or a time,
 * returns the composition with that token restored to its keys as the active word. Otherwise null.
 */
export function extendVerbatimToken(
  composition: Composition,
  keys: string,
  fieldType: FieldType,
): Composition | null {
  const activeSegment = composition.activeWord?.segment;
  if (activeSegment?.kind === 'verbatimToken' && activeSegment.typedKeys.length >= MAX_SCAN_LENGTH) {
    return setLiteralWord(composition, 'verbatimToken', activeSegment.typedKeys + keys);
  }

  const segments = getAllSegments(composition);
  const boundaryIndex = segments.findLastIndex(
    (segment) => isSpaceSegment(segment) || segment.kind === 'text',
  );
  const precedingKeys = joinTypedKeys(segments.slice(boundaryIndex + 1)).slice(-MAX_SCAN_LENGTH);
  const tokenLength = measureVerbatimSuffix(precedingKeys + keys, fieldType);
  if (tokenLength === 0 || tokenLength < keys.length) return null;
  return restoreKeys(composition, keys, tokenLength);
}

/** Replaces as many trailing segments with their keys as a token of `tokenLength` keys spans. */
function restoreKeys(composition: Composition, newKeys: string, tokenLength: number): Composition {
  const segments: Segment[] = [...getAllSegments(composition)];
  let token = newKeys;
  while (token.length < tokenLength) {
    const [segment] = segments.splice(-1);
    // Only the last word of a merged phrase belongs to the token.
    if (isWordSegment(segment) && segment.parts && segment.typedKeys.includes(' '))
      segments.push(...segment.parts);
    else token = segment.typedKeys + token;
  }
  // The token's first key may have removed the space before it, as Urdu punctuation does.
  const base = insertHiddenSpace({ ...composition, segments, activeWord: null });
  return setLiteralWord(base, 'verbatimToken', token);
}
