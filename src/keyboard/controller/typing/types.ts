import type { KeyboardMode } from '@/persistence/settings-store';
import type { Subscribe } from '@/utils/change-emitter';
import type { Candidate } from '../../engine/types';
import type { InputField } from '../input-field';
import type { TextEditor } from '../text-editor';

export type TypingCommand =
  /** One key of any page, with Shift already applied. */
  | { type: 'character'; text: string }
  | { type: 'space' }
  | { type: 'backspace' }
  | { type: 'enter' }
  | { type: 'pickCandidate'; text: string }
  | { type: 'forgetCandidate'; text: string }
  /** Commits the Roman buffer as typed. */
  | { type: 'commitPreview' }
  | { type: 'cycleMode' }
  | { type: 'cycleLatinState' }
  | { type: 'moveCursor'; offset: number }
  /** Commits the active word and inserts `text` directly after it, as for an emoji. */
  | { type: 'insertText'; text: string }
  /** Like `insertText`, with a space before `text` where one is missing, as for a message or dictation. */
  | { type: 'insertPhrase'; text: string };

/** Whether Roman mode leaves the next word, or every word, in Latin letters. */
export type LatinState = 'off' | 'nextWord' | 'locked';

export type TypingState = {
  /** The mode in effect: `english` in a field that forbids conversion, or when conversion is disabled. */
  mode: KeyboardMode;
  latinState: LatinState;
  /** The active word's keys and their Urdu form. Null when there is nothing to preview. */
  preview: { typedKeys: string; convertedText: string } | null;
  /** At most three, in rank order. */
  candidates: readonly Candidate[];
  /** The candidate that space commits, or null if space leaves the text as it is. */
  defaultCandidateText: string | null;
  /** In English, the candidate that keeps the word as typed while a correction is pending. */
  verbatimCandidateText: string | null;
  /** True if the next letter should be a capital unless the user overrides Shift. */
  shouldCapitalize: boolean;
};

/** Turns commands into edits of the focused field. It knows nothing of touches or geometry. */
export interface TypingController {
  startInput(field: InputField, editor: TextEditor): Promise<void>;
  finishInput(): Promise<void>;
  /** Reports that the field's text or selection may have changed. */
  handleEditorChange(): Promise<void>;
  /** Commands and editor events run in call order. The promise resolves when this one has been applied. */
  dispatchCommand(command: TypingCommand): Promise<void>;
  /** Returns the same object until the state changes. */
  getState(): TypingState;
  /** Returns up to 12 candidates for the current state. */
  getExpandedCandidates(): readonly Candidate[];
  subscribe: Subscribe;
}
