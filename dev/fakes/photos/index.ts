import type { PhotoServices } from '@/services/photos/types';
import { createFakeDirectory } from './fake-directory';
import { fakeImageExporter } from './fake-image-exporter';
import { fakePhotoPicker } from './fake-photo-picker';

export function createFakePhotoServices(): PhotoServices {
  return { picker: fakePhotoPicker, files: createFakeDirectory('photo-drafts'), exporter: fakeImageExporter };
}
