import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';
import { useBanner } from './use-banner';

export function AdBanner(): ReactElement | null {
  const banner = useBanner();
  if (!banner) return null;
  const { title, description, icon, color, route } = banner;

  return (
    <Touchable
      aria-label={`Ad: ${title}`}
      accessibilityHint={description}
      className="flex-row items-center gap-3 border-t border-divider bg-surface px-5 py-1.5"
      onPress={() => router.navigate(route)}
    >
      <IconBadge icon={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={1} className="text-sm font-bold text-white">
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <View className="rounded bg-divider px-1">
            <Text className="text-xs font-bold text-white">Ad</Text>
          </View>
          <Text numberOfLines={1} className="flex-1 text-caption text-muted">
            {description}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
