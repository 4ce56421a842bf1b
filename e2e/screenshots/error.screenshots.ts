// The support fixture fails a test that logs an error, and this one logs an error on purpose.
import { test } from '@playwright/test';
import { expect, getButton, openApp, saveScreenshot } from '../support/app';

test('captures the error screen after a render error', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Dev menu').click();
  await getButton(page, 'Throw a render error').click();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot(page, 'error');
});
