import { normalizeUrdu } from '../engine/orthography';
import { getKeyRows } from '.';
import { getDistanceToFrame } from './frame';
import { getKeyboardGeometry, positionKeys } from './geometry';

const PAGES = ['letters', 'symbols', 'moreSymbols', 'digits'];
const URDU_LETTERS = 'اآبپتٹثجچحخدڈذرڑزژسشصضطظعغفقکگلمنںوؤہۂۃھءئیےۓ';
const URDU_MARKS =
  '\u064E\u0650\u064F\u0651\u0652\u064B\u0670\u0610\u0611\u0612\u0613\u0614\uFDFA\uFDFB\uFDFD';

function getRows(options) {
  return getKeyRows({
    page: 'letters',
    mode: 'roman',
    canChangeMode: true,
    latinState: 'off',
    shiftState: 'off',
    fieldType: 'text',
    enterAction: 'newline',
    needsNextKeyboardKey: false,
    ...options,
  });
}

function getTypableCharacters(options) {
  return getRows(options)
    .flat()
    .flatMap(({ action, alternates = [] }) =>
      action.type === 'character' ? [action.text, ...alternates] : [],
    );
}

test('offers every Urdu letter, mark and digit by a tap or a long press', () => {
  expect(getTypableCharacters({ mode: 'urdu' })).toEqual(
    expect.arrayContaining([...URDU_LETTERS, ...URDU_MARKS, ...'۰۱۲۳۴۵۶۷۸۹']),
  );
});

test('offers every printable ASCII symbol in a password field', () => {
  const characters = PAGES.flatMap((page) =>
    getTypableCharacters({ page, mode: 'english', fieldType: 'password' }),
  );

  expect(characters).toEqual(expect.arrayContaining([...'!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~']));
});

test.each(PAGES)('has no confusable Arabic character on the %s page', (page) => {
  const characters = getTypableCharacters({ page, mode: 'urdu' });

  expect(characters.map(normalizeUrdu)).toEqual(characters);
});

test('has an @ key beside the space bar in an e-mail field', () => {
  expect(getTypableCharacters({ mode: 'english', fieldType: 'email' })).toContain('@');
});

test("shows the field's action on the Enter key", () => {
  expect(getRows({ enterAction: 'send' }).flat().at(-1).label).toEqual({ kind: 'icon', icon: 'send' });
});

test.each(PAGES)('leaves no point of the %s page without a key', (page) => {
  const geometry = getKeyboardGeometry(320, false);
  const keys = positionKeys(getRows({ page }), geometry);
  const uncoveredPoints = [];

  for (let y = geometry.headerFrame.height; y <= geometry.height; y += 2) {
    for (let x = 0; x <= geometry.width; x++) {
      if (keys.every(({ hitFrame }) => getDistanceToFrame({ x, y }, hitFrame) > 0))
        uncoveredPoints.push({ x, y });
    }
  }

  expect(uncoveredPoints).toEqual([]);
});

test.each(['symbols', 'digits'])('labels the letters key of the %s page in Urdu in Urdu mode', (page) => {
  const [lettersKey] = getRows({ page, mode: 'urdu' }).at(-1);

  expect(lettersKey.label.text).toBe('اب\u200Cپ');
});
