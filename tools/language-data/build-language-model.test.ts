import { LanguageModel } from '@/keyboard/engine/language-model';
import { predictWords } from '@/keyboard/engine/word-prediction';
import { buildLanguageModel, mixWordFrequencies } from './build-language-model';
import { countNgrams, sumValues } from './counts';

const SENTENCES = [
  'we drink tea',
  'we drink tea',
  'we drink tea',
  'cats drink milk',
  'cats drink milk',
  'team damn',
];
const corpora = [
  {
    weight: 1,
    countsByOrder: countNgrams(
      SENTENCES.map((text) => text.split(' ')),
      3,
    ),
  },
];
const model = new LanguageModel(
  buildLanguageModel({
    wordFrequencies: mixWordFrequencies(corpora),
    corpora,
    ngramLimits: [100, 100],
    offensiveWords: new Set(['damn']),
  }),
);

function predictTexts(query) {
  const defaults = { prefix: '', previousWords: [], learnedNextWords: [], limit: 3 };
  return predictWords(model, { ...defaults, ...query }).map(({ text }) => text);
}

test('gives probabilities that sum to one, within the quantization error', () => {
  const context = model.findContext(['we', 'drink']);

  const probabilities = Array.from({ length: model.words.rowCount }, (_, wordId) =>
    Math.exp(model.getLogProbability(wordId, context)),
  );

  expect(Math.abs(sumValues(probabilities) - 1)).toBeLessThan(0.15);
});

test('predicts the first word of a sentence', () => {
  expect(predictTexts({})[0]).toBe('we');
});

test('predicts from two previous words', () => {
  expect(predictTexts({ previousWords: ['cats', 'drink'] })[0]).toBe('milk');
});

test('backs off to the bigram after an unknown word', () => {
  expect(predictTexts({ previousWords: ['dogs', 'drink'] })[0]).toBe('tea');
});

test('fills the limit when the previous word is unknown', () => {
  expect(predictTexts({ previousWords: ['dogs'] })).toHaveLength(3);
});

test('completes a prefix', () => {
  expect(predictTexts({ previousWords: ['drink'], prefix: 'te' })).toEqual(['tea', 'team']);
});

test('ranks a repeated learned bigram first', () => {
  const learnedNextWords = [{ nextWord: 'lassi', count: 9 }];

  expect(predictTexts({ previousWords: ['drink'], learnedNextWords })[0]).toBe('lassi');
});

test('never predicts an offensive word, even a learned one', () => {
  const learnedNextWords = [{ nextWord: 'damn', count: 9 }];

  expect(predictTexts({ previousWords: ['team'], learnedNextWords })).not.toContain('damn');
});
