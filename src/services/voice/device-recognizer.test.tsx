import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceRecognizer } from './device-recognizer';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

function collectEvents(addListener, eventName, nativeEvent) {
  const events = [];
  const unsubscribe = addListener((event) => events.push(event));
  ExpoSpeechRecognitionModule.emit(eventName, nativeEvent);
  unsubscribe();
  return events;
}

test.each([
  ['ios', 'languageUnsupported'],
  ['android', null],
])('on %s, answers a locale list without Urdu with %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await deviceRecognizer.checkSupport('ur-PK')).toBe(expected);
});

test('reports a phone without a recognition service', async () => {
  ExpoSpeechRecognitionModule.isRecognitionAvailable.mockReturnValueOnce(false);

  expect(await deviceRecognizer.checkSupport('ur-PK')).toBe('unavailable');
});

test.each([
  ['network', ['offline']],
  ['language-not-supported', ['languagePackMissing']],
  ['service-not-allowed', ['unavailable']],
  ['aborted', []],
])('maps the native error %s to %j', (error, expected) => {
  expect(collectEvents(deviceRecognizer.onError, 'error', { error })).toEqual(expected);
});

test('accepts a final result with no alternatives', () => {
  const events = collectEvents(deviceRecognizer.onResult, 'result', { isFinal: true, results: [] });

  expect(events).toEqual([{ text: '', isFinal: true }]);
});

test('reports nomatch as an empty final result', () => {
  expect(collectEvents(deviceRecognizer.onResult, 'nomatch')).toEqual([{ text: '', isFinal: true }]);
});

test('reports a disconnected recognition service as busy, not offline', () => {
  expect(collectEvents(deviceRecognizer.onError, 'error', { error: 'network', code: 11 })).toEqual(['busy']);
});
