import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { UrduText } from '@/components/UrduText';
import type { UserWord } from '@/persistence/user-word-store';

export function WordRow({ word, onDelete }: { word: UserWord; onDelete: () => void }): ReactElement {
  return (
    <View className="mb-3 flex-row items-center gap-3 rounded-card bg-card py-2 pl-4 pr-1">
      <Text className="flex-1 text-body text-white">{word.roman}</Text>
      <View className="flex-1">
        <UrduText>{word.urdu}</UrduText>
      </View>
      <IconButton icon="trash-outline" label={`Delete ${word.urdu}`} color="muted" onPress={onDelete} />
    </View>
  );
}
