import { screen } from '@testing-library/react-native';
import { VOICE_RESULT_STORE } from '@/persistence/voice-result-store';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';
import { throwStorageError } from '@tests/support/storage-error';

async function renderHistory() {
  const services = createTestServices();
  const resultStore = services.stores.getStore(VOICE_RESULT_STORE);
  resultStore.saveResult({
    id: 'greeting',
    mode: 'ur_en',
    urduText: 'سلام',
    englishText: 'Hello.',
    createdAt: new Date().toISOString(),
  });
  await renderApp('/voice', services);
  await pressButton('History');
  return { resultStore };
}

test('opens both texts of a result on the Voice screen', async () => {
  await renderHistory();

  await pressButton('Reuse');

  expect(screen.getByLabelText('Urdu transcript')).toHaveDisplayValue('سلام');
  expect(screen.getByLabelText('English translation')).toHaveDisplayValue('Hello.');
});

test('reuses the same result a second time', async () => {
  await renderHistory();
  await pressButton('Reuse');
  await pressButton('Clear text');
  await pressButton('History');

  await pressButton('Reuse');

  expect(screen.getByLabelText('Urdu transcript')).toHaveDisplayValue('سلام');
});

test('shows the empty state after the last result is deleted', async () => {
  await renderHistory();

  await pressButton('Delete result');

  expect(screen.getByText('Nothing spoken yet')).toBeOnTheScreen();
});

test('restores a deleted result on Undo', async () => {
  await renderHistory();
  await pressButton('Delete result');

  await pressButton('Undo');

  expect(screen.getByText('Hello.')).toBeOnTheScreen();
});

test('reports an Undo that cannot be stored', async () => {
  const { resultStore } = await renderHistory();
  await pressButton('Delete result');
  jest.spyOn(resultStore, 'saveResult').mockImplementation(throwStorageError);

  await pressButton('Undo');

  expect(screen.getByText(/Couldn’t undo/)).toBeOnTheScreen();
});
