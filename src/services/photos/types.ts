import type { ViewInstance } from 'react-native';
import type { Size } from '@/photo-text/geometry';

export type PhotoSource = 'gallery' | 'camera';
export type PickedPhoto = { uri: string; mimeType?: string };
export type PickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'cameraDenied' | 'cameraUnavailable' };

export interface PhotoPicker {
  /** Rejects if the chosen file cannot be read. */
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  /** Returns, once, a photo that was picked while Android had destroyed the app's Activity. */
  takePendingPhoto(): Promise<PickedPhoto | null>;
}

/** The drafts' images, kept in the app's documents. */
export interface DraftFiles {
  storeFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Returns null if the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  deleteFile(fileName: string): Promise<void>;
}

export interface ImageExporter {
  /** Returns the URI of a temporary PNG. The view must be laid out at `pixelSize / PixelRatio.get()`. */
  captureView(view: ViewInstance, pixelSize: Size): Promise<string>;
  deleteCaptures(): void;
  requestSavePermission(): Promise<boolean>;
  saveToGallery(uri: string): Promise<void>;
  shareImage(uri: string): Promise<void>;
}

export type PhotoServices = { picker: PhotoPicker; files: DraftFiles; exporter: ImageExporter };
