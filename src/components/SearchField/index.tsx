import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PlainTextInput } from '../PlainTextInput';

type SearchFieldProps = Pick<TextInputProps, 'onFocus' | 'onBlur'> & {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({
  placeholder,
  value,
  onChangeText,
  ...focusProps
}: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-control bg-card pl-3.5">
      <Icon name="search-outline" size={20} color="muted" />
      <PlainTextInput
        aria-label={placeholder}
        placeholder={placeholder}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        className="min-w-0 flex-1 pl-2.5 pr-0"
        {...focusProps}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="muted" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
