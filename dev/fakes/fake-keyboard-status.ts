import type { KeyboardStatusService } from '@/services/keyboard-status/types';
import { defineDevSwitch } from '../menu/dev-switch';
import { setSystemDialog } from './system-dialog';

export const keyboardStatusSwitch = defineDevSwitch({
  id: 'keyboardStatus',
  label: 'System keyboard',
  options: ['notEnabled', 'enabled', 'active'],
});

export const platformSwitch = defineDevSwitch({
  id: 'platform',
  label: 'Platform',
  options: ['android', 'ios'],
});

export const fakeKeyboardStatus: KeyboardStatusService = {
  get platform() {
    return platformSwitch.getValue();
  },
  getStatus: async () => keyboardStatusSwitch.getValue(),
  async openInputSettings() {
    setSystemDialog({
      title: 'On-screen keyboards',
      message: 'This input method may be able to collect all the text you type.',
      action: { title: 'Turn on Takhti', onPress: () => keyboardStatusSwitch.setValue('enabled') },
    });
  },
  async selectKeyboard() {
    if (platformSwitch.getValue() === 'ios') {
      keyboardStatusSwitch.setValue('active');
      return;
    }
    setSystemDialog({
      title: 'Choose input method',
      message: 'Another keyboard is selected.',
      action: { title: 'Use Takhti', onPress: () => keyboardStatusSwitch.setValue('active') },
    });
  },
};
