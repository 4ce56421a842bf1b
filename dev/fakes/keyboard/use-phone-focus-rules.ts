import { useEffect } from 'react';

function isEventInside(event: Event, selector: string): boolean {
  return event.target instanceof Element && event.target.closest(selector) !== null;
}

/** On a phone, a field keeps the focus when the user touches a key or a button. */
function keepFieldFocus(event: MouseEvent): void {
  const isFieldFocused = document.activeElement?.matches('input, textarea');
  const controls = '[data-testid="keyboard"], [role="button"], [role="tab"], [role="radio"]';
  if (isFieldFocused && isEventInside(event, controls)) event.preventDefault();
}

/** A key opens no context menu, and one that hides the keyboard does not click what takes its position. */
function preventDefaultOnKeys(event: Event): void {
  if (event.cancelable && isEventInside(event, '[data-testid="keyboard-touch-area"]')) event.preventDefault();
}

/** Waits for the keyboard to shrink the screen. */
function scrollToField({ target }: FocusEvent): void {
  if (!(target instanceof Element) || !target.matches('input, textarea')) return;
  setTimeout(() => target.scrollIntoView({ block: 'nearest' }), 100);
}

/** Makes the browser treat a focused field as a phone does, for the in-app keyboard too. */
export function usePhoneFocusRules(): void {
  useEffect(() => {
    const listeners = new AbortController();
    const options = { signal: listeners.signal, capture: true };
    document.addEventListener('mousedown', keepFieldFocus, options);
    document.addEventListener('touchend', preventDefaultOnKeys, options);
    document.addEventListener('contextmenu', preventDefaultOnKeys, options);
    document.addEventListener('focusin', scrollToField, options);
    return () => listeners.abort();
  }, []);
}
