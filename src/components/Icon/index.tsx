import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '@/styles/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'white' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
