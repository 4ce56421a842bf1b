import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createPlainKeyboard, createTouchKeyboard, getFrameCenter } from '@tests/support/touch-keyboard';
import { KeyboardView } from './KeyboardView';
import * as nodeViewModule from './NodeView';

const KEYBOARD_PAGE_Y = 500;

const nodeViewSpy = jest.spyOn(nodeViewModule, 'NodeView');

async function renderKeyboard(createKeyboard = createPlainKeyboard) {
  const keyboard = await createKeyboard();
  await render(<KeyboardView controller={keyboard.controller} />);
  return keyboard;
}

function createTouch(keyboard, label, identifier = 0) {
  const { x, y } = getFrameCenter(keyboard.findNode(label).frame);
  return { identifier, locationX: x, locationY: y, pageX: x, pageY: y + KEYBOARD_PAGE_Y };
}

async function fireResponderEvents(eventNames, touch, touches = []) {
  for (const eventName of eventNames) {
    await fireEvent(screen.getByTestId('keyboard-touch-area'), `responder${eventName}`, {
      nativeEvent: { ...touch, changedTouches: [touch], touches },
    });
  }
}

test('redraws only the strip, the candidates and the touched key on a keystroke', async () => {
  const keyboard = await renderKeyboard(createTouchKeyboard);
  nodeViewSpy.mockClear();

  await fireResponderEvents(['Grant', 'Start', 'End', 'Release'], createTouch(keyboard, 'k'));

  expect(nodeViewSpy.mock.calls.map(([{ node }]) => node.id).sort()).toEqual([
    'candidate-1',
    'candidate-2',
    'candidate-3',
    'expander',
    'key-preview',
    'pressed-0',
    'preview-converted',
    'preview-typed',
  ]);
});

test('types the letters of two overlapping fingers in order', async () => {
  const keyboard = await renderKeyboard();
  const firstTouch = createTouch(keyboard, 'a', 0);
  const secondTouch = createTouch(keyboard, 'p', 1);

  await fireResponderEvents(['Grant', 'Start'], firstTouch);
  await fireResponderEvents(['Start', 'End'], secondTouch, [firstTouch]);
  await fireResponderEvents(['End', 'Release'], firstTouch);

  expect(keyboard.getFieldText()).toBe('ap');
});

test('types nothing when the system cancels the touch', async () => {
  const keyboard = await renderKeyboard();

  await fireResponderEvents(['Grant', 'Start', 'End', 'Terminate'], createTouch(keyboard, 'a'));

  expect(keyboard.getFieldText()).toBe('');
});

test('types the key that a screen reader activates', async () => {
  const keyboard = await renderKeyboard();

  await fireEvent(screen.getByRole('button', { name: 'a' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(keyboard.getFieldText()).toBe('a');
});

test('inserts the emoji of a pressed grid cell', async () => {
  const keyboard = await renderKeyboard();
  await act(() => keyboard.tapControls('Emoji'));

  await fireEvent.press(screen.getByRole('button', { name: 'grinning face' }));

  expect(keyboard.getFieldText()).toBe('😀');
});
