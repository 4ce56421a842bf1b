import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

/** The keyboard's height is fixed, so its text cannot scale without limit. */
const MAX_FONT_SCALE = 1.3;

export function OverlayText({ color, style, ...textProps }: TextProps & { color: string }): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color, fontSize: 14, textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
