import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A `Pressable` with the app's pressed and disabled appearance. */
export function Touchable({ className = '', disabled, ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-70 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressableProps}
    />
  );
}
