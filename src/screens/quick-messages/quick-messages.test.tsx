import { fireEvent, screen } from '@testing-library/react-native';
import { GREETINGS } from '@/constants/built-in-messages/greetings';
import { getListedTexts, renderWithMessages } from '@tests/support/quick-messages';
import { pressButton } from '@tests/support/render-app';

async function enterQuery(query) {
  await fireEvent.changeText(screen.getByLabelText('Search in Urdu or Roman'), query);
}

async function selectTab(name) {
  await fireEvent.press(screen.getByRole('tab', { name }));
}

test('shows the empty state of My messages', async () => {
  await renderWithMessages('/messages');

  await selectTab('My messages');

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('filters by topic', async () => {
  await renderWithMessages('/messages');

  await fireEvent.press(screen.getByRole('radio', { name: 'New year' }));

  expect(getListedTexts()).toEqual(GREETINGS['New year']);
});

test('searches outside the selected topic', async () => {
  await renderWithMessages('/messages');
  await fireEvent.press(screen.getByRole('radio', { name: 'New year' }));

  await enterQuery('mangni');

  expect(getListedTexts()).toEqual([expect.stringContaining('منگنی')]);
});

test('shows the match count in each tab', async () => {
  await renderWithMessages('/messages', { a: 'Zoom link' });

  await enterQuery('zoom');

  expect(screen.getByRole('tab', { name: 'My messages · 1' })).toBeOnTheScreen();
});

test('links to the tab that has the matches', async () => {
  await renderWithMessages('/messages', { a: 'Zoom link' });
  await enterQuery('zoom');

  await pressButton('1 match in My messages');

  expect(getListedTexts()).toEqual(['Zoom link']);
});

test('says when no tab has a match', async () => {
  await renderWithMessages('/messages');

  await enterQuery('qzxvk');

  expect(screen.getByText('No matching messages')).toBeOnTheScreen();
});

test('copies from the list without direction marks', async () => {
  const { textSharing } = await renderWithMessages('/messages', { a: 'PSL کا فائنل' });
  await selectTab('My messages');

  await pressButton('Copy');

  expect(textSharing.copyText).toHaveBeenCalledWith('PSL کا فائنل');
});
