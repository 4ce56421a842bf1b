import type { EditResult, TextEditor } from '../text-editor';
import { removeLastCharacter } from './characters';
import {
  appendSegments,
  createSeparator,
  detachSegments,
  EMPTY_COMPOSITION,
  getTextBeforeActiveWord,
  getTextBeforeCursor,
  reopenLastWord,
  trimSegments,
  type Composition,
  type Segment,
  type WordKind,
} from './composition';
import { endsWithWordCharacter } from './text-context';
import { computeTextEdit, isTruncatedInsertion, matchesEditorText, type TextEdit } from './text-edit';

/** `failed` means that the editor threw and the edit is not known to have been applied. */
export type WriteStatus = EditResult | 'failed';
type WriteResult = { status: WriteStatus; removedSegments: readonly Segment[] };

/** Keeps a composition and one editor in agreement, whatever the editor does. */
export class EditorConnection {
  composition = EMPTY_COMPOSITION;
  hasSelection = false;
  textAfterCursor = '';
  /** While false, no replacement can be verified, so the active word is inserted only on commit. */
  isReadable: boolean;
  /** The active word of an unreadable field, if the editor can show it before it is inserted. */
  composingText = '';
  /** True if the field dropped part of the last insertion, as it does at its maximum length. */
  isFull = false;
  /** The length of the last insertion, until a read confirms it. */
  private unconfirmedLength = 0;

  constructor(
    private readonly editor: TextEditor,
    private readonly allowsTextReads: boolean,
  ) {
    this.isReadable = allowsTextReads;
  }

  /** Reads the editor. If its text differs, the active word ends and the word at the cursor reopens. */
  async readEditor(editableWordKinds: readonly WordKind[]): Promise<void> {
    const state = this.allowsTextReads ? await callEditor(() => this.editor.readEditorState(), null) : null;
    if (!state) return;
    this.hasSelection = state.hasSelection;
    this.textAfterCursor = state.textAfterCursor?.slice(0, 1) ?? '';
    if (this.composingText && state.hasComposingText === false) {
      this.composingText = '';
      this.composition = EMPTY_COMPOSITION;
    }
    // A word that is not in the field yet has nothing to be compared with.
    if (!this.isReadable && this.composition.activeWord) return;

    const editorText = state.textBeforeCursor;
    const modelText = getTextBeforeCursor(this.composition);
    if (editorText === null) {
      if (this.isReadable) this.composition = detachSegments(EMPTY_COMPOSITION, modelText);
    } else if (!matchesEditorText(modelText, editorText)) {
      this.isFull = isTruncatedInsertion(modelText, editorText, this.unconfirmedLength);
      const detached = detachSegments(this.composition, editorText);
      const isInsideWord = endsWithWordCharacter(this.textAfterCursor);
      this.composition = isInsideWord ? detached : reopenLastWord(detached, editableWordKinds);
    }
    this.isReadable = editorText !== null;
    this.unconfirmedLength = 0;
  }

  /** Edits the field to match `next`, which becomes the composition only if the edit is applied. */
  async writeComposition(next: Composition): Promise<WriteResult> {
    const edit = computeTextEdit(this.getWrittenPart(this.composition), this.getWrittenPart(next));
    const status = edit.expectedText || edit.replacementText ? await this.writeEdit(edit, next) : 'applied';
    if (status === 'applied') this.composition = this.getRetainedPart(next);
    if (status === 'inactive') this.composition = EMPTY_COMPOSITION;
    if (!this.isReadable) {
      await this.setComposingText(this.composition.activeWord?.segment.insertedText ?? '');
    }
    return { status, removedSegments: edit.removedSegments };
  }

  /** Leaves the text as it is and ensures that no later key rewrites it. */
  detachSegments(): void {
    this.composition = detachSegments(this.composition);
  }

  async deleteBackward(): Promise<void> {
    await callEditor(() => this.editor.deleteBackward(), undefined);
    if (this.hasSelection) return;
    this.composition = detachSegments(
      this.composition,
      removeLastCharacter(getTextBeforeCursor(this.composition)),
    );
  }

  async moveCursor(offset: number): Promise<void> {
    await callEditor(() => this.editor.moveCursor(offset), undefined);
    if (!this.isReadable) this.composition = EMPTY_COMPOSITION;
  }

  async performEnterAction(insertsNewline: boolean): Promise<void> {
    await callEditor(() => this.editor.performEnterAction(), undefined);
    if (insertsNewline) {
      const next = appendSegments(this.composition, [createSeparator('text', '\n')]);
      this.composition = this.getRetainedPart(next);
    } else {
      // An unreadable field cannot report that Send has emptied it.
      this.composition = this.isReadable ? detachSegments(this.composition) : EMPTY_COMPOSITION;
    }
  }

  private async writeEdit(edit: TextEdit, next: Composition): Promise<WriteStatus> {
    if (this.composingText) await this.setComposingText('');
    this.isFull = false;
    this.unconfirmedLength = edit.replacementText.length;
    const status = await this.replaceText(edit);
    if (status !== 'failed' || !this.isReadable) return status;

    // The editor may have thrown after applying the edit. Repeating it then would double the key.
    const editorText =
      (await callEditor(() => this.editor.readEditorState(), null))?.textBeforeCursor ?? null;
    if (editorText === null) return 'failed';
    return matchesEditorText(getTextBeforeCursor(next), editorText) ? 'applied' : this.replaceText(edit);
  }

  private replaceText({ expectedText, replacementText }: TextEdit): Promise<WriteStatus> {
    return callEditor<WriteStatus>(
      () => this.editor.replaceTextBeforeCursor(expectedText, replacementText),
      'failed',
    );
  }

  private async setComposingText(text: string): Promise<void> {
    if (text === this.composingText) return;
    await callEditor(async () => {
      if (!this.editor.setComposingText) return;
      await this.editor.setComposingText(text);
      this.composingText = text;
    }, undefined);
  }

  private getWrittenPart(composition: Composition): Composition {
    return this.isReadable ? composition : { ...composition, activeWord: null };
  }

  private getRetainedPart(composition: Composition): Composition {
    if (this.isReadable) return trimSegments(composition);
    // A password is not kept in memory.
    if (!this.allowsTextReads) return EMPTY_COMPOSITION;
    const contextOnly = detachSegments(EMPTY_COMPOSITION, getTextBeforeActiveWord(composition));
    return { ...contextOnly, activeWord: composition.activeWord };
  }
}

/** The editor belongs to another app. Its failure must not stop the keyboard or log typed text. */
async function callEditor<Result>(call: () => Promise<Result>, failureResult: Result): Promise<Result> {
  try {
    return await call();
  } catch {
    return failureResult;
  }
}
