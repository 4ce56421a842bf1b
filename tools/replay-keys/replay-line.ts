import { z } from 'zod';
import type { TypingDependencies } from '@/keyboard/controller/typing';
import { clearLearnedVocabulary } from '@/persistence/learned-vocabulary';
import { DEFAULT_SETTINGS, SETTINGS_STORE, settingsSchema } from '@/persistence/settings-store';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { ReplayKeyboard } from './replay-keyboard';

const requestSchema = z.object({
  keys: z.string(),
  mode: settingsSchema.shape.defaultMode.optional(),
  fieldType: z.enum(['text', 'password', 'email', 'number', 'url', 'incognito']).default('text'),
  settings: settingsSchema.partial().optional(),
});

type ReplayResult = { text: string; candidates: string[]; learnedWordCount: number } | { error: string };

/** Types one JSON line into an empty field. Resets the stores of `dependencies` first. */
export async function replayLine(line: string, dependencies: TypingDependencies): Promise<ReplayResult> {
  let request: z.infer<typeof requestSchema>;
  try {
    request = requestSchema.parse(JSON.parse(line));
  } catch (error) {
    return { error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) };
  }

  const { keys, mode, fieldType, settings } = request;
  const { stores } = dependencies;
  clearLearnedVocabulary(stores);
  stores
    .getStore(SETTINGS_STORE)
    .updateSettings({ ...DEFAULT_SETTINGS, ...settings, ...(mode && { defaultMode: mode }) });

  const keyboard = new ReplayKeyboard(dependencies, {
    field: fieldType === 'incognito' ? { isIncognito: true } : { type: fieldType },
  });
  await keyboard.typeKeys(keys);
  const result = {
    text: keyboard.getFieldText(),
    candidates: keyboard.getCandidateTexts(),
    learnedWordCount: stores.getStore(USER_WORD_STORE).getWords().length,
  };
  await keyboard.controller.finishInput();
  return result;
}
