import cldrUrdu from 'cldr-annotations-full/annotations/ur/annotations.json';
import emojibaseEntries from 'emojibase-data/en/data.json';

/** Android 10 and iOS 13.2 draw every emoji up to this version. */
const MAX_EMOJI_VERSION = 12;
const VARIATION_SELECTOR = '\uFE0F';

const URDU_ANNOTATIONS: Partial<Record<string, { default?: string[]; tts?: string[] }>> =
  cldrUrdu.annotations.annotations;

export type SourceEmoji = {
  emoji: string;
  name: string;
  urduName: string;
  /** English and Urdu. */
  tags: string[];
  skinToneVariants: string[];
};

/** Returns the supported emoji of Emojibase's `groups` in Unicode's display order. */
export function readEmojiGroups(groups: readonly number[]): SourceEmoji[] {
  return emojibaseEntries
    .filter(
      ({ group, version }) => group !== undefined && groups.includes(group) && version <= MAX_EMOJI_VERSION,
    )
    .sort((first, second) => first.order! - second.order!)
    .map(({ emoji, label, tags = [], skins = [] }) => {
      const urduAnnotation = URDU_ANNOTATIONS[emoji.replaceAll(VARIATION_SELECTOR, '')];
      return {
        emoji,
        name: label,
        urduName: urduAnnotation?.tts?.[0] ?? '',
        tags: [...tags, ...(urduAnnotation?.default ?? [])],
        // `tone` is an array where two people have different tones.
        skinToneVariants: skins
          .filter(({ tone, version }) => !Array.isArray(tone) && version <= MAX_EMOJI_VERSION)
          .map((skin) => skin.emoji),
      };
    });
}
