import { getTextBeforeActiveWord, setLiteralWord } from '../composition';
import { splitWordPrefix } from '../text-context';
import { promoteCandidates, restrictToPrefix } from './candidates';
import type { Composer, SuggestionRequest } from './types';

const LATIN_LETTERS = /^[A-Za-zÀ-ÖØ-öø-ž]+$/;
/** Excludes accented words, which the dictionary lacks, and a word with a closing quotation mark. */
const CORRECTABLE_WORD = /^[a-z']*[a-z]$/i;
/** Letters repeated for emphasis (`sooo`, `pleeeease`). Three inside a word are a typo (`helllo`). */
const STRETCHED_LETTERS = /(.)\1\1(?:\1|$)/;
/** After one of these a word is part of a file name, a path or a compound. */
const TRAILING_CONNECTOR = /(?:[/\\_=]|\w[.-])$/;

export const englishComposer: Composer = {
  acceptsKeys: (keys, hasActiveWord) => LATIN_LETTERS.test(keys) || (hasActiveWord && keys === "'"),

  editWord: (composition, updateKeys) =>
    setLiteralWord(
      composition,
      'englishWord',
      updateKeys(composition.activeWord?.segment.insertedText ?? ''),
    ),

  suggestWords(request) {
    const { composition, activeWord, context, limit } = request;
    const { previousWords, wordPrefix } = splitWordPrefix(
      getTextBeforeActiveWord(composition),
      LATIN_LETTERS,
    );
    const typedWord = wordPrefix + activeWord.segment.insertedText;
    const engine = context.engines.loadLanguage('english');
    const { candidates, correction } = engine.suggestWords({ typedWord, previousWords, limit });

    if (wordPrefix) return restrictToPrefix(candidates, wordPrefix);
    if (correction === null || !allowsCorrection(request)) return { candidates };
    return {
      candidates: promoteCandidates([correction, typedWord], candidates).slice(0, limit),
      defaultText: correction,
      verbatimText: typedWord,
    };
  },
};

function allowsCorrection({ composition, activeWord, context }: SuggestionRequest): boolean {
  const word = activeWord.segment.insertedText.toLowerCase();
  return (
    context.mode === 'english' &&
    context.policy.allowsAutocorrect &&
    !activeWord.isReopened &&
    CORRECTABLE_WORD.test(word) &&
    !STRETCHED_LETTERS.test(word) &&
    !TRAILING_CONNECTOR.test(getTextBeforeActiveWord(composition).slice(-2)) &&
    !composition.rejectedCorrections.includes(word)
  );
}
