import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { SystemKeyboard } from '../../../modules/system-keyboard';
import { setKeepScreenOn } from './keep-screen-on';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([true, false])('passes %s to the keyboard module on Android', (isEnabled) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  setKeepScreenOn(isEnabled);

  expect(SystemKeyboard.setKeepScreenOn).toHaveBeenCalledWith(isEnabled);
});

test('deactivates the tag that it activated on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setKeepScreenOn(true);
  const [expectedTag] = activateKeepAwakeAsync.mock.lastCall;

  setKeepScreenOn(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(expectedTag);
});
