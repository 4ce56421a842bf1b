import { createPlainKeyboard, createTouchKeyboard, getFrameCenter } from '@tests/support/touch-keyboard';

test('shifts one letter after a tap', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.tapControls('Shift', 'A', 'b');

  expect(keyboard.getFieldText()).toBe('Ab');
});

test('locks capitals from a double tap until the next tap', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.tapControls('Shift', 'Shift', 'A', 'B', 'Caps lock', 'c');

  expect(keyboard.getFieldText()).toBe('ABc');
});

test('turns off after a slow second tap', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.tapControls('Shift');
  await jest.advanceTimersByTimeAsync(1000);
  await keyboard.tapControls('Shift', 'a');

  expect(keyboard.getFieldText()).toBe('a');
});

test('locks capitals after a long press', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.longPressControl('Shift');
  await keyboard.typeKeys('AB');

  expect(keyboard.getFieldText()).toBe('AB');
});

test('shifts every letter typed while it is held', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.sendTouch('start', 'Shift', 1);
  await keyboard.typeKeys('AB');
  await keyboard.sendTouch('end', 'Shift', 1);
  await keyboard.typeKeys('c');

  expect(keyboard.getFieldText()).toBe('ABc');
});

test('overrides an automatic capital', async () => {
  const keyboard = await createTouchKeyboard({ mode: 'english' });

  await keyboard.tapControls('Shift', 'h');

  expect(keyboard.getFieldText()).toBe('h');
});

test('capitalizes only the first of several letters that arrive before the editor answers', async () => {
  const keyboard = await createTouchKeyboard({ mode: 'english' });
  const points = [...'HEY'].map((letter) => getFrameCenter(keyboard.findNode(letter).frame));

  for (const point of points) {
    keyboard.controller.handleTouch({ id: 0, phase: 'start', ...point });
    keyboard.controller.handleTouch({ id: 0, phase: 'end', ...point });
  }
  await keyboard.controller.waitForEdits();

  expect(keyboard.getFieldText()).toBe('Hey');
});

test('gives the second Urdu letter of a key', async () => {
  const keyboard = await createTouchKeyboard({ mode: 'urdu' });

  await keyboard.tapControls('Shift', 'آ', 'پ');

  expect(keyboard.getFieldText()).toBe('آپ');
});
