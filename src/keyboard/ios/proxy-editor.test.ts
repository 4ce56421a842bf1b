import { FakeExtensionHost } from '@tests/native/support/fake-extension-host';
import { ProxyEditor } from './proxy-editor';

beforeEach(() => jest.useFakeTimers());

async function createEditor(fieldOptions) {
  const host = new FakeExtensionHost();
  const field = host.focusField(fieldOptions);
  const editor = new ProxyEditor(host, (callback, delayMs) => setTimeout(callback, delayMs));
  await editor.readEditorState();
  return { host, field, editor };
}

async function runWithTimers(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

test('deletes only the text after the common prefix', async () => {
  const { editor, host, field } = await createEditor({ text: 'سال' });
  const deleteBackward = jest.spyOn(host, 'deleteBackward');

  await editor.replaceTextBeforeCursor('سال', 'سلام');

  expect(field.getText()).toBe('سلام');
  expect(deleteBackward).toHaveBeenCalledTimes(2);
});

test('keeps the preceding text when one deletion removes several code points', async () => {
  const { editor, field } = await createEditor({ text: 'ابھی فوراً' });

  await editor.replaceTextBeforeCursor('فوراً', 'جلدی');

  expect(field.getText()).toBe('ابھی جلدی');
});

test('restores a letter that the host deletes together with its vowel mark', async () => {
  const { editor, field } = await createEditor({ text: 'فوراً' });

  await editor.replaceTextBeforeCursor('\u064B', '');

  expect(field.getText()).toBe('فورا');
});

test('replaces an emoji with one that has the same high surrogate', async () => {
  const { editor, field } = await createEditor({ text: 'a😀' });

  await editor.replaceTextBeforeCursor('😀', '😁');

  expect(field.getText()).toBe('a😁');
});

test('edits nothing if the context does not end with the expected text', async () => {
  const { editor, field } = await createEditor({ text: 'دوست' });

  expect(await editor.replaceTextBeforeCursor('سال', 'سلام')).toBe('mismatch');
  expect(field.getText()).toBe('دوست');
});

test('stops deleting when the host ignores deletions', async () => {
  const { editor, host } = await createEditor({ text: 'abc' });
  host.deleteBackward = jest.fn();

  await runWithTimers(editor.replaceTextBeforeCursor('bc', ''));

  expect(host.deleteBackward).toHaveBeenCalledTimes(2);
});

test('completes a replacement that the host applies only after the timeout', async () => {
  const { editor, field } = await createEditor({ text: 'یہ سال', latencyMs: 2000 });

  await runWithTimers(editor.replaceTextBeforeCursor('سال', 'سلام'));

  expect(field.getText()).toBe('یہ سلام');
});

test('reports the same text after iOS shortens the context window', async () => {
  const { editor, host } = await createEditor({ text: 'One. Two' });

  host.field.getContextWindow = (context) => context.slice(-3);

  expect(await editor.readEditorState()).toMatchObject({ textBeforeCursor: 'One. Two' });
});

test('a cursor at the start of the text does not make the field unreadable', async () => {
  const { editor, field } = await createEditor({ text: 'abc' });

  field.setSelection({ start: 0, end: 0 });

  expect(await editor.readEditorState()).toMatchObject({ textBeforeCursor: '' });
});

test('a field that never reports an insertion becomes unreadable', async () => {
  const { editor, host } = await createEditor();
  host.insertText = () => {};

  await runWithTimers(editor.replaceTextBeforeCursor('', 'a'));

  expect(await editor.readEditorState()).toMatchObject({ textBeforeCursor: null });
});

test('moves the cursor forward across a whole emoji', async () => {
  const { editor, field } = await createEditor({ text: '👍🏽a' });
  field.setSelection({ start: 0, end: 0 });

  await editor.moveCursor(1);

  expect(field.getSelection()).toEqual({ start: 4, end: 4 });
});

test.each([
  ['a deletion', (editor) => editor.deleteBackward()],
  ['a backward cursor step', (editor) => editor.moveCursor(-1)],
  ['a forward cursor step', (editor) => editor.moveCursor(1)],
])('%s in an empty field does not wait for the timeout', async (_name, performEdit) => {
  const { editor } = await createEditor();
  const startTimeMs = jest.now();

  await runWithTimers(performEdit(editor));

  expect(jest.now()).toBe(startTimeMs);
});

test('moves the cursor back across a paragraph break that the context omits', async () => {
  const getContextWindow = (context) => context.split('\n').at(-1);
  const { editor, field } = await createEditor({ text: 'a\nb', getContextWindow });
  field.setSelection({ start: 2, end: 2 });

  await editor.moveCursor(-1);

  expect(field.getSelection()).toEqual({ start: 1, end: 1 });
});
