import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useKeyboardStatus } from '@/hooks/use-keyboard-status';
import { containsUrduLetter } from '@/keyboard/engine/orthography';
import { colors } from '@/styles/colors';
import { URDU_FONTS, type UrduFont } from '@/styles/urdu-fonts';
import { useInAppEditor } from './use-in-app-editor';

const ENGLISH_PLACEHOLDER_STYLE: TextStyle = { fontSize: 15, textAlign: 'left', writingDirection: 'ltr' };

type UrduTextInputProps = Omit<TextInputProps, 'onSubmitEditing' | 'selection' | 'onSelectionChange'> & {
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  font?: UrduFont;
  fontSize?: number;
};

/** Types Urdu even before setup: unless Takhti is the system keyboard, it opens the in-app keyboard. */
export function UrduTextInput({
  font = 'nastaliq',
  fontSize = 18,
  // The padding holds the ink that overhangs the line.
  className = 'px-4 py-2',
  style,
  autoFocus,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: UrduTextInputProps): ReactElement {
  const { value, placeholder, multiline, maxLength, onSubmitEditing } = inputProps;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const keyboardStatus = useKeyboardStatus();
  const isStatusKnown = keyboardStatus !== null;
  const usesInAppKeyboard = isStatusKnown && keyboardStatus !== 'active';
  const { selection, handleNativeTextChange, handleNativeSelectionChange } = useInAppEditor({
    isActive: isFocused && usesInAppKeyboard,
    value,
    multiline,
    maxLength,
    onChangeText,
    onSubmit() {
      onSubmitEditing?.();
      inputRef.current?.blur();
    },
  });

  // The status decides which keyboard opens, so an auto-focused field mounts again once it is known.
  // Calling `focus()` would not do: Android runs it before it applies `showSoftInputOnFocus`.
  const shouldAutoFocus = autoFocus && isStatusKnown;

  // A screen that is covered stays mounted, and its field would keep the keyboard open.
  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

  const { fontFamily, lineHeightEm } = URDU_FONTS[font];
  const showsEnglishPlaceholder = value === '' && !!placeholder && !containsUrduLetter(placeholder);

  return (
    <TextInput
      key={String(shouldAutoFocus)}
      ref={inputRef}
      autoFocus={shouldAutoFocus}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      className={className}
      style={[
        { color: colors.white, lineHeight: Math.round(fontSize * lineHeightEm) },
        showsEnglishPlaceholder
          ? ENGLISH_PLACEHOLDER_STYLE
          : { fontFamily, fontSize, textAlign: 'right', writingDirection: 'rtl' },
        style,
      ]}
      showSoftInputOnFocus={!usesInAppKeyboard}
      selection={selection}
      onChangeText={handleNativeTextChange}
      onSelectionChange={({ nativeEvent }) => handleNativeSelectionChange(nativeEvent.selection)}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
