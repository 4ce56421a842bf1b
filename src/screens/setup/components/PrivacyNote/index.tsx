import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { UrduText } from '@/components/UrduText';

export function PrivacyNote({ text, urduText }: { text: string; urduText: string }): ReactElement {
  return (
    <View className="gap-2 rounded-control bg-background p-3.5">
      <View className="flex-row gap-2.5">
        <Icon name="shield-checkmark-outline" size={20} color="success" />
        <Text className="flex-1 text-sm text-white">{text}</Text>
      </View>
      <UrduText fontSize={14}>{urduText}</UrduText>
    </View>
  );
}
