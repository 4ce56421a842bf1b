import { getEditorActionId, getInputField } from './editor-info';

const TEXT_SESSION = { inputType: 0x1, imeOptions: 0, actionId: 0 };

const getField = (overrides) => getInputField({ ...TEXT_SESSION, ...overrides });

test.each([
  ['none', 0x0, 'raw'],
  ['text', 0x1, 'text'],
  ['textMultiLine|textCapSentences|textShortMessage', 0x24041, 'text'],
  ['textUri', 0x11, 'url'],
  ['textEmailAddress', 0x21, 'email'],
  ['textEmailSubject', 0x31, 'text'],
  ['textWebEmailAddress', 0xd1, 'email'],
  ['textPassword', 0x81, 'password'],
  ['textVisiblePassword|textNoSuggestions', 0x80091, 'password'],
  ['textWebPassword', 0xe1, 'password'],
  ['number', 0x2, 'number'],
  ['numberPassword', 0x12, 'numericPassword'],
  ['phone', 0x3, 'number'],
  ['date', 0x14, 'number'],
])('inputType %s (%i) is a %s field', (_name, inputType, expectedType) => {
  expect(getField({ inputType }).type).toBe(expectedType);
});

test.each([
  ['actionUnspecified', 0, 'newline'],
  ['actionNone', 1, 'newline'],
  ['actionGo', 2, 'go'],
  ['actionSearch', 3, 'search'],
  ['actionSend', 4, 'send'],
  ['actionNext', 5, 'next'],
  ['actionDone', 6, 'done'],
  ['actionPrevious', 7, 'previous'],
  ['actionSend|flagNoEnterAction', 0x40000004, 'newline'],
])('imeOptions %s (%i) gives Enter the action %s', (_name, imeOptions, expectedAction) => {
  expect(getField({ imeOptions }).enterAction).toBe(expectedAction);
});

test.each([
  ['text', 0x1, 'none'],
  ['textCapCharacters', 0x1001, 'characters'],
  ['textCapWords', 0x2001, 'words'],
  ['textCapSentences', 0x4001, 'sentences'],
  ['numberSigned', 0x1002, 'none'],
])('inputType %s (%i) has the capitalization %s', (_name, inputType, expectedCapitalization) => {
  expect(getField({ inputType }).capitalization).toBe(expectedCapitalization);
});

test('flagNoPersonalizedLearning makes the field incognito', () => {
  expect(getField({ imeOptions: 0x1000000 }).isIncognito).toBe(true);
});

test('textNoSuggestions disables autocorrect', () => {
  expect(getField({ inputType: 0x80001 }).allowsAutocorrect).toBe(false);
});

test('the editor action omits the flags of imeOptions', () => {
  expect(getEditorActionId({ imeOptions: 0x2000003, actionId: 0 })).toBe(3);
});

test('a custom actionId takes precedence over imeOptions', () => {
  expect(getEditorActionId({ imeOptions: 6, actionId: 42 })).toBe(42);
});
