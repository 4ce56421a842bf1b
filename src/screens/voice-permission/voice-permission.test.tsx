import { screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { BackHandler } from 'react-native';
import { pressButton, renderApp } from '@tests/support/render-app';

test('offers the settings when the request is denied', async () => {
  ExpoSpeechRecognitionModule.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await renderApp('/microphone-permission');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test.each([
  ['otherApp', 1],
  ['takhti', 0],
])('returns to the origin %s after the grant', async (origin, expectedExitCount) => {
  const exitApp = jest
    .spyOn(BackHandler, 'exitApp')
    .mockReset()
    .mockImplementation(() => {});
  await renderApp(`/microphone-permission?origin=${origin}`);

  await pressButton('Back to typing');

  expect(exitApp).toHaveBeenCalledTimes(expectedExitCount);
});
