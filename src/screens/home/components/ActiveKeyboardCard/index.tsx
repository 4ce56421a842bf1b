import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { UrduText } from '@/components/UrduText';
import { UrduTextInput } from '@/components/UrduTextInput';

type ActiveKeyboardCardProps = { text: string; onChangeText: (text: string) => void; onCopy: () => void };

export function ActiveKeyboardCard({ text, onChangeText, onCopy }: ActiveKeyboardCardProps): ReactElement {
  return (
    <GradientCard className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name="checkmark-circle" size={20} color="success" />
        <Text className="flex-1 text-body font-bold text-white">Keyboard is active</Text>
      </View>
      <UrduText fontSize={26}>اپنی زبان میں لکھیے</UrduText>
      <View className="flex-row items-center rounded-control bg-background/60">
        {text !== '' && <IconButton icon="copy-outline" label="Copy" onPress={onCopy} />}
        <View className="flex-1">
          <UrduTextInput
            aria-label="Try the keyboard"
            placeholder="Try it: type “salam”"
            className="px-4 py-1"
            value={text}
            onChangeText={onChangeText}
          />
        </View>
      </View>
    </GradientCard>
  );
}
