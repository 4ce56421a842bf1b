import { createMemoryEditor, type MemoryEditorOptions } from '@/keyboard/controller/memory-editor';
import type { TypingDependencies } from '@/keyboard/controller/typing';
import { BIGRAM_STORE } from '@/persistence/bigram-store';
import { SETTINGS_STORE, type KeyboardMode, type Settings } from '@/persistence/settings-store';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { createMemoryDependencies } from '../../tools/replay-keys/memory-dependencies';
import { ReplayKeyboard, type ReplayFieldOptions } from '../../tools/replay-keys/replay-keyboard';

type TestKeyboardOptions = MemoryEditorOptions &
  Omit<ReplayFieldOptions, 'editor'> & {
    mode?: KeyboardMode;
    settings?: Partial<Settings>;
    dependencies?: TypingDependencies;
  };

/** Adds the host app's and the Settings screen's actions to the replay keyboard. */
class TestKeyboard extends ReplayKeyboard {
  constructor(
    readonly dependencies: TypingDependencies,
    options: ReplayFieldOptions,
  ) {
    super(dependencies, options);
  }

  getState() {
    return this.controller.getState();
  }

  getLearnedWords() {
    return this.dependencies.stores.getStore(USER_WORD_STORE).getWords();
  }

  getLearnedBigrams() {
    return this.dependencies.stores.getStore(BIGRAM_STORE).getBigrams();
  }

  async setSelection(start: number, end = start) {
    this.editor.setSelection({ start, end });
    await this.controller.handleEditorChange();
  }

  async updateSettings(changes: Partial<Settings>) {
    this.dependencies.stores.getStore(SETTINGS_STORE).updateSettings(changes);
    await flushPromises();
  }
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Creates the real typing controller, with the real engines, focused on an in-memory field. */
export function createTestKeyboard(options: TestKeyboardOptions = {}) {
  const { mode = 'roman', settings, dependencies = createMemoryDependencies() } = options;
  dependencies.stores.getStore(SETTINGS_STORE).updateSettings({ defaultMode: mode, ...settings });
  return new TestKeyboard(dependencies, { ...options, editor: createMemoryEditor(options) });
}

/** Types `keys` on a new keyboard and returns the field's text. */
export async function typeText(keys: string, options?: TestKeyboardOptions) {
  const keyboard = createTestKeyboard(options);
  await keyboard.typeKeys(keys);
  return keyboard.getFieldText();
}
