import { createTestKeyboard, typeText } from '@tests/support/typing-keyboard';

const mode = 'english';

test('marks the pending correction and the word as typed', async () => {
  const keyboard = createTestKeyboard({ mode });

  await keyboard.typeKeys('we recieve');

  expect(keyboard.getState()).toMatchObject({
    defaultCandidateText: 'receive',
    verbatimCandidateText: 'recieve',
  });
});

test.each([',', '.', '?', ')', '\n'])('corrects a word before %j', async (key) => {
  expect(await typeText(`we recieve${key}`, { mode })).toBe(`we receive${key}`);
});

test.each([',', '\n'])('undoes a correction that %j applied', async (key) => {
  expect(await typeText(`we recieve${key}{backspace}`, { mode })).toBe('we recieve');
});

test('does not correct a word on Send', async () => {
  const options = { mode, field: { enterAction: 'send' }, onEnter: jest.fn() };

  expect(await typeText('we recieve{enter}', options)).toBe('we recieve');
});

test.each([
  ['the setting is off', { settings: { englishAutocorrect: false } }],
  ['the field forbids it', { field: { allowsAutocorrect: false } }],
  ['the field is an address bar', { field: { type: 'url' } }],
])('does not correct a word when %s', async (_reason, options) => {
  expect(await typeText('we recieve ', { mode, ...options })).toBe('we recieve ');
});

test.each(['teh.com', 'teh@example.com', '#teh', 'teh2', 'docs/teh', 'i.e.', 'teh.js', 'café', "'hello'"])(
  'does not correct %s',
  async (token) => {
    expect(await typeText(`see ${token} `, { mode })).toBe(`see ${token} `);
  },
);

test('undoes a correction only directly after it', async () => {
  expect(await typeText('we recieve a{backspace}{backspace}', { mode })).toBe('we receive');
});

test('remembers an undone correction in a field that stores nothing', async () => {
  const text = await typeText('recieve {backspace} recieve ', { mode, field: { isIncognito: true } });

  expect(text).toBe('recieve recieve ');
});

test('remembers an undone correction in the next field', async () => {
  const keyboard = createTestKeyboard({ mode });
  await keyboard.typeKeys('we dont {backspace} ');

  expect(await typeText('we dont ', { mode, dependencies: keyboard.dependencies })).toBe('we dont ');
});

test('does not learn a word that is deleted after its correction is undone', async () => {
  const keyboard = createTestKeyboard({ mode });

  await keyboard.typeKeys(`teh ${'{backspace}'.repeat(4)}`);

  expect(keyboard.getLearnedWords()).toEqual([]);
});

test('learns a word that the user keeps by tapping it', async () => {
  const keyboard = createTestKeyboard({ mode });

  await keyboard.typeKeys('we recieve{candidate2}');

  expect(keyboard.getLearnedWords()).toMatchObject([{ roman: 'recieve', urdu: 'recieve' }]);
});

test('completes a word whose start was already in the field', async () => {
  expect(await typeText('rro{candidate1}', { mode, text: 'see you tomo' })).toBe('see you tomorrow ');
});

test('completes a word of the field that backspace has shortened', async () => {
  const keys = `${'{backspace}'.repeat(3)}{candidate1}`;

  expect(await typeText(keys, { mode, text: 'see you tomorrow' })).toBe('see you tomorrow ');
});

test.each(["I don't", 'the 5th', 'ali@example.com'])(
  'does not complete the last letters of %s',
  async (text) => {
    const keyboard = createTestKeyboard({ mode, text: `${text} ` });

    await keyboard.typeKeys('{backspace}');

    expect(keyboard.getCandidateTexts()).toEqual([]);
  },
);

test('offers no completion in the middle of a word', async () => {
  const keyboard = createTestKeyboard({ mode, text: 'helo there' });
  await keyboard.setSelection('hel'.length);

  await keyboard.typeKeys('l');

  expect(keyboard.getCandidateTexts()).toEqual([]);
});

test('offers completions once the host removes the rest of the word', async () => {
  const keyboard = createTestKeyboard({ mode, text: 'tomoxxx' });
  await keyboard.setSelection('tomo'.length);
  await keyboard.typeKeys('r');

  keyboard.editor.setText('tomor');
  await keyboard.controller.handleEditorChange();

  expect(keyboard.getCandidateTexts()).toContain('tomorrow');
});

test('does not correct a word whose start was already in the field', async () => {
  expect(await typeText('ieve ', { mode, text: 'we rec' })).toBe('we recieve ');
});

test.each([
  ['sentences', '', true],
  ['sentences', 'Hello. ', true],
  ['sentences', 'Hello{enter}', true],
  ['sentences', 'Hello ', false],
  ['sentences', 'Hello.', false],
  ['sentences', 'Fruit, e.g. ', false],
  ['words', 'Bilal ', true],
  ['words', 'Bil', false],
  ['characters', 'AB', true],
  ['none', '', false],
])('with %s capitalization after "%s", shouldCapitalize is %s', async (capitalization, keys, expected) => {
  const keyboard = createTestKeyboard({ mode, field: { capitalization } });

  await keyboard.typeKeys(keys);

  expect(keyboard.getState().shouldCapitalize).toBe(expected);
});

test('capitalizes a predicted word at the start of a sentence', async () => {
  expect(await typeText('Hello. {candidate2}', { mode })).toMatch(/^Hello\. [A-Z]/);
});

test.each(['soooo', 'yesss', 'pleeeease'])('does not correct the stretched word %s', async (word) => {
  expect(await typeText(`${word} `, { mode })).toBe(`${word} `);
});

test('continues a tapped word with an apostrophe', async () => {
  expect(await typeText("tomorr{candidate1}'s ", { mode })).toBe("tomorrow's ");
});
