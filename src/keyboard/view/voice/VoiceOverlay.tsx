import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveTranscript } from '@/components/LiveTranscript';
import { MicButton } from '@/components/MicButton';
import { PHASE_CAPTIONS, TRANSLATION_DISCLOSURE } from '@/voice/voice-messages';
import { getTranslationStatus, getVisibleUrduText, hasText } from '@/voice/voice-state';
import type { KeyboardTheme } from '../../controller/scene/themes';
import { ErrorPanel } from './ErrorPanel';
import { OverlayHeader } from './OverlayHeader';
import { OverlayText } from './OverlayText';
import { PendingTextActions } from './PendingTextActions';
import { useVoiceOverlayViewModel, type VoiceOverlayOptions } from './use-voice-overlay-view-model';

/** A lower keyboard, as in landscape, shows the controls beside the text. */
const MIN_COLUMN_LAYOUT_HEIGHT = 260;

type VoiceOverlayProps = VoiceOverlayOptions & { theme: KeyboardTheme };

/** Fills the keyboard and listens from mount. It is unmounted when the field changes or the keyboard hides. */
export function VoiceOverlay({ theme, ...options }: VoiceOverlayProps): ReactElement {
  const { state, errorContent, micControl, handleModeSelect, handleTranslate, handleInsertUrdu } =
    useVoiceOverlayViewModel(options);
  const [isRowLayout, setIsRowLayout] = useState(false);
  const urduText = getVisibleUrduText(state);
  const hasPendingText = hasText(state.transcript);
  const showsError = errorContent !== null && !hasPendingText;
  const needsPermission = state.error === 'permissionRequired' || state.error === 'permissionDenied';

  return (
    <View
      style={[styles.overlay, { backgroundColor: theme.background }]}
      onLayout={({ nativeEvent }) => setIsRowLayout(nativeEvent.layout.height < MIN_COLUMN_LAYOUT_HEIGHT)}
    >
      <OverlayHeader
        theme={theme}
        mode={showsError ? null : state.mode}
        onModeSelect={handleModeSelect}
        onClose={options.onClose}
      />
      {showsError ? (
        <ErrorPanel
          theme={theme}
          content={errorContent}
          isRowLayout={isRowLayout}
          onRetry={needsPermission ? undefined : micControl.onStart}
        />
      ) : (
        <>
          {state.mode === 'ur_en' && (
            <OverlayText color={theme.mutedText} style={styles.disclosure}>
              {TRANSLATION_DISCLOSURE}
            </OverlayText>
          )}
          <View style={[styles.body, isRowLayout && styles.rowBody]}>
            <LiveTranscript isCentered fontSize={19} color={urduText ? theme.text : theme.mutedText}>
              {urduText || 'اردو میں بولیے'}
            </LiveTranscript>
            {hasPendingText ? (
              <PendingTextActions
                theme={theme}
                translationStatus={getTranslationStatus(state)}
                onTranslate={handleTranslate}
                onInsertUrdu={handleInsertUrdu}
              />
            ) : (
              <View style={[styles.recorder, isRowLayout && styles.rowRecorder]}>
                <MicButton {...micControl} />
                <OverlayText color={theme.mutedText}>{PHASE_CAPTIONS[state.phase]}</OverlayText>
              </View>
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, paddingBottom: 10 },
  disclosure: { paddingHorizontal: 16, fontSize: 12, textAlign: 'left' },
  body: { flex: 1, alignItems: 'center' },
  rowBody: { flexDirection: 'row', paddingRight: 16 },
  recorder: { alignItems: 'center' },
  rowRecorder: { flexDirection: 'row-reverse', gap: 8 },
});
