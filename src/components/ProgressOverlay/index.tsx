import type { ReactElement } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { colors } from '@/styles/colors';

/** Covers a screen and blocks its controls during a task of a few seconds. */
export function ProgressOverlay({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View className="absolute inset-0 items-center justify-center bg-black/60 p-8" accessibilityViewIsModal>
      <View
        accessible
        role="progressbar"
        aria-label={message}
        className="min-w-48 items-center gap-4 rounded-card bg-card p-6"
      >
        <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
        <Text className="text-center text-body font-bold text-white">{message}</Text>
      </View>
    </View>
  );
}
