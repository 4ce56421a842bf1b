import { useEffect, useState } from 'react';
import type { InputTarget } from '@/components/InAppKeyboard/input-target';
import { openFakeInputConnection, type TextFieldElement } from './fake-input-connection';

function getFocusedElement(): TextFieldElement | null {
  const element = document.activeElement;
  const isTextInput = element instanceof HTMLInputElement && !['checkbox', 'file'].includes(element.type);
  return (isTextInput || element instanceof HTMLTextAreaElement) && !element.readOnly ? element : null;
}

/** Returns the text field that has the page's focus. */
export function useFocusedField(): InputTarget | null {
  const [target, setTarget] = useState<InputTarget | null>(null);

  useEffect(() => {
    let connectedElement: TextFieldElement | null = null;
    let connection = new AbortController();

    function updateTarget(): void {
      const element = getFocusedElement();
      if (element === connectedElement) return;
      connection.abort();
      connection = new AbortController();
      connectedElement = element;
      setTarget(element && openFakeInputConnection(element, connection.signal));
    }

    const listeners = new AbortController();
    const { signal } = listeners;
    document.addEventListener('focusin', updateTarget, { signal });
    // The timeout keeps the keyboard open while the focus passes from one field to another.
    document.addEventListener('focusout', () => setTimeout(updateTarget), { signal });
    // Removing the focused field fires no event.
    const observer = new MutationObserver(() => connectedElement?.isConnected === false && updateTarget());
    observer.observe(document.body, { childList: true, subtree: true });

    return () => {
      observer.disconnect();
      listeners.abort();
      connection.abort();
    };
  }, []);

  return target;
}
