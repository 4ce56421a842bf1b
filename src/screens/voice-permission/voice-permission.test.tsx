import { act, screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { pressButton, renderApp } from '@tests/support/render-app';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

beforeEach(() => jest.clearAllMocks());

test('offers the settings when the request is denied', async () => {
  ExpoSpeechRecognitionModule.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await renderApp('/microphone-permission');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test.each([
  ['otherApp', 1],
  ['takhti', 0],
])('returns to the origin %s after the grant', async (origin, expectedExitCount) => {
  await renderApp(`/microphone-permission?origin=${origin}`);

  await pressButton('Back to typing');

  expect(exitApp).toHaveBeenCalledTimes(expectedExitCount);
});

test('returns to the other app on Android’s Back button', async () => {
  await renderApp('/microphone-permission?origin=otherApp');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(exitApp).toHaveBeenCalledTimes(1);
});
