import type { MessageCategory, QuickMessage } from '@/persistence/quick-message-store';
import { DUAS } from './duas';
import { GREETINGS } from './greetings';
import { HADITHS } from './hadiths';
import { SHORT_MESSAGES } from './short-messages';
import type { EntriesByTopic, Quotation } from './types';
import { VERSES } from './verses';

/** Built-in messages have no edit history. */
const BUILT_IN_TIMESTAMP = new Date(0).toISOString();

function formatQuotation({
  arabic,
  meaning,
  reference,
}: Quotation): Pick<QuickMessage, 'text' | 'referenceLine'> {
  const referenceLine = `(${reference})`;
  return { text: [arabic, meaning, referenceLine].filter(Boolean).join('\n'), referenceLine };
}

function createMessages(
  category: MessageCategory,
  entriesByTopic: EntriesByTopic<string | Quotation>,
): QuickMessage[] {
  return Object.entries(entriesByTopic)
    .flatMap(([topic, entries]) => entries.map((entry) => ({ topic, entry })))
    .map(({ topic, entry }, index) => ({
      id: `${category}-${index + 1}`,
      category,
      topic,
      ...(typeof entry === 'string' ? { text: entry } : formatQuotation(entry)),
      isBuiltIn: true,
      createdAt: BUILT_IN_TIMESTAMP,
      updatedAt: BUILT_IN_TIMESTAMP,
    }));
}

export const BUILT_IN_MESSAGES_BY_CATEGORY = {
  short: createMessages('short', SHORT_MESSAGES),
  greeting: createMessages('greeting', GREETINGS),
  islamic: createMessages('islamic', { Dua: DUAS, Quran: VERSES, Hadith: HADITHS }),
};

export const BUILT_IN_MESSAGES: readonly QuickMessage[] = Object.values(BUILT_IN_MESSAGES_BY_CATEGORY).flat();
