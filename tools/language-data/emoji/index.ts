import type { EmojiCategoryId, EmojiData } from '@/keyboard/engine/emoji/types';
import { buildKeywordTable } from './keyword-table';
import { readEmojiGroups } from './source-emoji';

/** `groups` are Emojibase's group numbers. */
const CATEGORIES: { id: EmojiCategoryId; name: string; groups: number[] }[] = [
  { id: 'smileys', name: 'Smileys and people', groups: [0, 1] },
  { id: 'animals', name: 'Animals and nature', groups: [3] },
  { id: 'food', name: 'Food and drink', groups: [4] },
  { id: 'activities', name: 'Activities', groups: [6] },
  { id: 'travel', name: 'Travel and places', groups: [5] },
  { id: 'objects', name: 'Objects', groups: [7] },
  { id: 'symbols', name: 'Symbols', groups: [8] },
  { id: 'flags', name: 'Flags', groups: [9] },
];

export function buildEmojiData(): EmojiData {
  const categories = CATEGORIES.map(({ id, name, groups }) => ({
    id,
    name,
    entries: readEmojiGroups(groups),
  }));
  const allEntries = categories.flatMap(({ entries }) => entries);
  return {
    categories: categories.map(({ id, name, entries }) => ({
      id,
      name,
      emoji: entries.map(({ emoji }) => emoji),
    })),
    names: allEntries.map(({ name }) => name),
    skinToneVariants: Object.fromEntries(
      allEntries
        .filter(({ skinToneVariants }) => skinToneVariants.length > 0)
        .map(({ emoji, skinToneVariants }) => [emoji, skinToneVariants.join(' ')]),
    ),
    keywords: buildKeywordTable(allEntries),
  };
}
