import type { Suggestions } from './composers/types';
import { undoRevision, type Composition } from './composition';
import { shouldCapitalize } from './suggestions';
import type { TypingState } from './types';
import type { TypingContext } from './typing-context';

type TypingStateSource = {
  composition: Composition;
  context: TypingContext;
  suggestions: Suggestions;
  /** False if the active word is not in the field, which leaves the preview as the only view of it. */
  isActiveWordInField: boolean;
};

export function createTypingState(source: TypingStateSource): TypingState {
  const { composition, context, suggestions, isActiveWordInField } = source;
  const segment = undoRevision(composition).activeWord?.segment;
  const hasPreview = segment && (segment.kind === 'romanWord' || !isActiveWordInField);
  return {
    mode: context.mode,
    latinState: context.latinState,
    preview: hasPreview ? { typedKeys: segment.typedKeys, convertedText: segment.insertedText } : null,
    candidates: suggestions.candidates,
    defaultCandidateText: suggestions.defaultText ?? null,
    verbatimCandidateText: suggestions.verbatimText ?? null,
    shouldCapitalize: shouldCapitalize(composition, context),
  };
}
