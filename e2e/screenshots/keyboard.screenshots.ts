import { expect, openApp, saveScreenshot, setDevSwitch, test } from '../support/app';
import {
  focusField,
  getCandidate,
  getKey,
  holdControl,
  longPressControl,
  openPlaygroundField,
  tapKey,
  tapKeys,
} from '../support/keyboard';
import { rotateToLandscape } from '../support/landscape';

async function captureAfterTap(page, keyName, screenshotName) {
  await tapKey(page, keyName);
  await saveScreenshot(page, screenshotName);
}

async function capturePopup(page, keyName, screenshotName) {
  await holdControl(page, getKey(page, keyName));
  await expect(page.getByTestId(/^popup-/).first()).toBeVisible();
  await saveScreenshot(page, screenshotName);
  await page.mouse.up();
}

test('captures Roman Urdu typing', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Message');
  await saveScreenshot(page, 'keyboard-idle');
  await tapKeys(page, 'aap kaise');
  await saveScreenshot(page, 'keyboard-roman');
  await captureAfterTap(page, 'More suggestions', 'keyboard-more-candidates');
  await getCandidate(page, 4).tap();
  await field.clear();
  await tapKeys(page, 'kaise');
  await longPressControl(page, getCandidate(page, 1));
  await saveScreenshot(page, 'keyboard-forget');
  await tapKey(page, 'Forget');
  await tapKeys(page, ' khenchein');
  await holdControl(page, getKey(page, 'g'));
  await saveScreenshot(page, 'keyboard-key-preview');
  await page.mouse.up();
  await capturePopup(page, '۔', 'keyboard-punctuation-popup');
  await longPressControl(page, getKey(page, 'Switch language'));
  await longPressControl(page, getKey(page, 'Switch language'));
  await saveScreenshot(page, 'keyboard-latin-lock');
});

test('captures the modes, pages and field types', async ({ page }) => {
  const field = await openPlaygroundField(page, 'Message', { settings: { defaultMode: 'urdu' } });
  await tapKeys(page, 'بہت ');
  await saveScreenshot(page, 'keyboard-urdu');
  await capturePopup(page, 'ی', 'keyboard-urdu-popup');
  await captureAfterTap(page, 'Shift', 'keyboard-urdu-shifted');
  await captureAfterTap(page, 'Symbols', 'keyboard-symbols');
  await captureAfterTap(page, 'More symbols', 'keyboard-symbols-more');
  await tapKey(page, 'Letters');
  await tapKey(page, 'Switch language');
  await setDevSwitch(page, 'systemTheme', 'light');
  await field.clear();
  await tapKeys(page, 'We recieve');
  await saveScreenshot(page, 'keyboard-english-light');
  await focusField(page, 'Phone number');
  await saveScreenshot(page, 'keyboard-digits');
  await setDevSwitch(page, 'platform', 'ios');
  await focusField(page, 'Web address');
  await capturePopup(page, '.', 'keyboard-ios-url');
  await captureAfterTap(page, 'Voice input', 'keyboard-ios-voice');
  await tapKey(page, 'Got it');
  await captureAfterTap(page, 'Keyboard settings', 'keyboard-ios-settings');
});

test('captures the panels', async ({ page }) => {
  await openPlaygroundField(page, 'Message');
  await captureAfterTap(page, 'Emoji', 'keyboard-emoji');
  await page.getByTestId('keyboard-grid').hover();
  await page.mouse.wheel(0, 1000);
  await page.getByText('👍').scrollIntoViewIfNeeded();
  await longPressControl(page, page.getByText('👍'));
  await saveScreenshot(page, 'keyboard-emoji-skin-tones');
  await getKey(page, 'Close options').tap({ position: { x: 5, y: 280 } });
  await captureAfterTap(page, 'Recent', 'keyboard-emoji-empty');
  await tapKey(page, 'Search emoji');
  await tapKeys(page, 'dil');
  await saveScreenshot(page, 'keyboard-emoji-search');
  await tapKey(page, 'Search');
  await tapKey(page, 'Letters');
  await captureAfterTap(page, 'Quick messages', 'keyboard-messages');
  await captureAfterTap(page, 'Islamic', 'keyboard-messages-islamic');
  await captureAfterTap(page, 'My messages', 'keyboard-messages-empty');
});

test('captures the in-app keyboard', async ({ page }) => {
  await openApp(page, '/learned-words/add', { switches: { keyboardStatus: 'notEnabled' } });
  await focusField(page, 'Takhti writes');
  await tapKeys(page, 'ghar');
  await saveScreenshot(page, 'keyboard-in-app');
});

test('captures the keyboard in landscape', async ({ page }) => {
  await openApp(page, '/learned-words/add');
  await rotateToLandscape(page);
  await focusField(page, 'Takhti writes');
  await tapKeys(page, 'ghar chalo');
  await saveScreenshot(page, 'keyboard-landscape');
  await tapKey(page, 'Switch language');
  await capturePopup(page, 'ب', 'keyboard-landscape-popup');
  await captureAfterTap(page, 'Emoji', 'keyboard-landscape-emoji');
  await captureAfterTap(page, 'Search emoji', 'keyboard-landscape-emoji-search');
  await tapKey(page, 'Back to emoji');
  await tapKey(page, 'Letters');
  await captureAfterTap(page, 'Quick messages', 'keyboard-landscape-messages');
  await setDevSwitch(page, 'platform', 'ios');
  await focusField(page, 'Takhti writes');
  await captureAfterTap(page, 'Voice input', 'keyboard-landscape-ios-voice');
});
