import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { createPlainKeyboard, createTouchKeyboard } from '@tests/support/touch-keyboard';

test('converts Roman Urdu that is typed by touch', async () => {
  const keyboard = await createTouchKeyboard();

  await keyboard.typeKeys('aap kaise hain');

  expect(keyboard.getFieldText()).toBe('آپ کیسے ہیں');
});

test('shows the keys before it loads the language', async () => {
  const keyboard = await createTouchKeyboard();

  expect(keyboard.findNode('q')).toBeDefined();
  expect(keyboard.engines.isLanguageLoaded('urdu')).toBe(false);
});

test('loads the language without waiting for a key', async () => {
  const keyboard = await createTouchKeyboard();

  await jest.advanceTimersByTimeAsync(100);

  expect(keyboard.engines.isLanguageLoaded('urdu')).toBe(true);
});

test('commits the Roman word as typed when the preview is tapped', async () => {
  const keyboard = await createTouchKeyboard();

  await keyboard.typeKeys('wifi');
  await keyboard.tapControls('Keep wifi');

  expect(keyboard.getFieldText()).toBe('wifi ');
});

test('names each mode on the space bar as the globe cycles', async () => {
  const keyboard = await createTouchKeyboard();
  const modeNames = [];

  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await keyboard.tapControls('Switch language');
    modeNames.push(keyboard.getNodeText('Space'));
  }

  expect(modeNames).toEqual(['اردو', 'English', 'Roman → اردو']);
});

test('keeps one word in Latin after a long press of the globe', async () => {
  const keyboard = await createTouchKeyboard({ field: { capitalization: 'none' } });

  await keyboard.longPressControl('Switch language');
  await keyboard.typeKeys('meeting hai');

  expect(keyboard.getFieldText()).toBe('meeting ہے');
});

test('shows the Latin lock after two long presses of the globe', async () => {
  const keyboard = await createTouchKeyboard();

  await keyboard.longPressControl('Switch language');
  await keyboard.longPressControl('Switch language');

  expect(keyboard.getNodeText('Space')).toBe('Latin lock');
});

test('returns to the letters on the space after a symbol', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.tapControls('Symbols', 'More symbols', '%', 'Space', 'a');

  expect(keyboard.getFieldText()).toBe('% a');
});

test('returns to the letters after an apostrophe', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.tapControls('i', 'Symbols', "'", 'm');

  expect(keyboard.getFieldText()).toBe("i'm");
});

test('stores brackets in logical order in Urdu', async () => {
  const keyboard = await createTouchKeyboard({ mode: 'urdu' });

  await keyboard.tapControls('Symbols', '(', 'Letters', 'ب', 'Symbols', ')');

  expect([...keyboard.getFieldText()]).toEqual(['(', 'ب', ')']);
});

test('keeps the ASCII full stop inside a number', async () => {
  const keyboard = await createTouchKeyboard();

  await keyboard.tapControls('Symbols', '3', '۔', '5');

  expect(keyboard.getFieldText()).toBe('3.5');
});

test('commits a candidate from the expander and returns to the keys', async () => {
  const keyboard = await createTouchKeyboard();
  await keyboard.typeKeys('sana');
  await keyboard.tapControls('More suggestions');
  const candidateText = keyboard.getNodeText('candidate-5');

  await keyboard.tapControls('candidate-5');

  expect(keyboard.getFieldText()).toBe(`${candidateText} `);
  expect(keyboard.findNode('q')).toBeDefined();
});

test.each([
  ['Forget', 0],
  ['Keep', 1],
])(
  '%s, after a long press of a learned candidate, leaves %i learned words',
  async (buttonLabel, wordCount) => {
    const keyboard = await createTouchKeyboard();
    await keyboard.typeKeys('kya');
    await keyboard.tapControls('candidate-2');
    await keyboard.focusField();
    await keyboard.typeKeys('kya');

    await keyboard.longPressControl('candidate-1');
    await keyboard.tapControls(buttonLabel);

    expect(keyboard.stores.getStore(USER_WORD_STORE).getWords()).toHaveLength(wordCount);
  },
);

test('plays the feedback that the settings select', async () => {
  const keyboard = await createTouchKeyboard({ settings: { keySound: true, vibrate: false } });

  await keyboard.tapControls('a');

  expect(keyboard.host.playKeyFeedback.mock.calls).toEqual([[{ hasSound: true, hasVibration: false }]]);
});

test('plays no feedback when sound and vibration are off', async () => {
  const keyboard = await createTouchKeyboard({ settings: { keySound: false, vibrate: false } });

  await keyboard.tapControls('a');

  expect(keyboard.host.playKeyFeedback).not.toHaveBeenCalled();
});

test('lets a screen reader type an alternate character', async () => {
  const keyboard = await createPlainKeyboard();

  keyboard.controller.longPressNode(keyboard.findNode('e').id);
  keyboard.controller.activateNode(keyboard.findNode('é').id);
  await keyboard.controller.waitForEdits();

  expect(keyboard.getFieldText()).toBe('é');
});
