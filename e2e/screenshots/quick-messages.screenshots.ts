import { expect, getButton, openApp, saveScreenshot, test } from '../support/app';
import { focusField, getKey, tapKeys } from '../support/keyboard';
import {
  getEditorField,
  getMessageCards,
  getSearchField,
  seedUserMessages,
  selectCategory,
} from '../support/quick-messages';

test('captures the built-in messages and search', async ({ page }) => {
  await openApp(page, '/messages');
  await expect(getMessageCards(page).first()).toBeVisible();
  await saveScreenshot(page, 'messages-greetings');

  await selectCategory(page, 'Short');
  await saveScreenshot(page, 'messages-short');

  await selectCategory(page, 'My messages');
  await saveScreenshot(page, 'messages-empty');

  await selectCategory(page, 'Islamic');
  await saveScreenshot(page, 'messages-islamic');

  await getMessageCards(page).first().click();
  await expect(getButton(page, 'Edit as copy')).toBeVisible();
  await saveScreenshot(page, 'messages-detail-dua');

  await getButton(page, 'Back').click();
  await getSearchField(page).fill('salgirah');
  await expect(page.getByText('No matches in this tab')).toBeVisible();
  await saveScreenshot(page, 'messages-search-other-tab');

  await page.getByRole('button', { name: /matches in Greetings/ }).click();
  await saveScreenshot(page, 'messages-search');

  await getSearchField(page).fill('cricket');
  await expect(page.getByText('No matching messages')).toBeVisible();
  await saveScreenshot(page, 'messages-search-empty');
});

test('captures a search that Takhti is converting', async ({ page }) => {
  await openApp(page, '/messages');

  await focusField(page, 'Search in Urdu or Roman');
  await tapKeys(page, 'ramz');

  await expect(page.getByRole('tab', { name: /^Greetings · / })).toBeVisible();
  await saveScreenshot(page, 'messages-search-half-typed');
});

test('captures the user messages and the editor', async ({ page }) => {
  await seedUserMessages(page, [
    'PSL کا فائنل آج رات ہے، سب ہماری طرف آ جانا 🏏',
    'On my way!',
    'گھر کی تصویر کھینچیں۔ '.repeat(40),
  ]);
  await openApp(page, '/messages');
  await selectCategory(page, 'My messages');
  await saveScreenshot(page, 'messages-mine');

  await getButton(page, 'New message').click();
  await expect(getKey(page, 'Space')).toBeVisible();
  await getButton(page, 'Save').click();
  await saveScreenshot(page, 'messages-editor-blank');

  await getEditorField(page).tap();
  await tapKeys(page, 'ghar aa jao');
  await saveScreenshot(page, 'messages-editor');

  await getEditorField(page).fill('بہت شکریہ '.repeat(102));
  await saveScreenshot(page, 'messages-editor-too-long');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click({ trial: true });
  await saveScreenshot(page, 'messages-editor-discard');

  await getButton(page, 'Discard').click();
  await getMessageCards(page).filter({ hasText: 'PSL' }).click();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await saveScreenshot(page, 'messages-detail-mine');

  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await saveScreenshot(page, 'messages-deleted');

  await page.goto('/message/unknown');
  await expect(page.getByText('Message not found')).toBeVisible();
  await saveScreenshot(page, 'messages-not-found');
});
