import type { ImageExporter } from '@/services/photos/types';
import { defineDevSwitch } from '../../menu/dev-switch';
import { setSystemDialog } from '../system-dialog';
import { addToGallery } from './fake-gallery';
import { captureView } from './fake-view-capture';

const savePermissionSwitch = defineDevSwitch({
  id: 'photoSavePermission',
  label: 'Gallery write permission',
  options: ['granted', 'denied'],
});

const exportSwitch = defineDevSwitch({
  id: 'photoExport',
  label: 'Photo save and share',
  options: ['succeeds', 'fails'],
});

function throwIfExportFails(): void {
  if (exportSwitch.getValue() === 'fails') throw new Error('The photoExport dev switch is set to "fails".');
}

export const fakeImageExporter: ImageExporter = {
  captureView,
  // A data URI leaves no file.
  deleteCaptures: () => {},
  requestSavePermission: async () => savePermissionSwitch.getValue() === 'granted',
  async saveToGallery(uri) {
    throwIfExportFails();
    await addToGallery(uri);
  },
  async shareImage(uri) {
    throwIfExportFails();
    setSystemDialog({ title: 'Share sheet', message: 'PNG image', imageUri: uri });
  },
};
