import { deviceDraftFiles } from './device-draft-files';
import { deviceImageExporter } from './device-image-exporter';
import { devicePhotoPicker } from './device-photo-picker';
import type { PhotoServices } from './types';

export function createDevicePhotoServices(): PhotoServices {
  return { picker: devicePhotoPicker, files: deviceDraftFiles, exporter: deviceImageExporter };
}
