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

/** Bounds the cost of the patterns below. A verbatim token of this length continues until a space. */
const MAX_SCAN_LENGTH = 80;

/** Each pattern matches at the end of the keys typed since the last space. */
const ADDRESS_PATTERNS = [
  /\b(?:[a-z]+:\/\/|https?:|mailto:|www\.).*$/i,
  // Other endings (.to, .se, .me) are Urdu words after a full stop.
  /(?:^\.|\b(?:[\w-]+\.)+)(?:com|net|org|edu|gov|pk|io|info)(?:[./:?#].*)?$/i,
  // With a path, any short ending is a domain (`youtu.be/`, `wa.me/`).
  /\b(?:[\w-]+\.)+[a-z]{2,3}\/.*$/i,
  // An e-mail address or a mention.
  /(?:\b[\w.+-]*\w)?@[\w.-]*$/,
  /#[\w-]*$/,
  // An emoticon.
  /^[:;]-?[()DPp]$/,
];
const ADDRESS_SYMBOL = /[.:;@#]/;
/** Letters and digits with their connectors (`G-9/4`) and number punctuation (`10:30`, `.5`, `Rs.500`). */
const ALPHANUMERIC_RUN = /(?:(?:^|\brs|\bno)\.(?=\d)|\b)(?:\d[.,:](?=\d)|[\w/-])+$/i;
const DIGIT = /\d/;

export function isAddress(keys: string): boolean {
  return ADDRESS_PATTERNS.some((pattern) => pattern.test(keys));
}

/**
 * If `keys` complete or continue a URL, an e-mail address, a mention, a tag or a token with a digit,
 * returns the composition with that token restored to its keys as the active word. Otherwise null.
 */
export function extendVerbatimToken(composition: Composition, keys: string): Composition | null {
  const activeSegment = composition.activeWord?.segment;
  if (activeSegment?.kind === 'verbatimToken' && activeSegment.typedKeys.length >= MAX_SCAN_LENGTH) {
    return setLiteralWord(composition, 'verbatimToken', activeSegment.typedKeys + keys);
  }

  const segments = getAllSegments(composition);
  const boundaryIndex = segments.findLastIndex(
    (segment) => isSpaceSegment(segment) || segment.kind === 'text',
  );
  const precedingKeys = joinTypedKeys(segments.slice(boundaryIndex + 1)).slice(-MAX_SCAN_LENGTH);
  const tokenLength = measureVerbatimSuffix(precedingKeys + keys);
  return tokenLength < keys.length ? null : restoreKeys(composition, keys, tokenLength);
}

/** Returns the length of the longest suffix of `keys` that stays as typed, or 0. */
function measureVerbatimSuffix(keys: string): number {
  const addresses = ADDRESS_SYMBOL.test(keys)
    ? ADDRESS_PATTERNS.map((pattern) => pattern.exec(keys)?.[0] ?? '')
    : [];
  const run = DIGIT.test(keys) ? (ALPHANUMERIC_RUN.exec(keys)?.[0] ?? '') : '';
  return Math.max(DIGIT.test(run) ? run.length : 0, ...addresses.map((address) => address.length));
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
