import { seedRecords } from './app';

export function getMessageCards(page) {
  return page.getByTestId('message-card').filter({ visible: true });
}

export function getSearchField(page) {
  return page.getByLabel('Search in Urdu or Roman');
}

export function getEditorField(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function selectCategory(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Call before `openApp`. The message at index `n` gets the id `seeded-n`. */
export async function seedUserMessages(page, texts) {
  const timestamp = new Date().toISOString();
  const messages = texts.map((text, index) => ({
    id: `seeded-${index}`,
    category: 'mine',
    text,
    isBuiltIn: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  await seedRecords(
    page,
    'quick-messages',
    Object.fromEntries(messages.map((message) => [message.id, message])),
  );
}
