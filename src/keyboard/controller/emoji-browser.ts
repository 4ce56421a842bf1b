import { RECENT_EMOJI_STORE } from '@/persistence/recent-emoji-store';
import { createEmojiCatalog, type EmojiCatalog } from '../engine/emoji';
import type { EmojiPanel, EmojiSearchPanel, EmojiTabId } from './panel';
import type { GridCell } from './scene/types';
import type { KeyboardDependencies } from './types';

/** More than the search header's one row holds in landscape. */
const HEADER_RESULT_LIMIT = 16;
const GRID_RESULT_LIMIT = 96;
/** A second reading of the query is usually an unrelated word. */
const URDU_TERM_LIMIT = 1;
const ROMAN_WORD = /^[a-z]{2,24}$/;

/** Builds the emoji panels. Reads the catalog on first use. */
export class EmojiBrowser {
  private catalog: EmojiCatalog | null = null;

  constructor(private readonly dependencies: KeyboardDependencies) {}

  createDefaultPanel(): EmojiPanel {
    return this.createTabPanel(this.getDefaultTabId());
  }

  /** The panel holds a snapshot, so that recent emoji do not move while the user taps them. */
  createTabPanel(tabId: EmojiTabId): EmojiPanel {
    return this.createPanel(tabId, this.getTabEmoji(tabId));
  }

  createResultsPanel(query: string): EmojiPanel {
    if (query.trim() === '') return this.createDefaultPanel();
    return this.createPanel('search', this.searchEmoji(query, GRID_RESULT_LIMIT));
  }

  createSearchPanel(query: string): EmojiSearchPanel {
    const emojiList =
      query.trim() === ''
        ? this.getTabEmoji(this.getDefaultTabId()).slice(0, HEADER_RESULT_LIMIT)
        : this.searchEmoji(query, HEADER_RESULT_LIMIT);
    return { type: 'emojiSearch', query, results: this.createCells(emojiList) };
  }

  /** Returns the default form of `emoji` and then its skin tones, or no cells if it has no skin tones. */
  getSkinToneCells(emoji: string): GridCell[] {
    const catalog = this.getCatalog();
    const variants = catalog.getSkinToneVariants(emoji);
    if (variants.length === 0) return [];
    // A recent emoji can already have a skin tone.
    const defaultEmoji = catalog.categories
      .flatMap((category) => category.emoji)
      .find((other) => catalog.getSkinToneVariants(other)[0] === variants[0]);
    return this.createCells([defaultEmoji ?? emoji, ...variants]);
  }

  private getCatalog(): EmojiCatalog {
    return (this.catalog ??= createEmojiCatalog(this.dependencies.readLanguageFile));
  }

  private getDefaultTabId(): EmojiTabId {
    return this.getTabEmoji('recent').length > 0 ? 'recent' : 'smileys';
  }

  private getTabEmoji(tabId: EmojiTabId): readonly string[] {
    if (tabId === 'recent') return this.dependencies.stores.getStore(RECENT_EMOJI_STORE).getRecentEmoji();
    return this.getCatalog().categories.find(({ id }) => id === tabId)?.emoji ?? [];
  }

  private searchEmoji(query: string, limit: number): string[] {
    const text = query.trim();
    return this.getCatalog().searchEmoji({ text, urduTerms: this.transliterateQuery(text), limit });
  }

  private transliterateQuery(typedWord: string): string[] {
    if (!ROMAN_WORD.test(typedWord)) return [];
    return this.dependencies.engines
      .loadLanguage('urdu')
      .transliterateWord({ typedWord, previousWords: [], limit: URDU_TERM_LIMIT })
      .map(({ text }) => text);
  }

  private createPanel(selectedTabId: EmojiPanel['selectedTabId'], emojiList: readonly string[]): EmojiPanel {
    const { categories } = this.getCatalog();
    return { type: 'emoji', categories, selectedTabId, cells: this.createCells(emojiList) };
  }

  private createCells(emojiList: readonly string[]): GridCell[] {
    const catalog = this.getCatalog();
    return emojiList.map((text) => ({ text, font: 'system', accessibilityLabel: catalog.getName(text) }));
  }
}
