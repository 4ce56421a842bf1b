import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';

export function SettingsTile({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label="Settings"
      className="flex-row items-center gap-3 rounded-card bg-card p-4"
      onPress={onPress}
    >
      <IconBadge icon="settings-outline" color="blue" />
      <View className="flex-1">
        <Text className="text-label font-bold text-white">Settings</Text>
        <Text className="text-sm text-muted">Modes, sound, learned words</Text>
      </View>
      <Icon name="chevron-forward" size={20} color="muted" />
    </Touchable>
  );
}
