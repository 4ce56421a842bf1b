import { commitActiveWord, removeLastSegments, type Composition, type WordSegment } from '../composition';
import type { CommandContext } from './command-context';

/** Commits the active word, replacing an English word with its pending correction. */
export function commitWithCorrection(composition: Composition, context: CommandContext): Composition {
  const segment = composition.activeWord?.segment;
  if (segment?.kind !== 'englishWord') return commitActiveWord(composition);
  const correction = context.getVisibleSuggestions().defaultText;
  if (!correction) return commitActiveWord(composition);
  return commitActiveWord({
    ...composition,
    activeWord: { segment: { ...segment, insertedText: correction } },
  });
}

/** If the last key applied a correction, removes that key and reopens the word as typed. Otherwise null. */
export function undoCorrection(composition: Composition): Composition | null {
  const word = findCorrectedWord(composition);
  if (!word) return null;
  return {
    ...removeLastSegments(composition, 2),
    activeWord: { segment: { ...word, insertedText: word.typedKeys, isUserChoice: true } },
    rejectedCorrections: [...composition.rejectedCorrections, word.typedKeys.toLowerCase()],
  };
}

/** Call before a letter: directly after a full stop, it shows that the word starts a name (`vue.js`). */
export function undoCorrectionBeforeDot(composition: Composition): Composition {
  const word = findCorrectedWord(composition);
  const dot = composition.segments.at(-1);
  if (!word || dot?.typedKeys !== '.') return composition;
  return {
    ...composition,
    segments: [...composition.segments.slice(0, -2), { ...word, insertedText: word.typedKeys }, dot],
  };
}

/** Returns the corrected word that exactly one separator follows. */
function findCorrectedWord({ segments, activeWord }: Composition): WordSegment | null {
  const word = segments.at(-2);
  return !activeWord && word?.kind === 'englishWord' && word.insertedText !== word.typedKeys ? word : null;
}
