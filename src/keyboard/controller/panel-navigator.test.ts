import { QUICK_MESSAGE_STORE } from '@/persistence/quick-message-store';
import { createTouchKeyboard } from '@tests/support/touch-keyboard';

test('inserts dictated text', async () => {
  const keyboard = await createTouchKeyboard();
  await keyboard.tapControls('Voice input');

  keyboard.controller.insertDictation(keyboard.getScene().voiceSession.id, 'شکریہ');
  await keyboard.controller.waitForEdits();

  expect(keyboard.getFieldText()).toBe('شکریہ');
});

test('drops text that was dictated for an earlier field', async () => {
  const keyboard = await createTouchKeyboard();
  await keyboard.tapControls('Voice input');
  const earlierSessionId = keyboard.getScene().voiceSession.id;
  await keyboard.focusField();
  await keyboard.tapControls('Voice input');

  keyboard.controller.insertDictation(earlierSessionId, 'شکریہ');
  await keyboard.controller.waitForEdits();

  expect(keyboard.getFieldText()).toBe('');
});

test('ends voice input when the keyboard hides', async () => {
  const keyboard = await createTouchKeyboard();
  await keyboard.tapControls('Voice input');

  await keyboard.controller.finishInput();

  expect(keyboard.getScene().voiceSession).toBeNull();
});

test('marks the voice session of an incognito field', async () => {
  const keyboard = await createTouchKeyboard({ field: { isIncognito: true } });

  await keyboard.tapControls('Voice input');

  expect(keyboard.getScene().voiceSession.isIncognito).toBe(true);
});

test('explains the microphone key if the host has no voice input', async () => {
  const keyboard = await createTouchKeyboard({ host: { supportsVoice: false } });

  await keyboard.tapControls('Voice input');

  expect(keyboard.getNodeText('dialog-title')).toBe('Voice typing is in the Takhti app');
});

test('opens the settings through the host', async () => {
  const keyboard = await createTouchKeyboard();

  await keyboard.tapControls('Keyboard settings');

  expect(keyboard.host.openSettings).toHaveBeenCalledTimes(1);
});

test('explains the settings key if the host cannot open the app', async () => {
  const keyboard = await createTouchKeyboard({ host: { openSettings: undefined } });

  await keyboard.tapControls('Keyboard settings');

  expect(keyboard.getNodeText('dialog-title')).toBe('Settings are in the Takhti app');
});

test('returns from a panel to the number pad in a number field', async () => {
  const keyboard = await createTouchKeyboard({ field: { type: 'number' } });
  const { keys } = keyboard.getScene();

  await keyboard.tapControls('Quick messages', 'Letters');

  expect(keyboard.getScene().keys).toEqual(keys);
});

test("inserts every line of the user's own message and returns to the keys", async () => {
  const keyboard = await createTouchKeyboard();
  keyboard.stores.getStore(QUICK_MESSAGE_STORE).saveMessage('address', 'گلی نمبر 4\nلاہور');
  await keyboard.tapControls('Quick messages', 'My messages');

  await keyboard.tapGridCell('گلی نمبر 4 لاہور');

  expect(keyboard.getFieldText()).toBe('گلی نمبر 4\nلاہور');
  expect(keyboard.getScene().grid).toBeNull();
});

test('says where to add messages while the user has none', async () => {
  const keyboard = await createTouchKeyboard();

  await keyboard.tapControls('Quick messages', 'My messages');

  expect(keyboard.getNodeText('empty-message')).toBe('Save your own messages in the Takhti app');
});
