import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { VoiceMode } from '@/persistence/voice-result-store';
import { TRANSLATION_DISCLOSURE, VOICE_MODES } from '@/voice/voice-messages';

type ModeToggleProps = { mode: VoiceMode; onSelect: (mode: VoiceMode) => void };

export function ModeToggle({ mode, onSelect }: ModeToggleProps): ReactElement {
  return (
    <View className="gap-2 px-5 pb-3">
      <SegmentedControl label="Voice mode" segments={VOICE_MODES} selectedValue={mode} onSelect={onSelect} />
      {mode === 'ur_en' && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="cloud-upload-outline" size={15} color="muted" />
          <Text className="shrink text-caption text-muted">{TRANSLATION_DISCLOSURE}</Text>
        </View>
      )}
    </View>
  );
}
