import type { WordQuery } from '../types';
import type { Correction } from './corrections';
import type { EnglishDictionary } from './dictionary';
import { getWordKey, hasUpperCase } from './word-forms';

const MIN_LOG_FREQUENCY_RATIO = Math.log(10);
/** Almost any short token is one edit from some word, so a short token allows only a likely typing error. */
const MAX_COST = { base: 0.3, perLetter: 0.25 };

/** Decides from the bundled data whether `correction` may replace `query.typedWord` without a tap. */
export function canAutocorrect(
  dictionary: EnglishDictionary,
  query: WordQuery,
  correction: Correction,
): boolean {
  const key = getWordKey(query.typedWord);
  return (
    !dictionary.hasWord(key) &&
    !isNameOrAcronym(query) &&
    !dictionary.isCommonRomanUrdu(key) &&
    correction.cost <= MAX_COST.base + MAX_COST.perLetter * key.length &&
    correction.logFrequency - dictionary.getLogFrequency(key) >= MIN_LOG_FREQUENCY_RATIO
  );
}

/** Returns true if `typedWord` has a capital that the start of a sentence does not explain. */
function isNameOrAcronym({ typedWord, previousWords }: WordQuery): boolean {
  return hasUpperCase(previousWords.length === 0 ? typedWord.slice(1) : typedWord);
}
