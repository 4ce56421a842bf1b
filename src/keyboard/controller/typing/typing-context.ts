import type { KeyboardMode, Settings } from '@/persistence/settings-store';
import type { Language, LearnedVocabulary } from '../../engine/types';
import { getFieldPolicy, type FieldPolicy } from '../field-policy';
import type { InputField } from '../input-field';
import type { WordKind } from './composition';
import type { EngineProvider } from './engine-provider';
import type { LatinState } from './types';

/** Everything besides the composition that decides the effect of a command. */
export type TypingContext = {
  field: InputField;
  /** The field's policy, restricted by the user's settings. */
  policy: FieldPolicy;
  mode: KeyboardMode;
  latinState: LatinState;
  engines: EngineProvider;
  vocabulary: LearnedVocabulary;
};

export function getEffectivePolicy(field: InputField, settings: Settings): FieldPolicy {
  const policy = getFieldPolicy(field);
  return {
    ...policy,
    allowsConversion: policy.allowsConversion && settings.conversionEnabled,
    allowsSuggestions: policy.allowsSuggestions && settings.conversionEnabled,
    allowsStoring: policy.allowsStoring && settings.learningEnabled,
    allowsAutocorrect: policy.allowsAutocorrect && settings.englishAutocorrect,
  };
}

export function getLanguage({ mode, latinState }: Pick<TypingContext, 'mode' | 'latinState'>): Language {
  return mode === 'english' || latinState !== 'off' ? 'english' : 'urdu';
}

/** Returns the kind of a word that is inserted without conversion, such as a predicted one. */
export function getLiteralWordKind(context: TypingContext): WordKind {
  return getLanguage(context) === 'urdu' ? 'urduWord' : 'englishWord';
}

/** Returns the kind of word that a letter starts. */
export function getNewWordKind(context: TypingContext): Exclude<WordKind, 'verbatimToken'> {
  if (getLanguage(context) === 'english') return 'englishWord';
  return context.mode === 'roman' ? 'romanWord' : 'urduWord';
}

/** Returns the kinds of word that the current layout's keys can continue. */
export function getEditableWordKinds(context: TypingContext): readonly WordKind[] {
  if (!context.policy.allowsSuggestions) return [];
  if (context.mode === 'urdu') return ['urduWord'];
  return [getNewWordKind(context), 'englishWord', 'verbatimToken'];
}
