import { SOUNDED_CONSONANTS } from '@/keyboard/engine/urdu/spelling-tables';
import { alignSpellings, type Alignment } from './align-spellings';
import { mergeSpellings, type Spelling, type SpellingSources } from './spellings';

/** Aligns each distinct one-word spelling once, so that the pair model learns from types, not tokens. */
export function alignTrainingSpellings({ elicited, runningText, labelled }: SpellingSources): Alignment[] {
  const spellings = mergeSpellings([...elicited, ...runningText, ...labelled], (word) => [word]);
  return alignSpellings(spellings.filter(({ roman, urdu }) => !(roman + urdu).includes(' '))).filter(
    (alignment) => !hasSilentConsonant(alignment),
  );
}

/** Where a sounded consonant is silent, the annotator dropped or added a sound. */
function hasSilentConsonant(alignment: Alignment): boolean {
  const roman = alignment.map(([letter]) => letter).join('');
  return alignment.some((pair) => SOUNDED_CONSONANTS.has(pair) && !roman.includes(pair + pair));
}

/** Drops the spellings that occur once and whose two sides do not match, as where a sentence slipped a word. */
export function removeMisalignedSpellings(
  spellings: readonly Spelling[],
  alignments: readonly Alignment[],
): Spelling[] {
  const alignedKeys = new Set(
    alignments.map((pairs) =>
      [...pairs.map(([letter]) => letter), ...pairs.map((pair) => pair.slice(1))].join(''),
    ),
  );
  return spellings.filter(({ roman, urdu, count }) => {
    const isPlausibleCompound = urdu.includes(' ') && urdu.length <= roman.length;
    return count > 1 || alignedKeys.has(roman + urdu) || isPlausibleCompound;
  });
}
