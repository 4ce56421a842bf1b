import type { AndroidKeyboardModule, InputSession } from '../../../modules/system-keyboard/types';
import { getFieldPolicy } from '../controller/field-policy';
import type { InputField } from '../controller/input-field';
import type { EditorState, EditResult, TextEditor } from '../controller/text-editor';
import { getLastCharacter } from '../controller/typing/characters';
import { getCodeUnitOffset } from '../cursor-offset';
import { getEditorActionId, getInputField } from './editor-info';

// The constants of android.view.KeyEvent.
const KEYCODE_DPAD_LEFT = 21;
const KEYCODE_DPAD_RIGHT = 22;
const KEYCODE_ENTER = 66;
const KEYCODE_DEL = 67;

/**
 * The field of one input session. It sends a key event only where it cannot edit the text directly,
 * because Android can deliver a key event after an edit that was sent later.
 */
export class AndroidEditor implements TextEditor {
  readonly field: InputField;

  constructor(
    private readonly nativeModule: AndroidKeyboardModule,
    private readonly session: InputSession,
  ) {
    this.field = getInputField(session);
  }

  async readEditorState(): Promise<EditorState | null> {
    if (!getFieldPolicy(this.field).allowsTextReads) return { textBeforeCursor: null, hasSelection: false };
    return this.nativeModule.readEditorState(this.session.id);
  }

  replaceTextBeforeCursor(expectedText: string, replacementText: string): Promise<EditResult> {
    return this.nativeModule.replaceTextBeforeCursor(this.session.id, expectedText, replacementText);
  }

  setComposingText(text: string): Promise<void> {
    return this.nativeModule.setComposingText(this.session.id, text);
  }

  async deleteBackward(): Promise<void> {
    const state = await this.readEditorState();
    if (state?.hasSelection) {
      await this.replaceTextBeforeCursor('', '');
    } else if (state?.textBeforeCursor) {
      await this.replaceTextBeforeCursor(getLastCharacter(state.textBeforeCursor), '');
    } else {
      await this.sendKeyEvent(KEYCODE_DEL);
    }
  }

  async moveCursor(offset: number): Promise<void> {
    const state = await this.readEditorState();
    if (!state) return;
    const isReadable = state.textBeforeCursor !== null;
    if (isReadable && (await this.nativeModule.moveCursor(this.session.id, getCodeUnitOffset(state, offset))))
      return;
    for (let step = 0; step < Math.abs(offset); step++) {
      await this.sendKeyEvent(offset < 0 ? KEYCODE_DPAD_LEFT : KEYCODE_DPAD_RIGHT);
    }
  }

  async performEnterAction(): Promise<void> {
    if (this.field.type === 'raw') {
      await this.sendKeyEvent(KEYCODE_ENTER);
    } else if (this.field.enterAction === 'newline') {
      await this.replaceTextBeforeCursor('', '\n');
    } else {
      await this.nativeModule.performEditorAction(this.session.id, getEditorActionId(this.session));
    }
  }

  private sendKeyEvent(keyCode: number): Promise<void> {
    return this.nativeModule.sendKeyEvent(this.session.id, keyCode);
  }
}
