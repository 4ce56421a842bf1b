import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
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
  const listRef = useRef<FlatList<QuickMessage>>(null);
  const firstMessageId = messages[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstMessageId]);

  return (
    <FlatList
      ref={listRef}
      data={messages}
      renderItem={({ item }) => <MessageCard message={item} {...actions} />}
      ListHeaderComponent={<View className="min-h-2">{children}</View>}
      // Nastaliq is slow to shape, so the list renders few cards beyond the viewport.
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
