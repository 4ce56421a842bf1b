import { MAX_TOKEN_LENGTH } from '../../../engine/limits';
import { getLanguage, type TypingContext } from '../typing-context';
import { promoteCandidates } from './candidates';
import type { SuggestionRequest, Suggestions } from './types';
import { isNumericToken } from './verbatim-patterns';

const URDU_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

export function suggestVerbatimForms({ activeWord, context, limit }: SuggestionRequest): Suggestions {
  const { typedKeys, insertedText } = activeWord.segment;
  const texts = [insertedText, typedKeys, ...getUrduForms(typedKeys, context)];
  return { candidates: promoteCandidates(texts, []).slice(0, limit), defaultText: insertedText };
}

/** Returns a token that contains a digit with its letters converted, and then with Urdu digits too. */
function getUrduForms(token: string, context: TypingContext): string[] {
  if (getLanguage(context) !== 'urdu' || token.length > MAX_TOKEN_LENGTH || !isNumericToken(token)) return [];
  const convertedToken = token.replace(
    /[a-z]+/gi,
    (typedWord) =>
      context.engines.loadLanguage('urdu').transliterateWord({ typedWord, previousWords: [], limit: 1 })[0]
        .text,
  );
  return [convertedToken, convertedToken.replace(/\d/g, (digit) => URDU_DIGITS[Number(digit)])];
}
