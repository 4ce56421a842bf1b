import type { ReactElement } from 'react';
import { Text, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { MicButton, type MicControl } from '@/components/MicButton';
import { Touchable } from '@/components/Touchable';

type RecorderBarProps = {
  micControl: MicControl;
  caption: string;
  hasOutput: boolean;
  onCopy: () => void;
  onShare: () => void;
};

type OutputButtonProps = PressableProps & { icon: IconName; title: string };

export function RecorderBar({
  micControl,
  caption,
  hasOutput,
  onCopy,
  onShare,
}: RecorderBarProps): ReactElement {
  return (
    <View className="px-5 pb-4">
      <View className="flex-row items-center justify-evenly">
        <OutputButton icon="copy-outline" title="Copy" disabled={!hasOutput} onPress={onCopy} />
        <MicButton {...micControl} />
        <OutputButton icon="share-social-outline" title="Share" disabled={!hasOutput} onPress={onShare} />
      </View>
      {/* Not a live region: the recognizer would transcribe the screen reader. */}
      <Text className="text-center text-sm text-muted">{caption}</Text>
    </View>
  );
}

function OutputButton({ icon, title, ...pressableProps }: OutputButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      className="min-h-16 min-w-16 items-center justify-center gap-0.5 rounded-card bg-card p-2"
      {...pressableProps}
    >
      <Icon name={icon} />
      <Text className="text-caption font-bold text-white">{title}</Text>
    </Touchable>
  );
}
