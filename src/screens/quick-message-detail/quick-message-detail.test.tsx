import { screen } from '@testing-library/react-native';
import { renderWithMessages } from '@tests/support/quick-messages';
import { pressButton } from '@tests/support/render-app';

test.each([
  ['Copy', 'copyText'],
  ['Share', 'shareText'],
])('%s passes on the whole text of a dua', async (buttonName, methodName) => {
  const { store, textSharing } = await renderWithMessages('/message/islamic-1');

  await pressButton(buttonName);

  expect(textSharing[methodName]).toHaveBeenCalledWith(store.getMessage('islamic-1')?.text);
});

test('offers neither Edit nor Delete for a built-in message', async () => {
  await renderWithMessages('/message/short-1');

  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});

test('deletes a user message', async () => {
  const { store } = await renderWithMessages('/message/a', { a: 'سلام' });

  await pressButton('Delete');

  expect(store.getUserMessages()).toEqual([]);
});

test('restores a deleted message on Undo', async () => {
  const { store } = await renderWithMessages('/message/a', { a: 'سلام' });
  await pressButton('Delete');

  await pressButton('Undo');

  expect(store.getMessage('a')?.text).toBe('سلام');
});

test('says when the message does not exist', async () => {
  await renderWithMessages('/message/unknown');

  expect(screen.getByText('Message not found')).toBeOnTheScreen();
});
