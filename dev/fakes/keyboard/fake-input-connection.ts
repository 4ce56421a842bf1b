import type { InputTarget } from '@/components/InAppKeyboard/input-target';
import type { EnterAction, FieldType, InputField } from '@/keyboard/controller/input-field';
import { createMemoryEditor } from '@/keyboard/controller/memory-editor';

export type TextFieldElement = HTMLInputElement | HTMLTextAreaElement;

/** HTML has no attribute for an incognito field, so this `testID` marks one. */
export const INCOGNITO_FIELD_TEST_ID = 'incognito-field';

const FIELD_TYPE_BY_INPUT_MODE: Record<string, FieldType | undefined> = {
  email: 'email',
  url: 'url',
  numeric: 'number',
  decimal: 'number',
  tel: 'number',
};
const ENTER_ACTIONS: EnterAction[] = ['go', 'search', 'send', 'next', 'previous', 'done'];
const CAPITALIZATIONS: InputField['capitalization'][] = ['none', 'words', 'characters'];

/** Connects the keyboard to a DOM field, as Android's InputConnection does to a native one. */
export function openFakeInputConnection(element: TextFieldElement, signal: AbortSignal): InputTarget {
  const field = describeField(element);
  const editor = createMemoryEditor({
    maxLength: element.maxLength < 0 ? undefined : element.maxLength,
    onEnter: field.enterAction === 'newline' ? undefined : () => pressEnter(element),
  });
  const readElement = (): void => {
    // An e-mail field does not expose its selection.
    const { value, selectionStart, selectionEnd } = element;
    editor.setText(value, { start: selectionStart ?? value.length, end: selectionEnd ?? value.length });
  };

  readElement();
  const unsubscribe = editor.subscribe(() => {
    const { start, end } = editor.getSelection();
    writeElement(element, editor.getText(), start, end);
  });
  signal.addEventListener('abort', unsubscribe);
  element.addEventListener('input', readElement, { signal });
  document.addEventListener('selectionchange', readElement, { signal });
  // The app can set a field's value without any event.
  document.addEventListener('pointerdown', readElement, { signal, capture: true });
  return { field, editor };
}

function describeField(element: TextFieldElement): InputField {
  const defaultEnterAction = element instanceof HTMLTextAreaElement ? 'newline' : 'done';
  return {
    type: getFieldType(element),
    enterAction: ENTER_ACTIONS.find((action) => action === element.enterKeyHint) ?? defaultEnterAction,
    capitalization: CAPITALIZATIONS.find((value) => value === element.autocapitalize) ?? 'sentences',
    isIncognito: element.dataset.testid === INCOGNITO_FIELD_TEST_ID,
    allowsAutocorrect: element.getAttribute('autocorrect') !== 'off',
  };
}

function getFieldType({ type, inputMode }: TextFieldElement): FieldType {
  const fieldType = FIELD_TYPE_BY_INPUT_MODE[inputMode] ?? 'text';
  if (type !== 'password') return fieldType;
  return fieldType === 'number' ? 'numericPassword' : 'password';
}

function writeElement(element: TextFieldElement, text: string, start: number, end: number): void {
  const hasTextChanged = element.value !== text;
  // React overrides the element's own `value` setter and would ignore the input event after it.
  if (hasTextChanged) Reflect.set(Object.getPrototypeOf(element), 'value', text, element);
  const hasSelectionChanged = element.selectionStart !== start || element.selectionEnd !== end;
  if (element.selectionStart !== null && hasSelectionChanged) element.setSelectionRange(start, end);
  if (hasTextChanged) element.dispatchEvent(new Event('input', { bubbles: true }));
}

function pressEnter(element: TextFieldElement): void {
  element.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true, cancelable: true }));
}
