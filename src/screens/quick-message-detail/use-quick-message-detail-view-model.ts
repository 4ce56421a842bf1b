import { router, useLocalSearchParams } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from '@/hooks/use-store';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { useUndoToast } from '@/hooks/use-undo-toast';
import { QUICK_MESSAGE_STORE, type QuickMessage } from '@/persistence/quick-message-store';

type QuickMessageDetailViewModel = {
  message: QuickMessage | undefined;
  handleCopy: (text: string) => void;
  handleShare: (text: string) => void;
  handlePutOnPhoto: () => void;
  handleEdit: () => void;
  handleEditAsCopy: () => void;
  handleDelete: () => void;
  handleOpenList: () => void;
};

function openList(): void {
  router.dismissTo('/messages');
}

export function useQuickMessageDetailViewModel(): QuickMessageDetailViewModel {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore(QUICK_MESSAGE_STORE);
  const showUndoToast = useUndoToast();
  const { copyText, shareText } = useTextSharing();
  const storedMessage = useSyncExternalStore(store.subscribe, () => store.getMessage(id));
  // Stays on screen during the closing transition.
  const [deletedMessage, setDeletedMessage] = useState<QuickMessage>();

  function handleDelete(): void {
    const message = store.deleteMessage(id);
    if (!message) return;
    setDeletedMessage(message);
    showUndoToast('Message deleted', () => store.restoreMessage(message));
    openList();
  }

  return {
    message: storedMessage ?? deletedMessage,
    handleCopy: copyText,
    handleShare: shareText,
    handlePutOnPhoto: () => router.navigate({ pathname: '/photo-text', params: { messageId: id } }),
    handleEdit: () => router.navigate({ pathname: '/message/edit', params: { messageId: id } }),
    handleEditAsCopy: () => router.navigate({ pathname: '/message/edit', params: { sourceId: id } }),
    handleDelete,
    handleOpenList: openList,
  };
}
