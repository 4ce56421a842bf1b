import { COMPOSER_BY_WORD_KIND } from '../composers';
import { extendVerbatimToken } from '../composers/verbatim-tokens';
import {
  appendSegments,
  commitActiveWord,
  createSeparator,
  insertHiddenSpace,
  removeLastSegments,
  reopenLastWord,
  type Composition,
} from '../composition';
import { NO_SUGGESTIONS } from '../suggestions';
import { getNewWordKind } from '../typing-context';
import type { CommandContext } from './command-context';
import { undoCorrectionBeforeDot } from './correction';
import { typeSymbol } from './punctuation';

const LETTER_RUN_OR_CHARACTER = /[A-Za-z]+|[^]/gu;
const TRAILING_LETTER_PAIR = /[a-z]{2}$/i;

export function typeCharacter(composition: Composition, key: string, context: CommandContext): Composition {
  if (!context.policy.allowsSuggestions) return appendSegments(composition, [createSeparator('text', key)]);
  const base = insertHiddenSpace(composition);
  return typeKeys(key === "'" ? reopenTappedLatinWord(base) : base, key, context);
}

/** Removes the automatic space after a Latin word and makes the word active, so that `'s` continues it. */
function reopenTappedLatinWord(composition: Composition): Composition {
  if (composition.activeWord || composition.segments.at(-1)?.kind !== 'automaticSpace') return composition;
  const reopened = reopenLastWord(removeLastSegments(composition, 1), ['englishWord']);
  return reopened.activeWord ? reopened : composition;
}

/** `keys` is one character or a run of letters. */
function typeKeys(composition: Composition, keys: string, context: CommandContext): Composition {
  const withVerbatimToken =
    context.mode === 'urdu' ? null : extendVerbatimToken(composition, keys, context.field.type);
  if (withVerbatimToken) return withVerbatimToken;

  const activeSegment = composition.activeWord?.segment;
  if (activeSegment?.kind === 'verbatimToken') {
    // `hai.com` looks like a domain until it becomes `hai.comp`.
    return TRAILING_LETTER_PAIR.test(activeSegment.typedKeys + keys[0])
      ? retypeActiveToken(composition, activeSegment.typedKeys + keys, context)
      : typeKeys(commitActiveWord(composition), keys, context);
  }

  // An active word keeps its composer, so a reopened Latin word stays Latin in Roman mode.
  const composer = COMPOSER_BY_WORD_KIND[activeSegment?.kind ?? getNewWordKind(context)];
  if (!composer.acceptsKeys(keys, activeSegment !== undefined)) return typeSymbol(composition, keys, context);
  return composer.editWord(undoCorrectionBeforeDot(composition), (typedKeys) => typedKeys + keys, context);
}

/** Replaces the active verbatim token with `keys`, converting them unless they still form such a token. */
export function retypeActiveToken(
  composition: Composition,
  keys: string,
  context: CommandContext,
): Composition {
  const base: Composition = { ...composition, activeWord: null };
  if (keys === '') return base;
  // The visible suggestions describe the replaced token, not the words inside it.
  const retypeContext = { ...context, getVisibleSuggestions: () => NO_SUGGESTIONS };
  const runs: string[] = keys.match(LETTER_RUN_OR_CHARACTER) ?? [];
  return (
    extendVerbatimToken(base, keys, context.field.type) ??
    runs.reduce((result, run) => typeKeys(result, run, retypeContext), base)
  );
}
