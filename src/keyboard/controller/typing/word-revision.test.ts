import { typeText } from '@tests/support/typing-keyboard';

test('revises the previous word when the next one calls for it', async () => {
  expect([await typeText('kam '), await typeText('kam az ')]).toEqual(['کام ', 'کم از ']);
});

test('offers the unrevised words as the second candidate', async () => {
  expect(await typeText('kam az{candidate2}')).toBe('کام از ');
});

test('restores the previous word when the next one is deleted', async () => {
  expect(await typeText('kam az{backspace}{backspace}')).toBe('کام ');
});

test('does not revise a tapped candidate', async () => {
  expect(await typeText('kam{candidate1}az ')).toBe('کام از ');
});

test('keeps only the last word in Latin letters on a preview tap', async () => {
  expect(await typeText('kam az{preview-tap}')).toBe('کام az ');
});
