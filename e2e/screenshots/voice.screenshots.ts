import { SCRIPTED_SENTENCES } from '../../dev/fakes/voice/speech-script';
import { createUrduText } from '../../tests/support/photo-fixtures';
import { expect, getButton, openApp, saveScreenshot, seedRecords, setDevSwitch, test } from '../support/app';
import { API_URL } from '../support/environment';
import { focusField, openPlaygroundField, tapKey } from '../support/keyboard';
import { rotateToLandscape } from '../support/landscape';
import { dictateSentence, FIXED_TRANSLATION, selectTranslationMode } from '../support/voice';

async function captureState(page, visibleText, name) {
  await expect(page.getByText(visibleText).last()).toBeVisible();
  await saveScreenshot(page, name);
}

/** Stops listening, and captures the translation while it is pending and after it fails. */
async function captureFailingTranslation(page, namePrefix) {
  const pendingRoutes = [];
  await page.route(`${API_URL}/translate`, (route) => pendingRoutes.push(route));
  await getButton(page, 'Stop listening').tap();
  await captureState(page, 'Translating…', `${namePrefix}-translating`);
  await pendingRoutes[0].abort();
  await page.unroute(`${API_URL}/translate`);
  await captureState(page, 'Translation failed', `${namePrefix}-translation-failed`);
}

test('captures dictation, translation and the history', async ({ page }) => {
  await openApp(page, '/voice');
  await captureState(page, 'Tap and speak', 'voice-empty');
  await getButton(page, 'History').tap();
  await captureState(page, 'Nothing spoken yet', 'voice-history-empty');
  await getButton(page, 'Back to Voice').tap();

  await getButton(page, 'Start listening').tap();
  await getButton(page, 'Allow').tap();
  await captureState(page, SCRIPTED_SENTENCES[0], 'voice-listening');
  await selectTranslationMode(page);
  await captureFailingTranslation(page, 'voice');
  await getButton(page, 'Retry').tap();
  await captureState(page, 'English · tap to edit', 'voice');

  await focusField(page, 'Urdu transcript');
  await tapKey(page, 'Space');
  await captureState(page, 'Done', 'voice-editing');
  await getButton(page, 'Done').tap();
  await captureState(page, 'Tap and speak', 'voice-edited');
  await focusField(page, 'English translation');
  await captureState(page, 'Done', 'voice-editing-english');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Clear text').tap();
  await page.getByRole('radio', { name: 'Urdu', exact: true }).tap();
  await dictateSentence(page);
  await dictateSentence(page);
  await setDevSwitch(page, 'recognizer', 'unavailable');
  await getButton(page, 'Start listening').tap();
  await captureState(page, 'Voice input unavailable', 'voice-error-with-text');
  await getButton(page, 'History').tap();
  await captureState(page, 'Reuse', 'voice-history');
});

test('captures the screen’s errors', async ({ page }) => {
  await openApp(page, '/voice', { switches: { recognizer: 'languageUnsupported', microphone: 'denied' } });
  await captureState(page, 'has no Urdu', 'voice-unsupported');

  await setDevSwitch(page, 'recognizer', 'silent');
  await page.reload();
  await getButton(page, 'Start listening').tap();
  await captureState(page, 'Microphone is off', 'voice-denied');

  await setDevSwitch(page, 'microphone', 'granted');
  await dictateSentence(page);
  await captureState(page, 'Didn’t hear anything', 'voice-nothing-heard');

  await setDevSwitch(page, 'recognizer', 'languagePackMissing');
  await getButton(page, 'Start listening').tap();
  await captureState(page, 'Voice input unavailable', 'voice-unavailable');

  await setDevSwitch(page, 'recognizer', 'onlineOnly');
  await setDevSwitch(page, 'network', 'offline');
  await getButton(page, 'Start listening').tap();
  await captureState(page, 'Connect to the internet', 'voice-offline');
});

test('captures the permission screen', async ({ page }) => {
  await openApp(page, '/microphone-permission', { switches: { microphone: 'denied' } });
  await captureState(page, 'Microphone is off', 'voice-permission-denied');

  await setDevSwitch(page, 'microphone', 'granted');
  await page.reload();
  await captureState(page, 'Microphone is on', 'voice-permission-granted');
});

test('captures a long transcript', async ({ page }) => {
  const result = {
    id: 'long',
    mode: 'ur_en',
    urduText: createUrduText(900),
    englishText: `${FIXED_TRANSLATION} `.repeat(12),
    createdAt: new Date().toISOString(),
  };
  await seedRecords(page, 'voice-results', { [result.id]: result });
  await openApp(page, '/voice', { switches: { microphone: 'granted' } });
  await getButton(page, 'History').tap();
  await captureState(page, 'Reuse', 'voice-history-long-text');

  await getButton(page, 'Reuse').tap();
  await captureState(page, 'English · tap to edit', 'voice-long-text');

  await getButton(page, 'Start listening').tap();
  await captureState(page, SCRIPTED_SENTENCES[0], 'voice-long-text-listening');
});

test('captures the keyboard overlay in landscape', async ({ page }) => {
  await openPlaygroundField(page, 'Message', { switches: { microphone: 'granted' } });
  await rotateToLandscape(page);

  await tapKey(page, 'Voice input');
  await selectTranslationMode(page);
  await captureState(page, SCRIPTED_SENTENCES[0], 'voice-overlay-listening');
  await captureFailingTranslation(page, 'voice-overlay');

  await getButton(page, 'Close voice input').tap();
  await setDevSwitch(page, 'recognizer', 'unavailable');
  await tapKey(page, 'Voice input');
  await captureState(page, 'Voice input unavailable', 'voice-overlay-unavailable');
});

for (const keyboardTheme of ['dark', 'light']) {
  test(`captures the ${keyboardTheme} keyboard overlay`, async ({ page }) => {
    const namePrefix = `voice-overlay-${keyboardTheme}`;
    await openPlaygroundField(page, 'Message', { settings: { keyboardTheme } });

    async function reopenOverlay(switchId, value) {
      await getButton(page, 'Close voice input').tap();
      await setDevSwitch(page, switchId, value);
      await tapKey(page, 'Voice input');
    }

    await tapKey(page, 'Voice input');
    await captureState(page, 'Type with your voice', `${namePrefix}-first-use`);
    await reopenOverlay('microphone', 'denied');
    await captureState(page, 'Microphone is off', `${namePrefix}-denied`);
    await reopenOverlay('microphone', 'granted');
    await selectTranslationMode(page);
    await captureState(page, SCRIPTED_SENTENCES[0], `${namePrefix}-listening`);
    await captureFailingTranslation(page, namePrefix);
    await reopenOverlay('recognizer', 'unavailable');
    await captureState(page, 'Voice input unavailable', `${namePrefix}-unavailable`);
    await reopenOverlay('recognizer', 'silent');
    await getButton(page, 'Stop listening').tap();
    await captureState(page, 'Didn’t hear anything', `${namePrefix}-nothing-heard`);
  });
}
