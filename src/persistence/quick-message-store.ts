import * as z from 'zod';
import { BUILT_IN_MESSAGES, BUILT_IN_MESSAGES_BY_CATEGORY } from '@/constants/built-in-messages';
import type { Subscribe } from '@/utils/change-emitter';
import { compareNewestFirst, createRecordCollection } from './record-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

/** In code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export const MAX_MESSAGE_LENGTH = 1000;

export const MESSAGE_CATEGORIES = [
  { value: 'short', title: 'Short' },
  { value: 'greeting', title: 'Greetings' },
  { value: 'islamic', title: 'Islamic' },
  { value: 'mine', title: 'My messages' },
] as const;

/** Anything but white space, zero-width characters and direction controls. */
const VISIBLE_CHARACTER = /[^\s\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

/** Does not normalize letters, because a message can quote Arabic. */
export const messageTextSchema = z
  .string()
  .trim()
  .regex(VISIBLE_CHARACTER, 'Write a message before saving.')
  .max(MAX_MESSAGE_LENGTH, 'Use 1,000 characters at most.');

export const userMessageSchema = z.object({
  id: z.string(),
  category: z.literal('mine'),
  text: messageTextSchema,
  isBuiltIn: z.literal(false),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type MessageCategory = (typeof MESSAGE_CATEGORIES)[number]['value'];
export type UserMessage = z.infer<typeof userMessageSchema>;

export type QuickMessage = Readonly<{
  id: string;
  category: MessageCategory;
  /** All that is copied, shared or inserted. A quotation has a line each for Arabic, meaning and reference. */
  text: string;
  isBuiltIn: boolean;
  createdAt: string;
  updatedAt: string;
  /** The occasion or subject of a built-in message. */
  topic?: string;
  /** The last line of a built-in quotation's `text`. */
  referenceLine?: string;
}>;

/** Every write throws for the id of a built-in message, and for text that `messageTextSchema` rejects. */
export type QuickMessageStore = {
  getMessage: (id: string) => QuickMessage | undefined;
  /** Returns the same array until the category changes. */
  getMessages: (category: MessageCategory) => readonly QuickMessage[];
  /** Returns the user's messages, newest first, as the same array until they change. */
  getUserMessages: () => readonly UserMessage[];
  /** Creates the message `id`, or replaces its text. */
  saveMessage: (id: string, text: string) => void;
  /** Returns the deleted message, for `restoreMessage`. */
  deleteMessage: (id: string) => UserMessage | undefined;
  restoreMessage: (message: UserMessage) => void;
  /** Stores `messages` with their own timestamps and deletes every other user message. */
  replaceUserMessages: (messages: readonly UserMessage[]) => void;
  subscribe: Subscribe;
};

const BUILT_IN_MESSAGES_BY_ID = new Map(BUILT_IN_MESSAGES.map((message) => [message.id, message]));

function assertNotBuiltIn(id: string): void {
  if (BUILT_IN_MESSAGES_BY_ID.has(id)) throw new Error(`Message "${id}" is built in and read-only.`);
}

function createQuickMessageStore(storage: KeyValueStorage): QuickMessageStore {
  const records = createRecordCollection(storage, userMessageSchema, (first, second) =>
    compareNewestFirst(first.createdAt, second.createdAt),
  );

  function writeMessage(message: UserMessage): void {
    assertNotBuiltIn(message.id);
    records.saveRecord(message.id, message);
  }

  return {
    getMessage: (id) => BUILT_IN_MESSAGES_BY_ID.get(id) ?? records.getRecord(id),
    getMessages: (category) =>
      category === 'mine' ? records.getRecords() : BUILT_IN_MESSAGES_BY_CATEGORY[category],
    getUserMessages: records.getRecords,
    saveMessage(id, text) {
      const updatedAt = new Date().toISOString();
      const createdAt = records.getRecord(id)?.createdAt ?? updatedAt;
      writeMessage({ id, category: 'mine', text, isBuiltIn: false, createdAt, updatedAt });
    },
    deleteMessage(id) {
      assertNotBuiltIn(id);
      const message = records.getRecord(id);
      records.deleteRecord(id);
      return message;
    },
    restoreMessage: writeMessage,
    replaceUserMessages(messages) {
      messages.forEach(writeMessage);
      const retainedIds = new Set(messages.map((message) => message.id));
      for (const { id } of records.getRecords()) {
        if (!retainedIds.has(id)) records.deleteRecord(id);
      }
    },
    subscribe: records.subscribe,
  };
}

export const QUICK_MESSAGE_STORE: StoreDefinition<QuickMessageStore> = {
  storageId: 'quick-messages',
  createStore: createQuickMessageStore,
};
