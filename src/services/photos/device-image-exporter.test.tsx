import { createTemporaryFile } from '@tests/support/photo-device';
import { requestPermissionsAsync } from 'expo-media-library';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deviceImageExporter } from './device-image-exporter';

const PIXEL_SIZE = { width: 4096, height: 2731 };

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  deviceImageExporter.deleteCaptures();
});

test('captures in pixels on Android', async () => {
  captureRef.mockResolvedValue(createTemporaryFile());

  await deviceImageExporter.captureView({}, PIXEL_SIZE);

  expect(captureRef).toHaveBeenCalledWith({}, { format: 'png', ...PIXEL_SIZE });
});

test('captures in points with renderInContext on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(createTemporaryFile().replace('file://', ''));

  await deviceImageExporter.captureView({}, PIXEL_SIZE);

  expect(captureRef.mock.calls[0][1]).toMatchObject({
    width: expect.closeTo(4096 / 3),
    useRenderInContext: true,
  });
});

test.each([
  [29, [[true]]],
  [30, []],
])('on Android API %d makes the write-only permission requests %j', async (apiLevel, expectedCalls) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await deviceImageExporter.requestSavePermission();

  expect(requestPermissionsAsync.mock.calls).toEqual(expectedCalls);
});
