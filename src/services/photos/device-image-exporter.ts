import { format } from 'date-fns';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';
import type { Size } from '@/photo-text/geometry';
import type { ImageExporter } from './types';

/** From Android 11, an app adds to the gallery without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;
/** Keeps iOS from rounding a size such as 4096 / 3 points up to 4,097 pixels. */
const ROUNDING_MARGIN_PX = 0.01;

function getCaptureDirectory(): Directory {
  return new Directory(Paths.cache, 'photo-captures');
}

function getCaptureOptions({ width, height }: Size): CaptureOptions {
  if (Platform.OS === 'android') return { width, height };
  // iOS takes the size in points, and its default method returns a blank image for a large view.
  return {
    width: (width - ROUNDING_MARGIN_PX) / PixelRatio.get(),
    height: (height - ROUNDING_MARGIN_PX) / PixelRatio.get(),
    useRenderInContext: true,
  };
}

export const deviceImageExporter: ImageExporter = {
  async captureView(view, pixelSize) {
    const location = await captureRef(view, { format: 'png', ...getCaptureOptions(pixelSize) });
    // iOS returns a path, and Android a URI.
    const temporaryFile = new File(Platform.OS === 'ios' ? `file://${location}` : location);
    const directory = getCaptureDirectory();
    directory.create({ idempotent: true });
    // The gallery and the share sheet show this name.
    const file = new File(directory, `Takhti-${format(new Date(), 'yyyyMMdd-HHmmssSSS')}.png`);
    await temporaryFile.move(file);
    return file.uri;
  },
  deleteCaptures() {
    const directory = getCaptureDirectory();
    if (directory.exists) directory.delete();
  },
  async requestSavePermission() {
    if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly)).granted;
  },
  async saveToGallery(uri) {
    await Asset.create(uri);
  },
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
