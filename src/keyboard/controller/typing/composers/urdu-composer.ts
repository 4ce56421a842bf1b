import { normalizeUrdu } from '../../../engine/orthography';
import { getTextBeforeActiveWord, setLiteralWord } from '../composition';
import { splitWordPrefix } from '../text-context';
import { restrictToPrefix } from './candidates';
import type { Composer } from './types';

/** Urdu letters, vowel marks and honorific signs. */
const URDU_WORD_KEYS = /^[\u0610-\u061A\u0621-\u065F\u0670-\u06D3]+$/;

/** Inserts Urdu letters as typed. It offers completions and has no default, so space replaces nothing. */
export const urduComposer: Composer = {
  acceptsKeys: (keys) => URDU_WORD_KEYS.test(keys),

  editWord(composition, updateKeys) {
    const keys = updateKeys(composition.activeWord?.segment.insertedText ?? '');
    return setLiteralWord(composition, 'urduWord', normalizeUrdu(keys));
  },

  suggestWords({ composition, activeWord, context, limit }) {
    const { previousWords, wordPrefix } = splitWordPrefix(
      getTextBeforeActiveWord(composition),
      URDU_WORD_KEYS,
    );
    const typedWord = wordPrefix + activeWord.segment.insertedText;
    const candidates = context.engines.loadLanguage('urdu').completeWord({ typedWord, previousWords, limit });
    return restrictToPrefix(candidates, wordPrefix);
  },
};
