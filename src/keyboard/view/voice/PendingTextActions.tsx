import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { PHASE_CAPTIONS } from '@/voice/voice-messages';
import type { TranslationStatus } from '@/voice/voice-state';
import type { KeyboardTheme } from '../../controller/scene/themes';
import { OverlayButton } from './OverlayButton';
import { OverlayText } from './OverlayText';

type PendingTextActionsProps = {
  theme: KeyboardTheme;
  translationStatus: TranslationStatus;
  onTranslate: () => void;
  onInsertUrdu: () => void;
};

/** The choices for text that was heard but is not inserted yet. */
export function PendingTextActions({
  theme,
  translationStatus,
  onTranslate,
  onInsertUrdu,
}: PendingTextActionsProps): ReactElement {
  useAnnouncement(translationStatus === 'failed' ? 'Translation failed' : undefined);

  return (
    <View style={styles.actions}>
      {translationStatus === 'translating' && (
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={theme.accent} />
          <OverlayText color={theme.mutedText}>{PHASE_CAPTIONS.translating}</OverlayText>
        </View>
      )}
      {translationStatus === 'failed' && (
        <View role="alert" style={[styles.status, { backgroundColor: `${theme.warning}1C` }]}>
          <Ionicons aria-hidden name="alert-circle-outline" size={20} color={theme.warning} />
          <OverlayText color={theme.warning} style={styles.failureMessage}>
            {'Translation failed – '}
          </OverlayText>
          <OverlayButton theme={theme} shape="chip" title="Retry" isFilled onPress={onTranslate} />
        </View>
      )}
      {translationStatus === 'available' && (
        <OverlayButton theme={theme} title="Translate" isFilled onPress={onTranslate} />
      )}
      <OverlayButton
        theme={theme}
        title="Insert Urdu"
        isFilled={translationStatus === 'none'}
        onPress={onInsertUrdu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { width: 292, gap: 8, paddingBottom: 6 },
  status: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: 12,
    paddingHorizontal: 10,
  },
  failureMessage: { flex: 1, textAlign: 'left' },
});
