import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { BackHandler, Button, Keyboard } from 'react-native';
import { ServicesContext } from '@/contexts/services-context';
import { createTestServices } from '@tests/support/render-app';
import { UrduTextInput } from '.';
import { InAppKeyboardProvider } from '../InAppKeyboard';

function NoteForm({ initialText = '', ...inputProps }) {
  const [text, setText] = useState(initialText);
  return (
    <InAppKeyboardProvider>
      <UrduTextInput aria-label="Note" value={text} onChangeText={setText} {...inputProps} />
      <Button title="CLEAR" onPress={() => setText('')} />
    </InAppKeyboardProvider>
  );
}

function getInput() {
  return screen.getByLabelText('Note');
}

async function renderFocusedInput({ status = 'notEnabled', ...formProps } = {}) {
  const services = createTestServices({ keyboardStatus: { getStatus: async () => status } });
  await renderRouter(
    { index: () => <NoteForm {...formProps} /> },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  await fireEvent(getInput(), 'focus');
  const keyboard = screen.queryByTestId('keyboard');
  if (keyboard) await fireEvent(keyboard, 'layout', { nativeEvent: { layout: { width: 390 } } });
}

async function activateKeys(...names) {
  for (const name of names) {
    const key = screen.getAllByRole('button', { name }).at(-1);
    await fireEvent(key, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  }
}

function reportCursor(offset) {
  return fireEvent(getInput(), 'selectionChange', {
    nativeEvent: { selection: { start: offset, end: offset } },
  });
}

test('types Urdu before the system keyboard is enabled', async () => {
  await renderFocusedInput();

  await activateKeys(...'salam', 'Space');

  expect(getInput().props.value).toBe('سلام ');
});

test('keeps the soft keyboard closed while the in-app keyboard is used', async () => {
  await renderFocusedInput();

  expect(getInput()).toHaveProp('showSoftInputOnFocus', false);
});

test('leaves typing to the system while Takhti is its keyboard', async () => {
  await renderFocusedInput({ status: 'active' });

  expect(screen.queryByTestId('keyboard')).toBeNull();
  expect(getInput()).toHaveProp('showSoftInputOnFocus', true);
});

test('types at the cursor that the user set', async () => {
  await renderFocusedInput({ initialText: ' ہے' });

  await reportCursor(0);
  await activateKeys(...'dil');

  expect(getInput().props.value).toBe('دل ہے');
});

test('ignores a late report of an earlier cursor position', async () => {
  await renderFocusedInput();

  await activateKeys(...'sala');
  await reportCursor(1);
  await activateKeys('m');

  expect(getInput().props.value).toBe('سلام');
});

test('continues after pasted text', async () => {
  await renderFocusedInput();

  await fireEvent.changeText(getInput(), 'میرا ');
  await activateKeys(...'dil');

  expect(getInput().props.value).toBe('میرا دل');
});

test('starts a new word after the screen clears the text', async () => {
  await renderFocusedInput();
  await activateKeys(...'sal');

  await fireEvent.press(screen.getByText('CLEAR'));
  await activateKeys(...'dil');

  expect(getInput().props.value).toBe('دل');
});

test('stops at maxLength', async () => {
  await renderFocusedInput({ maxLength: 3 });

  await activateKeys('Symbols', ...'12345');

  expect(getInput().props.value).toBe('123');
});

test('inserts a newline on Enter in a multiline field', async () => {
  await renderFocusedInput({ multiline: true });

  await activateKeys(...'dil', 'Enter');

  expect(getInput().props.value).toBe('دل\n');
});

test('submits a single-line field on Enter', async () => {
  const onSubmitEditing = jest.fn();
  await renderFocusedInput({ onSubmitEditing });

  await activateKeys('Done typing');

  expect(onSubmitEditing).toHaveBeenCalledTimes(1);
});

test('closes the keyboard when the field loses focus', async () => {
  await renderFocusedInput();

  await fireEvent(getInput(), 'blur');

  expect(screen.queryByTestId('keyboard')).toBeNull();
});

test("consumes Android's back button to dismiss the keyboard", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderFocusedInput();
  const [, handleBackPress] = addBackListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('shows an English placeholder left to right', async () => {
  await renderFocusedInput({ placeholder: 'Write a note' });

  expect(getInput()).toHaveStyle({ textAlign: 'left', writingDirection: 'ltr' });
});
