import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import type { Unsubscribe } from '@/utils/event-emitter';

function subscribeToKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function KeyboardAvoidingFrame({ children }: PropsWithChildren): ReactElement {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <KeyboardVisibilityContext value={isKeyboardVisible}>{children}</KeyboardVisibilityContext>
    </KeyboardAvoidingView>
  );
}
