import * as fc from 'fast-check';
import englishData from '@assets/language/english.json';
import { createEnglishEngine } from '.';

function createEngine({ learnedWords = [], learnedNextWords = [] } = {}) {
  return createEnglishEngine(() => englishData, {
    findWords: (roman) => learnedWords.filter((word) => word.roman === roman),
    findCompletions: (prefix) =>
      learnedWords.filter(({ roman }) => roman !== prefix && roman.startsWith(prefix)),
    findNextWords: () => learnedNextWords,
  });
}

function createEngineWithKeptWord(word) {
  return createEngine({ learnedWords: [{ roman: word.toLowerCase(), urdu: word, useCount: 1 }] });
}

const defaultEngine = createEngine();

function suggestWords(typedWord, { engine = defaultEngine, previousWords = ['and'] } = {}) {
  return engine.suggestWords({ typedWord, previousWords, limit: 3 });
}

const getCorrection = (typedWord, options) => suggestWords(typedWord, options).correction;
const getCandidateTexts = (typedWord, options) =>
  suggestWords(typedWord, options).candidates.map(({ text }) => text);
const predictTexts = (previousWords, { engine = defaultEngine, limit = 3 } = {}) =>
  engine.predictNextWords({ previousWords, limit }).map(({ text }) => text);

test('completes to a frequent word when the previous word has only rare bigrams for the prefix', () => {
  expect(getCandidateTexts('f', { previousWords: ['quite'] })).toContain('for');
});

test.each([
  ['a transposition', 'recieve', 'receive'],
  ['an omitted letter', 'tomorow', 'tomorrow'],
  ['a doubled letter', 'untill', 'until'],
  ['an adjacent key', 'wprk', 'work'],
  ['two errors', 'tommorow', 'tomorrow'],
  ['a missing space', 'goodmorning', 'good morning'],
  ['a missing apostrophe', 'dont', "don't"],
  ['a misplaced apostrophe', "did'nt", "didn't"],
  ['a lower-case pronoun', 'i', 'I'],
  ['a lower-case pronoun in a contraction', "i'll", "I'll"],
  ['the stem of a possessive', "freind's", "friend's"],
  ['a word after an opening quote', "'becuase", "'because"],
])('corrects %s', (_, typedWord, expectedWord) => {
  expect(getCorrection(typedWord)).toBe(expectedWord);
});

test.each([
  ['a British spelling', 'colour'],
  ['an American spelling', 'color'],
  ['a possessive', "teacher's"],
  ['an accented word', 'café'],
  ['a contraction with a curly apostrophe', 'don’t'],
  ['a word with a final apostrophe', "goin'"],
  ['the pronoun I', 'I'],
  ['a chat abbreviation', 'btw'],
  ['a common Roman Urdu token', 'yaar'],
  ['a word capitalized in mid-sentence', 'Recieve'],
  ['the beginning of a likelier word', 'tomor'],
  ['a word more than two edits away', 'tmrrw'],
  ['a name that the correction does not outnumber tenfold', 'kenny'],
])('does not replace %s', (_, typedWord) => {
  expect(getCorrection(typedWord)).toBeNull();
});

test('replaces no dictionary word outside the replacement table', () => {
  const dictionaryWords = englishData.model.words.trimEnd().split('\n');
  const tableWords = new Set(englishData.replacements.match(/^\S+/gm));

  const replacedWords = dictionaryWords.filter(
    (word) => !tableWords.has(word) && getCorrection(word) !== null,
  );

  expect(replacedWords).toEqual([]);
});

test('keeps the capital of a word corrected at a sentence start', () => {
  expect(getCorrection('Recieve', { previousWords: [] })).toBe('Receive');
});

test('does not replace a Pakistani name at a sentence start', () => {
  expect(getCorrection('Fariha', { previousWords: [] })).toBeNull();
});

test('does not replace an acronym at a sentence start', () => {
  expect(getCorrection('WAPDA', { previousWords: [] })).toBeNull();
});

test('keeps upper case in a contraction', () => {
  expect(getCorrection('DONT')).toBe("DON'T");
});

test('completes a word', () => {
  expect(getCandidateTexts('tomor')[0]).toBe('tomorrow');
});

test('ranks completions by the previous word', () => {
  expect(getCandidateTexts('b', { previousWords: ['Happy'] })[0]).toBe('birthday');
});

test('suggests a proper noun with its capital', () => {
  expect(getCandidateTexts('pakis')[0]).toBe('Pakistan');
});

test('suggests the contraction that a dictionary word may stand for', () => {
  expect(getCandidateTexts('well')).toContain("we'll");
});

test('does not replace a kept word', () => {
  expect(getCorrection('recieve', { engine: createEngineWithKeptWord('recieve') })).toBeNull();
});

test('does not apply the replacement table to a kept word', () => {
  expect(getCorrection('dont', { engine: createEngineWithKeptWord('dont') })).toBeNull();
});

test('completes a kept word in its own letter case', () => {
  const { candidates } = suggestWords('zar', { engine: createEngineWithKeptWord('Zarmeena') });

  expect(candidates[0]).toEqual({ text: 'Zarmeena', isLearned: true });
});

test('does not treat an Urdu pick as a kept word', () => {
  const engine = createEngine({ learnedWords: [{ roman: 'recieve', urdu: 'ریسیو', useCount: 1 }] });

  expect(suggestWords('recieve', { engine })).toEqual(suggestWords('recieve'));
});

test('predicts the next word', () => {
  expect(predictTexts(['Thank'])[0]).toBe('you');
});

test('predicts `limit` words after an unknown word', () => {
  expect(predictTexts(['کیا'], { limit: 12 })).toHaveLength(12);
});

test('does not predict the stock names of example sentences', () => {
  const predictions = ['and', 'that', 'tell', 'think'].flatMap((word) => predictTexts([word], { limit: 12 }));

  expect(predictions.filter((text) => /^(tom|mary)$/i.test(text))).toEqual([]);
});

test('predicts a learned next word first', () => {
  const engine = createEngine({ learnedNextWords: [{ nextWord: 'Zarmeena', count: 5 }] });

  expect(predictTexts(['call'], { engine })[0]).toBe('Zarmeena');
});

test.each([
  ['in Urdu script', 'کرو'],
  ['that is offensive', 'Shit'],
])('does not predict a learned next word %s', (_, nextWord) => {
  const engine = createEngine({ learnedNextWords: [{ nextWord, count: 5 }] });

  expect(predictTexts(['call'], { engine })).toEqual(predictTexts(['call']));
});

test('does not complete an offensive word', () => {
  expect(getCandidateTexts('bullsh')).not.toContain('bullshit');
});

test('does not correct to an offensive word', () => {
  expect(getCandidateTexts('bulshit')).not.toContain('bullshit');
});

test('does not replace an offensive word typed in full', () => {
  expect(getCorrection('shit')).toBeNull();
});

test('returns distinct candidates, led by the correction if there is one', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zA-Z']{0,24}$/), (typedWord) => {
      const texts = getCandidateTexts(typedWord);

      expect(texts).toEqual([...new Set(texts)]);
      expect([null, texts[0]]).toContain(getCorrection(typedWord));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
