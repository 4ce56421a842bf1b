import { SCRIPTED_SENTENCES } from '../dev/fakes/voice/speech-script';
import { expect, getButton, openApp, setDevSwitch, setServerOutcomes, test } from './support/app';
import { API_URL } from './support/environment';
import { focusField, getKey, getKeyboard, openPlaygroundField, tapKey, tapKeys } from './support/keyboard';
import { dictateSentence, FIXED_TRANSLATION, selectTranslationMode } from './support/voice';

const [FIRST_SENTENCE, SECOND_SENTENCE] = SCRIPTED_SENTENCES;

test.afterEach(({ page }) => setServerOutcomes(page, { translation: 'success' }));

async function openVoiceScreen(page, switches = {}) {
  await openApp(page, '/voice', { switches: { microphone: 'granted', ...switches } });
}

function openMessageField(page, switches = {}) {
  return openPlaygroundField(page, 'Message', { switches: { microphone: 'granted', ...switches } });
}

async function translateFromKeyboard(page) {
  await tapKey(page, 'Voice input');
  await selectTranslationMode(page);
  await getButton(page, 'Stop listening').tap();
}

test('check 7: the screen explains a denied microphone and opens the settings', async ({ page }) => {
  await openVoiceScreen(page, { microphone: 'denied' });

  await getButton(page, 'Start listening').tap();
  await expect(page.getByText('Microphone is off')).toBeVisible();
  await getButton(page, 'Open settings').tap();

  await expect(page.getByText('App settings')).toBeVisible();
});

test('check 7: the keyboard explains a denied microphone and opens the settings', async ({ page }) => {
  await openMessageField(page, { microphone: 'denied' });

  await tapKey(page, 'Voice input');
  await expect(getKeyboard(page).getByText('Microphone is off')).toBeVisible();
  await getButton(page, 'Open settings').tap();

  await expect(page.getByText('App settings')).toBeVisible();
});

test('check 8: offline, the screen shows the Urdu with Retry', async ({ page }) => {
  await openVoiceScreen(page, { network: 'offline' });

  await selectTranslationMode(page);
  await dictateSentence(page);

  await expect(page.getByLabel('Urdu transcript')).toHaveValue(FIRST_SENTENCE);
  await expect(page.getByText('Translation failed – Retry')).toBeVisible();
});

test('check 8: offline, the keyboard shows the Urdu with a Retry that inserts the English', async ({
  page,
}) => {
  const field = await openMessageField(page, { network: 'offline' });

  await translateFromKeyboard(page);
  await expect(getKeyboard(page).getByText('Translation failed – Retry')).toBeVisible();
  await expect(getKeyboard(page).getByText(FIRST_SENTENCE)).toBeVisible();
  await setDevSwitch(page, 'network', 'online');
  await getButton(page, 'Retry').tap();

  await expect(field).toHaveValue(FIXED_TRANSLATION);
});

test('check 8: offline, the screen reports a recognizer that needs the network', async ({ page }) => {
  await openVoiceScreen(page, { network: 'offline', recognizer: 'onlineOnly' });

  await selectTranslationMode(page);
  await getButton(page, 'Start listening').tap();
  await expect(page.getByText('Voice input unavailable')).toBeVisible();
  await getButton(page, 'Voice settings').tap();

  await expect(page.getByText('Voice input settings')).toBeVisible();
});

test('check 8: offline, the keyboard reports a recognizer that needs the network', async ({ page }) => {
  await openMessageField(page, { network: 'offline', recognizer: 'onlineOnly' });

  await tapKey(page, 'Voice input');

  await expect(getKeyboard(page).getByText('Voice input unavailable')).toBeVisible();
  await expect(getButton(page, 'Voice settings')).toBeVisible();
});

test('copies two dictations as one transcript', async ({ page }) => {
  await openVoiceScreen(page);
  await dictateSentence(page);
  await dictateSentence(page);

  await getButton(page, 'Copy').tap();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${FIRST_SENTENCE} ${SECOND_SENTENCE}`);
});

for (const outcome of ['error', 'timeout']) {
  test(`translates on Retry after a server ${outcome}`, async ({ page }) => {
    await setServerOutcomes(page, { translation: outcome });
    await openVoiceScreen(page);
    await selectTranslationMode(page);
    await dictateSentence(page);
    await expect(getButton(page, 'Retry')).toBeVisible();

    await setServerOutcomes(page, { translation: 'success' });
    await getButton(page, 'Retry').tap();

    await expect(page.getByLabel('English translation')).toHaveValue(FIXED_TRANSLATION);
  });
}

test('inserts dictated Urdu one space after the word being typed', async ({ page }) => {
  const field = await openMessageField(page);
  await tapKeys(page, 'salam');

  await tapKey(page, 'Voice input');
  await getButton(page, 'Stop listening').tap();

  await expect(field).toHaveValue(`سلام ${FIRST_SENTENCE}`);
});

test('cancels a pending translation when the focus moves to another field', async ({ page }) => {
  await page.route(`${API_URL}/translate`, () => {});
  const messageField = await openMessageField(page);
  await translateFromKeyboard(page);
  await expect(page.getByText('Translating…')).toBeVisible();

  const [chatField] = await Promise.all([focusField(page, 'Chat'), page.waitForEvent('requestfailed')]);

  await expect(chatField).toHaveValue('');
  await expect(messageField).toHaveValue('');
});

test('has no mic key in a password field', async ({ page }) => {
  await openPlaygroundField(page, 'Password');

  await expect(getKey(page, 'Voice input')).toBeHidden();
});
