import { translateToEnglish } from './translation';

const { signal } = new AbortController();
const LONG_DICTATION = Array.from({ length: 400 }, (_, index) => `لفظ${index}`).join(' ');

function createEchoClient() {
  return { post: jest.fn(async (_path, { text }) => ({ data: { english: text } })) };
}

test('joins the translations of a long dictation in order', async () => {
  expect(await translateToEnglish(createEchoClient(), LONG_DICTATION, signal)).toBe(LONG_DICTATION);
});

test('sends at most 400 characters in a request', async () => {
  const apiClient = createEchoClient();

  await translateToEnglish(apiClient, LONG_DICTATION, signal);

  expect(Math.max(...apiClient.post.mock.calls.map(([, { text }]) => text.length))).toBeLessThanOrEqual(400);
});

test('rejects when a later part fails', async () => {
  const apiClient = createEchoClient();
  apiClient.post.mockResolvedValueOnce({ data: { english: 'One.' } }).mockRejectedValueOnce(new Error('503'));

  await expect(translateToEnglish(apiClient, LONG_DICTATION, signal)).rejects.toThrow('503');
});

test.each([['<html>Sign in to Wi-Fi</html>'], [{ english: ' ' }]])(
  'rejects the response %j',
  async (data) => {
    const apiClient = { post: async () => ({ data }) };

    await expect(translateToEnglish(apiClient, 'سلام', signal)).rejects.toMatchObject({ name: 'ZodError' });
  },
);
