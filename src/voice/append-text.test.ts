import { appendText } from './append-text';

test.each([
  ['سلام', 'دوست', 'سلام دوست'],
  ['', 'دوست', 'دوست'],
  ['سلام', '', 'سلام'],
  ['سلام ', 'دوست', 'سلام دوست'],
  ['سلام\n', 'دوست', 'سلام\nدوست'],
  ['سلام', '۔ دوست', 'سلام۔ دوست'],
])('joins %j and %j as %j', (text, addition, expected) => {
  expect(appendText(text, addition)).toBe(expected);
});
