import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createDeviceServices } from '@/services/device-services';
import { FakeInputMethod } from '@tests/native/support/fake-input-method';
import { registerKeyboardRoot } from './register-keyboard-root';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function renderKeyboardRoot(services = createDeviceServices()) {
  const inputMethod = new FakeInputMethod();
  const field = inputMethod.focusField();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerKeyboardRoot(services, inputMethod);
  const [, getComponent] = registerComponent.mock.lastCall;
  const KeyboardRoot = getComponent();
  await render(<KeyboardRoot />);
  return { inputMethod, field, KeyboardRoot };
}

async function layOutKeyboard() {
  await fireEvent(screen.getByTestId('keyboard'), 'layout', { nativeEvent: { layout: { width: 390 } } });
}

function createServicesThatFailOnce() {
  const services = createDeviceServices();
  const getStore = jest.spyOn(services.stores, 'getStore').mockImplementation(() => {
    throw new Error('The storage is unavailable.');
  });
  // React logs the error once its boundary has caught it.
  jest.spyOn(console, 'error').mockImplementation(() => getStore.mockRestore());
  return services;
}

test('draws the keys before the language data is loaded', async () => {
  const services = createDeviceServices();
  await renderKeyboardRoot(services);

  await layOutKeyboard();

  expect(screen.getByLabelText('Space')).toBeOnTheScreen();
  expect(services.keyboard.engines.isLanguageLoaded('urdu')).toBe(false);
});

test('types Urdu into the focused field', async () => {
  const { field } = await renderKeyboardRoot();
  await layOutKeyboard();

  for (const letter of 'salam') {
    await fireEvent(screen.getByLabelText(letter), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
  }
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(field.getText()).toBe('سلام');
});

test('stops listening to the service when the surface is released', async () => {
  const { inputMethod } = await renderKeyboardRoot();

  await screen.unmount();

  expect(inputMethod.events.eventNames()).toEqual([]);
});

test('a new surface reports its unchanged height again', async () => {
  const { inputMethod, KeyboardRoot } = await renderKeyboardRoot();
  const expectedAppearance = inputMethod.setKeyboardAppearance.mock.lastCall;
  await screen.unmount();
  inputMethod.setKeyboardAppearance.mockClear();

  await render(<KeyboardRoot />);

  expect(inputMethod.setKeyboardAppearance).toHaveBeenCalledWith(...expectedAppearance);
});

test('offers the input method picker after a render error', async () => {
  const { inputMethod } = await renderKeyboardRoot(createServicesThatFailOnce());

  await fireEvent.press(screen.getByRole('button', { name: 'Switch keyboard' }));

  expect(inputMethod.showInputMethodPicker).toHaveBeenCalledTimes(1);
});

test('Try again remounts the keyboard after a render error', async () => {
  await renderKeyboardRoot(createServicesThatFailOnce());

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByTestId('keyboard')).toBeOnTheScreen();
});
