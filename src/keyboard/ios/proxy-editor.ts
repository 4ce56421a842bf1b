import type { EditorState, EditResult, TextEditor } from '../controller/text-editor';
import { removeLastCharacter, splitCharacters } from '../controller/typing/characters';
import type { ScheduleTimer } from '../controller/types';
import { getCodeUnitOffset } from '../cursor-offset';
import { findRemainingText, haveSameEnding } from './context-window';
import type { ExtensionHost, ProxyState } from './types';

const POLL_INTERVAL_MS = 10;
const CONTEXT_TIMEOUT_MS = 200;
const MAX_KNOWN_TEXT_LENGTH = 256;

/**
 * One field behind `UITextDocumentProxy`. The proxy can only insert and delete, and may report an edit
 * late, so each step waits for the context to change. Later keys wait in the controller's queue.
 */
export class ProxyEditor implements TextEditor {
  private readonly documentId: string | undefined;
  private isClosed = false;
  /** An empty field gives no context whether or not it is readable. */
  private readability: 'unknown' | 'readable' | 'unreadable' = 'unknown';
  /**
   * The text before the cursor, which stays stable while iOS moves the start of its context window.
   * Null if the field is unreadable or has not been read, as a password field never is.
   */
  private knownText: string | null = null;

  constructor(
    private readonly host: ExtensionHost,
    private readonly scheduleTimer: ScheduleTimer,
  ) {
    this.documentId = host.readDocumentId();
  }

  isFocused(): boolean {
    return !this.isClosed && this.host.readDocumentId() === this.documentId;
  }

  close(): void {
    this.isClosed = true;
    this.knownText = null;
  }

  async readEditorState(): Promise<EditorState | null> {
    const state = this.isFocused() ? this.host.readEditorState() : undefined;
    if (!state) return null;
    const { textBeforeCursor, textAfterCursor, hasSelection, hasText } = state;
    if (textBeforeCursor !== '' || textAfterCursor !== '' || hasSelection) this.readability = 'readable';
    else if (hasText && this.readability === 'unknown') this.readability = 'unreadable';

    if (this.readability === 'unreadable') {
      this.knownText = null;
    } else if (this.knownText === null || !haveSameEnding(this.knownText, textBeforeCursor)) {
      this.knownText = textBeforeCursor;
    }
    return { textBeforeCursor: this.knownText, textAfterCursor, hasSelection };
  }

  async replaceTextBeforeCursor(expectedText: string, replacementText: string): Promise<EditResult> {
    if (!this.isFocused()) return 'inactive';
    if (expectedText === '' && replacementText !== '') return this.insertText(replacementText);
    if (!this.readContext().endsWith(expectedText)) return 'mismatch';
    if (this.host.readEditorState()?.hasSelection) await this.deleteBackward();

    let text = this.readContext();
    const targetText = text.slice(0, text.length - expectedText.length) + replacementText;
    // Each pass shortens `text`, and the loop stops at the prefix that it shares with `targetText`.
    while (!targetText.startsWith(text)) {
      const remainingText = await this.deleteLastCharacter(text);
      if (!this.isFocused()) return 'inactive';
      if (remainingText === null) return 'mismatch';
      this.knownText &&= this.knownText.slice(0, remainingText.length - text.length);
      text = remainingText;
    }
    return text === targetText ? 'applied' : this.insertText(targetText.slice(text.length));
  }

  async deleteBackward(): Promise<void> {
    const state = this.readStateIfReadable();
    const isAtContextStart = state?.textBeforeCursor === '' && !state.hasSelection;
    await this.performEdit(() => this.host.deleteBackward(), { expectsChange: !isAtContextStart });
  }

  async moveCursor(offset: number): Promise<void> {
    const state = this.readStateIfReadable();
    const offsetInContext = state ? getCodeUnitOffset(state, offset) : 0;
    // The context ends at a paragraph break, which the cursor must still be able to cross.
    const codeUnitOffset = offsetInContext || offset;
    await this.performEdit(() => this.host.moveCursor(codeUnitOffset), {
      expectsChange: offsetInContext !== 0,
    });
  }

  /** A single-line field turns the newline into its return action. */
  async performEnterAction(): Promise<void> {
    await this.performEdit(() => this.host.insertText('\n'));
  }

  private async insertText(text: string): Promise<EditResult> {
    await this.performEdit(() => this.host.insertText(text));
    if (this.knownText === null) return 'applied';
    this.knownText = (this.knownText + text).slice(-MAX_KNOWN_TEXT_LENGTH);
    return this.readability === 'unknown' ? this.checkFirstInsertion(text) : 'applied';
  }

  /** Undoes the insertion if it shows that the field is unreadable, so that the controller repeats the key. */
  private async checkFirstInsertion(text: string): Promise<EditResult> {
    await this.readEditorState();
    if (this.readability === 'unreadable') {
      for (let count = splitCharacters(text).length; count > 0; count--) await this.deleteBackward();
      return 'mismatch';
    }
    // The field still claims to be empty. It may have rejected `text`, so there is nothing safe to undo.
    if (this.readability === 'unknown') this.readability = 'unreadable';
    return 'applied';
  }

  /** Returns what is left of `text`, or null if the field changed in another way. */
  private async deleteLastCharacter(text: string): Promise<string | null> {
    const isConfirmed = await this.performEdit(() => this.host.deleteBackward());
    // A host that has not answered still applies edits in order.
    return isConfirmed ? findRemainingText(text, this.readContext()) : removeLastCharacter(text);
  }

  /**
   * Does nothing unless the field is focused. Resolves to true if the proxy reports a change before the timeout.
   * An edit past either end of the text changes nothing, so `expectsChange: false` skips the wait.
   */
  private async performEdit(edit: () => void, { expectsChange = true } = {}): Promise<boolean> {
    if (!this.isFocused()) return false;
    const previousState = this.knownText === null ? null : this.serializeState();
    edit();
    if (previousState === null || !expectsChange) return false;
    for (let elapsedMs = 0; this.serializeState() === previousState; elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs >= CONTEXT_TIMEOUT_MS) return false;
      await new Promise<void>((resolve) => this.scheduleTimer(resolve, POLL_INTERVAL_MS));
      if (!this.isFocused()) return false;
    }
    return true;
  }

  private readStateIfReadable(): ProxyState | undefined {
    return this.knownText === null || !this.isFocused() ? undefined : this.host.readEditorState();
  }

  private readContext(): string {
    return this.host.readEditorState()?.textBeforeCursor ?? '';
  }

  private serializeState(): string {
    return JSON.stringify(this.host.readEditorState() ?? null);
  }
}
