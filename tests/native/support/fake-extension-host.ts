import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createMemoryEditor } from '@/keyboard/controller/memory-editor';
import { PROJECT_ROOT } from './source-files';

export const VIEWPORT = { width: 390, isLandscape: false, isDarkMode: false, needsNextKeyboardKey: false };

/** Stands in for the extension's Swift code, and for the app that owns the focused field. */
export class FakeExtensionHost {
  /** Set this to the extension's event handler. */
  sendEvent = () => {};
  sceneUpdates = [];
  documentId = 0;
  /** Every access to a file with one of these names fails. */
  inaccessibleFileNames = new Set();

  playKeySound = jest.fn();
  reportFailure = jest.fn();

  /** Pass the `files` of an earlier host to simulate a new process. */
  constructor({
    files = { appGroup: {}, privateContainer: {} },
    bundleDirectory = path.join(PROJECT_ROOT, 'assets/language'),
  } = {}) {
    this.files = files;
    this.bundleDirectory = bundleDirectory;
  }

  /** Shows the keyboard in a new field, and returns the field. `getContextWindow` limits the reported text. */
  focusField({ text, maxLength, traits = {}, ...behavior } = {}) {
    const editor = createMemoryEditor({ text, maxLength });
    this.field = {
      editor,
      traits,
      isReadable: true,
      latencyMs: 0,
      getContextWindow: (context) => context,
      ...behavior,
    };
    this.documentId++;
    editor.subscribe(() => setTimeout(() => this.sendEvent({ type: 'editorChange' })));
    this.sendEvent({ type: this.isKeyboardVisible ? 'editorChange' : 'inputStart' });
    this.sendEvent({ type: 'layout', ...VIEWPORT });
    this.isKeyboardVisible = true;
    return editor;
  }

  hideKeyboard() {
    this.isKeyboardVisible = false;
    this.sendEvent({ type: 'inputEnd' });
  }

  /** Returns what the Swift view would show. */
  getScene() {
    return Object.assign({}, ...this.sceneUpdates);
  }

  renderScene(updateJson) {
    this.sceneUpdates.push(JSON.parse(updateJson));
  }

  readDocumentId() {
    return String(this.documentId);
  }

  readInputTraits() {
    return this.field.traits;
  }

  readEditorState() {
    const { editor, isReadable, getContextWindow } = this.field;
    const text = isReadable ? editor.getText() : '';
    const { start, end } = editor.getSelection();
    return {
      textBeforeCursor: getContextWindow(text.slice(0, start)),
      textAfterCursor: text.slice(end),
      hasSelection: start !== end,
      hasText: editor.getText() !== '',
    };
  }

  insertText(text) {
    this.editField((editor) => editor.replaceTextBeforeCursor('', text));
  }

  /** Removes a whole grapheme cluster, so a letter goes together with its vowel marks. */
  deleteBackward() {
    this.editField((editor) => {
      const { start, end } = editor.getSelection();
      const graphemes = [...new Intl.Segmenter().segment(editor.getText().slice(0, start))];
      editor.replaceTextBeforeCursor(start === end ? (graphemes.at(-1)?.segment ?? '') : '', '');
    });
  }

  moveCursor(codeUnitOffset) {
    this.editField((editor) => {
      const cursor = editor.getSelection().start + codeUnitOffset;
      editor.setSelection({ start: cursor, end: cursor });
    });
  }

  readTextFile(location, fileName) {
    if (this.inaccessibleFileNames.has(fileName)) return undefined;
    if (location !== 'bundle') return this.files[location][fileName] ?? '';
    const filePath = path.join(this.bundleDirectory, fileName);
    return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
  }

  writePrivateFile(fileName, text) {
    if (this.inaccessibleFileNames.has(fileName)) return false;
    this.files.privateContainer[fileName] = text;
    return true;
  }

  appendPrivateFile(fileName, text) {
    return this.writePrivateFile(fileName, (this.files.privateContainer[fileName] ?? '') + text);
  }

  scheduleTimer(timerId, delayMs) {
    setTimeout(() => this.sendEvent({ type: 'timer', timerId }), delayMs);
  }

  editField(edit) {
    const { editor, latencyMs } = this.field;
    if (latencyMs > 0) setTimeout(() => edit(editor), latencyMs);
    else edit(editor);
  }
}
