import type { Candidate } from '../../engine/types';
import { memoizeByIdentity } from '../memoize';
import { endsWithWordCharacter } from './text-context';

const WORD_KINDS = ['romanWord', 'urduWord', 'englishWord', 'verbatimToken'] as const;

export type WordKind = (typeof WORD_KINDS)[number];

export type WordSegment = {
  kind: WordKind;
  typedKeys: string;
  insertedText: string;
  /** The segments that were merged into this one, such as the words and spaces of a phrase. */
  parts?: readonly Segment[];
  /** True if `parts` are separate words, merged only because the last changed how the first reads. */
  isRevision?: boolean;
  /** True if the user chose `insertedText` over the keyboard's default. */
  isUserChoice?: boolean;
};

/**
 * An `automaticSpace` follows a tapped candidate. A `text` is an emoji, a message or dictation.
 * A space with an empty `insertedText` is hidden: it separates two tokens but is not in the field.
 */
type SeparatorSegment = {
  kind: 'space' | 'automaticSpace' | 'symbol' | 'text';
  typedKeys: string;
  insertedText: string;
};

export type Segment = WordSegment | SeparatorSegment;

export type ActiveWord = {
  segment: WordSegment;
  /** True for a committed word that is active again and has not been edited since. */
  isReopened?: boolean;
  /** The result of the conversion that produced `segment`, kept so that a key costs one engine call. */
  candidates?: readonly Candidate[];
};

/**
 * The keyboard's immutable model of the text before the cursor, which is `precedingText`, then
 * `segments`, then `activeWord`.
 */
export type Composition = {
  precedingText: string;
  /** The keyboard's recent output. */
  segments: readonly Segment[];
  activeWord: ActiveWord | null;
  /** Words typed earlier in this field, oldest first, whose position is no longer tracked. */
  detachedWords: readonly WordSegment[];
  /** The lower-case words whose correction the user undid in this field. */
  rejectedCorrections: readonly string[];
};

export const EMPTY_COMPOSITION: Composition = {
  precedingText: '',
  segments: [],
  activeWord: null,
  detachedWords: [],
  rejectedCorrections: [],
};

const MAX_PRECEDING_LENGTH = 256;
const MAX_SEGMENT_COUNT = 32;
const MAX_DETACHED_WORD_COUNT = 500;

export function createSeparator(kind: SeparatorSegment['kind'], text: string): SeparatorSegment {
  return { kind, typedKeys: text, insertedText: text };
}

/** Returns a word whose text equals its keys. */
export function createLiteralWord(kind: WordKind, text: string): WordSegment {
  return { kind, typedKeys: text, insertedText: text };
}

export function isWordSegment(segment: Segment | undefined): segment is WordSegment {
  return WORD_KINDS.some((kind) => kind === segment?.kind);
}

export function isSpaceSegment(segment: Segment | undefined): boolean {
  return segment?.kind === 'space' || segment?.kind === 'automaticSpace';
}

export function joinInsertedText(segments: readonly Segment[]): string {
  return segments.map((segment) => segment.insertedText).join('');
}

export function joinTypedKeys(segments: readonly Segment[]): string {
  return segments.map((segment) => segment.typedKeys).join('');
}

export function getAllSegments({ segments, activeWord }: Composition): readonly Segment[] {
  return activeWord ? [...segments, activeWord.segment] : segments;
}

/** A key reads this text many times, and it changes only between words. */
const joinCommittedText = memoizeByIdentity(joinInsertedText);

export function getTextBeforeActiveWord({ precedingText, segments }: Composition): string {
  return precedingText + joinCommittedText(segments);
}

export function getTextBeforeCursor(composition: Composition): string {
  return getTextBeforeActiveWord(composition) + (composition.activeWord?.segment.insertedText ?? '');
}

/** Commits the active word as it stands, then appends `segments`. */
export function appendSegments(composition: Composition, segments: readonly Segment[]): Composition {
  if (!composition.activeWord && segments.length === 0) return composition;
  return { ...composition, segments: [...getAllSegments(composition), ...segments], activeWord: null };
}

export function commitActiveWord(composition: Composition): Composition {
  return appendSegments(composition, []);
}

export function removeLastSegments(composition: Composition, segmentCount: number): Composition {
  return {
    ...composition,
    segments: composition.segments.slice(0, composition.segments.length - segmentCount),
  };
}

/** If the active word is a revision, restores the previous word and leaves only the last one active. */
export function undoRevision(composition: Composition): Composition {
  const { isRevision, parts = [] } = composition.activeWord?.segment ?? {};
  const segment = parts.at(-1);
  if (!isRevision || !isWordSegment(segment)) return composition;
  return {
    ...composition,
    segments: [...composition.segments, ...parts.slice(0, -1)],
    activeWord: { segment },
  };
}

export function endsWithHiddenSpace({ segments, activeWord }: Composition): boolean {
  return !activeWord && segments.at(-1)?.insertedText === '';
}

export function insertHiddenSpace(composition: Composition): Composition {
  if (!endsWithHiddenSpace(composition)) return composition;
  return appendSegments(removeLastSegments(composition, 1), [createSeparator('automaticSpace', ' ')]);
}

/** Sets an active word whose text equals its keys, or none if `text` is empty. */
export function setLiteralWord(composition: Composition, kind: WordKind, text: string): Composition {
  return { ...composition, activeWord: text ? { segment: createLiteralWord(kind, text) } : null };
}

/** Stops tracking every segment, so that no later key rewrites one. */
export function detachSegments(
  composition: Composition,
  textBeforeCursor = getTextBeforeCursor(composition),
): Composition {
  const words = getAllSegments(composition).filter(isWordSegment);
  return {
    ...composition,
    precedingText: textBeforeCursor.slice(-MAX_PRECEDING_LENGTH),
    segments: [],
    activeWord: null,
    detachedWords: [...composition.detachedWords, ...words].slice(-MAX_DETACHED_WORD_COUNT),
  };
}

/** Detaches the older half of a full segment list, which bounds the cost of a key in a long text. */
export function trimSegments(composition: Composition): Composition {
  const { segments, activeWord } = composition;
  if (segments.length <= MAX_SEGMENT_COUNT) return composition;
  const splitIndex = segments.length - MAX_SEGMENT_COUNT / 2;
  const detached = detachSegments({
    ...composition,
    segments: segments.slice(0, splitIndex),
    activeWord: null,
  });
  return { ...detached, segments: segments.slice(splitIndex), activeWord };
}

/** Makes the word that ends at the cursor active again, if the keyboard typed it as one of `kinds`. */
export function reopenLastWord(composition: Composition, kinds: readonly WordKind[]): Composition {
  const { precedingText, segments, activeWord } = composition;
  if (activeWord) return composition;
  const segment = segments.at(-1) ?? findDetachedWord(composition);
  if (!isWordSegment(segment) || !kinds.includes(segment.kind)) return composition;
  return {
    ...composition,
    precedingText: segments.length > 0 ? precedingText : precedingText.slice(0, -segment.insertedText.length),
    segments: segments.slice(0, -1),
    activeWord: { segment, isReopened: true },
  };
}

/** Hosts report no cursor offset, so a detached word is recognized by its text. */
function findDetachedWord({ precedingText, detachedWords }: Composition): WordSegment | undefined {
  return detachedWords.findLast(
    ({ insertedText }) =>
      precedingText.endsWith(insertedText) &&
      !endsWithWordCharacter(precedingText.slice(0, -insertedText.length)),
  );
}
