import * as fc from 'fast-check';
import urduData from '@assets/language/urdu.json';
import { normalizeUrdu } from '../orthography';
import { createUrduEngine } from '.';

const OFFENSIVE_WORD = 'حرامی';

let learnedWords = [];
let learnedNextWords = [];

const engine = createUrduEngine(() => urduData, {
  findWords: (roman) => learnedWords.filter((word) => word.roman === roman),
  findCompletions: (prefix) =>
    learnedWords.filter(({ roman }) => roman !== prefix && roman.startsWith(prefix)),
  findNextWords: () => learnedNextWords,
});

beforeEach(() => {
  learnedWords = [];
  learnedNextWords = [];
});

function getTexts(candidates) {
  return candidates.map(({ text }) => text);
}

function transliterateWord(typedWord, previousWords = [], limit = 3) {
  return getTexts(engine.transliterateWord({ typedWord, previousWords, limit }));
}

test.each([
  ['a plain spelling', 'salam', 'سلام'],
  ['capital letters', 'SaLaM', 'سلام'],
  ['an SMS spelling', 'bht', 'بہت'],
  ['a loanword in English spelling', 'charge', 'چارج'],
  ['a loanword known only by its pronunciation', 'knights', 'نائٹس'],
  ['a word whose standard spelling has a diacritic', 'foran', 'فوراً'],
  ['a joined future suffix', 'karunga', 'کروں گا'],
  ['two words typed without a space', 'kitnipyari', 'کتنی پیاری'],
  ['stretched letters', 'shukriaaaaaa', 'شکریہ'],
  ['a loanword that the Urdu word list lacks', 'curtains', 'کرٹنز'],
  ['an inflection of a listed loanword', 'fingerprints', 'فنگر پرنٹس'],
  ['the future of a rare verb', 'sulaungi', 'سلاؤں گی'],
  ['a joined compound verb', 'dhoondlena', 'ڈھونڈ لینا'],
  ['the future of a joined compound verb', 'smjhjaoge', 'سمجھ جاؤ گے'],
  ['a doubled last letter', 'kahann', 'کہاں'],
  ['an omitted vowel in a loanword', 'rply', 'ریپلائی'],
  ['the last consonant of a token that starts with a shorter word', 'constructor', 'کنسٹرکٹر'],
  ['an unknown abbreviation', 'kwsb', 'کے ڈبلیو ایس بی'],
])('converts %s', (_, typedWord, expectedText) => {
  expect(transliterateWord(typedWord)[0]).toBe(expectedText);
});

test('spells a name that is in no word list', () => {
  expect(transliterateWord('zomblistan')).toContain('زومبلستان');
});

