import { useToast } from '@/contexts/toast-context';

type ShowUndoToast = (message: string, restoreRecord: () => void) => void;

/** Confirms a deletion and offers Undo. If `restoreRecord` throws, a second toast offers to repeat it. */
export function useUndoToast(): ShowUndoToast {
  const showToast = useToast();

  return (message, restoreRecord) => {
    function handleUndo(): void {
      try {
        restoreRecord();
      } catch {
        showToast({
          message: 'Couldn’t undo. Free up some space.',
          tone: 'danger',
          action: { title: 'Try again', onPress: handleUndo },
        });
      }
    }
    showToast({ message, action: { title: 'Undo', onPress: handleUndo } });
  };
}
