import type { KeyFeedback } from '@/keyboard/controller/types';
import type { EngineProvider } from '@/keyboard/controller/typing';
import type { ReadLanguageFile } from '@/keyboard/engine/types';

export type KeyboardServices = {
  /** The process's one provider. Every keyboard and every Roman search shares it. */
  engines: EngineProvider;
  readLanguageFile: ReadLanguageFile;
  playKeyFeedback: (feedback: KeyFeedback) => void;
  /** Suspends or restores the display timeout. Works in the app and in the Android keyboard. */
  setKeepScreenOn: (isEnabled: boolean) => void;
};
