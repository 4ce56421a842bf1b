import type { MessageCategory, QuickMessage } from '@/persistence/quick-message-store';
import type { EmojiCategoryId } from '../engine/emoji';
import type { Candidate } from '../engine/types';
import type { GridCell } from './scene/types';

export type EmojiTabId = EmojiCategoryId | 'recent';

export type EmojiPanel = {
  type: 'emoji';
  categories: readonly { id: EmojiCategoryId; name: string }[];
  selectedTabId: EmojiTabId | 'search';
  cells: readonly GridCell[];
};

/** The letter keys stay, and edit `query` instead of the field. */
export type EmojiSearchPanel = { type: 'emojiSearch'; query: string; results: readonly GridCell[] };

export type MessagesPanel = {
  type: 'messages';
  category: MessageCategory;
  messages: readonly QuickMessage[];
};

/** A feature that the host can offer only in the app. */
export type AppOnlyFeature = 'voice' | 'settings';

/** What the keyboard shows in place of its usual strip and keys. */
export type Panel =
  | EmojiPanel
  | EmojiSearchPanel
  | MessagesPanel
  | { type: 'moreCandidates'; candidates: readonly Candidate[] }
  | { type: 'forgetCandidate'; text: string }
  | { type: 'appOnlyFeature'; feature: AppOnlyFeature }
  | { type: 'voice'; session: { id: number; isIncognito: boolean } };
