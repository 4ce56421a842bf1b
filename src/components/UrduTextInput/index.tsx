import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/styles/colors';
import { URDU_FONTS, type UrduFont } from '@/styles/urdu-fonts';

type UrduTextInputProps = TextInputProps & {
  value: string;
  onChangeText: (text: string) => void;
  font?: UrduFont;
  fontSize?: number;
};

export function UrduTextInput({
  font = 'nastaliq',
  fontSize = 18,
  style,
  ...inputProps
}: UrduTextInputProps): ReactElement {
  const { fontFamily, lineHeightEm } = URDU_FONTS[font];

  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      style={[
        {
          color: colors.white,
          fontFamily,
          fontSize,
          lineHeight: fontSize * lineHeightEm,
          textAlign: 'right',
          writingDirection: 'rtl',
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
