import type { VoiceServices } from '@/services/voice/types';
import { defineServerOutcomeSwitch } from '../../menu/server-outcome-switch';
import { fakeMicrophonePermission } from './fake-microphone-permission';
import { FakeRecognizer } from './fake-recognizer';

defineServerOutcomeSwitch({
  id: 'translation',
  label: 'Translator',
  options: ['success', 'error', 'timeout'],
});

export function createFakeVoiceServices(): VoiceServices {
  return { recognizer: new FakeRecognizer(), microphonePermission: fakeMicrophonePermission };
}
