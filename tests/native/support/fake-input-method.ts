import { EventEmitter } from 'node:events';
import { createMemoryEditor } from '@/keyboard/controller/memory-editor';

const TEXT_SESSION = { inputType: 1, imeOptions: 0, actionId: 0, isDarkMode: false, isLandscape: false };
const KEYCODE_DEL = 67;

/** Stands in for the Kotlin module, its service and the app that owns the focused field. */
export class FakeInputMethod {
  events = new EventEmitter();
  focusedField = null;
  visibleSession = null;
  nextSessionId = 1;

  showInputMethodPicker = jest.fn(async () => {});
  setKeyboardAppearance = jest.fn(async () => {});
  performEditorAction = jest.fn(async () => {});

  readEditorState = jest.fn((sessionId) =>
    this.callField(sessionId, null, ({ editor, isReadable, composingText }) =>
      isReadable
        ? editor.readEditorState()
        : {
            textBeforeCursor: null,
            textAfterCursor: null,
            hasSelection: false,
            hasComposingText: composingText !== '',
          },
    ),
  );

  sendKeyEvent = jest.fn((sessionId, keyCode) =>
    this.callField(sessionId, undefined, async ({ editor }) => {
      if (keyCode === KEYCODE_DEL) await editor.deleteBackward();
    }),
  );

  replaceTextBeforeCursor(sessionId, expectedText, replacementText) {
    return this.callField(sessionId, 'inactive', ({ editor, isReadable }) =>
      isReadable || expectedText === ''
        ? editor.replaceTextBeforeCursor(expectedText, replacementText)
        : 'mismatch',
    );
  }

  setComposingText(sessionId, text) {
    return this.callField(sessionId, undefined, async (field) => {
      await field.editor.replaceTextBeforeCursor(field.composingText, text);
      field.composingText = text;
    });
  }

  moveCursor(sessionId, codeUnitOffset) {
    return this.callField(sessionId, false, ({ editor }) => {
      const cursor = editor.getSelection().start + codeUnitOffset;
      editor.setSelection({ start: cursor, end: cursor });
      return true;
    });
  }

  async getInputSession() {
    return this.visibleSession;
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  /** Shows the keyboard in a new field, and returns the field. */
  focusField({ text, maxLength, isReadable = true, latencyMs = 0, session } = {}) {
    const editor = createMemoryEditor({ text, maxLength });
    editor.subscribe(() => this.events.emit('onSelectionChange'));
    const id = this.nextSessionId++;
    this.focusedField = { id, editor, isReadable, latencyMs, composingText: '' };
    this.publishSession({ ...TEXT_SESSION, ...session, id });
    return editor;
  }

  restartInput(changes) {
    this.publishSession({ ...this.visibleSession, ...changes });
  }

  hideKeyboard() {
    this.publishSession(null);
  }

  publishSession(session) {
    this.focusedField.composingText = '';
    this.visibleSession = session;
    this.events.emit('onInputSessionChange', { session });
  }

  async callField(sessionId, inactiveResult, call) {
    const { latencyMs } = this.focusedField;
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return this.focusedField.id === sessionId ? call(this.focusedField) : inactiveResult;
  }
}
