import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';

type EmptyNewsProps = { reason: 'loading' | 'failed' | 'noStories'; onRefresh: () => void };

const SKELETON_ROW_COUNT = 5;

export function EmptyNews({ reason, onRefresh }: EmptyNewsProps): ReactElement {
  switch (reason) {
    case 'loading':
      return (
        <Skeleton label="Loading news">
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <View key={index} className="items-end gap-3.5 border-b border-divider py-5">
              <View className="h-5 w-full rounded-md bg-divider" />
              <View className="h-5 w-2/3 rounded-md bg-divider" />
              <View className="h-3 w-1/3 rounded-md bg-card" />
            </View>
          ))}
        </Skeleton>
      );
    case 'failed':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          color="warning"
          title="Couldn't load news"
          description="Check your connection and try again."
          action={{ title: 'Retry', onPress: onRefresh }}
        />
      );
    case 'noStories':
      return (
        <EmptyState
          icon="newspaper-outline"
          title="No stories yet"
          description="New headlines will appear here as they are published."
          action={{ title: 'Check again', onPress: onRefresh }}
        />
      );
  }
}
