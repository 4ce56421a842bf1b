import { addCount, sumValues, type Counts } from '../counts';

/** The corpora hold all of these forms of a verb stem, and hardly ever of another word. */
const DEFINING_ENDINGS = ['نا', 'نے', 'تے'];
const COMMON_ENDINGS = [...DEFINING_ENDINGS, 'نی', 'تا', 'تی'];
const CONSONANT_STEM_ENDINGS = [...COMMON_ENDINGS, 'ا', 'ی', 'ے', 'و', 'وں', 'یں', 'یے'];
const VOWEL_STEM_ENDINGS = [...COMMON_ENDINGS, 'یا', 'ئی', 'ئے', 'ؤ', 'ؤں', 'ئیں', 'ئیے'];
const CAUSATIVE_SUFFIX = 'وا';
const FINAL_VOWEL = /[اآوی]$/;
/** A shorter stem (کر, دے) is often irregular, and frequent enough for the corpora to hold its forms. */
const REGULAR_STEM = /^.{2,}[^وی]$/;
/** Each form gets this share of the total frequency of the forms that identify its verb. */
const FORM_SHARE = 0.02;

/** Returns a frequency for every regular form of each verb, since formal corpora lack most spoken forms. */
export function estimateVerbFormFrequencies(
  wordFrequencies: Counts,
  offensiveWords: ReadonlySet<string>,
): Counts {
  const formFrequencies: Counts = new Map();
  for (const [stem, frequency] of findVerbStems(wordFrequencies)) {
    if (!REGULAR_STEM.test(stem)) continue;
    const endings = stem.endsWith('ا') ? VOWEL_STEM_ENDINGS : CONSONANT_STEM_ENDINGS;
    const forms = endings.map((ending) => stem + ending);
    // The new forms of an offensive verb would not be flagged, and so could be suggested.
    if ([stem, ...forms].some((word) => offensiveWords.has(word))) continue;
    for (const form of forms) addCount(formFrequencies, form, FORM_SHARE * frequency);
  }
  return formFrequencies;
}

function findVerbStems(wordFrequencies: Counts): Counts {
  const getFrequencies = (stem: string, endings: readonly string[]): number[] =>
    endings.map((ending) => wordFrequencies.get(stem + ending) ?? 0);

  const frequencyByStem: Counts = new Map();
  for (const word of wordFrequencies.keys()) {
    const stem = word.slice(0, -DEFINING_ENDINGS[0].length);
    const frequencies = getFrequencies(stem, DEFINING_ENDINGS);
    if (frequencies.includes(0)) continue;
    frequencyByStem.set(stem, sumValues(frequencies));

    if (FINAL_VOWEL.test(stem)) continue;
    // Any one form is evidence enough for the causative of a known verb: دھل → دھلوا.
    const causativeStem = stem + CAUSATIVE_SUFFIX;
    const causativeFrequency = sumValues(getFrequencies(causativeStem, VOWEL_STEM_ENDINGS));
    if (causativeFrequency > 0 && !frequencyByStem.has(causativeStem)) {
      frequencyByStem.set(causativeStem, causativeFrequency);
    }
  }
  return frequencyByStem;
}
