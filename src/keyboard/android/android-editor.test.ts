import { FakeInputMethod } from '@tests/native/support/fake-input-method';
import { AndroidEditor } from './android-editor';

const PASSWORD_SESSION = { inputType: 0x81 };
const RAW_SESSION = { inputType: 0 };

function createEditor(fieldOptions) {
  const inputMethod = new FakeInputMethod();
  const field = inputMethod.focusField(fieldOptions);
  const getKeyCodes = () => inputMethod.sendKeyEvent.mock.calls.map(([, keyCode]) => keyCode);
  return {
    inputMethod,
    field,
    getKeyCodes,
    editor: new AndroidEditor(inputMethod, inputMethod.visibleSession),
  };
}

test('deletes a whole emoji without a key event', async () => {
  const { editor, field, getKeyCodes } = createEditor({ text: 'a👍🏽' });

  await editor.deleteBackward();

  expect(field.getText()).toBe('a');
  expect(getKeyCodes()).toEqual([]);
});

test('sends the delete key to an empty field, which may remove a recipient chip', async () => {
  const { editor, getKeyCodes } = createEditor();

  await editor.deleteBackward();

  expect(getKeyCodes()).toEqual([67]);
});

test('deletes in a password field without reading it', async () => {
  const { editor, field, inputMethod } = createEditor({ text: 'secret', session: PASSWORD_SESSION });

  await editor.deleteBackward();

  expect(field.getText()).toBe('secre');
  expect(inputMethod.readEditorState).not.toHaveBeenCalled();
});

test('moves the cursor across a whole emoji', async () => {
  const { editor, field } = createEditor({ text: 'a👍🏽' });

  await editor.moveCursor(-1);

  expect(field.getSelection()).toEqual({ start: 1, end: 1 });
});

test('moves the cursor of an unreadable field with arrow keys', async () => {
  const { editor, getKeyCodes } = createEditor({ isReadable: false });

  await editor.moveCursor(-2);

  expect(getKeyCodes()).toEqual([21, 21]);
});

test('Enter inserts a newline in a field without an action', async () => {
  const { editor, field } = createEditor();

  await editor.performEnterAction();

  expect(field.getText()).toBe('\n');
});

test('Enter performs the action of the field', async () => {
  const { editor, inputMethod } = createEditor({ session: { imeOptions: 4 } });

  await editor.performEnterAction();

  expect(inputMethod.performEditorAction).toHaveBeenCalledWith(inputMethod.visibleSession.id, 4);
});

test('Enter is a key event in a raw field', async () => {
  const { editor, getKeyCodes } = createEditor({ session: RAW_SESSION });

  await editor.performEnterAction();

  expect(getKeyCodes()).toEqual([66]);
});
