import { containsUrduLetter } from '../engine/orthography';
import { getFieldPolicy } from './field-policy';
import type { InputField } from './input-field';
import { resolveShiftState, type ShiftMode } from './shift-key';
import type { TextEditor } from './text-editor';
import { SerialQueue } from './typing/serial-queue';
import type { TypingCommand, TypingController } from './typing/types';

const FIRST_LETTER = /\p{L}/u;

/**
 * Sends commands to the typing controller one after another. A letter's case and a cursor step's
 * direction depend on the text before them, so each is decided once the earlier commands are applied.
 */
export class CommandSequencer {
  private readonly queue = new SerialQueue();
  /** Null if the field must not be read. */
  private readableEditor: TextEditor | null = null;
  /** The direction of the paragraph at the last cursor slide. Null until one has been read. */
  private isRightToLeft: boolean | null = null;

  constructor(private readonly typing: TypingController) {}

  startInput(field: InputField, editor: TextEditor): Promise<void> {
    return this.queue.enqueueTask(() => {
      this.readableEditor = getFieldPolicy(field).allowsTextReads ? editor : null;
      this.isRightToLeft = null;
      return this.typing.startInput(field, editor);
    });
  }

  finishInput(): Promise<void> {
    return this.queue.enqueueTask(() => {
      this.readableEditor = null;
      return this.typing.finishInput();
    });
  }

  sendCommand(command: TypingCommand): void {
    void this.queue.enqueueTask(() => this.typing.dispatchCommand(command));
  }

  sendCharacter(text: string, shiftedText: string, shiftMode: ShiftMode): void {
    void this.queue.enqueueTask(() => {
      const isShifted = resolveShiftState(shiftMode, this.typing.getState().shouldCapitalize) !== 'off';
      return this.typing.dispatchCommand({ type: 'character', text: isShifted ? shiftedText : text });
    });
  }

  /** `stepCount` is positive towards the right of the screen. The direction holds for a whole slide. */
  slideCursor(stepCount: number, isFirstStep: boolean): void {
    void this.queue.enqueueTask(async () => {
      if (isFirstStep) this.isRightToLeft = (await this.readIsRightToLeft()) ?? this.isRightToLeft;
      const isRightToLeft = this.isRightToLeft ?? this.typing.getState().mode !== 'english';
      await this.typing.dispatchCommand({
        type: 'moveCursor',
        offset: isRightToLeft ? -stepCount : stepCount,
      });
    });
  }

  hasPendingCommands(): boolean {
    return this.queue.getTaskCount() > 0;
  }

  waitForCommands(): Promise<void> {
    return this.queue.enqueueTask(() => {});
  }

  /** A paragraph takes the direction of its first letter. Returns null if none precedes the cursor. */
  private async readIsRightToLeft(): Promise<boolean | null> {
    const state = await this.readableEditor?.readEditorState().catch(() => null);
    const text = state?.textBeforeCursor ?? '';
    const firstLetter = FIRST_LETTER.exec(text.slice(text.lastIndexOf('\n') + 1));
    return firstLetter && containsUrduLetter(firstLetter[0]);
  }
}
