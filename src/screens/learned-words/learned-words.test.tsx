import { fireEvent, screen } from '@testing-library/react-native';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';
import { throwStorageError } from '@tests/support/storage-error';

async function renderWithWords() {
  const services = createTestServices();
  services.stores.getStore(USER_WORD_STORE).learnWord('sana', 'ثناء');
  services.stores.getStore(USER_WORD_STORE).learnWord('kya', 'کِیا');
  await renderApp('/learned-words', services);
  return services.stores.getStore(USER_WORD_STORE);
}

function getListedWords() {
  return screen.queryAllByText(/^(sana|kya)$/).map((element) => element.props.children);
}

test('shows the empty state before any word is learned', async () => {
  await renderApp('/learned-words');

  expect(screen.getByText('No learned words yet')).toBeOnTheScreen();
});

test.each([
  ['a Roman prefix in any case', 'Ky'],
  ['Urdu without its diacritics', 'کیا '],
])('filters by %s', async (_description, query) => {
  await renderWithWords();

  await fireEvent.changeText(screen.getByLabelText('Search in Urdu or Roman'), query);

  expect(getListedWords()).toEqual(['kya']);
});

test('keeps a word listed while Takhti converts its first keys', async () => {
  await renderWithWords();

  await fireEvent.changeText(screen.getByLabelText('Search in Urdu or Roman'), 'سن');

  expect(getListedWords()).toEqual(['sana']);
});

test('deletes a word', async () => {
  await renderWithWords();

  await pressButton('Delete ثناء');

  expect(getListedWords()).toEqual(['kya']);
});

test('restores a deleted word on Undo', async () => {
  await renderWithWords();
  await pressButton('Delete ثناء');

  await pressButton('Undo');

  expect(getListedWords()).toEqual(['kya', 'sana']);
});

test('restores a word on the second attempt after a failed Undo', async () => {
  const userWordStore = await renderWithWords();
  await pressButton('Delete ثناء');
  jest.spyOn(userWordStore, 'restoreWord').mockImplementationOnce(throwStorageError);
  await pressButton('Undo');

  await pressButton('Try again');

  expect(getListedWords()).toEqual(['kya', 'sana']);
});
