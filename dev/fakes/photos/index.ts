import type { PhotoServices } from '@/services/photos/types';

export function createFakePhotoServices(): PhotoServices {
  return {};
}
