import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

export type DiscardConfirmation = { isOpen: boolean; onConfirm: () => void; onCancel: () => void };

type DiscardGuard = {
  /** The props of `DiscardSheet`. */
  discardConfirmation: DiscardConfirmation;
  /** Call after saving and before navigating away. */
  allowNavigation: () => void;
};

/** Intercepts every way of leaving the screen, the Android back button included, while there is unsaved text. */
export function useDiscardConfirmation(hasUnsavedText: boolean): DiscardGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedText && !isLeaving, setBlockedNavigation);

  return {
    discardConfirmation: {
      isOpen: blockedNavigation !== null,
      onConfirm() {
        setIsLeaving(true);
        setBlockedNavigation(null);
        blockedNavigation?.repeat();
      },
      onCancel: () => setBlockedNavigation(null),
    },
    allowNavigation() {
      setIsLeaving(true);
      disablePrevention();
    },
  };
}
