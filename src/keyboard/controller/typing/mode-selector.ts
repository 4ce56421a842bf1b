import type { KeyboardMode, Settings, SettingsStore } from '@/persistence/settings-store';
import { getTextBeforeCursor, type Composition } from './composition';
import type { LatinState, TypingCommand } from './types';

const NEXT_LATIN_STATE: Record<LatinState, LatinState> = {
  off: 'nextWord',
  nextWord: 'locked',
  locked: 'off',
};
/** These continue a Latin word, as in `wi-fi` and `node.js`. */
const LATIN_WORD_CONNECTOR = /[-./_&]/;

/** The mode and Latin state that the user chose with the globe key. They outlive a field. */
export class ModeSelector {
  private defaultMode: KeyboardMode;
  private chosenMode: KeyboardMode;
  private latinState: LatinState = 'off';
  private hasStartedLatinWord = false;

  constructor(private readonly settingsStore: SettingsStore) {
    this.defaultMode = settingsStore.getSettings().defaultMode;
    this.chosenMode = this.defaultMode;
  }

  getMode(): KeyboardMode {
    return getEnabledModes(this.settingsStore.getSettings()).includes(this.chosenMode)
      ? this.chosenMode
      : 'roman';
  }

  getLatinState(): LatinState {
    return this.getMode() === 'roman' ? this.latinState : 'off';
  }

  /** A change of the default mode in Settings overrides the globe key's choice. */
  applyDefaultMode(): void {
    const { defaultMode } = this.settingsStore.getSettings();
    if (defaultMode === this.defaultMode) return;
    this.defaultMode = defaultMode;
    this.setMode(defaultMode);
  }

  cycleMode(): void {
    const modes = getEnabledModes(this.settingsStore.getSettings());
    this.setMode(modes[(modes.indexOf(this.getMode()) + 1) % modes.length]);
  }

  cycleLatinState(): void {
    this.latinState = NEXT_LATIN_STATE[this.latinState];
    this.hasStartedLatinWord = false;
  }

  /** Ends a one-word Latin request once that word is complete. An editor event has no `commandType`. */
  trackLatinWord(composition: Composition, commandType?: TypingCommand['type']): void {
    if (this.latinState !== 'nextWord') return;
    if (composition.activeWord || commandType === 'backspace') {
      this.hasStartedLatinWord = composition.activeWord !== null;
      return;
    }
    const endsWithConnector = LATIN_WORD_CONNECTOR.test(getTextBeforeCursor(composition).slice(-1));
    if (commandType === 'pickCandidate' || (this.hasStartedLatinWord && !endsWithConnector))
      this.finishLatinWord();
  }

  finishLatinWord(): void {
    if (this.latinState === 'nextWord') this.latinState = 'off';
  }

  private setMode(mode: KeyboardMode): void {
    this.chosenMode = mode;
    this.latinState = 'off';
  }
}

function getEnabledModes({ urduLayoutEnabled }: Settings): KeyboardMode[] {
  return urduLayoutEnabled ? ['roman', 'urdu', 'english'] : ['roman', 'english'];
}
