import { COMPOSER_BY_WORD_KIND } from './composers';
import type { SuggestionRequest, Suggestions } from './composers/types';
import { suggestVerbatimForms } from './composers/verbatim-suggestions';
import { createLiteralWord, getTextBeforeCursor, insertHiddenSpace, type Composition } from './composition';
import {
  endsWithClauseSeparator,
  endsWithWordCharacter,
  getPreviousWords,
  needsCapital,
  needsSpaceBeforeWord,
} from './text-context';
import { getLanguage, getLiteralWordKind, type TypingContext } from './typing-context';

export const NO_SUGGESTIONS: Suggestions = { candidates: [] };

/** Returns the candidates for the word that ends at the cursor, or else for the next word. */
export function getSuggestions(
  composition: Composition,
  context: TypingContext,
  textAfterCursor: string,
  limit: number,
): Suggestions {
  if (!context.policy.allowsSuggestions) return NO_SUGGESTIONS;
  const { activeWord } = composition;
  const suggestions = activeWord
    ? suggestActiveWord({ composition, activeWord, context, limit })
    : suggestWithoutActiveWord(composition, context, limit);
  // An edit cannot replace text after the cursor, so completing `hell|o` would give `hello o`.
  const isInsideWord = suggestions.existingPrefixLength && endsWithWordCharacter(textAfterCursor);
  return isInsideWord ? NO_SUGGESTIONS : suggestions;
}

export function shouldCapitalize(composition: Composition, { mode, policy, field }: TypingContext): boolean {
  return (
    mode === 'english' &&
    policy.allowsAutoFormat &&
    needsCapital(getTextBeforeCursor(composition), field.capitalization)
  );
}

function suggestActiveWord(request: SuggestionRequest): Suggestions {
  const { kind } = request.activeWord.segment;
  return kind === 'verbatimToken'
    ? suggestVerbatimForms(request)
    : COMPOSER_BY_WORD_KIND[kind].suggestWords(request);
}

/** Letters before the cursor that the keyboard did not type get the completions of an empty active word. */
function suggestWithoutActiveWord(
  composition: Composition,
  context: TypingContext,
  limit: number,
): Suggestions {
  const text = getTextBeforeCursor(insertHiddenSpace(composition));
  if (!endsWithWordCharacter(text)) return predictNextWords(composition, text, context, limit);
  const activeWord = { segment: createLiteralWord(getLiteralWordKind(context), '') };
  const suggestions = suggestActiveWord({ composition, activeWord, context, limit });
  // The last letters of `don't`, `5th` or `example.com` do not start a word.
  const textBeforePrefix = text.slice(0, text.length - (suggestions.existingPrefixLength ?? 0));
  return needsSpaceBeforeWord(textBeforePrefix) ? NO_SUGGESTIONS : suggestions;
}

function predictNextWords(
  composition: Composition,
  text: string,
  context: TypingContext,
  limit: number,
): Suggestions {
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
