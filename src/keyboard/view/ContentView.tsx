import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { URDU_FONTS } from '@/styles/urdu-fonts';
import type { SceneContent, SceneFont } from '../controller/scene/types';
import { insetFrame } from '../layouts/frame';
import { getFrameStyle } from './frame-style';
import { ICON_GLYPHS } from './icon-glyphs';

type FontMetrics = { fontFamily?: string; fontWeight?: '600'; lineHeightEm: number; overhangEm: number };

const FONTS: Record<SceneFont, FontMetrics> = {
  system: { lineHeightEm: 1.4, overhangEm: 0 },
  systemBold: { fontWeight: '600', lineHeightEm: 1.4, overhangEm: 0 },
  ...URDU_FONTS,
};

export function ContentView({ content }: { content: SceneContent }): ReactElement {
  const { frame, color } = content;
  if (content.kind === 'icon') {
    const style = [styles.content, getFrameStyle(frame), { lineHeight: frame.height }];
    return (
      <Ionicons aria-hidden name={ICON_GLYPHS[content.icon]} size={frame.width} color={color} style={style} />
    );
  }

  const { text, font, fontSize, align, lineCount } = content;
  const { fontFamily, fontWeight, lineHeightEm, overhangEm } = FONTS[font];
  const lineHeight = Math.round(fontSize * lineHeightEm);
  // The box grows by its padding, which holds the ink that overhangs the line.
  const padding = Math.ceil(fontSize * overhangEm);
  const boxFrame = insetFrame(frame, -padding, (frame.height - lineHeight * lineCount) / 2 - padding);
  const textStyle = { color, fontFamily, fontWeight, fontSize, lineHeight, padding, textAlign: align };

  return (
    <View aria-hidden style={[styles.content, styles.textBox, getFrameStyle(boxFrame)]}>
      <Text allowFontScaling={false} numberOfLines={lineCount} style={textStyle}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
  textBox: { justifyContent: 'center' },
});
