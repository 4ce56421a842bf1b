import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { DiscardSheet } from '@/components/DiscardSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextArea } from '@/components/TextArea';
import { isValidLayerText, MAX_LAYER_CHARACTERS } from '@/photo-text/limits';
import type { UrduFont } from '@/styles/urdu-fonts';
import { countCharacters } from '@/utils/count-characters';

type TextEntryFormProps = {
  initialText: string;
  font: UrduFont;
  onSubmit: (text: string) => void;
  onClose: () => void;
};

const TOO_LONG_MESSAGE = `One text holds up to ${MAX_LAYER_CHARACTERS} characters. Add the rest as another text.`;

/** Covers the editor. It is not a modal, which would hide the in-app keyboard. */
export function TextEntryForm({ initialText, font, onSubmit, onClose }: TextEntryFormProps): ReactElement {
  const [inputText, setInputText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = inputText.trim();

  function handleBack(): void {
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
        <TextArea
          label="Text on the picture"
          placeholder="یہاں لکھیں"
          font={font}
          value={inputText}
          maxCharacterCount={MAX_LAYER_CHARACTERS}
          hint="Try typing “eid mubarak”."
          error={countCharacters(text) > MAX_LAYER_CHARACTERS ? TOO_LONG_MESSAGE : undefined}
          onChangeText={setInputText}
        />
      </Screen>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}
