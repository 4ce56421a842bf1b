import { createTestRecognizer } from '@tests/support/voice';
import {
  Dictation,
  FINAL_RESULT_TIMEOUT_MS,
  MAX_RESTARTS_WITHOUT_SPEECH,
  RESTART_DELAY_MS,
  SILENCE_TIMEOUT_MS,
} from './dictation';

jest.useFakeTimers();

function startDictation(recognizer = createTestRecognizer()) {
  const listener = { onTextChange: jest.fn(), onFinish: jest.fn() };
  const dictation = new Dictation(recognizer, listener);
  dictation.start();
  return { dictation, recognizer, ...listener };
}

function endSessions(recognizer, sessionCount, error = 'noSpeech') {
  for (let index = 0; index < sessionCount; index += 1) {
    recognizer.emitError(error);
    recognizer.emitEnd();
    jest.advanceTimersByTime(RESTART_DELAY_MS);
  }
}

test('replaces a partial result with the next one', () => {
  const { recognizer, onTextChange } = startDictation();

  recognizer.emitPartialResult('آپ کا');
  recognizer.emitPartialResult('آپ کیسے ہیں');

  expect(onTextChange).toHaveBeenLastCalledWith('آپ کیسے ہیں');
});

test('keeps an utterance that repeats the previous one', () => {
  const { recognizer, onTextChange } = startDictation();

  recognizer.emitFinalResult('جی');
  recognizer.emitFinalResult(' جی');

  expect(onTextChange).toHaveBeenLastCalledWith('جی جی');
});

test('keeps the partial result when the final result is empty', () => {
  const { recognizer, onTextChange } = startDictation();

  recognizer.emitPartialResult('سلام');
  recognizer.emitFinalResult('');
  recognizer.emitPartialResult('دوست');

  expect(onTextChange).toHaveBeenLastCalledWith('سلام دوست');
});

test('replaces Arabic letters with their Urdu forms', () => {
  const { recognizer, onTextChange } = startDictation();

  recognizer.emitPartialResult('\u0643\u064Aا \u0647ے');

  expect(onTextChange).toHaveBeenLastCalledWith('کیا ہے');
});

test('continues the text in a new session after a pause', () => {
  const { recognizer, onTextChange } = startDictation();
  recognizer.emitPartialResult('سلام');

  endSessions(recognizer, 1);
  recognizer.emitPartialResult('دوست');

  expect(recognizer.start.mock.calls).toEqual([['ur-PK'], ['ur-PK']]);
  expect(onTextChange).toHaveBeenLastCalledWith('سلام دوست');
});

test('restarts once when a session reports its end twice', () => {
  const { recognizer } = startDictation();

  recognizer.emitEnd();
  recognizer.emitEnd();
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  expect(recognizer.start).toHaveBeenCalledTimes(2);
});

test.each([
  ['noSpeech', null],
  ['busy', 'busy'],
])('stops restarting when every session ends with %s', (sessionError, expectedError) => {
  const { recognizer, onFinish } = startDictation();

  endSessions(recognizer, 50, sessionError);

  expect(recognizer.start).toHaveBeenCalledTimes(1 + MAX_RESTARTS_WITHOUT_SPEECH);
  expect(onFinish.mock.calls).toEqual([[expectedError]]);
});

test('resets the restart limit on speech', () => {
  const { recognizer, onFinish } = startDictation();

  endSessions(recognizer, MAX_RESTARTS_WITHOUT_SPEECH);
  recognizer.emitPartialResult('سلام');
  endSessions(recognizer, MAX_RESTARTS_WITHOUT_SPEECH);

  expect(onFinish).not.toHaveBeenCalled();
});

test('measures the silence timeout from the latest speech', () => {
  const { recognizer } = startDictation();
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
  recognizer.emitPartialResult('سلام');

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
  expect(recognizer.stop).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});

test('accepts the final result that follows stop', () => {
  const { dictation, recognizer, onTextChange } = startDictation();
  recognizer.emitPartialResult('شکر');

  dictation.stop();
  recognizer.emitFinalResult('شکریہ');

  expect(onTextChange).toHaveBeenLastCalledWith('شکریہ');
});

test('aborts a recognizer that never answers stop', () => {
  const { dictation, recognizer, onFinish } = startDictation();

  dictation.stop();
  jest.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(onFinish.mock.calls).toEqual([[null]]);
});

test('does not restart after a stop between two sessions', () => {
  const { dictation, recognizer, onFinish } = startDictation();
  recognizer.emitEnd();

  dictation.stop();
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  expect(recognizer.start).toHaveBeenCalledTimes(1);
  expect(onFinish.mock.calls).toEqual([[null]]);
});

test('ignores an error that stop causes', () => {
  const { dictation, recognizer, onFinish } = startDictation();

  dictation.stop();
  recognizer.emitError('unavailable');

  expect(onFinish.mock.calls).toEqual([[null]]);
});

test('reports a lost connection that the recognizer detects after stop', () => {
  const { dictation, recognizer, onFinish } = startDictation();

  dictation.stop();
  recognizer.emitError('offline');

  expect(onFinish.mock.calls).toEqual([['offline']]);
});

test('does not restart after a permanent error', () => {
  const { recognizer, onFinish } = startDictation();

  endSessions(recognizer, 1, 'offline');

  expect(recognizer.start).toHaveBeenCalledTimes(1);
  expect(onFinish.mock.calls).toEqual([['offline']]);
});

test('refuses a recognizer that another dictation is using', () => {
  const { recognizer } = startDictation();

  const { onFinish, onTextChange } = startDictation(recognizer);
  recognizer.emitPartialResult('سلام');

  expect(onFinish).toHaveBeenCalledWith('busy');
  expect(onTextChange).not.toHaveBeenCalled();
});
