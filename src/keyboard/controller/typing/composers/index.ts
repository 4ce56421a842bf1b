import { englishComposer } from './english-composer';
import { romanComposer } from './roman-composer';
import { urduComposer } from './urdu-composer';

export const COMPOSER_BY_WORD_KIND = {
  romanWord: romanComposer,
  urduWord: urduComposer,
  englishWord: englishComposer,
};
