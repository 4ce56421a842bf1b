import { Platform } from 'react-native';
import { createMemoryStorage } from '@/persistence/storage/memory-storage';
import { createStoreRegistry } from '@/persistence/store-registry';
import { SystemKeyboard } from '../../../modules/system-keyboard';
import { createDeviceKeyboardStatus } from './device-keyboard-status';

function createService(platform, systemStatus) {
  jest.replaceProperty(Platform, 'OS', platform);
  SystemKeyboard.getKeyboardStatus.mockResolvedValue(systemStatus);
  return createDeviceKeyboardStatus(createStoreRegistry(() => createMemoryStorage()));
}

test('Android opens the picker and waits for the system to report the selection', async () => {
  const service = createService('android', 'enabled');

  await service.selectKeyboard();

  expect(SystemKeyboard.showInputMethodPicker).toHaveBeenCalled();
  expect(await service.getStatus()).toBe('enabled');
});

test('iOS is not active before the user confirms the selection', async () => {
  expect(await createService('ios', 'enabled').getStatus()).toBe('enabled');
});

test('iOS is active once the user confirms the selection', async () => {
  const service = createService('ios', 'enabled');

  await service.selectKeyboard();

  expect(await service.getStatus()).toBe('active');
});

test('iOS asks for a new confirmation after the keyboard was removed', async () => {
  const service = createService('ios', 'enabled');
  await service.selectKeyboard();

  SystemKeyboard.getKeyboardStatus.mockResolvedValueOnce('notEnabled');

  expect([await service.getStatus(), await service.getStatus()]).toEqual(['notEnabled', 'enabled']);
});
