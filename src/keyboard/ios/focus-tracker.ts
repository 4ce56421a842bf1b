import type { KeyboardController, ScheduleTimer } from '../controller/types';
import { getInputField } from './input-traits';
import { ProxyEditor } from './proxy-editor';
import type { ExtensionHost } from './types';

/** Starts input in each field that gains focus. iOS sends no event for that while the keyboard stays visible. */
export class FocusTracker {
  private isKeyboardVisible = false;
  private editor: ProxyEditor | null = null;
  private fieldJson = '';

  constructor(
    private readonly controller: KeyboardController,
    private readonly host: ExtensionHost,
    private readonly scheduleTimer: ScheduleTimer,
  ) {}

  startInput(): Promise<void> {
    this.isKeyboardVisible = true;
    this.editor?.close();
    return this.syncFocusedField();
  }

  async finishInput(): Promise<void> {
    const { editor } = this;
    this.isKeyboardVisible = false;
    await this.controller.finishInput();
    editor?.close();
  }

  /** Does nothing unless the focused field or its traits have changed. */
  async syncFocusedField(): Promise<void> {
    if (!this.isKeyboardVisible) return;
    const field = getInputField(this.host.readInputTraits());
    const fieldJson = JSON.stringify(field);
    if (!this.editor?.isFocused()) {
      this.editor?.close();
      this.editor = new ProxyEditor(this.host, this.scheduleTimer);
    } else if (fieldJson === this.fieldJson) {
      return;
    }
    this.fieldJson = fieldJson;
    await this.controller.startInput(field, this.editor);
  }
}
