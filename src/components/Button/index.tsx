import type { ReactElement } from 'react';
import { ActivityIndicator, Text, type PressableProps } from 'react-native';
import { colors, type ColorName } from '@/styles/colors';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'inverted' | 'text' | 'danger';

type ButtonProps = PressableProps & {
  title: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
};

const VARIANT_STYLES: Record<ButtonVariant, { backgroundClass: string; color: ColorName }> = {
  primary: { backgroundClass: 'bg-accentFill', color: 'white' },
  secondary: { backgroundClass: 'bg-divider', color: 'white' },
  inverted: { backgroundClass: 'bg-white', color: 'gradientStart' },
  text: { backgroundClass: 'bg-transparent', color: 'accentText' },
  danger: { backgroundClass: 'bg-danger/10', color: 'danger' },
};

export function Button({
  title,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  className = '',
  ...pressableProps
}: ButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANT_STYLES[variant];

  return (
    <Touchable
      aria-label={title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-control px-5 py-2 ${backgroundClass} ${className}`}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text className="shrink text-center text-body font-bold" style={{ color: colors[color] }}>
        {title}
      </Text>
    </Touchable>
  );
}
