import { SortedStringTable } from '../sorted-string-table';
import type { ReadLanguageFile } from '../types';
import { searchKeywords } from './keyword-search';
import type { EmojiCatalog, EmojiData } from './types';

export type { EmojiCatalog, EmojiCategoryId } from './types';

/** A skin tone modifier takes the position of the variation selector in the emoji that it modifies. */
const MODIFIERS = /[\u{1F3FB}-\u{1F3FF}]|\uFE0F/gu;

export function createEmojiCatalog(readLanguageFile: ReadLanguageFile): EmojiCatalog {
  const { categories, names, skinToneVariants, keywords } = readLanguageFile('emoji') as EmojiData;
  const keywordTable = new SortedStringTable(keywords);
  const allEmoji = categories.flatMap((category) => category.emoji);
  const indexByBaseEmoji = new Map(allEmoji.map((emoji, index) => [removeModifiers(emoji), index]));
  const findEmojiIndex = (emoji: string): number => indexByBaseEmoji.get(removeModifiers(emoji)) ?? -1;

  return {
    categories,
    getName: (emoji) => names[findEmojiIndex(emoji)] ?? emoji,
    getSkinToneVariants: (emoji) => skinToneVariants[allEmoji[findEmojiIndex(emoji)]]?.split(' ') ?? [],
    searchEmoji: (query) => searchKeywords(keywordTable, query).map((index) => allEmoji[index]),
  };
}

function removeModifiers(emoji: string): string {
  return emoji.replace(MODIFIERS, '');
}
