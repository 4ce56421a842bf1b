import { addRightToLeftMarks } from './text-direction';

test('marks each line that starts with a Latin word', () => {
  expect(addRightToLeftMarks('PSL کا فائنل\nT20 میچ')).toBe('\u200FPSL کا فائنل\n\u200FT20 میچ');
});

test('leaves a line that starts with an Urdu letter unchanged', () => {
  expect(addRightToLeftMarks('آج PSL ہے')).toBe('آج PSL ہے');
});
