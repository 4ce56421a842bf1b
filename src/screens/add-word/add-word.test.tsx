import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';
import { throwStorageError } from '@tests/support/storage-error';

async function fillForm(roman, urdu, services = createTestServices()) {
  await renderApp('/learned-words', services);
  await pressButton('Add word');
  await fireEvent.changeText(screen.getByLabelText('When I type'), roman);
  await fireEvent.changeText(screen.getByLabelText('Takhti writes'), urdu);
}

test('lists a saved word in Urdu letter forms', async () => {
  await fillForm(' Ali ', 'عل\u064A ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Delete علی' })).toBeOnTheScreen();
});

test.each([
  ['', 'علی', 'Enter how you spell it in Roman.'],
  ['ali 2', 'علی', 'Use only the letters a–z, with no spaces.'],
  ['a'.repeat(25), 'علی', 'Use 24 letters at most.'],
  ['ali', ' ', 'Enter the word that Takhti should write.'],
])('rejects "%s" → "%s" with its reason', async (roman, urdu, expectedError) => {
  await fillForm(roman, urdu);

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('announces an error to a screen reader', async () => {
  await fillForm('', 'علی');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter how you spell it in Roman.');
});

test('keeps the form when the storage fails', async () => {
  const services = createTestServices();
  jest.spyOn(services.stores.getStore(USER_WORD_STORE), 'learnWord').mockImplementation(throwStorageError);
  await fillForm('ali', 'علی', services);

  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Takhti writes')).toHaveDisplayValue('علی');
});

test('asks before leaving with unsaved text', async () => {
  await fillForm('ali', '');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('leaves without saving on Discard', async () => {
  await fillForm('ali', 'علی');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByText('No learned words yet')).toBeOnTheScreen();
});
