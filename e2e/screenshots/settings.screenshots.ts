import { expect, getButton, openApp, saveScreenshot, test } from '../support/app';

test('captures Settings, its sheets and About', async ({ page }) => {
  await openApp(page, '/settings');
  await expect(getButton(page, 'Default mode')).toBeVisible();
  await saveScreenshot(page, 'settings');

  await getButton(page, 'Default mode').click();
  await saveScreenshot(page, 'settings-default-mode');
  await getButton(page, 'Close').click();

  await getButton(page, 'Clear learned words').click();
  await saveScreenshot(page, 'settings-clear');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'About').click();
  await expect(page.getByText('Privacy')).toBeVisible();
  await saveScreenshot(page, 'settings-about');

  await getButton(page, 'Licence notices').click();
  await expect(page.getByRole('heading', { name: 'Licence notices' })).toBeVisible();
  await saveScreenshot(page, 'settings-notices');
});

test('captures the learned words states', async ({ page }) => {
  await openApp(page, '/learned-words');
  await expect(page.getByText('No learned words yet')).toBeVisible();
  await saveScreenshot(page, 'learned-words-empty');

  await getButton(page, 'Add word').click();
  await page.getByLabel('When I type').fill('sana 2');
  await getButton(page, 'Save').click();
  await saveScreenshot(page, 'learned-words-invalid');

  await page.getByLabel('When I type').fill('sana');
  await page.getByLabel('Takhti writes').fill('ثناء');
  await saveScreenshot(page, 'learned-words-add');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Delete ثناء')).toBeVisible();
  await saveScreenshot(page, 'learned-words');

  await page.getByLabel('Search in Urdu or Roman').fill('ali');
  await expect(page.getByText('No matching words')).toBeVisible();
  await expect(page.getByText('Word added')).toBeHidden();
  await saveScreenshot(page, 'learned-words-search-empty');
});
