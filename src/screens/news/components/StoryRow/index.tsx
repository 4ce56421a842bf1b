import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { UrduText } from '@/components/UrduText';
import type { Story } from '../../use-news-view-model';

export function StoryRow({ story, onPress }: { story: Story; onPress: () => void }): ReactElement {
  return (
    <Touchable role="link" className="gap-0.5 pb-3.5 pt-3" onPress={onPress}>
      <UrduText>{story.title}</UrduText>
      <Text className="text-right text-caption text-muted">
        {story.timeAgo} · <Text className="text-accentText">{story.source}</Text>
      </Text>
    </Touchable>
  );
}
