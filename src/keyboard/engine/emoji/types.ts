export type EmojiCategoryId =
  'smileys' | 'animals' | 'food' | 'activities' | 'travel' | 'objects' | 'symbols' | 'flags';

export type EmojiCategory = { id: EmojiCategoryId; name: string; emoji: readonly string[] };

export type EmojiQuery = {
  /** Words or word prefixes in English, Roman Urdu or Urdu script. */
  text: string;
  /** Transliterations of `text`. They match whole keywords only, and rank after the matches of `text`. */
  urduTerms?: readonly string[];
  limit: number;
};

export interface EmojiCatalog {
  /** In display order. */
  readonly categories: readonly EmojiCategory[];
  /** Returns the English name, for screen readers, or `emoji` itself if it is not in the catalog. */
  getName(emoji: string): string;
  /** Returns five variants from light to dark, or none. `emoji` can be one of the variants. */
  getSkinToneVariants(emoji: string): string[];
  /** Returns the matches in rank order. */
  searchEmoji(query: EmojiQuery): string[];
}

/** The content of `emoji.json`. An emoji's index is its position in the concatenated categories. */
export type EmojiData = {
  categories: EmojiCategory[];
  /** By emoji index. */
  names: string[];
  /** The five variants, separated by spaces, of each emoji that has them. */
  skinToneVariants: Record<string, string>;
  /** A sorted string table of `keyword index:cost index:cost…`. The lowest cost is the best match. */
  keywords: string;
};
