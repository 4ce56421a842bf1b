import { useSyncExternalStore, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { DevSwitch } from './dev-switch';

export function DevSwitchRow({ devSwitch }: { devSwitch: DevSwitch }): ReactElement {
  const value = useSyncExternalStore(devSwitch.subscribe, devSwitch.getValue);

  return (
    <View role="radiogroup" aria-label={devSwitch.label}>
      <Text className="text-caption font-bold text-muted">{devSwitch.label}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {devSwitch.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            title={option}
            isFilled={option === value}
            aria-checked={option === value}
            onPress={() => devSwitch.setValue(option)}
          />
        ))}
      </View>
    </View>
  );
}
