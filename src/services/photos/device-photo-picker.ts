import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPicker, PickResult } from './types';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function convertPickerResult(result: ImagePickerResult): PickResult {
  return result.canceled ? { status: 'cancelled' } : { status: 'picked', photo: result.assets[0] };
}

/** Below Android 10, launching the camera also asks for write access and rejects if it is denied. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

async function takePhoto(): Promise<PickResult> {
  try {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'cameraDenied' };
    return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    return { status: isPermissionError(error) ? 'cameraDenied' : 'cameraUnavailable' };
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') return takePhoto();
    // The system's photo picker grants access to the chosen photo, so it needs no permission.
    return convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },
  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && !result.canceled ? result.assets[0] : null;
  },
};
