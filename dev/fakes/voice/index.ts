import type { VoiceServices } from '@/services/voice/types';

export function createFakeVoiceServices(): VoiceServices {
  return {};
}
