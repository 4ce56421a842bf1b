import { createTestVoiceInput } from '@tests/support/voice';
import { getTranslationStatus } from './voice-state';

jest.useFakeTimers();

function createTranslatingInput() {
  const voiceInput = createTestVoiceInput();
  voiceInput.controller.selectMode('ur_en');
  return voiceInput;
}

async function createFailedTranslation(speech) {
  const voiceInput = createTranslatingInput();
  voiceInput.translate.mockRejectedValueOnce(new Error('Network Error'));
  await voiceInput.dictateText(speech);
  return voiceInput;
}

function getSentTexts(translate) {
  return translate.mock.calls.map(([text]) => text);
}

test('outputs the translation', async () => {
  const { dictateText, outputs } = createTranslatingInput();

  await dictateText('سلام');

  expect(outputs).toEqual(['Hello.']);
});

test('keeps the Urdu when the translation fails', async () => {
  const { controller } = await createFailedTranslation('سلام');

  expect(controller.getState().transcript.urduText).toBe('سلام');
  expect(getTranslationStatus(controller.getState())).toBe('failed');
});

test('sends the speech of a failed translation with the next dictation', async () => {
  const { dictateText, translate } = await createFailedTranslation('سلام');

  await dictateText('دوست');

  expect(getSentTexts(translate)).toEqual(['سلام', 'سلام دوست']);
});

test('does not retry after the Urdu is edited', async () => {
  const { controller, translate } = await createFailedTranslation('سلام');
  controller.editUrduText('سلام راز');

  await controller.translateSpeech();

  expect(getSentTexts(translate)).toEqual(['سلام']);
  expect(getTranslationStatus(controller.getState())).toBe('needsSpeech');
});

test('sends only the new speech after the Urdu is edited', async () => {
  const { controller, dictateText, translate } = await createFailedTranslation('سلام');
  controller.editUrduText('سلام راز');

  await dictateText('دوست');

  expect(getSentTexts(translate)).toEqual(['سلام', 'دوست']);
  expect(getTranslationStatus(controller.getState())).toBe('omitsEdits');
});

test('does not send edited text that is reopened from the history', async () => {
  const { controller, translate, resultStore } = await createFailedTranslation('سلام');
  controller.editUrduText('سلام راز');
  controller.openResult(resultStore.getResults()[0]);

  await controller.translateSpeech();

  expect(getSentTexts(translate)).toEqual(['سلام']);
});

test('translates unedited speech that is reopened from the history', async () => {
  const { controller, resultStore } = await createFailedTranslation('سلام');
  controller.clearTranscript();
  controller.openResult(resultStore.getResults()[0]);

  await controller.translateSpeech();

  expect(resultStore.getResults()).toMatchObject([
    { mode: 'ur_en', urduText: 'سلام', englishText: 'Hello.' },
  ]);
});

test('appends a translation to the edited English', async () => {
  const { controller, dictateText } = createTranslatingInput();
  await dictateText('سلام');
  controller.editEnglishText('Hi!');

  await dictateText('سلام');

  expect(controller.getState().transcript.englishText).toBe('Hi! Hello.');
});

test('asks before sending speech that was dictated in Urdu mode', async () => {
  const { controller, dictateText, translate } = createTestVoiceInput();
  await dictateText('سلام');

  controller.selectMode('ur_en');

  expect(translate).not.toHaveBeenCalled();
  expect(getTranslationStatus(controller.getState())).toBe('available');
});

test.each([
  ['a cancellation', (controller) => controller.cancel()],
  ['clearing the transcript', (controller) => controller.clearTranscript()],
  ['a switch to Urdu mode', (controller) => controller.selectMode('ur')],
  ['the start of another dictation', (controller) => controller.startListening()],
])('discards a translation that arrives after %s', async (_description, interruptTranslation) => {
  const { controller, dictateText, translate, outputs } = createTranslatingInput();
  translate.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, 'Late.')));
  await dictateText('سلام');

  await interruptTranslation(controller);
  await jest.advanceTimersByTimeAsync(1000);

  expect(controller.getState().transcript.englishText).toBeUndefined();
  expect(outputs).toEqual([]);
});
