import { createContext, type Dispatch, type SetStateAction } from 'react';
import type { InputField } from '@/keyboard/controller/input-field';
import type { TextEditor } from '@/keyboard/controller/text-editor';
import type { Subscribe } from '@/utils/change-emitter';

/** A focused field. Its editor reports every change of the text or the selection. */
export type InputTarget = { field: InputField; editor: TextEditor & { subscribe: Subscribe } };

/** The in-app keyboard is open while it has a target. */
export const SetInputTargetContext = createContext<Dispatch<SetStateAction<InputTarget | null>>>(() => {
  throw new Error('UrduTextInput must be rendered inside InAppKeyboardProvider.');
});
