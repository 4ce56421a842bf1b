import { getEditCost } from './edit-cost';

test('charges nothing for the word itself', () => {
  expect(getEditCost('work', 'work', 2)).toBe(0);
});

test('charges less for an adjacent key than for a distant one', () => {
  expect(getEditCost('wprk', 'work', 1)).toBeLessThan(getEditCost('wzrk', 'work', 1));
});

test('charges less for a doubled letter than for another insertion', () => {
  expect(getEditCost('worrk', 'work', 1)).toBeLessThan(getEditCost('worzk', 'work', 1));
});

test('returns Infinity beyond `maxEditCount`', () => {
  expect(getEditCost('wk', 'work', 1)).toBe(Infinity);
});
