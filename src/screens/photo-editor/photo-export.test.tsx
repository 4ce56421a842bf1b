import { screen } from '@testing-library/react-native';
import {
  advanceFrames,
  createTemporaryFile,
  fireLayout,
  fireTestIdEvent,
  renderEditor,
} from '@tests/support/photo-device';
import { createTestLayer } from '@tests/support/photo-fixtures';
import { pressButton } from '@tests/support/render-app';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const EXPORTED_FILE = expect.stringMatching(/\/Takhti-[\d-]+\.png$/);
const HIDDEN = { includeHiddenElements: true };

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockImplementation(async () => createTemporaryFile());
});

async function exportPicture(buttonName) {
  await pressButton(buttonName);
  await fireLayout('export-canvas', 500, 500);
}

test('saves one PNG to the gallery', async () => {
  await renderEditor();

  await exportPicture('Save');

  expect(Asset.create.mock.calls).toEqual([[EXPORTED_FILE]]);
});

test('opens the share sheet with the PNG', async () => {
  await renderEditor();

  await exportPicture('Share');

  expect(shareAsync).toHaveBeenCalledWith(EXPORTED_FILE, expect.objectContaining({ mimeType: 'image/png' }));
});

test('shows progress while it exports', async () => {
  await renderEditor();

  await pressButton('Save');

  expect(screen.getByRole('progressbar', { name: 'Saving your picture…' })).toBeOnTheScreen();
});

test('lays out the export at one screen pixel per image pixel', async () => {
  await renderEditor({ width: 4096, height: 2731 });

  await pressButton('Save');

  expect(screen.getByTestId('export-canvas', HIDDEN)).toHaveStyle({
    width: 4096 / PixelRatio.get(),
    height: 2731 / PixelRatio.get(),
  });
});

test('captures only after the photo has loaded', async () => {
  await renderEditor({ sourceUri: 'photo.jpeg', backgroundColors: null });
  await exportPicture('Save');
  expect(captureRef).not.toHaveBeenCalled();

  await fireTestIdEvent('export-photo', 'load');
  await advanceFrames();

  expect(captureRef).toHaveBeenCalledTimes(1);
});

test('captures a translucent layer opaque and places the image with its opacity', async () => {
  await renderEditor({ layers: [createTestLayer({ opacity: 0.5 })] });
  await pressButton('Save');
  expect(screen.getByTestId('export-layer', HIDDEN)).toHaveStyle({ opacity: 1 });

  await fireLayout('export-layer', 200, 100);

  expect(screen.getByTestId('export-layer-image', HIDDEN)).toHaveStyle({
    opacity: 0.5,
    width: 200,
    height: 100,
  });
});

test('offers the settings when write access is denied', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { openAppSettings } = await renderEditor();

  await pressButton('Save');
  await pressButton('Open settings');

  expect(openAppSettings).toHaveBeenCalled();
});

test.each([
  ['capture', captureRef, 'Save', /Couldn’t save the picture/],
  ['gallery write', Asset.create, 'Save', /Couldn’t save the picture/],
  ['share', shareAsync, 'Share', /Couldn’t share the picture/],
])('reports a failed %s', async (_, nativeCall, buttonName, expectedMessage) => {
  nativeCall.mockRejectedValueOnce(new Error('Native failure'));
  await renderEditor();

  await exportPicture(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
