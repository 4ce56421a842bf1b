import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors } from '@/styles/colors';
import { URDU_FONTS, type UrduFont } from '@/styles/urdu-fonts';
import { addRightToLeftMarks } from '@/utils/text-direction';

type UrduTextProps = Omit<TextProps, 'children'> & {
  children: string;
  font?: UrduFont;
  fontSize?: number;
  color?: string;
};

export function UrduText({
  children,
  font = 'nastaliq',
  fontSize = 17,
  color = colors.white,
  style,
  ...textProps
}: UrduTextProps): ReactElement {
  const { fontFamily, lineHeightEm, overhangEm } = URDU_FONTS[font];
  const overhang = Math.ceil(fontSize * overhangEm);

  return (
    <Text
      style={[
        {
          color,
          fontFamily,
          fontSize,
          lineHeight: Math.round(fontSize * lineHeightEm),
          textAlign: 'right',
          writingDirection: 'rtl',
          // The padding holds overhanging ink, and the margins cancel its effect on the layout.
          paddingTop: overhang,
          paddingHorizontal: overhang,
          marginTop: -overhang,
          marginHorizontal: -overhang,
        },
        // By default Android clips ink at the inner edge of the padding. Truncated text has to clip.
        textProps.numberOfLines === undefined && { overflow: 'visible' },
        style,
      ]}
      {...textProps}
    >
      {addRightToLeftMarks(children)}
    </Text>
  );
}
