import type { ReactElement } from 'react';
import { Text, View, type PressableProps } from 'react-native';
import { colors, type ColorName } from '@/styles/colors';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type ChipProps = PressableProps & { title: string; icon?: IconName; color?: ColorName; isFilled?: boolean };

/** A pill inside a 44 dp touch target. */
export function Chip({
  title,
  icon,
  color = 'white',
  isFilled = false,
  ...pressableProps
}: ChipProps): ReactElement {
  return (
    <Touchable aria-label={title} className="min-h-11 justify-center" {...pressableProps}>
      <View
        className={`flex-row items-center gap-1.5 rounded-full px-3 py-2 ${isFilled ? 'bg-accentFill' : 'bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text className="text-sm font-bold" style={{ color: colors[color] }}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}
