import { SortedStringTable } from '@/keyboard/engine/sorted-string-table';
import { Decoder } from '@/keyboard/engine/urdu/decoder';
import { PairModel } from '@/keyboard/engine/urdu/pair-model';
import { alignSpellings } from './align-spellings';
import { buildPairModel } from './build-pair-model';

const CONSONANTS = Object.entries({ b: 'ب', d: 'د', k: 'ک', l: 'ل', m: 'م' });
const SPELLINGS = CONSONANTS.flatMap(([firstRoman, firstUrdu]) =>
  CONSONANTS.map(([lastRoman, lastUrdu]) => ({
    roman: `${firstRoman}a${lastRoman}`,
    urdu: firstUrdu + lastUrdu,
  })),
);

test('aligns a short vowel with no Urdu letter', () => {
  expect(alignSpellings(SPELLINGS)).toContainEqual(['kک', 'a', 'lل']);
});

test('drops a spelling that needs pairs no other word has', () => {
  expect(alignSpellings([...SPELLINGS, { roman: 'kal', urdu: 'صبح' }])).toHaveLength(SPELLINGS.length);
});

test('builds a model that spells an unseen word', () => {
  const pairModel = new PairModel(buildPairModel(alignSpellings(SPELLINGS)));

  const [word] = new Decoder(pairModel, new SortedStringTable('')).decodeToken('badal');

  expect(word.text).toBe('بدل');
});
