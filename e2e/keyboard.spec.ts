import { expect, test } from './support/app';
import {
  getCandidate,
  getCandidates,
  getCenter,
  getKey,
  holdControl,
  openPlaygroundField,
  tapKey,
  tapKeys,
} from './support/keyboard';

function readLocalStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

test('check 3: ranks a picked candidate first the next time', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Message');
  await tapKeys(page, 'kya');
  await expect(getKey(page, 'Keep kya')).toBeVisible();
  const pickedText = await getCandidate(page, 2).textContent();
  await getCandidate(page, 2).tap();
  await expect(field).toHaveValue(`${pickedText} `);

  await field.clear();
  await tapKeys(page, 'kya');

  await expect(getCandidate(page, 1)).toHaveText(pickedText);
});

test('check 5: types Latin text with no suggestions while the keyboard is disabled', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Web search', { settings: { conversionEnabled: false } });

  await tapKeys(page, 'salam');

  await expect(field).toHaveValue('salam');
  await expect(getCandidates(page)).toHaveCount(0);
});

test('check 6: neither converts nor stores a password', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Password');
  const storedData = await readLocalStorage(page);

  await tapKeys(page, 'salam dost ');

  await expect(field).toHaveValue('salam dost ');
  expect(await readLocalStorage(page)).toEqual(storedData);
});

test('types the Urdu question mark from the popup of the full stop', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Message');
  await tapKeys(page, 'kya');

  await holdControl(page, getKey(page, '۔'));
  const { x, y } = await getCenter(page.getByText('؟'));
  await page.mouse.move(x, y);
  await page.mouse.up();

  await expect(field).toHaveValue('کیا؟');
});

test('inserts an emoji that the grid draws only after scrolling', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Message');
  await tapKey(page, 'Emoji');
  await tapKey(page, 'Flags');
  const emoji = page.getByText('🇿🇼');
  await expect(emoji).toHaveCount(0);

  await page.getByTestId('keyboard-grid').hover();
  await page.mouse.wheel(0, 3000);
  await emoji.tap();

  await expect(field).toHaveValue('🇿🇼');
});
