import type { ReactElement } from 'react';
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

export function Transcript({
  state,
  onUrduChange,
  onEnglishChange,
  onCopyUrdu,
  onClear,
  onTranslate,
}: TranscriptActions & { state: VoiceState }): ReactElement {
  const { urduText, englishText } = state.transcript;
  const isEditable = !isListening(state);
  const hasEditableText = isEditable && hasText(state.transcript);
  const showsEnglish = state.mode === 'ur_en' && englishText !== undefined;

  return (
    <>
      <TranscriptCard
        title={hasEditableText ? 'Urdu · tap to edit' : 'Urdu'}
        isHighlighted={!isEditable}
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
            placeholder="What you say appears here."
            multiline
            textAlignVertical="top"
            fontSize={URDU_FONT_SIZE}
            className="flex-1 px-4 py-2"
            value={urduText}
            onChangeText={onUrduChange}
          />
        ) : (
          <LiveTranscript fontSize={URDU_FONT_SIZE}>{getVisibleUrduText(state)}</LiveTranscript>
        )}
      </TranscriptCard>
      <TranslationNotice status={getTranslationStatus(state)} onTranslate={onTranslate} />
      {showsEnglish && (
        <TranscriptCard title={isEditable ? 'English · tap to edit' : 'English'} isHighlighted={isEditable}>
          <PlainTextInput
            aria-label="English translation"
            multiline
            textAlignVertical="top"
            autoCapitalize="sentences"
            readOnly={!isEditable}
            className="flex-1 px-4 pb-2 pt-0 leading-6"
            value={englishText}
            onChangeText={onEnglishChange}
          />
        </TranscriptCard>
      )}
      {!showsEnglish && state.phase === 'translating' && (
        <TranscriptCard title="English">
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
