import { getFieldPolicy } from './field-policy';
import { DEFAULT_INPUT_FIELD } from './input-field';

test.each(['password', 'numericPassword'])('forbids voice and the key preview in a %s field', (type) => {
  expect(getFieldPolicy({ ...DEFAULT_INPUT_FIELD, type })).toMatchObject({
    allowsVoice: false,
    allowsKeyPreview: false,
  });
});

test.each(['number', 'numericPassword'])('uses the digit layout in a %s field', (type) => {
  expect(getFieldPolicy({ ...DEFAULT_INPUT_FIELD, type }).usesDigitLayout).toBe(true);
});

test('forbids only storing in an incognito field', () => {
  expect(getFieldPolicy({ ...DEFAULT_INPUT_FIELD, isIncognito: true })).toEqual({
    ...getFieldPolicy(DEFAULT_INPUT_FIELD),
    allowsStoring: false,
  });
});
