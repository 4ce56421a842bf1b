import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { containsUrduLetter } from '@/keyboard/engine/orthography';
import type { QuickMessage } from '@/persistence/quick-message-store';
import { colors } from '@/styles/colors';
import { UrduText } from '../UrduText';
import { splitParagraphs } from './split-paragraphs';

const PARAGRAPH_STYLES = {
  urdu: { font: 'nastaliq', scale: 1, color: colors.white, opacity: 1 },
  arabic: { font: 'naskh', scale: 1.25, color: colors.gold, opacity: 1 },
  reference: { font: 'nastaliq', scale: 0.75, color: colors.white, opacity: 0.8 },
} as const;

/** Also the most paragraphs that a preview shows. */
const MAX_PREVIEW_LINE_COUNT = 3;

const VARIANTS = {
  preview: { fontSize: 17, alignment: null },
  full: { fontSize: 22, alignment: { textAlign: 'center' } },
} as const;

type MessageTextProps = { message: QuickMessage; variant: keyof typeof VARIANTS };

/** Sets a message's Urdu in Nastaliq and its Arabic in Naskh. */
export function MessageText({ message, variant }: MessageTextProps): ReactElement {
  const { fontSize, alignment } = VARIANTS[variant];
  // A truncated verse or hadith could change its meaning, and every built-in message is short.
  const maxLineCount = variant === 'preview' && !message.isBuiltIn ? MAX_PREVIEW_LINE_COUNT : undefined;

  if (!containsUrduLetter(message.text)) {
    return (
      <Text numberOfLines={maxLineCount} className="my-2 text-white" style={[{ fontSize }, alignment]}>
        {message.text}
      </Text>
    );
  }

  const paragraphs = splitParagraphs(message).slice(0, maxLineCount);
  return (
    <View className="gap-1">
      {paragraphs.map(({ kind, text }, index) => {
        const { font, scale, color, opacity } = PARAGRAPH_STYLES[kind];
        return (
          <UrduText
            key={index}
            font={font}
            fontSize={Math.round(fontSize * scale)}
            color={color}
            numberOfLines={maxLineCount}
            style={[{ opacity }, alignment]}
          >
            {text}
          </UrduText>
        );
      })}
    </View>
  );
}
