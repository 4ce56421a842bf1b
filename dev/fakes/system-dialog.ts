import type { ReactElement } from 'react';
import { createChangeEmitter } from '@/utils/change-emitter';

export type SystemDialogContent = {
  title: string;
  message: string;
  imageUri?: string;
  body?: ReactElement;
  action?: { title: string; onPress: () => void };
  /** Called when the user dismisses the dialog. */
  onClose?: () => void;
};

const { subscribe, emitChange } = createChangeEmitter();
let content: SystemDialogContent | null = null;

export const subscribeToSystemDialog = subscribe;

export function getSystemDialog(): SystemDialogContent | null {
  return content;
}

/** Shows the browser's substitute for a screen of the operating system. Null closes it. */
export function setSystemDialog(nextContent: SystemDialogContent | null): void {
  content = nextContent;
  emitChange();
}
