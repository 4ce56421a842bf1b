/**
 * Line breaks come from estimated widths, not from the platform's text layout, so they are the same
 * on every screen, in a thumbnail and in the export.
 */

/** Mean advance widths in Noto Nastaliq Urdu. */
const WIDTHS_EM = {
  space: 0.26,
  mark: 0.07,
  narrowLetter: 0.35,
  finalLetter: 0.82,
  wideJoinedLetter: 0.44,
  joinedLetter: 0.2,
  ligature: 2.6,
  emoji: 1.25,
  other: 0.58,
};
/** Its width in Noto Naskh Arabic, where it is widest. */
const BISMILLAH_WIDTH_EM = 12.2;

const URDU_LETTER = /[\u0621-\u064A\u0671-\u06D3]/;
const MARKS = /[\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u200B-\u200F\uFE0F]/g;
/**
 * A word or one whitespace character. A longer run, such as a URL, may break after 24 characters.
 * A flag counts as one character, as does an emoji with its variation selector, skin tone and joined parts.
 */
const TOKENS = /(?:[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D\S){0,6}){1,24}|\s/gu;

function estimateLetterWidthEm(letter: string, nextCharacter: string): number {
  if ('اآدڈذرڑزژوؤءہھم'.includes(letter)) return WIDTHS_EM.narrowLetter;
  if (!URDU_LETTER.test(nextCharacter)) return WIDTHS_EM.finalLetter;
  return 'جچحخسشصضطظ'.includes(letter) ? WIDTHS_EM.wideJoinedLetter : WIDTHS_EM.joinedLetter;
}

function estimateCharacterWidthEm(character: string, nextCharacter = ''): number {
  if (URDU_LETTER.test(character)) return estimateLetterWidthEm(character, nextCharacter);
  if (character === ' ') return WIDTHS_EM.space;
  if (character === '﷽') return BISMILLAH_WIDTH_EM;
  if ('ﷺﷻ'.includes(character)) return WIDTHS_EM.ligature;
  return character >= '\u2600' ? WIDTHS_EM.emoji : WIDTHS_EM.other;
}

export function estimateWidthEm(line: string): number {
  const baseText = line.replace(MARKS, '');
  const characters = [...baseText];
  return characters.reduce(
    (widthEm, character, index) => widthEm + estimateCharacterWidthEm(character, characters[index + 1]),
    (line.length - baseText.length) * WIDTHS_EM.mark,
  );
}

export type Token = { text: string; widthEm: number };
/** `text` keeps the whitespace that ends the line, and `widthEm` excludes it. */
export type Line = { text: string; widthEm: number };

export function splitIntoTokens(text: string): Token[] {
  return (text.match(TOKENS) ?? []).map((token) => ({ text: token, widthEm: estimateWidthEm(token) }));
}

/** Breaks at newlines and before a word that would pass `wrapWidthEm`. The lines concatenate to the input. */
export function wrapTokens(tokens: Token[], wrapWidthEm: number): Line[] {
  let line = { text: '', widthEm: 0 };
  let offsetEm = 0;
  const lines = [line];
  for (const token of tokens) {
    const isWord = token.text.trim() !== '';
    const isOverflowing = isWord && offsetEm > 0 && offsetEm + token.widthEm > wrapWidthEm;
    if (isOverflowing || line.text.endsWith('\n')) {
      line = { text: '', widthEm: 0 };
      offsetEm = 0;
      lines.push(line);
    }
    line.text += token.text;
    offsetEm += token.widthEm;
    if (isWord) line.widthEm = offsetEm;
  }
  return lines;
}

export function wrapText(text: string, wrapWidthEm: number): Line[] {
  return wrapTokens(splitIntoTokens(text), wrapWidthEm);
}
