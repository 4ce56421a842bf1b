import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { VoiceErrorContent } from '@/hooks/use-voice-input';
import type { KeyboardTheme } from '../../controller/scene/themes';
import { OverlayButton } from './OverlayButton';
import { OverlayText } from './OverlayText';

type ErrorPanelProps = {
  theme: KeyboardTheme;
  content: VoiceErrorContent;
  isRowLayout: boolean;
  onRetry?: () => void;
};

export function ErrorPanel({ theme, content, isRowLayout, onRetry }: ErrorPanelProps): ReactElement {
  const { icon, title, description, isWarning, action } = content;
  const iconColor = isWarning ? theme.warning : theme.accent;
  const textAlign = isRowLayout ? 'left' : 'center';
  useAnnouncement(title);

  return (
    <View style={[styles.panel, isRowLayout && styles.rowPanel]}>
      <View style={[styles.badge, { backgroundColor: `${iconColor}24` }]}>
        <Ionicons aria-hidden name={icon} size={28} color={iconColor} />
      </View>
      <View role="alert" style={styles.message}>
        <OverlayText color={theme.text} style={[styles.title, { textAlign }]}>
          {title}
        </OverlayText>
        <OverlayText color={theme.mutedText} style={{ textAlign }}>
          {description}
        </OverlayText>
      </View>
      <View style={[styles.actions, isRowLayout && styles.stackedActions]}>
        {onRetry && <OverlayButton theme={theme} title="Try again" isFilled={!action} onPress={onRetry} />}
        {action && <OverlayButton theme={theme} isFilled {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingBottom: 28,
  },
  rowPanel: { flexDirection: 'row' },
  badge: { width: 60, height: 60, borderRadius: 30, alignItems: 'center', justifyContent: 'center' },
  message: { flexShrink: 1, maxWidth: 300, gap: 4 },
  title: { fontSize: 17, fontWeight: '700' },
  actions: { flexDirection: 'row', gap: 10 },
  stackedActions: { flexDirection: 'column' },
});
