import type { ReactElement } from 'react';
import { FlatList, Text, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import type { PhotoProject } from '@/photo-text/project';
import { DraftCard } from '../DraftCard';

type DraftListProps = {
  drafts: PhotoProject[];
  onOpen: (draft: PhotoProject) => void;
  onDelete: (draft: PhotoProject) => void;
};

export function DraftList({ drafts, onOpen, onDelete }: DraftListProps): ReactElement {
  return (
    <View className="mt-3 gap-3">
      <View className="flex-row items-baseline gap-2">
        <Text role="heading" className="text-label font-bold text-white">
          Drafts
        </Text>
        {drafts.length > 0 && <Text className="text-body text-muted">{drafts.length}</Text>}
      </View>
      {drafts.length === 0 ? (
        <Card className="flex-row items-center gap-3">
          <IconBadge icon="albums-outline" />
          <View className="flex-1">
            <Text className="text-body font-bold text-white">No drafts yet</Text>
            <Text className="text-caption text-muted">
              Choose a photo or a background. Your work is kept here as you go.
            </Text>
          </View>
        </Card>
      ) : (
        <View className="-mx-5">
          <FlatList
            horizontal
            data={drafts}
            initialNumToRender={3}
            maxToRenderPerBatch={3}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="pl-5 pr-2"
            renderItem={({ item }) => (
              <DraftCard draft={item} onOpen={() => onOpen(item)} onDelete={() => onDelete(item)} />
            )}
          />
        </View>
      )}
    </View>
  );
}
