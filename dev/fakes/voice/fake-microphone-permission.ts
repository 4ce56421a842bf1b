import type { MicrophonePermission, PermissionStatus } from '@/services/voice/types';
import { defineDevSwitch } from '../../menu/dev-switch';
import { setSystemDialog } from '../system-dialog';

const microphoneSwitch = defineDevSwitch({
  id: 'microphone',
  label: 'Microphone',
  options: ['undetermined', 'granted', 'denied'],
});

async function showPermissionDialog(): Promise<PermissionStatus> {
  const status = await new Promise<PermissionStatus>((resolve) =>
    setSystemDialog({
      title: 'Allow Takhti to record audio?',
      message: 'Closing this dialog denies the permission.',
      action: { title: 'Allow', onPress: () => resolve('granted') },
      onClose: () => resolve('denied'),
    }),
  );
  setSystemDialog(null);
  return status;
}

export const fakeMicrophonePermission: MicrophonePermission = {
  getStatus: async () => microphoneSwitch.getValue(),
  async request() {
    if (microphoneSwitch.getValue() === 'undetermined')
      microphoneSwitch.setValue(await showPermissionDialog());
    return microphoneSwitch.getValue();
  },
};
