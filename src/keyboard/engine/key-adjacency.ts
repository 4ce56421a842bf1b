/** The letter rows of a phone's QWERTY layout. `offset` is the row's indent in key widths. */
const QWERTY_ROWS = [
  { letters: 'qwertyuiop', offset: 0 },
  { letters: 'asdfghjkl', offset: 0.5 },
  { letters: 'zxcvbnm', offset: 1.5 },
];

const KEY_POSITIONS = QWERTY_ROWS.flatMap(({ letters, offset }, y) =>
  [...letters].map((letter, index) => ({ letter, x: offset + index, y })),
);

const ADJACENT_KEYS_BY_LETTER = new Map(
  KEY_POSITIONS.map((key) => [
    key.letter,
    KEY_POSITIONS.filter(
      (other) => other !== key && Math.abs(other.x - key.x) <= 1 && Math.abs(other.y - key.y) <= 1,
    )
      .map((other) => other.letter)
      .join(''),
  ]),
);

/** Returns the letters whose keys touch the key of the lower-case `letter`, or '' for any other character. */
export function getAdjacentKeys(letter: string): string {
  return ADJACENT_KEYS_BY_LETTER.get(letter) ?? '';
}

export function areKeysAdjacent(letter: string, otherLetter: string): boolean {
  return getAdjacentKeys(letter).includes(otherLetter);
}
