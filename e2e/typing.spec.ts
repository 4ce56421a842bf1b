import { expect, getButton, openApp, test } from './support/app';
import {
  focusField,
  getCandidates,
  getCenter,
  getKey,
  getKeyboard,
  openPlaygroundField,
  tapKey,
  tapKeys,
} from './support/keyboard';

test('converts the first sentence that a new user taps in the wizard', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Open keyboard settings', 'Turn on Takhti', 'Choose keyboard', 'Use Takhti']) {
    await getButton(page, name).click();
  }
  const field = await focusField(page, 'Practice text');

  await tapKeys(page, 'aap kaise hain');

  await expect(field).toHaveValue('آپ کیسے ہیں');
});

test('check 1: previews a word while it is typed and commits it on space', async ({ page }) => {
  await openApp(page);
  const field = await focusField(page, 'Try the keyboard');

  await tapKeys(page, 'salam');
  await expect(page.getByLabel('Preview سلام')).toBeVisible();
  await tapKey(page, 'Space');

  await expect(field).toHaveValue('سلام ');
});

test('check 2: suggests three next words after a commit', async ({ page }) => {
  await openPlaygroundField(page, 'Message');

  await tapKeys(page, 'salam ');

  await expect(page.getByLabel('Preview سلام')).toBeHidden();
  await expect(getCandidates(page)).toHaveCount(3);
});

test('check 4: shows candidates offline', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await focusField(page, 'Try the keyboard');

  await tapKeys(page, 'shukriya');

  await expect(getCandidates(page).filter({ hasText: /^شکریہ$/ })).toBeVisible();
});

test('types both letters in order when two thumbs overlap', async ({ page, context }) => {
  const field = await openPlaygroundField(page, 'E-mail');
  const firstThumb = { id: 1, ...(await getCenter(getKey(page, 'a'))) };
  const secondThumb = { id: 2, ...(await getCenter(getKey(page, 'p'))) };
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [firstThumb] });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [firstThumb, secondThumb],
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [secondThumb] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(field).toHaveValue('ap');
});

test('types with a mouse', async ({ page }) => {
  await openApp(page);
  const field = page.getByLabel('Try the keyboard');
  await field.click();

  for (const letter of 'dil') await getKey(page, letter).click();

  await expect(field).toHaveValue('دل');
});

test('types with the in-app keyboard before setup, and hides it', async ({ page }) => {
  await openApp(page, '/learned-words/add', { switches: { keyboardStatus: 'notEnabled' } });
  const field = await focusField(page, 'Takhti writes');

  await tapKeys(page, 'mera ghar');
  await tapKey(page, 'Hide keyboard');

  await expect(field).toHaveValue('میرا گھر');
  await expect(getKeyboard(page)).toBeHidden();
});
