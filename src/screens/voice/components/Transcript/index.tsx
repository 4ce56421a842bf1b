import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { LiveTranscript } from '@/components/LiveTranscript';
import { PlainTextInput } from '@/components/PlainTextInput';
import { Skeleton } from '@/components/Skeleton';
import { UrduTextInput } from '@/components/UrduTextInput';
import {
  getTranslationStatus,
  getVisibleUrduText,
  hasText,
  isListening,
  type VoiceState,
} from '@/voice/voice-state';
import type { TranscriptActions } from '../../use-voice-view-model';
import { TranscriptCard } from '../TranscriptCard';
import { TranslationNotice } from '../TranslationNotice';

const URDU_FONT_SIZE = 20;
/** Each card has room for at least two lines. */
const MIN_URDU_TEXT_HEIGHT = 112;
const MIN_ENGLISH_TEXT_HEIGHT = 58;

type TranscriptProps = TranscriptActions & { state: VoiceState; isEditing: boolean };

/** While the keyboard is open, only the card being edited shows, so that it fits above the keys. */
export function Transcript({
  state,
  isEditing,
  onUrduChange,
  onEnglishChange,
  onCopyUrdu,
  onClear,
  onTranslate,
}: TranscriptProps): ReactElement {
  const [lastFocusedField, setLastFocusedField] = useState<'urdu' | 'english' | null>(null);
  const { urduText, englishText } = state.transcript;
  const isEditable = !isListening(state);
  const hasEditableText = isEditable && hasText(state.transcript);
  const editedField = isEditing ? lastFocusedField : null;
  const showsEnglish = state.mode === 'ur_en' && englishText !== undefined && editedField !== 'urdu';

  return (
    <>
      {editedField !== 'english' && (
        <TranscriptCard
          minTextHeight={MIN_URDU_TEXT_HEIGHT}
          title={hasEditableText && !isEditing ? 'Urdu · tap to edit' : 'Urdu'}
          isHighlighted={!isEditable || editedField === 'urdu'}
          actions={
            hasEditableText && (
              <>
                {showsEnglish && (
                  <IconButton icon="copy-outline" label="Copy Urdu" color="muted" onPress={onCopyUrdu} />
                )}
                <IconButton icon="close" label="Clear text" color="muted" onPress={onClear} />
              </>
            )
          }
        >
          {isEditable ? (
            <UrduTextInput
              aria-label="Urdu transcript"
              placeholder="آپ کی بات یہاں لکھی جائے گی"
              multiline
              textAlignVertical="top"
              fontSize={URDU_FONT_SIZE}
              className="flex-1 px-4 py-2"
              value={urduText}
              onChangeText={onUrduChange}
              onFocus={() => setLastFocusedField('urdu')}
            />
          ) : (
            <LiveTranscript fontSize={URDU_FONT_SIZE}>{getVisibleUrduText(state)}</LiveTranscript>
          )}
        </TranscriptCard>
      )}
      {editedField !== 'english' && (
        <TranslationNotice status={getTranslationStatus(state)} onTranslate={onTranslate} />
      )}
      {showsEnglish && (
        <TranscriptCard
          minTextHeight={MIN_ENGLISH_TEXT_HEIGHT}
          title={isEditable && !isEditing ? 'English · tap to edit' : 'English'}
          isHighlighted={isEditable}
        >
          <PlainTextInput
            aria-label="English translation"
            multiline
            textAlignVertical="top"
            autoCapitalize="sentences"
            readOnly={!isEditable}
            className="flex-1 px-4 pb-2 pt-0 leading-6"
            value={englishText}
            onChangeText={onEnglishChange}
            onFocus={() => setLastFocusedField('english')}
          />
        </TranscriptCard>
      )}
      {!showsEnglish && state.phase === 'translating' && (
        <TranscriptCard minTextHeight={MIN_ENGLISH_TEXT_HEIGHT} title="English">
          <Skeleton label="Translating">
            <View className="gap-3 px-4 pt-1">
              <View className="h-3.5 rounded-full bg-track" />
              <View className="h-3.5 w-3/5 rounded-full bg-track" />
            </View>
          </Skeleton>
        </TranscriptCard>
      )}
    </>
  );
}
