import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { MessageText } from '@/components/MessageText';
import { Touchable } from '@/components/Touchable';
import type { QuickMessage } from '@/persistence/quick-message-store';
import type { MessageActions } from '../../use-quick-messages-view-model';

type MessageCardProps = MessageActions & { message: QuickMessage };

export const MessageCard = memo(function MessageCard({
  message,
  onOpen,
  onCopy,
  onShare,
}: MessageCardProps): ReactElement {
  return (
    <View className="mx-5 mb-3">
      <Touchable
        testID="message-card"
        aria-label={message.text}
        className="rounded-card bg-card px-4 pt-3"
        onPress={() => onOpen(message.id)}
      >
        <MessageText message={message} variant="preview" />
        <View className="h-11 items-end justify-center pl-20">
          <Text numberOfLines={1} className="text-caption text-muted">
            {message.topic}
          </Text>
        </View>
      </Touchable>
      {/* Outside the card's button, because a screen reader cannot reach a nested one. */}
      <View className="absolute bottom-0 left-1 flex-row">
        <IconButton icon="copy-outline" label="Copy" color="muted" onPress={() => onCopy(message.text)} />
        <IconButton
          icon="share-social-outline"
          label="Share"
          color="muted"
          onPress={() => onShare(message.text)}
        />
      </View>
    </View>
  );
});
