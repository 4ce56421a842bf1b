import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintColor, type ColorName } from '@/styles/colors';
import { Icon, type IconName } from '../Icon';

type IconBadgeProps = { icon: IconName; color?: ColorName };

export function IconBadge({ icon, color = 'accentText' }: IconBadgeProps): ReactElement {
  return (
    <View
      className="size-11 items-center justify-center rounded-control"
      style={{ backgroundColor: getTintColor(color) }}
    >
      <Icon name={icon} color={color} />
    </View>
  );
}
