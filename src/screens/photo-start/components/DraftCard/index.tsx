import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { PhotoProject } from '@/photo-text/project';
import { formatTimeAgo } from '@/utils/format-time';
import { DraftThumbnail } from '../DraftThumbnail';

type DraftCardProps = { draft: PhotoProject; onOpen: () => void; onDelete: () => void };

const CARD_WIDTH = 144;

export function DraftCard({ draft, onOpen, onDelete }: DraftCardProps): ReactElement {
  const name = draft.layers[0]?.text ?? 'photo without text';

  return (
    <View className="mr-3 overflow-hidden rounded-card bg-card" style={{ width: CARD_WIDTH }}>
      <Touchable aria-label={`Open draft: ${name}`} onPress={onOpen}>
        <DraftThumbnail draft={draft} size={CARD_WIDTH} />
      </Touchable>
      <View className="flex-row items-center pl-3">
        <Text numberOfLines={1} className="flex-1 text-caption text-muted">
          {formatTimeAgo(draft.updatedAt)}
        </Text>
        <IconButton icon="trash-outline" label={`Delete draft: ${name}`} color="muted" onPress={onDelete} />
      </View>
    </View>
  );
}
