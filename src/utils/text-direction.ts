const RIGHT_TO_LEFT_MARK = '\u200F';
const LINE_START_WITHOUT_URDU_LETTER = /^(?=[^\u0621-\u064A\u0671-\u06D3\n])/gm;

/**
 * Makes every line a right-to-left paragraph, also one that starts with a Latin word.
 * Android ignores `writingDirection`. The result is for display only: never store or copy it.
 */
export function addRightToLeftMarks(text: string): string {
  return text.replace(LINE_START_WITHOUT_URDU_LETTER, RIGHT_TO_LEFT_MARK);
}
