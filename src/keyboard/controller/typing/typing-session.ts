import type { Candidate } from '../../engine/types';
import { memoizeLastCall } from '../memoize';
import type { TextEditor } from '../text-editor';
import { typeBackspace } from './commands/backspace';
import { typeCharacter } from './commands/character';
import type { CommandContext } from './commands/command-context';
import { commitWithCorrection } from './commands/correction';
import { commitPreview, insertPhrase, insertText, pickCandidate } from './commands/insertion';
import { localizeMarkAfterNumber, typeSpace } from './commands/punctuation';
import { EXPANDED_CANDIDATE_COUNT, VISIBLE_CANDIDATE_COUNT } from './composers/candidates';
import { romanComposer } from './composers/roman-composer';
import type { Suggestions } from './composers/types';
import { commitActiveWord, getTextBeforeCursor, type Composition } from './composition';
import { EditorConnection, type WriteStatus } from './editor-connection';
import type { Learner } from './learner';
import { getSuggestions, NO_SUGGESTIONS } from './suggestions';
import type { TypingCommand, TypingState } from './types';
import { getEditableWordKinds, getLanguage, type TypingContext } from './typing-context';
import { createTypingState } from './typing-state';

type Transition = (composition: Composition, context: CommandContext) => Composition;

/** Applies commands to one focused field. Its caller runs one method at a time. */
export class TypingSession {
  private readonly connection: EditorConnection;
  private previousCommandType: TypingCommand['type'] | null = null;
  /** `updateContext` passes a new context after every change of the learned data, which invalidates this. */
  private readonly getCachedSuggestions = memoizeLastCall(getSuggestions);

  constructor(
    editor: TextEditor,
    private context: TypingContext,
    private readonly learner: Learner,
  ) {
    this.connection = new EditorConnection(editor, context.policy.allowsTextReads);
  }

  getComposition(): Composition {
    return this.connection.composition;
  }

  getState(): TypingState {
    return createTypingState({
      composition: this.connection.composition,
      context: this.context,
      suggestions: this.getVisibleSuggestions(),
      isActiveWordInField: this.connection.isReadable,
    });
  }

  getExpandedCandidates(): readonly Candidate[] {
    const { composition, textAfterCursor } = this.connection;
    return getSuggestions(composition, this.context, textAfterCursor, EXPANDED_CANDIDATE_COUNT).candidates;
  }

  /** Call after a change of the mode, the settings, the learned data or the loaded languages. */
  async updateContext(context: TypingContext): Promise<void> {
    const changesComposer =
      context.mode !== this.context.mode ||
      getLanguage(context) !== getLanguage(this.context) ||
      context.policy.allowsSuggestions !== this.context.policy.allowsSuggestions;
    this.context = context;
    if (changesComposer) await this.finishWord();
  }

  async readEditor(): Promise<void> {
    const before = this.connection.composition;
    await this.connection.readEditor(getEditableWordKinds(this.context));
    // The host empties the field on Send, which commits the message's last word.
    if (before.activeWord && getTextBeforeCursor(this.connection.composition) === '') {
      this.learnWords(commitActiveWord(before));
    }
  }

  async finishInput(): Promise<void> {
    const { composingText, composition } = this.connection;
    // The host keeps its composing text, so inserting the word would double it.
    if (composingText) this.learnWords(commitActiveWord(composition));
    else await this.finishWord();
  }

  async executeCommand(command: TypingCommand): Promise<void> {
    if ('text' in command && command.text === '') return;
    // Change events can arrive late or not at all, so every command starts from the editor's own text.
    await this.readEditor();
    await this.routeCommand(command);
    this.previousCommandType = command.type;
  }

