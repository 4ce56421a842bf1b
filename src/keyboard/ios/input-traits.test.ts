import { getInputField } from './input-traits';

test.each([
  ['no traits', {}, 'text'],
  ['the URL keyboard', { keyboardType: 3 }, 'url'],
  ['the web search keyboard', { keyboardType: 10 }, 'url'],
  ['the e-mail keyboard', { keyboardType: 7 }, 'email'],
  ['the e-mail content type', { textContentType: 'emailAddress' }, 'email'],
  ['the number pad', { keyboardType: 4 }, 'number'],
  ['the decimal pad', { keyboardType: 8 }, 'number'],
  ['the numbers and punctuation keyboard', { keyboardType: 2 }, 'raw'],
  ['secure entry', { isSecureTextEntry: true }, 'password'],
  ['a revealed password', { isSecureTextEntry: false, textContentType: 'password' }, 'password'],
  ['a numeric one-time code', { keyboardType: 4, textContentType: 'oneTimeCode' }, 'numericPassword'],
])('a field with %s (%j) has the type %s', (_name, traits, expectedType) => {
  expect(getInputField(traits).type).toBe(expectedType);
});

test.each([
  [0, 'newline'],
  [1, 'go'],
  [4, 'next'],
  [6, 'search'],
  [7, 'send'],
  [9, 'done'],
])('returnKeyType %i gives Enter the action %s', (returnKeyType, expectedAction) => {
  expect(getInputField({ returnKeyType }).enterAction).toBe(expectedAction);
});

test('maps the autocapitalization type', () => {
  expect(getInputField({ autocapitalizationType: 2 }).capitalization).toBe('sentences');
});

test('a field can disable autocorrect', () => {
  expect(getInputField({ autocorrectionType: 1 }).allowsAutocorrect).toBe(false);
});
