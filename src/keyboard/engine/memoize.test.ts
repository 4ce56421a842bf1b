import { memoizeRecent } from './memoize';

test('recomputes only the least recently used key once the cache is full', () => {
  const computeValue = jest.fn((key) => ({ key }));
  const getValue = memoizeRecent(2, computeValue);

  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) getValue(key);

  expect(computeValue.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
});
