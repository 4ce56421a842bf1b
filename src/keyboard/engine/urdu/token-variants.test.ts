import { findTokenVariants } from './token-variants';

function findTokens(token, commonTokens) {
  return findTokenVariants(token, new Set(commonTokens)).map((variant) => variant.token);
}

test.each([
  ['an adjacent key', 'kitan', 'kitab'],
  ['an omitted vowel', 'dimgh', 'dimagh'],
  ['a doubled letter', 'kahann', 'kahan'],
  ['another vowel', 'shoroo', 'shuroo'],
  ['an omitted h', 'jagra', 'jhagra'],
  ['an extra h', 'kithab', 'kitab'],
  ['a transposition', 'gahlti', 'ghalti'],
])('finds the common token behind %s', (_, token, expectedToken) => {
  expect(findTokens(token, [expectedToken])).toEqual([expectedToken]);
});

test('does not replace the last vowel', () => {
  expect(findTokens('larki', ['larka'])).toEqual([]);
});

test('does not respell a common token', () => {
  expect(findTokens('milna', ['milna', 'milana'])).toEqual([]);
});
