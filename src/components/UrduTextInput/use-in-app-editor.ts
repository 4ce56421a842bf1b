import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { DEFAULT_INPUT_FIELD } from '@/keyboard/controller/input-field';
import {
  createMemoryEditor,
  type MemoryEditor,
  type TextSelection,
} from '@/keyboard/controller/memory-editor';
import { SetInputTargetContext, type InputTarget } from '../InAppKeyboard/input-target';

/** A native field reports each selection that JavaScript sets, possibly after the next key has moved it. */
const SELECTION_ECHO_TIMEOUT_MS = 250;

type InAppEditorOptions = Pick<TextInputProps, 'multiline' | 'maxLength'> & {
  isActive: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

type InAppEditor = {
  /** Undefined while the native field is in charge of its own selection. */
  selection: TextSelection | undefined;
  handleNativeTextChange: (text: string) => void;
  handleNativeSelectionChange: (selection: TextSelection) => void;
};

/** While `isActive`, opens the in-app keyboard on an in-memory copy of a text input and keeps the two equal. */
export function useInAppEditor(options: InAppEditorOptions): InAppEditor {
  const { isActive, value, multiline, maxLength, onChangeText, onSubmit } = options;
  const setInputTarget = use(SetInputTargetContext);
  const [selection, setSelection] = useState<TextSelection>();
  const editorRef = useRef<MemoryEditor>(null);
  const nativeSelectionRef = useRef<TextSelection>(undefined);
  const echoDeadlineRef = useRef(0);

  const getValue = useEffectEvent(() => value);
  const handleEditorTextChange = useEffectEvent(onChangeText);
  const handleEnter = useEffectEvent(onSubmit);

  useEffect(() => {
    if (!isActive) return;
    let text = getValue();
    const editor = createMemoryEditor({ maxLength, onEnter: multiline ? undefined : () => handleEnter() });
    editor.setText(text, nativeSelectionRef.current);
    const unsubscribe = editor.subscribe(() => {
      echoDeadlineRef.current = Date.now() + SELECTION_ECHO_TIMEOUT_MS;
      setSelection(editor.getSelection());
      if (editor.getText() === text) return;
      text = editor.getText();
      handleEditorTextChange(text);
    });
    const target: InputTarget = {
      field: { ...DEFAULT_INPUT_FIELD, enterAction: multiline ? 'newline' : 'done' },
      editor,
    };
    editorRef.current = editor;
    setInputTarget(target);

    return () => {
      unsubscribe();
      editorRef.current = null;
      setSelection(undefined);
      setInputTarget((currentTarget) => (currentTarget === target ? null : currentTarget));
    };
  }, [isActive, multiline, maxLength, setInputTarget]);

  // The owner of `value` can replace it, or refuse an edit, which shows as a new `selection` alone.
  useLayoutEffect(() => {
    if (editorRef.current?.getText() !== value) editorRef.current?.setText(value);
  }, [value, selection]);

  /** A paste, a cut or a hardware key. The text after the selection stays, so the cursor precedes it. */
  function handleNativeTextChange(text: string): void {
    const editor = editorRef.current;
    if (!editor) return onChangeText(text);
    const cursor = text.length - (editor.getText().length - editor.getSelection().end);
    editor.setText(text, { start: cursor, end: cursor });
    echoDeadlineRef.current = 0;
  }

  function handleNativeSelectionChange(nativeSelection: TextSelection): void {
    nativeSelectionRef.current = nativeSelection;
    if (Date.now() < echoDeadlineRef.current) return;
    editorRef.current?.setSelection(nativeSelection);
    echoDeadlineRef.current = 0;
  }

  return { selection, handleNativeTextChange, handleNativeSelectionChange };
}
