import type { AxiosInstance } from 'axios';
import * as z from 'zod';
import { splitText } from '@/voice/split-text';
import type { components } from './schema';

/** The server accepts 1,000 characters, but under load that many can exceed the client's timeout. */
const MAX_REQUEST_TEXT_LENGTH = 400;

const translationSchema: z.ZodType<components['schemas']['Translation']> = z.object({
  english: z.string().trim().min(1),
});

/** Sends long text as consecutive requests, because the server refuses too many concurrent ones. */
export async function translateToEnglish(
  apiClient: AxiosInstance,
  urduText: string,
  signal: AbortSignal,
): Promise<string> {
  const englishParts: string[] = [];
  for (const text of splitText(urduText, MAX_REQUEST_TEXT_LENGTH)) {
    const request: components['schemas']['TranslationRequest'] = { text, from: 'ur', to: 'en' };
    const response = await apiClient.post('/translate', request, { signal });
    englishParts.push(translationSchema.parse(response.data).english);
  }
  return englishParts.join(' ');
}
