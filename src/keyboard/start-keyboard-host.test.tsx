import { AppRegistry, Platform } from 'react-native';
import { createDeviceServices } from '@/services/device-services';
import { SystemKeyboard } from '../../modules/system-keyboard';
import { startKeyboardHost } from './start-keyboard-host';

function startHostOn(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  startKeyboardHost(createDeviceServices());
}

test('Android registers the keyboard component', () => {
  startHostOn('android');

  expect(AppRegistry.getAppKeys()).toContain('TakhtiKeyboard');
});

test('iOS shares the settings with the extension', () => {
  startHostOn('ios');

  expect(SystemKeyboard.writeSharedFile).toHaveBeenCalledWith(
    'shared-state.json',
    expect.stringContaining('"defaultMode":"roman"'),
  );
});

test('iOS excludes the stores from backup', () => {
  startHostOn('ios');

  expect(SystemKeyboard.excludeStoresFromBackup).toHaveBeenCalledTimes(1);
});
