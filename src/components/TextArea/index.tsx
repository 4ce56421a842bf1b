import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { UrduFont } from '@/styles/urdu-fonts';
import { countCharacters } from '@/utils/count-characters';
import { UrduTextInput } from '../UrduTextInput';

type TextAreaProps = {
  label: string;
  placeholder: string;
  font: UrduFont;
  value: string;
  /** Shown in the counter. A longer text is not cut, so that a paste loses nothing. */
  maxCharacterCount: number;
  hint?: string;
  error?: string;
  onChangeText: (text: string) => void;
};

/** A focused Urdu input that fills the screen. It scrolls, so its counter and error stay above the keyboard. */
export function TextArea({
  label,
  maxCharacterCount,
  hint,
  error,
  ...inputProps
}: TextAreaProps): ReactElement {
  useAnnouncement(error);
  const characterCount = countCharacters(inputProps.value.trim());

  return (
    <>
      <View
        className={`mx-5 flex-1 overflow-hidden rounded-card border bg-card ${error ? 'border-danger' : 'border-divider'}`}
      >
        <UrduTextInput
          aria-label={label}
          multiline
          autoFocus
          textAlignVertical="top"
          className="flex-1 px-4 py-3"
          {...inputProps}
        />
      </View>
      <View className="flex-row gap-3 px-6 py-2.5">
        {error === undefined ? (
          <Text className="flex-1 text-caption text-muted">{hint}</Text>
        ) : (
          <Text role="alert" className="flex-1 text-caption text-danger">
            {error}
          </Text>
        )}
        <Text className={`text-caption ${characterCount > maxCharacterCount ? 'text-danger' : 'text-muted'}`}>
          {`${characterCount.toLocaleString('en')} / ${maxCharacterCount.toLocaleString('en')}`}
        </Text>
      </View>
    </>
  );
}
