import type { KeyboardMode, Settings, SettingsStore } from '@/persistence/settings-store';
import type { LatinState, TypingCommand } from './types';

const NEXT_LATIN_STATE: Record<LatinState, LatinState> = {
  off: 'nextWord',
  nextWord: 'locked',
  locked: 'off',
};
/** These continue a Latin word, as in `wi-fi` and `node.js`. */
const LATIN_WORD_CONNECTOR = /^[-./_&]$/;

/** The mode and Latin state that the user chose with the globe key. They outlive a field. */
export class ModeSelector {
  private defaultMode: KeyboardMode;
  private chosenMode: KeyboardMode;
  private latinState: LatinState = 'off';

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
  }

  finishLatinWord(): void {
    if (this.latinState === 'nextWord') this.latinState = 'off';
  }

  private setMode(mode: KeyboardMode): void {
    this.chosenMode = mode;
    this.latinState = 'off';
  }
}

/** `hasEndedWord` tells whether `command` ended an active word. */
export function endsLatinWord(command: TypingCommand, hasEndedWord: boolean): boolean {
  if (command.type === 'pickCandidate') return true;
  if (command.type === 'backspace') return false;
  return hasEndedWord && !(command.type === 'character' && LATIN_WORD_CONNECTOR.test(command.text));
}

function getEnabledModes({ urduLayoutEnabled }: Settings): KeyboardMode[] {
  return urduLayoutEnabled ? ['roman', 'urdu', 'english'] : ['roman', 'english'];
}
