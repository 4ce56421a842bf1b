import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, Text, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { DiscardSheet } from '@/components/DiscardSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UrduTextInput } from '@/components/UrduTextInput';
import { countCharacters, isValidLayerText, MAX_LAYER_CHARACTERS } from '@/photo-text/limits';
import type { UrduFont } from '@/styles/urdu-fonts';

type TextEntryFormProps = {
  initialText: string;
  font: UrduFont;
  onSubmit: (text: string) => void;
  onClose: () => void;
};

/** Covers the editor. It is not a modal, which would hide the in-app keyboard. */
export function TextEntryForm({ initialText, font, onSubmit, onClose }: TextEntryFormProps): ReactElement {
  const [inputText, setInputText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = inputText.trim();
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_LAYER_CHARACTERS;
  const captionClass = `text-caption ${isTooLong ? 'text-danger' : 'text-muted'}`;

  function handleBack(): void {
    Keyboard.dismiss();
    if (text === initialText) onClose();
    else setIsConfirmingDiscard(true);
  }

  // The Android back button closes the form, not the editor.
  usePreventRemove(true, handleBack);

  return (
    <View className="absolute inset-0">
      <Screen>
        <ScreenHeader title={initialText === '' ? 'Add text' : 'Edit text'} onBack={handleBack}>
          <Chip title="Done" isFilled disabled={!isValidLayerText(text)} onPress={() => onSubmit(text)} />
        </ScreenHeader>
        <View className="flex-1 gap-2 px-5 pb-3">
          <View
            className={`max-h-96 flex-1 overflow-hidden rounded-card border bg-card ${isTooLong ? 'border-danger' : 'border-accent'}`}
          >
            <UrduTextInput
              autoFocus
              multiline
              aria-label="Text on the picture"
              placeholder="یہاں لکھیں"
              font={font}
              style={{ flex: 1, textAlignVertical: 'top' }}
              value={inputText}
              onChangeText={setInputText}
            />
          </View>
          <View className="flex-row gap-3">
            <Text aria-live="polite" className={`flex-1 ${captionClass}`}>
              {isTooLong
                ? `One text holds up to ${MAX_LAYER_CHARACTERS} characters. Add the rest as another text.`
                : 'Try typing “eid mubarak”.'}
            </Text>
            <Text className={captionClass}>{`${characterCount} / ${MAX_LAYER_CHARACTERS}`}</Text>
          </View>
        </View>
      </Screen>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}
