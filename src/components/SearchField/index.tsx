import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '@/styles/colors';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

type SearchFieldProps = { placeholder: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-control bg-card pl-3.5">
      <Icon name="search-outline" size={20} color="muted" />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        className="min-h-[46px] min-w-0 flex-1 px-2.5 text-[15px] text-white"
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="muted" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
