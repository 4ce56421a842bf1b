import { createMemoryEditor } from './memory-editor';

test('refuses an edit whose expected text is not before the cursor', async () => {
  const editor = createMemoryEditor({ text: 'abc' });

  expect(await editor.replaceTextBeforeCursor('x', 'y')).toBe('mismatch');
  expect(editor.getText()).toBe('abc');
});

test('replaces the selection on an insertion', async () => {
  const editor = createMemoryEditor({ text: 'abcd' });
  editor.setSelection({ start: 1, end: 3 });

  await editor.replaceTextBeforeCursor('', 'x');

  expect(editor.getText()).toBe('axd');
});

test('truncates an insertion at maxLength without splitting a surrogate pair', async () => {
  const editor = createMemoryEditor({ maxLength: 3 });

  await editor.replaceTextBeforeCursor('', 'ab🙂');

  expect(editor.getText()).toBe('ab');
});

test('moves the cursor over an emoji in one step', async () => {
  const editor = createMemoryEditor({ text: 'a🇵🇰' });

  await editor.moveCursor(-1);

  expect(editor.getSelection()).toEqual({ start: 1, end: 1 });
});

test('does not notify a subscriber when nothing changes', () => {
  const editor = createMemoryEditor({ text: 'abc' });
  const listener = jest.fn();
  editor.subscribe(listener);

  editor.setText('abc');

  expect(listener).not.toHaveBeenCalled();
});
