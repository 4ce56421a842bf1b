import { GREETINGS } from '@/constants/built-in-messages/greetings';
import { expect, getButton, openApp, test } from './support/app';
import { focusField, getKey, openPlaygroundField, tapKey, tapKeys } from './support/keyboard';
import { getEditorField, getMessageCards, getSearchField, seedUserMessages } from './support/quick-messages';

const OFFLINE = { network: 'offline' };
const [FIRST_GREETING] = GREETINGS['Good morning'];

test('check 10: creates, edits and deletes a message offline, before keyboard setup', async ({ page }) => {
  await openApp(page, '/messages', { switches: { ...OFFLINE, keyboardStatus: 'notEnabled' } });

  await getButton(page, 'New message').click();
  await tapKeys(page, 'salam ');
  await getButton(page, 'Save').click();
  await expect(getMessageCards(page)).toHaveText(['سلام']);

  await getMessageCards(page).click();
  await getButton(page, 'Edit').click();
  await tapKeys(page, ' dost');
  await getButton(page, 'Save').click();
  await expect(getEditorField(page)).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getMessageCards(page)).toHaveText(['سلام دوست']);

  await getMessageCards(page).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('check 10: a built-in message cannot be deleted', async ({ page }) => {
  await openApp(page, '/messages', { switches: OFFLINE });

  await getButton(page, FIRST_GREETING).click();

  await expect(getButton(page, 'Edit as copy')).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('finds greetings from Roman Urdu offline', async ({ page }) => {
  await openApp(page, '/messages', { switches: OFFLINE });

  for (const [query, topic] of [
    ['eid', 'Eid ul-Fitr'],
    ['salgirah', 'Happy birthday'],
    ['subah', 'Good morning'],
  ]) {
    await getSearchField(page).clear();
    await getSearchField(page).pressSequentially(query);
    await expect(getButton(page, GREETINGS[topic][0])).toBeInViewport();
  }
});

test('finds a greeting from a query typed on the Takhti keyboard', async ({ page }) => {
  await openApp(page, '/messages');
  await focusField(page, 'Search in Urdu or Roman');

  await tapKeys(page, 'jumma muba');

  await expect(getButton(page, GREETINGS.Jumma[0])).toBeInViewport();
});

test('keeps a greeting listed while Takhti converts a half-typed query', async ({ page }) => {
  await openApp(page, '/messages');
  await focusField(page, 'Search in Urdu or Roman');

  await tapKeys(page, 'ramz');

  await expect(getSearchField(page)).toHaveValue('رمز');
  await expect(getButton(page, GREETINGS.Ramadan[0])).toBeInViewport();
});

test('shows the first match and keeps the focus when the list was scrolled', async ({ page }) => {
  await openApp(page, '/messages');
  await getButton(page, GREETINGS['Good night'][0]).scrollIntoViewIfNeeded();
  await getSearchField(page).tap();

  await getSearchField(page).pressSequentially('subah');

  await expect(getButton(page, FIRST_GREETING)).toBeInViewport();
  await expect(getSearchField(page)).toBeFocused();
});

test('hides the title only while the search keyboard is open', async ({ page }) => {
  await openApp(page, '/messages');
  const title = page.getByRole('heading', { name: 'Quick Messages' });

  await getSearchField(page).tap();
  await expect(title).toBeHidden();

  await getSearchField(page).press('Enter');
  await expect(title).toBeVisible();
});

test('copies a message to the clipboard', async ({ page }) => {
  await openApp(page, '/message/greeting-1');

  await getButton(page, 'Copy').click();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(FIRST_GREETING);
});

test('inserts a greeting from the keyboard panel offline', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Message', { switches: OFFLINE });

  await tapKey(page, 'Quick messages');
  await tapKey(page, 'Greetings');
  await getKey(page, FIRST_GREETING).tap();

  await expect(field).toHaveValue(FIRST_GREETING);
});

test('inserts a user message from the keyboard panel', async ({ page }) => {
  await seedUserMessages(page, ['کل ملتے ہیں']);
  const field = await openPlaygroundField(page, 'Message');

  await tapKey(page, 'Quick messages');
  await tapKey(page, 'My messages');
  await getKey(page, 'کل ملتے ہیں').tap();

  await expect(field).toHaveValue('کل ملتے ہیں');
});
