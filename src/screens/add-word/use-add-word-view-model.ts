import { useState } from 'react';
import { z } from 'zod';
import { SAVE_FAILED_TOAST, useToast } from '@/contexts/toast-context';
import { useDiscardConfirmation, type DiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useStore } from '@/hooks/use-store';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { navigateBack } from '@/utils/navigate-back';
import { wordFormSchema, type WordForm } from './word-form';

type AddWordViewModel = {
  form: WordForm;
  errors: Partial<Record<keyof WordForm, string[]>>;
  discardConfirmation: DiscardConfirmation;
  handleFormChange: (changes: Partial<WordForm>) => void;
  handleSave: () => void;
};

export function useAddWordViewModel(): AddWordViewModel {
  const userWordStore = useStore(USER_WORD_STORE);
  const showToast = useToast();
  const [form, setForm] = useState<WordForm>({ roman: '', urdu: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardConfirmation, allowNavigation } = useDiscardConfirmation(
    form.roman !== '' || form.urdu !== '',
  );
  const validation = wordFormSchema.safeParse(form);

  function handleSave(): void {
    setIsSubmitted(true);
    if (!validation.success) return;
    try {
      userWordStore.learnWord(validation.data.roman, validation.data.urdu);
    } catch {
      showToast(SAVE_FAILED_TOAST);
      return;
    }
    showToast({ message: 'Word added' });
    allowNavigation();
    navigateBack();
  }

  return {
    form,
    errors: isSubmitted && validation.error ? z.flattenError(validation.error).fieldErrors : {},
    discardConfirmation,
    handleFormChange: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    handleSave,
  };
}
