import type { TextEditor } from '@/keyboard/controller/text-editor';
import { flushPromises } from './typing-keyboard';

/** Returns an editor that forwards to `editor` every call that `overrides` does not define. */
export function overrideEditor(editor: TextEditor, overrides: Partial<TextEditor>): TextEditor {
  return { ...interceptCalls(editor, (call) => call()), ...overrides };
}

/** Both the call and its answer arrive in a later turn of the event loop. */
export function createLateEditor(editor: TextEditor): TextEditor {
  return interceptCalls(editor, async (call) => {
    await flushPromises();
    const result = await call();
    await flushPromises();
    return result;
  });
}

export function createUnreadableEditor(editor: TextEditor): TextEditor {
  return overrideEditor(editor, {
    readEditorState: async () => ({ textBeforeCursor: null, hasSelection: false }),
    replaceTextBeforeCursor: async (expectedText, replacementText) =>
      expectedText === '' ? editor.replaceTextBeforeCursor('', replacementText) : 'mismatch',
  });
}

/**
 * An unreadable editor with composing text. `endComposingText` is the host's side: it leaves that text
 * in the field, as a host does when the keyboard hides or the focus moves.
 */
export function createComposingEditor(editor: TextEditor): TextEditor & { endComposingText: () => void } {
  let composingText = '';
  return {
    ...createUnreadableEditor(editor),
    readEditorState: async () => ({
      textBeforeCursor: null,
      hasSelection: false,
      hasComposingText: composingText !== '',
    }),
    async setComposingText(text) {
      await editor.replaceTextBeforeCursor(composingText, text);
      composingText = text;
    },
    endComposingText() {
      composingText = '';
    },
  };
}

function interceptCalls(
  editor: TextEditor,
  runCall: <Result>(call: () => Promise<Result>) => Promise<Result>,
): TextEditor {
  return {
    readEditorState: () => runCall(() => editor.readEditorState()),
    replaceTextBeforeCursor: (expectedText, replacementText) =>
      runCall(() => editor.replaceTextBeforeCursor(expectedText, replacementText)),
    deleteBackward: () => runCall(() => editor.deleteBackward()),
    moveCursor: (offset) => runCall(() => editor.moveCursor(offset)),
    performEnterAction: () => runCall(() => editor.performEnterAction()),
  };
}
