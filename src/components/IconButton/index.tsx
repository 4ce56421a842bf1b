import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import type { ColorName } from '@/styles/colors';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type IconButtonProps = PressableProps & {
  icon: IconName;
  label: string;
  color?: ColorName;
  isFilled?: boolean;
};

export function IconButton({
  icon,
  label,
  color,
  isFilled = false,
  className = '',
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full ${isFilled ? 'bg-accentFill' : ''} ${className}`}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
