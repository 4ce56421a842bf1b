import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { UrduText } from '@/components/UrduText';
import type { VoiceResult } from '@/persistence/voice-result-store';
import { formatTimeAgo } from '@/utils/format-time';

const PREVIEW_LINE_COUNT = 2;
/** More than the preview shows. Nastaliq is slow to shape, even in lines that are cut off. */
const MAX_PREVIEW_LENGTH = 300;

type ResultCardProps = { result: VoiceResult; onReuse: () => void; onCopy: () => void; onDelete: () => void };

export function ResultCard({ result, onReuse, onCopy, onDelete }: ResultCardProps): ReactElement {
  return (
    <View className="rounded-card bg-card">
      <Touchable className="gap-1 px-4 py-3" onPress={onReuse}>
        <UrduText numberOfLines={PREVIEW_LINE_COUNT}>{result.urduText.slice(0, MAX_PREVIEW_LENGTH)}</UrduText>
        {!!result.englishText && (
          <Text numberOfLines={PREVIEW_LINE_COUNT} className="text-body text-white">
            {result.englishText}
          </Text>
        )}
      </Touchable>
      <Divider />
      <View className="flex-row items-center pl-4 pr-1">
        <Text className="flex-1 text-caption text-muted">{formatTimeAgo(result.createdAt)}</Text>
        <Chip title="Reuse" color="accentText" onPress={onReuse} />
        <IconButton icon="copy-outline" label="Copy result" color="muted" onPress={onCopy} />
        <IconButton icon="trash-outline" label="Delete result" color="muted" onPress={onDelete} />
      </View>
    </View>
  );
}