  private async routeCommand(command: TypingCommand): Promise<void> {
    switch (command.type) {
      case 'character':
        // A full field dropped the key that ended the last word, so this key must not extend that word.
        if (this.connection.isFull) this.connection.detachSegments();
        return this.applyTransition((composition, context) =>
          typeCharacter(composition, command.text, context),
        );
      case 'space':
        return this.applyTransition(typeSpace);
      case 'backspace':
        return this.deleteBackward();
      case 'enter':
        return this.performEnterAction();
      case 'pickCandidate':
        return this.applyTransition((composition, context) =>
          pickCandidate(composition, command.text, context),
        );
      case 'forgetCandidate':
        return this.forgetCandidate(command.text);
      case 'commitPreview':
        return this.applyTransition(commitPreview);
      case 'insertText':
        return this.applyTransition((composition) => insertText(composition, command.text));
      case 'insertPhrase':
        return this.applyTransition((composition, context) =>
          insertPhrase(composition, command.text, context),
        );
      case 'moveCursor':
        return this.moveCursor(command.offset);
      case 'cycleMode':
      case 'cycleLatinState':
        // These change no text. Their effect arrives through `updateContext`.
        return;
    }
  }

  /** Commits the active word as it stands and ensures that no later key rewrites it. */
  private async finishWord(): Promise<void> {
    if (this.connection.composition.activeWord) await this.applyTransition(commitActiveWord);
    this.connection.detachSegments();
  }

  private async deleteBackward(): Promise<void> {
    const { isReadable, hasSelection, composition } = this.connection;
    const editsComposition = isReadable
      ? !hasSelection && getTextBeforeCursor(composition) !== ''
      : composition.activeWord !== null;
    if (editsComposition && (await this.writeTransition(typeBackspace)) !== 'mismatch') return;
    await this.connection.deleteBackward();
    await this.connection.readEditor(getEditableWordKinds(this.context));
  }

  private async performEnterAction(): Promise<void> {
    const insertsNewline = this.context.field.enterAction === 'newline';
    // A correction could not be undone after Send or Search.
    const commitWord = insertsNewline ? commitWithCorrection : commitActiveWord;
    await this.applyTransition((composition, context) =>
      localizeMarkAfterNumber(commitWord(composition, context), context),
    );
    await this.connection.performEnterAction(insertsNewline);
  }

  private async moveCursor(offset: number): Promise<void> {
    if (!this.connection.isReadable) await this.finishWord();
    await this.connection.moveCursor(offset);
    await this.connection.readEditor(getEditableWordKinds(this.context));
  }

  private async forgetCandidate(text: string): Promise<void> {
    this.learner.forgetCandidate(text);
    await this.applyTransition((composition, context) => {
      const { segment, isReopened } = composition.activeWord ?? {};
      const needsConversion = segment?.kind === 'romanWord' && (!isReopened || segment.insertedText === text);
      return needsConversion ? romanComposer.editWord(composition, (keys) => keys, context) : composition;
    });
  }

  /** If the field changed under the edit, applies `transition` again as the start of a new word. */
  private async applyTransition(transition: Transition): Promise<void> {
    if ((await this.writeTransition(transition)) !== 'mismatch') return;
    await this.readEditor();
    this.connection.detachSegments();
    await this.writeTransition(transition);
  }

  private async writeTransition(transition: Transition): Promise<WriteStatus> {
    const next = transition(this.connection.composition, {
      ...this.context,
      getVisibleSuggestions: () => this.getVisibleSuggestions(),
      textAfterCursor: this.connection.textAfterCursor,
      previousCommandType: this.previousCommandType,
    });
    const { status, removedSegments } = await this.connection.writeComposition(next);
    if (status === 'applied') {
      this.learner.unlearnBigrams(removedSegments);
      this.learnWords(next);
    }
    return status;
  }

  private learnWords(composition: Composition): void {
    this.learner.learnCommittedWords(composition, this.context.policy.allowsStoring);
  }

  private getVisibleSuggestions(): Suggestions {
    // Focusing a field loads no language data, so that the keys draw first.
    const isLoaded = this.context.engines.isLanguageLoaded(getLanguage(this.context));
    if (!isLoaded && this.previousCommandType === null) return NO_SUGGESTIONS;

    const { composition, textAfterCursor } = this.connection;
    return this.getCachedSuggestions(composition, this.context, textAfterCursor, VISIBLE_CANDIDATE_COUNT);
  }
}
