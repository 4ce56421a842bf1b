import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { VoiceMode } from '@/persistence/voice-result-store';
import { VOICE_MODES } from '@/voice/voice-messages';
import type { KeyboardTheme } from '../../controller/scene/themes';
import { OverlayButton } from './OverlayButton';

type OverlayHeaderProps = {
  theme: KeyboardTheme;
  /** Null hides the mode choices. */
  mode: VoiceMode | null;
  onModeSelect: (mode: VoiceMode) => void;
  onClose: () => void;
};

export function OverlayHeader({ theme, mode, onModeSelect, onClose }: OverlayHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {mode !== null && (
        <View role="radiogroup" aria-label="Voice mode" style={styles.modes}>
          {VOICE_MODES.map(({ value, title }) => (
            <OverlayButton
              key={value}
              role="radio"
              shape="chip"
              theme={theme}
              title={title}
              isFilled={value === mode}
              aria-checked={value === mode}
              onPress={() => onModeSelect(value)}
            />
          ))}
        </View>
      )}
      <Pressable role="button" aria-label="Close voice input" style={styles.closeButton} onPress={onClose}>
        {({ pressed }) => (
          <Ionicons aria-hidden name="close" size={24} color={pressed ? theme.accent : theme.text} />
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: 4, paddingLeft: 14, paddingRight: 4 },
  modes: { flexDirection: 'row', gap: 8 },
  closeButton: { width: 44, height: 44, marginLeft: 'auto', alignItems: 'center', justifyContent: 'center' },
});
