import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceFrames, renderEditor, renderPhotoText } from '@tests/support/photo-device';
import { createTestLayers, createTestProject, createUrduText } from '@tests/support/photo-fixtures';
import { pressButton } from '@tests/support/render-app';
import { throwStorageError } from '@tests/support/storage-error';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LayerText } from '@/components/LayerText';

jest.mock('@/components/LayerText', () => ({
  LayerText: jest.fn(jest.requireActual('@/components/LayerText').LayerText),
}));

const CENTER = { x: 250, y: 250 };

async function fireGesture(name, event) {
  const states = [State.BEGAN, State.ACTIVE, ...(name === 'tap' ? [] : [State.ACTIVE]), State.END];
  await act(() =>
    fireGestureHandler(
      getByGestureTestId(`canvas-${name}`),
      states.map((state) => ({ ...event, state })),
    ),
  );
  await advanceFrames();
  await advanceFrames();
}

function typeText(text) {
  return fireEvent.changeText(screen.getByLabelText('Text on the picture'), text);
}

async function openStyleTab(name) {
  await fireGesture('tap', CENTER);
  await fireEvent.press(screen.getByRole('tab', { name }));
}

test('saves an added text of several lines to the draft', async () => {
  const { getLayers } = await renderEditor({ layers: [] });

  await pressButton('Add text');
  await typeText('عید\nمبارک ');
  await pressButton('Done');

  expect(getLayers()).toMatchObject([{ text: 'عید\nمبارک' }]);
});

test('reports an edit that cannot be stored', async () => {
  const { store } = await renderEditor();
  jest.spyOn(store, 'saveProject').mockImplementation(throwStorageError);
  await fireGesture('tap', CENTER);

  await pressButton('Duplicate');

  expect(screen.getByText(/Couldn’t save your draft/)).toBeOnTheScreen();
});

test('explains a draft whose photo is missing', async () => {
  const project = createTestProject({ sourceUri: 'photo.jpeg', backgroundColors: null });
  const { files } = await renderPhotoText('/photo-text', [project]);
  await files.deleteFile('photo.jpeg');

  await pressButton('Open draft: عید مبارک');

  expect(await screen.findByText('Photo not found')).toBeOnTheScreen();
});

test('edits a layer on a second tap', async () => {
  const { getLayers } = await renderEditor();

  await fireGesture('tap', CENTER);
  await fireGesture('tap', CENTER);
  await typeText('خوش آمدید');
  await pressButton('Done');

  expect(getLayers()).toMatchObject([{ text: 'خوش آمدید' }]);
});

test.each([
  ['a blank text', ' \n'],
  ['501 characters', createUrduText(501)],
])('does not accept %s', async (_, text) => {
  await renderEditor();

  await pressButton('Add text');
  await typeText(text);

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('explains the character limit', async () => {
  await renderEditor();

  await pressButton('Add text');
  await typeText(createUrduText(501));

  expect(screen.getByText(/up to 500 characters/)).toBeOnTheScreen();
});

test('asks before the back button discards typed text', async () => {
  await renderEditor();
  await pressButton('Add text');
  await typeText('عید');

  await act(() => router.back());

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('closes the style sheet on the Android back button', async () => {
  await renderEditor();
  await fireGesture('tap', CENTER);

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByText('Tap a text to style it')).toBeOnTheScreen();
});

test.each(['Add text', 'Duplicate'])('explains the layer limit on %s', async (buttonName) => {
  await renderEditor({ layers: createTestLayers(20) });
  await fireGesture('tap', { x: 70, y: 50 });

  await pressButton(buttonName);

  expect(screen.getByText(/up to 20 texts/)).toBeOnTheScreen();
});

test.each([
  ['pan', { ...CENTER, translationX: 50, translationY: -20 }, { x: 600, y: 460 }],
  ['pinch', { focalX: 250, focalY: 250, scale: 1.5 }, { sizePt: 150 }],
  ['rotation', { anchorX: 250, anchorY: 250, rotation: Math.PI / 4 }, { rotationDeg: 45 }],
])('saves the result of a %s in image coordinates', async (gestureName, event, expectedFields) => {
  const { getLayers } = await renderEditor();

  await fireGesture(gestureName, event);

  expect(getLayers()).toMatchObject([expectedFields]);
});

test('re-renders only the dragged one of 20 layers', async () => {
  const layers = createTestLayers(20);
  await renderEditor({ layers });
  LayerText.mockClear();

  await fireGesture('pan', { x: 70, y: 50, translationX: 30, translationY: 30 });

  expect(LayerText.mock.calls.map(([props]) => props.layer.id)).toEqual([layers[0].id]);
});

test.each([
  ['Font', 'radio', 'Naskh', { font: 'naskh' }],
  ['Font', 'radio', 'Align right', { alignment: 'right' }],
  ['Colour', 'radio', 'Gold', { color: '#FBBF24' }],
  ['Colour', 'switch', 'Shadow', { shadow: true }],
  ['Stroke', 'radio', 'Red', { strokeColor: '#DC2626' }],
])('applies the %s tab’s %s %s', async (tabName, role, name, expectedFields) => {
  const { getLayers } = await renderEditor();
  await openStyleTab(tabName);

  await fireEvent.press(screen.getByRole(role, { name }));

  expect(getLayers()).toMatchObject([expectedFields]);
});

test.each([
  ['Font', 'Size', 1, { sizePt: 15 }],
  ['Colour', 'Opacity', 40, { opacity: 0.4 }],
  ['Stroke', 'Width', 6, { strokeWidth: 6, strokeColor: '#111111' }],
])('applies the %s tab’s %s slider', async (tabName, label, value, expectedFields) => {
  const { getLayers } = await renderEditor();
  await openStyleTab(tabName);

  await fireEvent(screen.getByLabelText(label), 'valueChange', value);

  expect(getLayers()).toMatchObject([expectedFields]);
});

test('restores a deleted layer on Undo', async () => {
  const { getLayers } = await renderEditor();
  await fireGesture('tap', CENTER);
  await pressButton('Delete text');
  expect(getLayers()).toHaveLength(0);

  await pressButton('Undo');

  expect(getLayers()).toHaveLength(1);
});
