import { throwStorageError } from '@tests/support/storage-error';
import { createTestVoiceInput } from '@tests/support/voice';

jest.useFakeTimers();

test('listens once the first permission request is granted', async () => {
  const { controller, microphonePermission } = createTestVoiceInput();
  microphonePermission.getStatus.mockResolvedValue('undetermined');

  await controller.startListening();

  expect(microphonePermission.request).toHaveBeenCalledTimes(1);
  expect(controller.getState().phase).toBe('listening');
});

test.each([
  ['undetermined', 'permissionRequired'],
  ['denied', 'permissionDenied'],
])('reports a permission that is %s without requesting it from the keyboard', async (status, error) => {
  const { controller, microphonePermission } = createTestVoiceInput({ canRequestPermission: false });
  microphonePermission.getStatus.mockResolvedValue(status);

  await controller.startListening();

  expect(controller.getState()).toMatchObject({ phase: 'idle', error });
  expect(microphonePermission.request).not.toHaveBeenCalled();
});

test('requests no permission when Urdu is unsupported', async () => {
  const { controller, recognizer, microphonePermission } = createTestVoiceInput();
  recognizer.checkSupport.mockResolvedValue('languageUnsupported');
  microphonePermission.getStatus.mockResolvedValue('undetermined');

  await controller.startListening();

  expect(controller.getState().error).toBe('languageUnsupported');
  expect(microphonePermission.request).not.toHaveBeenCalled();
});

test.each([
  ['granted', null],
  ['denied', 'permissionDenied'],
])('refreshes a denial when the settings leave the permission %s', async (status, expectedError) => {
  const { controller, microphonePermission } = createTestVoiceInput({ canRequestPermission: false });
  microphonePermission.getStatus.mockResolvedValueOnce('denied').mockResolvedValue(status);
  await controller.startListening();

  await controller.refreshError();

  expect(controller.getState().error).toBe(expectedError);
});

test('does not open the microphone when cancelled during the permission check', async () => {
  const { controller, recognizer } = createTestVoiceInput();

  const pendingStart = controller.startListening();
  controller.cancel();
  await pendingStart;

  expect(recognizer.start).not.toHaveBeenCalled();
});

test('starts one session on a double tap', async () => {
  const { controller, recognizer } = createTestVoiceInput();

  await Promise.all([controller.startListening(), controller.startListening()]);

  expect(recognizer.start).toHaveBeenCalledTimes(1);
});

test('appends a second dictation to the edited text', async () => {
  const { controller, dictateText } = createTestVoiceInput();
  await dictateText('سلام');
  controller.editUrduText('سلام دوست،');

  await dictateText('کیسے ہو');

  expect(controller.getState().transcript.urduText).toBe('سلام دوست، کیسے ہو');
});

test('reports that nothing was heard instead of an empty output', async () => {
  const { controller, dictateText, outputs } = createTestVoiceInput();

  await dictateText('');

  expect(controller.getState().error).toBe('noSpeech');
  expect(outputs).toEqual([]);
});

test('outputs the text heard before an error', async () => {
  const { controller, recognizer, startSpeaking, outputs } = createTestVoiceInput();
  await startSpeaking('سلام');

  recognizer.emitError('offline');

  expect(outputs).toEqual(['سلام']);
  expect(controller.getState().error).toBe('offline');
});

test('stores the text heard before a cancellation without outputting it', async () => {
  const { controller, startSpeaking, outputs, resultStore } = createTestVoiceInput();
  await startSpeaking('سلام');

  controller.cancel();

  expect(resultStore.getResults()).toMatchObject([{ urduText: 'سلام' }]);
  expect(outputs).toEqual([]);
});

test('keeps one history entry for a transcript and its edits', async () => {
  const { controller, dictateText, resultStore } = createTestVoiceInput();
  await dictateText('سلام');
  await dictateText('دوست');

  controller.editUrduText('سلام دوستو');

  expect(resultStore.getResults()).toMatchObject([{ mode: 'ur', urduText: 'سلام دوستو' }]);
});

test('starts a new history entry after the transcript is cleared', async () => {
  const { controller, dictateText, resultStore } = createTestVoiceInput();
  await dictateText('سلام');
  jest.advanceTimersByTime(1000);

  controller.clearTranscript();
  await dictateText('شکریہ');

  expect(resultStore.getResults()).toMatchObject([{ urduText: 'شکریہ' }, { urduText: 'سلام' }]);
});

test('deletes the history entry when the user erases all of its text', async () => {
  const { controller, dictateText, resultStore } = createTestVoiceInput();
  await dictateText('سلام');

  controller.editUrduText('');

  expect(resultStore.getResults()).toEqual([]);
});

test('outputs a dictation that the history cannot store', async () => {
  const { dictateText, outputs, resultStore } = createTestVoiceInput();
  jest.spyOn(resultStore, 'saveResult').mockImplementation(throwStorageError);

  await dictateText('سلام');

  expect(outputs).toEqual(['سلام']);
});

test('clears the history failure on the next successful write', async () => {
  const { controller, dictateText, resultStore } = createTestVoiceInput();
  jest.spyOn(resultStore, 'saveResult').mockImplementationOnce(throwStorageError);
  await dictateText('سلام');

  await dictateText('دوست');

  expect(controller.getState().hasHistoryWriteFailed).toBe(false);
});
