import { getButton } from './app';

/** The answer of the server's fake translator. */
export const FIXED_TRANSLATION = "I will arrive at ten tomorrow morning, please don't worry.";

export async function selectTranslationMode(page) {
  await page.getByRole('radio', { name: 'Urdu → English' }).tap();
}

export async function dictateSentence(page) {
  await getButton(page, 'Start listening').tap();
  await getButton(page, 'Stop listening').tap();
}
