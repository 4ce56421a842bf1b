import { fireEvent, screen } from '@testing-library/react-native';
import { createTemporaryFile, renderPhotoText } from '@tests/support/photo-device';
import { createTestProject, createUrduText } from '@tests/support/photo-fixtures';
import { renderWithMessages } from '@tests/support/quick-messages';
import { pressButton } from '@tests/support/render-app';
import { throwStorageError } from '@tests/support/storage-error';
import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { PHOTO_PROJECT_STORE } from '@/persistence/photo-project-store';

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///picked.jpg', mimeType: 'image/jpeg' }] };
const PHOTO_PROJECT = createTestProject({
  sourceUri: 'photo.jpeg',
  thumbnailUri: 'thumbnail.jpeg',
  backgroundColors: null,
});

const saveAsync = jest.fn(async () => ({ uri: createTemporaryFile(), width: 4096, height: 2731 }));
const renderAsync = jest.fn(async () => ({ saveAsync, release: () => {} }));

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: () => {} });
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

/** Returns the layers that "Put on a photo" creates for a message. */
async function putMessageOnBackground(text) {
  const { stores } = await renderWithMessages('/message/a', { a: text });
  await pressButton('Put on a photo');
  await pressButton('Emerald background');
  return stores.getStore(PHOTO_PROJECT_STORE).getProjects()[0].layers;
}

test('asks for no permission on entry', async () => {
  await renderPhotoText('/photo-text');

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('stores a picked photo in the documents under a relative name', async () => {
  const { store, files } = await renderPhotoText('/photo-text');

  await pressButton('Gallery');

  await screen.findByRole('button', { name: 'Add text' });
  const [{ sourceUri }] = store.getProjects();
  expect(await files.getFileUri(sourceUri)).toBe(`${Paths.document.uri}photo-drafts/${sourceUri}`);
});

test('opens a photo that was picked while Android had destroyed the Activity', async () => {
  getPendingResultAsync.mockResolvedValueOnce(PICKED_RESULT);

  await renderPhotoText('/photo-text');

  expect(await screen.findByRole('button', { name: 'Add text' })).toBeOnTheScreen();
});

test('shows no error when the picker is cancelled', async () => {
  await renderPhotoText('/photo-text');

  await pressButton('Camera');

  expect(screen.queryByText(/Couldn’t|Opening photo/)).toBeNull();
});

test('offers the settings when the camera is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { openAppSettings } = await renderPhotoText('/photo-text');

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(openAppSettings).toHaveBeenCalled();
});

test('explains a camera that does not open', async () => {
  launchCameraAsync.mockRejectedValueOnce(new Error('No activity found'));
  await renderPhotoText('/photo-text');

  await pressButton('Camera');

  expect(await screen.findByText(/Couldn’t open the camera/)).toBeOnTheScreen();
});

test('explains an unreadable file', async () => {
  renderAsync.mockRejectedValueOnce(new Error('Loading bitmap failed'));
  await renderPhotoText('/photo-text');

  await pressButton('Gallery');

  expect(await screen.findByText(/Couldn’t open that file/)).toBeOnTheScreen();
});

test('explains a photo that cannot be written', async () => {
  saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await renderPhotoText('/photo-text');

  await pressButton('Gallery');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test.each(['Emerald background', 'Gallery'])(
  'explains a draft from %s that cannot be stored',
  async (name) => {
    const { store } = await renderPhotoText('/photo-text');
    jest.spyOn(store, 'saveProject').mockImplementation(throwStorageError);

    await pressButton(name);

    expect(await screen.findByText(/Couldn’t start a draft/)).toBeOnTheScreen();
  },
);

test('deletes the imported photo of a draft that cannot be stored', async () => {
  const { store, files } = await renderPhotoText('/photo-text');
  const saveProject = jest.spyOn(store, 'saveProject').mockImplementation(throwStorageError);

  await pressButton('Gallery');

  await screen.findByText(/Couldn’t/);
  const [[{ sourceUri }]] = saveProject.mock.calls;
  expect(await files.getFileUri(sourceUri)).toBeNull();
});

test('starts a background in the status size', async () => {
  const { store } = await renderPhotoText('/photo-text');

  await fireEvent.press(screen.getByRole('radio', { name: 'Status' }));
  await pressButton('Emerald background');

  expect(store.getProjects()).toMatchObject([{ width: 1440, height: 2560 }]);
});

test('lists no draft for a background that was left without text', async () => {
  await renderPhotoText('/photo-text');

  await pressButton('Emerald background');
  await pressButton('Back');

  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
});

test('deletes a draft with its files', async () => {
  const { store, files } = await renderPhotoText('/photo-text', [PHOTO_PROJECT]);

  await pressButton('Delete draft: عید مبارک');
  await pressButton('Delete');

  expect(store.getProjects()).toEqual([]);
  expect([await files.getFileUri('photo.jpeg'), await files.getFileUri('thumbnail.jpeg')]).toEqual([
    null,
    null,
  ]);
});

test.each([
  ['1,000 characters', createUrduText(1000)],
  ['URL syntax', '100% خوشی & #عید? 1+1'],
  ['a percent-encoded link', 'example.com/a%20b'],
])('puts a message with %s on the picture unchanged', async (_, text) => {
  const layers = await putMessageOnBackground(text);

  expect(layers.map((layer) => layer.text).join(' ')).toBe(text);
});

test.each([
  ['Urdu', 'nastaliq', 'عید مبارک'],
  ['Arabic', 'naskh', 'رَبِّ زِدْنِي عِلْمًا'],
])('sets an %s message in %s', async (_, expectedFont, text) => {
  expect(await putMessageOnBackground(text)).toMatchObject([{ font: expectedFont }]);
});

test('starts without text when the message is dismissed', async () => {
  const { store } = await renderPhotoText('/photo-text?messageId=short-1');

  await pressButton('Start without this text');
  await pressButton('Emerald background');

  expect(store.getProjects()[0].layers).toEqual([]);
});
