import type { VoiceServices } from './types';

export function createDeviceVoiceServices(): VoiceServices {
  return {};
}
