import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { DiscardSheet } from '@/components/DiscardSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextArea } from '@/components/TextArea';
import { getMessageFont } from '@/utils/message-font';
import { useQuickMessageEditorViewModel } from './use-quick-message-editor-view-model';

export function QuickMessageEditorScreen(): ReactElement {
  const { title, text, maxCharacterCount, error, discardConfirmation, handleTextChange, handleSave } =
    useQuickMessageEditorViewModel();

  return (
    <Screen>
      <ScreenHeader title={title}>
        <View className="mr-2">
          <Chip title="Save" isFilled onPress={handleSave} />
        </View>
      </ScreenHeader>
      <TextArea
        label="Message"
        placeholder="اپنا پیغام لکھیں"
        font={getMessageFont(text)}
        value={text}
        maxCharacterCount={maxCharacterCount}
        error={error}
        onChangeText={handleTextChange}
      />
      <DiscardSheet {...discardConfirmation} />
    </Screen>
  );
}
