import { use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { ToastContext, type ToastOptions } from '@/contexts/toast-context';
import { Toast } from '../Toast';

const DURATION_MS = 3_000;
const DURATION_WITH_ACTION_MS = 7_000;
/** Clears the bottom bar with its ad banner, and a screen's main button. */
const BOTTOM_OFFSET = 128;
/** A keyboard hides the bottom bar and the ad banner. */
const BOTTOM_OFFSET_WITH_KEYBOARD = 12;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 20, right: 20, pointerEvents: 'box-none' },
});

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const insets = useSafeAreaInsets();
  const bottomOffset = use(KeyboardVisibilityContext) ? BOTTOM_OFFSET_WITH_KEYBOARD : BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: insets.bottom + bottomOffset }]}>
          <Toast {...toast} action={toast.action && { ...toast.action, onPress: handleActionPress }} />
        </View>
      )}
    </ToastContext>
  );
}
