import type { ReactElement, ReactNode } from 'react';
import { Text, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export type SettingRowProps = Omit<PressableProps, 'children'> & {
  title: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** The control or value at the end of the row. */
  children?: ReactNode;
};

export function SettingRow({
  title,
  icon,
  description,
  isDestructive = false,
  children,
  ...pressableProps
}: SettingRowProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      className="min-h-[52px] flex-row items-center gap-3 py-2.5"
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={20} color={isDestructive ? 'danger' : 'accentText'} />}
      <View className="flex-1">
        <Text className={`text-body ${isDestructive ? 'text-danger' : 'text-white'}`}>{title}</Text>
        {description !== undefined && <Text className="text-caption text-muted">{description}</Text>}
      </View>
      {children}
    </Touchable>
  );
}
