import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { getTintColor, type ColorName } from '@/styles/colors';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';

type EmptyStateProps = {
  icon: IconName;
  color?: ColorName;
  title: string;
  description: string;
  action?: { title: string; onPress: () => void };
};

/** Fills a screen or list that is empty, failed or lacks a permission. */
export function EmptyState({
  icon,
  color = 'accentText',
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  const tintStyle = { backgroundColor: getTintColor(color) };

  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <View className="mb-2 rounded-full p-3" style={tintStyle}>
        <View className="size-[72px] items-center justify-center rounded-full" style={tintStyle}>
          <Icon name={icon} size={34} color={color} />
        </View>
      </View>
      <Text role="heading" className="text-center text-lg font-bold text-white">
        {title}
      </Text>
      <Text className="max-w-72 text-center text-body text-muted">{description}</Text>
      {action && <Button className="mt-3 min-w-44" title={action.title} onPress={action.onPress} />}
    </View>
  );
}
