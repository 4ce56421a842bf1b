import { createEnterKey, getBottomRow, usesUrduPunctuation } from './bottom-row';
import { createLettersKey } from './function-keys';
import { getLetterRows } from './letter-rows';
import { getDigitRows, getMoreSymbolRows, getSymbolRows } from './symbol-rows';
import type { KeyRow, LayoutOptions } from './types';

/** Returns four rows, top first. */
export function getKeyRows(options: LayoutOptions): KeyRow[] {
  switch (options.page) {
    case 'letters':
      return [...getLetterRows(options.mode, options.shiftState), getBottomRow(options)];
    case 'symbols':
      return [...getSymbolRows(usesUrduPunctuation(options)), getBottomRow(options)];
    case 'moreSymbols':
      return [...getMoreSymbolRows(), getBottomRow(options)];
    case 'digits': {
      const acceptsLetters = options.fieldType !== 'number' && options.fieldType !== 'numericPassword';
      return getDigitRows(
        createEnterKey(options.enterAction),
        acceptsLetters ? createLettersKey(options.mode) : null,
      );
    }
  }
}
