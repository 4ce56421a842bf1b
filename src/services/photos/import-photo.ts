import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';
import { MAX_IMAGE_EDGE_PX } from '@/photo-text/limits';
import type { Backdrop } from '@/photo-text/project';
import { createId } from '@/utils/create-id';
import type { DraftFiles, PickedPhoto } from './types';

const THUMBNAIL_EDGE_PX = 640;
const JPEG_QUALITY = 0.95;
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

export class PhotoStorageError extends Error {}

/** The decoder applies the EXIF orientation and downsamples while it reads. */
function decodeImage(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
  return context.renderAsync().finally(() => context.release());
}

function saveAndReleaseImage(image: ImageRef, format: SaveFormat): Promise<ImageResult> {
  return image.saveAsync({ format, compress: JPEG_QUALITY }).finally(() => image.release());
}

/**
 * Stores an upright, downscaled copy of the photo and a thumbnail. Rejects with `PhotoStorageError`
 * if they cannot be written, and with the decoder's error if the photo is unreadable.
 */
export async function importPhoto(files: DraftFiles, { uri, mimeType = '' }: PickedPhoto): Promise<Backdrop> {
  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const sourceUri = `${createId()}.${format}`;
  const thumbnailUri = `thumbnail-${sourceUri}`;
  const image = await decodeImage(uri, MAX_IMAGE_EDGE_PX);
  try {
    const copy = await saveAndReleaseImage(image, format);
    const thumbnail = await saveAndReleaseImage(await decodeImage(copy.uri, THUMBNAIL_EDGE_PX), format);
    await files.storeFile(thumbnail.uri, thumbnailUri);
    await files.storeFile(copy.uri, sourceUri);
    return { sourceUri, thumbnailUri, backgroundColors: null, width: copy.width, height: copy.height };
  } catch (error) {
    throw new PhotoStorageError(`Cannot write ${sourceUri}.`, { cause: error });
  }
}

export async function deletePhoto(files: DraftFiles, { sourceUri, thumbnailUri }: Backdrop): Promise<void> {
  if (sourceUri !== null) await files.deleteFile(sourceUri);
  if (thumbnailUri !== null) await files.deleteFile(thumbnailUri);
}
