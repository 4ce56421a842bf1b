import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/styles/colors';

/** A text input in the system font that uses the system keyboard and leaves the text uncorrected. */
export function PlainTextInput({ className = '', ...inputProps }: TextInputProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      autoCapitalize="none"
      autoCorrect={false}
      className={`min-h-12 text-[16px] text-white ${className}`}
      {...inputProps}
    />
  );
}
