import { createPlainKeyboard, createTouchKeyboard, getFrameCenter } from '@tests/support/touch-keyboard';

test('types a key when the finger lifts', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.sendTouch('start', 'a');
  expect(keyboard.getFieldText()).toBe('');

  await keyboard.sendTouch('end', 'a');
  expect(keyboard.getFieldText()).toBe('a');
});

test('types overlapping touches in landing order when the second finger lifts first', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.sendTouch('start', 'a', 0);
  await keyboard.sendTouch('start', 'p', 1);
  await keyboard.sendTouch('end', 'p', 1);
  await keyboard.sendTouch('end', 'a', 0);

  expect(keyboard.getFieldText()).toBe('ap');
});

test('types from the symbol page when a finger lands before the page key lifts', async () => {
  const keyboard = await createPlainKeyboard();
  const firstKeyCenter = getFrameCenter(keyboard.findNode('q').frame);

  const pageKeyCenter = await keyboard.sendTouch('start', 'Symbols', 1);
  await keyboard.sendTouch('start', firstKeyCenter, 2);
  await keyboard.sendTouch('end', pageKeyCenter, 1);
  await keyboard.sendTouch('end', firstKeyCenter, 2);

  expect(keyboard.getFieldText()).toBe('1');
});

test('types a letter when a finger lands before the space after a symbol lifts', async () => {
  const keyboard = await createPlainKeyboard();
  const firstKeyCenter = getFrameCenter(keyboard.findNode('q').frame);
  await keyboard.tapControls('Symbols', '?');

  const spaceCenter = await keyboard.sendTouch('start', 'Space', 1);
  await keyboard.sendTouch('start', firstKeyCenter, 2);
  await keyboard.sendTouch('end', spaceCenter, 1);
  await keyboard.sendTouch('end', firstKeyCenter, 2);

  expect(keyboard.getFieldText()).toBe('? q');
});

test('capitalizes only the first of two overlapping letters', async () => {
  const keyboard = await createTouchKeyboard({ mode: 'english' });
  const secondKeyCenter = getFrameCenter(keyboard.findNode('E').frame);

  const firstKeyCenter = await keyboard.sendTouch('start', 'H', 1);
  await keyboard.sendTouch('start', secondKeyCenter, 2);
  await keyboard.sendTouch('end', firstKeyCenter, 1);
  await keyboard.sendTouch('end', secondKeyCenter, 2);

  expect(keyboard.getFieldText()).toBe('He');
});

test('types a held letter before a backspace from the other thumb', async () => {
  const keyboard = await createPlainKeyboard({ text: 'x' });

  await keyboard.sendTouch('start', 'a', 1);
  await keyboard.tapControls('Backspace');
  await keyboard.sendTouch('end', 'a', 1);

  expect(keyboard.getFieldText()).toBe('x');
});

test('types the letter that the finger slid to', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.sendTouch('start', 'a');
  await keyboard.sendTouch('move', 's');
  await keyboard.sendTouch('end', 's');

  expect(keyboard.getFieldText()).toBe('s');
});

test('does not press Enter when a finger slides onto it', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.sendTouch('start', '.');
  await keyboard.sendTouch('move', 'Enter');
  await keyboard.sendTouch('end', 'Enter');

  expect(keyboard.getFieldText()).toBe('.');
});

test('types nothing for a cancelled touch', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.sendTouch('start', 'a');
  await keyboard.sendTouch('cancel', 'a');

  expect(keyboard.getFieldText()).toBe('');
});

test('does not type a held key into the next field', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.sendTouch('start', 'a');
  await keyboard.focusField({ field: { capitalization: 'none' } });
  await keyboard.sendTouch('end', 'a');

  expect(keyboard.getFieldText()).toBe('');
});

test('repeats backspace until the finger lifts', async () => {
  const keyboard = await createPlainKeyboard({ text: '0123456789' });

  await keyboard.longPressControl('Backspace');
  await jest.advanceTimersByTimeAsync(1000);

  expect(keyboard.getFieldText()).toBe('0123');
});

