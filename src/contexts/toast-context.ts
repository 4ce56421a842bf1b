import { createContext, use } from 'react';

export type ToastOptions = {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  action?: { title: string; onPress: () => void };
};

export type ShowToast = (options: ToastOptions) => void;

/** For a form whose write to storage threw. */
export const SAVE_FAILED_TOAST: ToastOptions = {
  message: 'Couldn’t save. Free up some space and try again.',
  tone: 'danger',
};

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider.');
  return showToast;
}
