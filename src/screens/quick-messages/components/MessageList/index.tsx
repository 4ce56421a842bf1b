import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import type { QuickMessage } from '@/persistence/quick-message-store';
import type { MessageActions } from '../../use-quick-messages-view-model';
import { MessageCard } from '../MessageCard';

type MessageListProps = PropsWithChildren<{
  messages: readonly QuickMessage[];
  query: string;
  actions: MessageActions;
}>;

/** `children` are its header. It scrolls to the top when `query` or the first message changes. */
export function MessageList({ messages, query, actions, children }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<QuickMessage>>(null);
  const firstMessageId = messages[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstMessageId]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageCard message={item} {...actions} />}
      ListHeaderComponent={<View className="min-h-2">{children}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
