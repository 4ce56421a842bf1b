import { Socket } from 'node:net';
import { overrideEditor } from '@tests/support/typing-editors';
import { createTestKeyboard, typeText } from '@tests/support/typing-keyboard';

const PLAIN_FIELD_TYPES = ['password', 'numericPassword', 'email', 'number', 'raw'];

afterEach(() => jest.restoreAllMocks());

test('makes no network call while typing and learning in every mode', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation();
  const connectSpy = jest.spyOn(Socket.prototype, 'connect').mockImplementation();

  await typeText('kya{candidate2}haal hai? {globe}پاک{candidate1}{globe}we recieve 🙂{enter}');

  expect(fetchSpy).not.toHaveBeenCalled();
  expect(connectSpy).not.toHaveBeenCalled();
});

test.each(PLAIN_FIELD_TYPES)('inserts each key unchanged in a field of type %s', async (type) => {
  expect(await typeText('teh  salam?x{backspace}', { field: { type } })).toBe('teh  salam?');
});

test.each(PLAIN_FIELD_TYPES)('keeps the strip empty in a field of type %s', async (type) => {
  const keyboard = createTestKeyboard({ field: { type } });

  await keyboard.typeKeys('{globe}salam');

  expect(keyboard.getState()).toMatchObject({ mode: 'english', preview: null, candidates: [] });
});

test('never reads a password field', async () => {
  const readEditorState = jest.fn();
  const wrapEditor = (editor) => overrideEditor(editor, { readEditorState });
  const keyboard = createTestKeyboard({ field: { type: 'password' }, wrapEditor });

  await keyboard.typeKeys('secret{backspace}{clear-field}{enter}');

  expect(readEditorState).not.toHaveBeenCalled();
});
