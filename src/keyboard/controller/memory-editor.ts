import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';
import type { EditorState, EditResult, TextEditor } from './text-editor';
import { getFirstCharacter, getLastCharacter } from './typing/characters';

/** Offsets in UTF-16 code units. A cursor has `start` equal to `end`. */
export type TextSelection = { start: number; end: number };

export type MemoryEditorOptions = {
  text?: string;
  /** An insertion is truncated to fit, as in a native field. */
  maxLength?: number;
  /** Replaces the default Enter action, which inserts a newline. */
  onEnter?: () => void;
};

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** A text field held in memory. `setText` and `setSelection` are the host's side of it. */
export class MemoryEditor implements TextEditor {
  private readonly changes = createChangeEmitter();
  private text = '';
  private selection: TextSelection = { start: 0, end: 0 };

  /** Reports every change of the text or the selection, whether the keyboard or the host made it. */
  readonly subscribe: Subscribe = this.changes.subscribe;

  constructor(private readonly options: MemoryEditorOptions) {
    this.setText(options.text ?? '');
  }

  getText(): string {
    return this.text;
  }

  /** Returns the same object until the text or the selection changes. */
  getSelection(): TextSelection {
    return this.selection;
  }

  /** `selection` defaults to a cursor at the end, and is clamped to `text`. */
  setText(text: string, selection: TextSelection = { start: text.length, end: text.length }): void {
    const clampOffset = (offset: number): number => Math.max(0, Math.min(offset, text.length));
    const start = clampOffset(Math.min(selection.start, selection.end));
    const end = clampOffset(Math.max(selection.start, selection.end));
    if (text === this.text && start === this.selection.start && end === this.selection.end) return;
    this.text = text;
    this.selection = { start, end };
    this.changes.emitChange();
  }

  setSelection(selection: TextSelection): void {
    this.setText(this.text, selection);
  }

  async readEditorState(): Promise<EditorState> {
    return {
      textBeforeCursor: this.getTextBeforeCursor(),
      textAfterCursor: this.text.slice(this.selection.end),
      hasSelection: this.hasSelection(),
    };
  }

  async replaceTextBeforeCursor(expectedText: string, replacementText: string): Promise<EditResult> {
    if (!this.getTextBeforeCursor().endsWith(expectedText)) return 'mismatch';
    this.replaceSelection(replacementText, expectedText.length);
    return 'applied';
  }

  async deleteBackward(): Promise<void> {
    this.replaceSelection('', this.hasSelection() ? 0 : getLastCharacter(this.getTextBeforeCursor()).length);
  }

  async moveCursor(offset: number): Promise<void> {
    let cursor = offset < 0 ? this.selection.start : this.selection.end;
    for (let step = 0; step < Math.abs(offset); step++) {
      if (offset < 0) cursor -= getLastCharacter(this.text.slice(0, cursor)).length;
      else cursor += getFirstCharacter(this.text.slice(cursor)).length;
    }
    this.setSelection({ start: cursor, end: cursor });
  }

  async performEnterAction(): Promise<void> {
    if (this.options.onEnter) this.options.onEnter();
    else this.replaceSelection('\n', 0);
  }

  private getTextBeforeCursor(): string {
    return this.text.slice(0, this.selection.start);
  }

  private hasSelection(): boolean {
    return this.selection.start !== this.selection.end;
  }

  /** Replaces the selection together with the `precedingLength` code units before it. */
  private replaceSelection(replacementText: string, precedingLength: number): void {
    const prefix = this.text.slice(0, this.selection.start - precedingLength);
    const suffix = this.text.slice(this.selection.end);
    const availableLength = Math.max(0, (this.options.maxLength ?? Infinity) - prefix.length - suffix.length);
    const insertedText = replacementText.slice(0, availableLength).replace(TRAILING_HIGH_SURROGATE, '');
    const cursor = prefix.length + insertedText.length;
    this.setText(prefix + insertedText + suffix, { start: cursor, end: cursor });
  }
}

export function createMemoryEditor(options: MemoryEditorOptions = {}): MemoryEditor {
  return new MemoryEditor(options);
}
