import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { VoiceMode } from '@/persistence/voice-result-store';
import { TRANSLATION_DISCLOSURE, VOICE_MODES } from '@/voice/voice-messages';

type ModeToggleProps = { mode: VoiceMode; onSelect: (mode: VoiceMode) => void };

export function ModeToggle({ mode, onSelect }: ModeToggleProps): ReactElement {
  return (
    <View className="gap-2 px-5 pb-3">
      <View role="tablist" className="flex-row rounded-control bg-card">
        {VOICE_MODES.map(({ value, title }) => (
          <Touchable
            key={value}
            role="tab"
            aria-label={title}
            aria-selected={value === mode}
            className="min-w-[40%] shrink grow p-1"
            onPress={() => onSelect(value)}
          >
            <View
              className={`min-h-9 grow justify-center rounded-lg px-1 ${value === mode ? 'bg-accentFill' : 'bg-card'}`}
            >
              <Text className="text-center text-sm font-bold text-white">{title}</Text>
            </View>
          </Touchable>
        ))}
      </View>
      {mode === 'ur_en' && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="cloud-upload-outline" size={15} color="muted" />
          <Text className="shrink text-caption text-muted">{TRANSLATION_DISCLOSURE}</Text>
        </View>
      )}
    </View>
  );
}
