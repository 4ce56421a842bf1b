import { fireEvent, screen } from '@testing-library/react-native';
import { getListedTexts, renderWithMessages } from '@tests/support/quick-messages';
import { pressButton } from '@tests/support/render-app';
import { throwStorageError } from '@tests/support/storage-error';
import { Keyboard } from 'react-native';

async function enterText(text) {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function saveText(text) {
  await enterText(text);
  await pressButton('Save');
}

test('shows a new message in the list, whatever the search was', async () => {
  await renderWithMessages('/messages');
  await fireEvent.changeText(screen.getByLabelText('Search in Urdu or Roman'), 'eid');
  await pressButton('New message');

  await saveText(' کل ملتے ہیں ');

  expect(getListedTexts()).toEqual(['کل ملتے ہیں']);
});

test('replaces the text of a user message', async () => {
  const { store } = await renderWithMessages('/message/a', { a: 'سلام' });
  await pressButton('Edit');

  await saveText('آداب');

  expect(store.getUserMessages()).toMatchObject([{ id: 'a', text: 'آداب' }]);
});

test('saves an exact copy of a dua', async () => {
  const { store } = await renderWithMessages('/message/islamic-1');
  await pressButton('Edit as copy');

  await pressButton('Save');

  expect(getListedTexts()).toEqual([store.getMessage('islamic-1')?.text]);
});

test('edits a copy when a link names a built-in message', async () => {
  await renderWithMessages('/message/edit?messageId=short-1');

  expect(screen.getByRole('heading', { name: 'Edit a copy' })).toBeOnTheScreen();
});

test('counts an emoji as one character', async () => {
  await renderWithMessages('/message/edit');

  await enterText('عید🌙');

  expect(screen.getByText('4 / 1,000')).toBeOnTheScreen();
});

test.each([
  ['Write a message before saving.', ' \n '],
  ['Use 1,000 characters at most.', 'ب'.repeat(1001)],
])('refuses to save with the reason "%s"', async (expectedError, text) => {
  await renderWithMessages('/message/edit');

  await saveText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('keeps the text when the storage fails', async () => {
  const { store } = await renderWithMessages('/message/edit');
  jest.spyOn(store, 'saveMessage').mockImplementation(throwStorageError);

  await saveText('سلام');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('سلام');
});

test('asks before leaving with unsaved text', async () => {
  await renderWithMessages('/message/edit');
  await enterText('سلام');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('closes the keyboard when it asks about unsaved text', async () => {
  await renderWithMessages('/message/edit');
  await enterText('سلام');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Back');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('leaves without asking when the text is unchanged', async () => {
  await renderWithMessages('/message/a', { a: 'سلام' });
  await pressButton('Edit');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'My message' })).toBeOnTheScreen();
});
