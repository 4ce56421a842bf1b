import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { KeyboardTheme } from '../../controller/scene/themes';

export type VoiceOverlayProps = {
  theme: KeyboardTheme;
  /** If true, no result may be stored. */
  isIncognito: boolean;
  /** Inserts into the field that the overlay opened in. Does nothing after `onClose` or a field change. */
  onInsert: (text: string) => void;
  onClose: () => void;
};

/** Fills the keyboard. It is unmounted when the field changes or the keyboard hides. */
export function VoiceOverlay({ theme, onClose }: VoiceOverlayProps): ReactElement {
  return (
    <View style={{ flex: 1, alignItems: 'flex-end' }}>
      <Pressable role="button" aria-label="Close voice input" style={{ padding: 12 }} onPress={onClose}>
        <Ionicons name="close" size={24} color={theme.text} />
      </Pressable>
    </View>
  );
}