test('returns normalized Urdu text for any token', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{1,24}$/, { size: 'medium' }), (token) => {
      const [text] = transliterateWord(token);

      expect(text).toMatch(/^[\u0621-\u06D2 ]+$/);
      expect(text).toBe(normalizeUrdu(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['آپ', 'کے'],
  ['کہا', 'کہ'],
])('reads k after %s as %s', (previousWord, expectedText) => {
  expect(transliterateWord('k', [previousWord])[0]).toBe(expectedText);
});

test.each([
  ['hai', 'کرتا', 'ہے'],
  ['hai', 'کرتے', 'ہیں'],
  ['na', 'کس', 'نے'],
])('reads the ending of %s after %s as %s', (typedWord, previousWord, expectedText) => {
  expect(transliterateWord(typedWord, [previousWord])[0]).toBe(expectedText);
});

test('offers the intended word for an adjacent-key typo', () => {
  expect(transliterateWord('shukrua')).toContain('شکریہ');
});

test('offers a completion after the match for the whole token', () => {
  expect(transliterateWord('pakis').indexOf('پاکستان')).toBeGreaterThan(0);
});

test('ranks a word first after one pick', () => {
  const pickedText = transliterateWord('kya')[2];
  learnedWords = [{ roman: 'kya', urdu: pickedText, useCount: 1 }];

  const [candidate] = engine.transliterateWord({ typedWord: 'kya', previousWords: [], limit: 3 });

  expect(candidate).toEqual({ text: pickedText, isLearned: true });
});

test('does not let one pick override the previous word', () => {
  learnedWords = [{ roman: 'k', urdu: 'کہ', useCount: 1 }];

  expect(transliterateWord('k', ['آپ'])[0]).toBe('کے');
});

test('keeps a learned completion behind the match for the whole token', () => {
  learnedWords = [{ roman: 'jibran', urdu: 'جبران', useCount: 9 }];

  expect(transliterateWord('jibr').indexOf('جبران')).toBeGreaterThan(0);
});

test('converts an offensive word that is typed in full', () => {
  expect(transliterateWord('harami')[0]).toBe(OFFENSIVE_WORD);
});

test('does not complete an offensive word, even a learned one', () => {
  learnedWords = [{ roman: 'harami', urdu: OFFENSIVE_WORD, useCount: 1 }];

  expect(transliterateWord('haram', [], 12)).not.toContain(OFFENSIVE_WORD);
});

test('does not complete an offensive word in Urdu letters', () => {
  const candidates = engine.completeWord({ typedWord: 'حرام', previousWords: [], limit: 12 });

  expect(getTexts(candidates)).not.toContain(OFFENSIVE_WORD);
});

test('completes a word in Urdu letters', () => {
  expect(getTexts(engine.completeWord({ typedWord: 'پاک', previousWords: [], limit: 3 }))).toContain(
    'پاکستان',
  );
});

test('predicts the next word', () => {
  expect(engine.predictNextWords({ previousWords: ['السلام'], limit: 3 })[0].text).toBe('علیکم');
});

test('does not predict a learned English word', () => {
  learnedNextWords = [{ nextWord: 'room', count: 9 }];

  expect(getTexts(engine.predictNextWords({ previousWords: ['meeting'], limit: 3 }))).not.toContain('room');
});

test.each([
  ['a listed phrase', ['ji', 'assalam', 'o', 'alaikum'], { tokenCount: 3, text: 'السلام علیکم' }],
  ['English words that are also Urdu tokens', ['this', 'is'], { tokenCount: 2, text: 'دس از' }],
  ['a hyphenated izafat', ['shehr-', 'e-', 'lahore'], { tokenCount: 3, text: 'شہر لاہور' }],
  ['an izafat without hyphens', ['hukumat', 'e', 'sindh'], { tokenCount: 3, text: 'حکومت سندھ' }],
  ['an izafat after a long vowel', ['darya-', 'e-', 'jhelum'], { tokenCount: 3, text: 'دریائے جہلم' }],
  ['a hyphenated conjunction', ['sabr-', 'o-', 'sukoon'], { tokenCount: 3, text: 'صبر و سکون' }],
  ['a word with a stray space', ['khoob', 'soorti'], { tokenCount: 2, text: 'خوبصورتی' }],
  ['a name with the Arabic article', ['abdul', 'aziz'], { tokenCount: 2, text: 'عبدالعزیز' }],
  ['an article attached to the first word', ['tanweerul', 'islam'], { tokenCount: 2, text: 'تنویر الاسلام' }],
])('merges %s', (_, tokens, expectedMatch) => {
  expect(engine.findPhrase(tokens)).toEqual(expectedMatch);
});

test.each(['bohat e acha', 'aaj u jaan', 'abdul ne', 'kar na', 'bilkul sahi'])(
  'does not merge %s',
  (keys) => {
    expect(engine.findPhrase(keys.split(' '))).toBeNull();
  },
);

const KAM_AZ_QUERY = { previousWords: [], typedWord: 'kam', text: 'کام', nextTypedWord: 'az' };

test('revises a word that the next one contradicts', () => {
  expect(engine.reviseWord(KAM_AZ_QUERY)).toBe('کم');
});

test('revises a final a that was typed for e', () => {
  const query = { previousWords: ['اس'], typedWord: 'ka', text: 'کا', nextTypedWord: 'bad' };

  expect(engine.reviseWord(query)).toBe('کے');
});

test('does not revise a word that fits the next one', () => {
  expect(engine.reviseWord({ ...KAM_AZ_QUERY, nextTypedWord: 'karo' })).toBeNull();
});

test('does not revise a learned word', () => {
  learnedWords = [{ roman: 'kam', urdu: 'کام', useCount: 1 }];

  expect(engine.reviseWord(KAM_AZ_QUERY)).toBeNull();
});

test('does not revise a word on the first letter of the next one', () => {
  const query = { previousWords: [], typedWord: 'kaha', text: 'کہاں' };

  const revisions = ['k', 'ke'].map((nextTypedWord) => engine.reviseWord({ ...query, nextTypedWord }));

  expect(revisions).toEqual([null, 'کہا']);
});
