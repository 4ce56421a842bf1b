import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SAVE_FAILED_TOAST, useToast } from '@/contexts/toast-context';
import { useDiscardConfirmation, type DiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useStore } from '@/hooks/use-store';
import {
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
  QUICK_MESSAGE_STORE,
  type QuickMessageStore,
} from '@/persistence/quick-message-store';
import { countCharacters } from '@/utils/count-characters';
import { createId } from '@/utils/create-id';
import { navigateBack } from '@/utils/navigate-back';

/** `messageId` edits that message, `sourceId` starts from a copy of one, and neither starts empty. */
type EditorParams = { messageId?: string; sourceId?: string };

type Draft = { id: string; isNew: boolean; title: string; initialText: string };

type QuickMessageEditorViewModel = {
  title: string;
  text: string;
  maxCharacterCount: number;
  error: string | undefined;
  discardConfirmation: DiscardConfirmation;
  handleTextChange: (text: string) => void;
  handleSave: () => void;
};

function createDraft(store: QuickMessageStore, { messageId, sourceId }: EditorParams): Draft {
  const message = store.getMessage(messageId ?? sourceId ?? '');
  if (!message) return { id: createId(), isNew: true, title: 'New message', initialText: '' };
  if (messageId === undefined || message.isBuiltIn) {
    return { id: createId(), isNew: true, title: 'Edit a copy', initialText: message.text };
  }
  return { id: message.id, isNew: false, title: 'Edit message', initialText: message.text };
}

export function useQuickMessageEditorViewModel(): QuickMessageEditorViewModel {
  const params = useLocalSearchParams<EditorParams>();
  const store = useStore(QUICK_MESSAGE_STORE);
  const showToast = useToast();
  const [draft] = useState(() => createDraft(store, params));
  const [text, setText] = useState(draft.initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardConfirmation, allowNavigation } = useDiscardConfirmation(text.trim() !== draft.initialText);

  const validation = messageTextSchema.safeParse(text);
  const isTooLong = countCharacters(text.trim()) > MAX_MESSAGE_LENGTH;

  function handleSave(): void {
    setIsSubmitted(true);
    if (!validation.success) return;
    try {
      store.saveMessage(draft.id, text);
    } catch {
      showToast(SAVE_FAILED_TOAST);
      return;
    }
    showToast({ message: 'Saved to My messages' });
    allowNavigation();
    if (draft.isNew) router.dismissTo({ pathname: '/messages', params: { createdId: draft.id } });
    else navigateBack();
  }

  return {
    title: draft.title,
    text,
    maxCharacterCount: MAX_MESSAGE_LENGTH,
    error: isSubmitted || isTooLong ? validation.error?.issues[0].message : undefined,
    discardConfirmation,
    handleTextChange: setText,
    handleSave,
  };
}