test('queues no backspace repeats behind a slow editor', async () => {
  const keyboard = await createPlainKeyboard({ text: '0123456789', field: { type: 'password' } });
  const deleteBackward = keyboard.editor.deleteBackward.bind(keyboard.editor);
  keyboard.editor.deleteBackward = () =>
    new Promise((resolve) => setTimeout(resolve, 2000)).then(deleteBackward);
  const point = getFrameCenter(keyboard.findNode('Backspace').frame);

  keyboard.controller.handleTouch({ id: 0, phase: 'start', ...point });
  await jest.advanceTimersByTimeAsync(1000);
  keyboard.controller.handleTouch({ id: 0, phase: 'end', ...point });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(keyboard.getFieldText()).toBe('012345678');
});

test('types the hinted character after a long press', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.longPressControl('e');

  expect(keyboard.getFieldText()).toBe('3');
});

test('types the popup option that the finger slid to', async () => {
  const keyboard = await createTouchKeyboard({ text: 'کیا' });

  await keyboard.holdControl('۔');
  await keyboard.sendTouch('end', await keyboard.sendTouch('move', '؟'));

  expect(keyboard.getFieldText()).toBe('کیا؟');
});

test('types an open popup option before a later key from the other thumb', async () => {
  const keyboard = await createPlainKeyboard();

  const point = await keyboard.holdControl('e');
  await keyboard.sendTouch('end', await keyboard.sendTouch('start', 'm', 1), 1);
  await keyboard.sendTouch('end', point);

  expect(keyboard.getFieldText()).toBe('3m');
});

test('moves the cursor towards the start of English text on a slide to the left', async () => {
  const keyboard = await createTouchKeyboard({ text: 'hello' });

  await keyboard.slideOnSpace(-42);

  expect(keyboard.editor.getSelection()).toEqual({ start: 2, end: 2 });
});

test('moves the cursor towards the start of Urdu text on a slide to the right', async () => {
  const keyboard = await createTouchKeyboard({ mode: 'english', text: 'شکریہ' });

  await keyboard.slideOnSpace(42);

  expect(keyboard.editor.getSelection()).toEqual({ start: 2, end: 2 });
});

test('slides back from the start of a paragraph in its own direction', async () => {
  const keyboard = await createTouchKeyboard({ text: 'hello' });
  await keyboard.slideOnSpace(-100);

  await keyboard.slideOnSpace(22);

  expect(keyboard.editor.getSelection()).toEqual({ start: 1, end: 1 });
});

test('types no space after a slide', async () => {
  const keyboard = await createPlainKeyboard({ text: 'hello' });

  await keyboard.slideOnSpace(-42);

  expect(keyboard.getFieldText()).toBe('hello');
});

test('does not read a password to find its direction', async () => {
  const keyboard = await createTouchKeyboard({ text: 'secret', field: { type: 'password' } });
  const readEditorState = jest.spyOn(keyboard.editor, 'readEditorState');

  await keyboard.slideOnSpace(-42);

  expect(readEditorState).not.toHaveBeenCalled();
});

test('opens the keyboard picker instead of typing on a long press of space', async () => {
  const keyboard = await createPlainKeyboard();

  await keyboard.longPressControl('Space');

  expect(keyboard.host.showKeyboardPicker).toHaveBeenCalledTimes(1);
  expect(keyboard.getFieldText()).toBe('');
});

test('types a long-pressed space if the host has no picker', async () => {
  const keyboard = await createPlainKeyboard({ host: { showKeyboardPicker: undefined } });

  await keyboard.longPressControl('Space');

  expect(keyboard.getFieldText()).toBe(' ');
});

test('moves the cursor when the read of the text direction throws', async () => {
  const keyboard = await createPlainKeyboard({ text: 'abc' });
  jest.spyOn(keyboard.editor, 'readEditorState').mockRejectedValueOnce(new Error('Connection closed'));

  await keyboard.slideOnSpace(-25);

  expect(keyboard.editor.getSelection()).toEqual({ start: 2, end: 2 });
});
