import { COMPOSER_BY_WORD_KIND } from './composers';
import type { Suggestions } from './composers/types';
import { suggestVerbatimForms } from './composers/verbatim-suggestions';
import { getTextBeforeCursor, insertHiddenSpace, type Composition } from './composition';
import {
  endsWithClauseSeparator,
  endsWithWordCharacter,
  getPreviousWords,
  needsCapital,
} from './text-context';
import { getLanguage, type TypingContext } from './typing-context';

export const NO_SUGGESTIONS: Suggestions = { candidates: [] };

/** Returns the candidates for the active word, or else for the next word. */
export function getSuggestions(composition: Composition, context: TypingContext, limit: number): Suggestions {
  if (!context.policy.allowsSuggestions) return NO_SUGGESTIONS;
  const { activeWord } = composition;
  if (!activeWord) return predictNextWords(composition, context, limit);
  const request = { composition, activeWord, context, limit };
  const { kind } = activeWord.segment;
  return kind === 'verbatimToken'
    ? suggestVerbatimForms(request)
    : COMPOSER_BY_WORD_KIND[kind].suggestWords(request);
}

export function shouldCapitalize(composition: Composition, { mode, policy, field }: TypingContext): boolean {
  return (
    mode === 'english' &&
    policy.allowsAutoFormat &&
    needsCapital(getTextBeforeCursor(composition), field.capitalization)
  );
}

function predictNextWords(composition: Composition, context: TypingContext, limit: number): Suggestions {
  const text = getTextBeforeCursor(insertHiddenSpace(composition));
  // The cursor may be inside a word that the keyboard did not type.
  if (endsWithWordCharacter(text)) return NO_SUGGESTIONS;
  const engine = context.engines.loadLanguage(getLanguage(context));
  // The words that usually follow آپ, such as نے and کے, cannot start a clause.
  const previousWords = endsWithClauseSeparator(text) ? [] : getPreviousWords(text);
  const candidates = engine.predictNextWords({ previousWords, limit });
  if (!shouldCapitalize(composition, context)) return { candidates };
  return {
    candidates: candidates.map((candidate) => ({
      ...candidate,
      text: capitalizeWord(candidate.text, context),
    })),
  };
}

function capitalizeWord(word: string, { field }: TypingContext): string {
  return field.capitalization === 'characters' ? word.toUpperCase() : word[0].toUpperCase() + word.slice(1);
}
