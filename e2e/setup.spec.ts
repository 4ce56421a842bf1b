import { expect, getButton, test } from './support/app';

test('walks a new user through the wizard to Home', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Open keyboard settings').click();
  await getButton(page, 'Turn on Takhti').click();
  await getButton(page, 'Choose keyboard').click();
  await getButton(page, 'Use Takhti').click();
  await getButton(page, 'Finish').click();

  await expect(page.getByText('Keyboard is active')).toBeVisible();
});

test('does not reopen a skipped wizard after a restart', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Skip').click();

  await page.goto('/');

  await expect(page.getByText('Keyboard is not enabled')).toBeVisible();
});
