import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import type { KeyboardTheme } from '../../controller/scene/themes';
import { OverlayText } from './OverlayText';

type OverlayButtonProps = PressableProps & {
  theme: KeyboardTheme;
  title: string;
  shape?: 'button' | 'chip';
  isFilled?: boolean;
};

export function OverlayButton({
  theme,
  title,
  shape = 'button',
  isFilled = false,
  ...pressableProps
}: OverlayButtonProps): ReactElement {
  const restingColor = isFilled ? theme.accentFill : theme.key;
  const pressedColor = isFilled ? theme.pressedAccentFill : theme.pressedKey;

  return (
    <Pressable role="button" aria-label={title} style={styles.touchTarget} {...pressableProps}>
      {({ pressed }) => (
        <View style={[styles[shape], { backgroundColor: pressed ? pressedColor : restingColor }]}>
          <OverlayText color={isFilled ? theme.textOnAccentFill : theme.text} style={styles.title}>
            {title}
          </OverlayText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: 44, justifyContent: 'center' },
  button: { minWidth: 120, height: 46, justifyContent: 'center', borderRadius: 12, paddingHorizontal: 16 },
  chip: { height: 34, justifyContent: 'center', borderRadius: 17, paddingHorizontal: 14 },
  title: { fontWeight: '700' },
});
