import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { DiscardSheet } from '@/components/DiscardSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UrduTextInput } from '@/components/UrduTextInput';
import { getMessageFont } from '@/utils/message-font';
import { useQuickMessageEditorViewModel } from './use-quick-message-editor-view-model';

export function QuickMessageEditorScreen(): ReactElement {
  const { title, text, counterText, isTooLong, error, discardConfirmation, handleTextChange, handleSave } =
    useQuickMessageEditorViewModel();

  return (
    <Screen>
      <ScreenHeader title={title}>
        <View className="mr-2">
          <Chip title="Save" isFilled onPress={handleSave} />
        </View>
      </ScreenHeader>
      {/* The input scrolls by itself, so that the counter and the error stay above the keyboard. */}
      <View
        className={`mx-5 flex-1 overflow-hidden rounded-card border bg-card ${error ? 'border-danger' : 'border-divider'}`}
      >
        <UrduTextInput
          aria-label="Message"
          placeholder="اپنا پیغام لکھیں"
          multiline
          autoFocus
          textAlignVertical="top"
          font={getMessageFont(text)}
          className="flex-1 px-4 py-3"
          value={text}
          onChangeText={handleTextChange}
        />
      </View>
      <View className="flex-row justify-end gap-3 px-6 py-2.5">
        {error !== undefined && (
          <Text role="alert" aria-live="polite" className="flex-1 text-caption text-danger">
            {error}
          </Text>
        )}
        <Text className={`text-caption ${isTooLong ? 'text-danger' : 'text-muted'}`}>{counterText}</Text>
      </View>
      <DiscardSheet {...discardConfirmation} />
    </Screen>
  );
}
