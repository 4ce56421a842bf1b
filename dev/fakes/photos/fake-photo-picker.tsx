import type { PhotoPicker, PhotoSource, PickedPhoto } from '@/services/photos/types';
import { defineDevSwitch } from '../../menu/dev-switch';
import { setSystemDialog } from '../system-dialog';
import { getSavedPictureUris } from './fake-gallery';
import { FakePhotoGrid, type PhotoChoice } from './FakePhotoGrid';
import { CAMERA_SAMPLE, drawSamplePhoto, GALLERY_SAMPLES, type SamplePhoto } from './sample-photos';

const PREVIEW_WIDTH_PX = 360;
const UNREADABLE_PHOTO = { uri: 'data:image/jpeg;base64,AAAA' };

const cameraSwitch = defineDevSwitch({
  id: 'camera',
  label: 'Camera',
  options: ['granted', 'denied', 'unavailable'],
});

const photoFileSwitch = defineDevSwitch({
  id: 'photoFile',
  label: 'Picked photo',
  options: ['readable', 'unreadable'],
});

function createSampleChoice(sample: SamplePhoto): PhotoChoice {
  return {
    name: sample.name,
    previewUri: drawSamplePhoto(sample, PREVIEW_WIDTH_PX),
    getPhoto: () => ({ uri: drawSamplePhoto(sample), mimeType: 'image/jpeg' }),
  };
}

async function getChoices(source: PhotoSource): Promise<PhotoChoice[]> {
  if (source === 'camera') return [createSampleChoice(CAMERA_SAMPLE)];
  const savedChoices = (await getSavedPictureUris()).map((uri, index) => ({
    name: `Saved picture ${index + 1}`,
    previewUri: uri,
    getPhoto: () => ({ uri, mimeType: 'image/png' }),
  }));
  return [...savedChoices, ...GALLERY_SAMPLES.map(createSampleChoice)];
}

/** Resolves to null if the dialog is closed. */
async function showPicker(source: PhotoSource): Promise<PickedPhoto | null> {
  const choices = await getChoices(source);
  const photo = await new Promise<PickedPhoto | null>((resolve) =>
    setSystemDialog({
      title: source === 'camera' ? 'Camera' : 'Photos',
      message: 'Choose a picture.',
      body: <FakePhotoGrid choices={choices} onPick={resolve} />,
      onClose: () => resolve(null),
    }),
  );
  setSystemDialog(null);
  return photo;
}

export const fakePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && cameraSwitch.getValue() === 'denied') return { status: 'cameraDenied' };
    if (source === 'camera' && cameraSwitch.getValue() === 'unavailable')
      return { status: 'cameraUnavailable' };
    const photo = await showPicker(source);
    if (!photo) return { status: 'cancelled' };
    return { status: 'picked', photo: photoFileSwitch.getValue() === 'readable' ? photo : UNREADABLE_PHOTO };
  },
  takePendingPhoto: async () => null,
};
