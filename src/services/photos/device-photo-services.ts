import type { PhotoServices } from './types';

export function createDevicePhotoServices(): PhotoServices {
  return {};
}
