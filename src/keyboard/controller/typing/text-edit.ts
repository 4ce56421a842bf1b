import { getAllSegments, getTextBeforeCursor, type Composition, type Segment } from './composition';

/** Hosts return only a window of the text. Two windows that share this many code units match. */
const MIN_OVERLAP_LENGTH = 32;

export type TextEdit = {
  expectedText: string;
  replacementText: string;
  removedSegments: readonly Segment[];
};

/**
 * Returns the edit that turns `before` into `after`. It spans whole segments, so that the editor
 * verifies the entire word even when one letter changes.
 */
export function computeTextEdit(before: Composition, after: Composition): TextEdit {
  const oldSegments = getAllSegments(before);
  const newSegments = getAllSegments(after);
  let sharedCount = 0;
  let sharedLength = Math.min(before.precedingText.length, after.precedingText.length);
  while (sharedCount < oldSegments.length && oldSegments[sharedCount] === newSegments[sharedCount]) {
    sharedLength += oldSegments[sharedCount].insertedText.length;
    sharedCount++;
  }

  return {
    expectedText: getTextBeforeCursor(before).slice(sharedLength),
    replacementText: getTextBeforeCursor(after).slice(sharedLength),
    removedSegments: oldSegments.slice(sharedCount),
  };
}

export function matchesEditorText(modelText: string, editorText: string): boolean {
  if (Math.min(modelText.length, editorText.length) < MIN_OVERLAP_LENGTH) return modelText === editorText;
  return editorText.endsWith(modelText) || modelText.endsWith(editorText);
}

/** True if `editorText` lacks only some of the last `insertedLength` code units of `modelText`. */
export function isTruncatedInsertion(modelText: string, editorText: string, insertedLength: number): boolean {
  for (let missingLength = 1; missingLength <= insertedLength; missingLength++) {
    if (matchesEditorText(modelText.slice(0, -missingLength), editorText)) return true;
  }
  return false;
}
