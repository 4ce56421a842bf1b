import path from 'node:path';
import { splitKeywords } from '@/keyboard/engine/emoji/keyword-search';
import { joinRows } from '@/keyboard/engine/sorted-string-table';
import { readRows } from '../source-files';
import type { SourceEmoji } from './source-emoji';

const ROMAN_URDU_TABLE_PATH = path.join(__dirname, 'roman-urdu-keywords.tsv');

/** Model-labelled, most used first. */
const POPULAR_EMOJI = (
  '😂 ❤️ 🤣 👍 😭 🙏 😊 😍 😘 🥰 🎉 😁 💕 🥺 😅 🔥 🤲 🤦 🤷 🙄 😆 🤗 😉 🎂 🤔 👏 🙂 😳 🥳 😎 ' +
  '👌 😔 💪 ✨ 👀 😋 😢 🌹 💯 💐 😡 💔 😜 🙈 😱 😴 👋 ✅ 🇵🇰 🌙 ⭐ ☀️ ☕ 🏏 🚗 🏠 💰 📱 🐱 🐶'
).split(' ');

const MAX_POPULAR_EMOJI_COST = 3;
const OTHER_EMOJI_COST = 7;
/** A keyword costs this much for each other word in the emoji's name, up to `TAG_COST`. */
const COST_PER_NAME_WORD = 2;
const TAG_COST = 6;

type Posting = { keyword: string; emojiIndex: number; cost: number };

/** Returns `EmojiData.keywords` for `entries`, which must be in emoji index order. */
export function buildKeywordTable(entries: readonly SourceEmoji[]): string {
  const postings = [...readRomanUrduPostings(entries), ...entries.flatMap(getAnnotationPostings)];
  postings.sort((first, second) => first.cost - second.cost);

  const fieldsByKeyword = new Map<string, Map<number, string>>();
  for (const { keyword, emojiIndex, cost } of postings) {
    const fields = fieldsByKeyword.get(keyword) ?? new Map<number, string>();
    if (!fields.has(emojiIndex)) fields.set(emojiIndex, `${emojiIndex}:${cost}`);
    fieldsByKeyword.set(keyword, fields);
  }
  return joinRows(
    [...fieldsByKeyword].map(([keyword, fields]) => [keyword, ...fields.values()].join(' ')).sort(),
  );
}

function getAnnotationPostings({ emoji, name, urduName, tags }: SourceEmoji, emojiIndex: number): Posting[] {
  const createPostings = (keywords: string[], cost: number): Posting[] =>
    keywords.map((keyword) => ({ keyword, emojiIndex, cost: cost + getPopularityCost(emoji) }));

  const namePostings = [name, urduName]
    .map(splitKeywords)
    .flatMap((words) => createPostings(words, Math.min(TAG_COST, COST_PER_NAME_WORD * (words.length - 1))));
  return [...namePostings, ...createPostings(tags.flatMap(splitKeywords), TAG_COST)];
}

function getPopularityCost(emoji: string): number {
  const rank = POPULAR_EMOJI.indexOf(emoji);
  return rank < 0 ? OTHER_EMOJI_COST : Math.round((MAX_POPULAR_EMOJI_COST * rank) / POPULAR_EMOJI.length);
}

/** Each row of the table holds keywords of one meaning, then their emoji with the best match first. */
function readRomanUrduPostings(entries: readonly SourceEmoji[]): Posting[] {
  return readRows(ROMAN_URDU_TABLE_PATH).flatMap(([keywords, emojiList]) =>
    emojiList.split(' ').flatMap((emoji, rank) => {
      const emojiIndex = entries.findIndex((entry) => entry.emoji === emoji);
      if (emojiIndex < 0) throw new Error(`Emoji ${emoji} of keywords "${keywords}" is not in the catalog.`);
      return splitKeywords(keywords).map((keyword) => ({ keyword, emojiIndex, cost: rank }));
    }),
  );
}
