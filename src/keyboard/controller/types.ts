import type { Subscribe } from '@/utils/change-emitter';
import type { ReadLanguageFile } from '../engine/types';
import type { Point } from '../layouts/frame';
import type { InputField } from './input-field';
import type { KeyboardScene } from './scene/types';
import type { TextEditor } from './text-editor';
import type { TypingDependencies } from './typing';

export type CancelTimer = () => void;
export type ScheduleTimer = (callback: () => void, delayMs: number) => CancelTimer;

/** The user's settings. At least one of the two is true. */
export type KeyFeedback = { hasSound: boolean; hasVibration: boolean };

/** What the controller needs from the platform that shows the keyboard. */
export type KeyboardHost = {
  scheduleTimer: ScheduleTimer;
  playKeyFeedback: (feedback: KeyFeedback) => void;
  /** If false, the microphone key explains that voice input is in the app. */
  supportsVoice: boolean;
  /** If absent, the settings key explains that the settings are in the app. */
  openSettings?: () => void;
  /** Called by a long press on the space bar. */
  showKeyboardPicker?: () => void;
  /** If present, the toolbar has a key that calls it. */
  hideKeyboard?: () => void;
};

export type KeyboardDependencies = TypingDependencies & {
  readLanguageFile: ReadLanguageFile;
  host: KeyboardHost;
};

export type KeyboardViewport = {
  /** The scene has its final height but no nodes while this is 0. */
  width: number;
  isLandscape: boolean;
  /** Selects the theme unless the user has picked one. */
  isDarkMode: boolean;
  /** The value of `needsInputModeSwitchKey` on iOS. */
  needsNextKeyboardKey: boolean;
};

/** `id` identifies one finger from `start` to `end` or `cancel`. */
export type KeyboardTouch = Point & { id: number; phase: 'start' | 'move' | 'end' | 'cancel' };

/** Turns raw touches into edits of the focused field, and publishes the scene that a view draws. */
export interface KeyboardController {
  updateViewport(changes: Partial<KeyboardViewport>): void;
  startInput(field: InputField, editor: TextEditor): Promise<void>;
  finishInput(): Promise<void>;
  /** Reports that the field's text or selection may have changed. */
  handleEditorChange(): Promise<void>;
  handleTouch(touch: KeyboardTouch): void;
  /** A screen reader's equivalent of a tap. */
  activateNode(nodeId: string): void;
  /** A screen reader's equivalent of a long press. */
  longPressNode(nodeId: string): void;
  activateGridCell(cellIndex: number): void;
  /** `scrollOffset` is the grid's vertical content offset, which positions the popup. */
  longPressGridCell(cellIndex: number, scrollOffset: number): void;
  /** Does nothing unless `voiceSessionId` is the id of the scene's current voice session. */
  insertDictation(voiceSessionId: number, text: string): void;
  closePanel(): void;
  /** Resolves when every key pressed so far has been applied to the field. */
  waitForEdits(): Promise<void>;
  /** Returns the same object until the scene changes. */
  getScene(): KeyboardScene;
  subscribe: Subscribe;
}
