import type { InputSession } from '../../../modules/system-keyboard/types';
import type { EnterAction, FieldType, InputField } from '../controller/input-field';

// The constants of android.text.InputType.
const TYPE_NULL = 0;
const TYPE_MASK_CLASS = 0xf;
const TYPE_CLASS_NUMBER = 2;
const TYPE_CLASS_PHONE = 3;
const TYPE_CLASS_DATETIME = 4;
const TYPE_MASK_VARIATION = 0xff0;
const TYPE_NUMBER_VARIATION_PASSWORD = 0x10;
const TYPE_TEXT_FLAG_CAP_CHARACTERS = 0x1000;
const TYPE_TEXT_FLAG_CAP_WORDS = 0x2000;
const TYPE_TEXT_FLAG_CAP_SENTENCES = 0x4000;
const TYPE_TEXT_FLAG_NO_SUGGESTIONS = 0x80000;
const FIELD_TYPE_BY_TEXT_VARIATION: Partial<Record<number, FieldType>> = {
  0x10: 'url', // URI
  0x20: 'email', // EMAIL_ADDRESS
  0x80: 'password', // PASSWORD
  0x90: 'password', // VISIBLE_PASSWORD
  0xd0: 'email', // WEB_EMAIL_ADDRESS
  0xe0: 'password', // WEB_PASSWORD
};

// The constants of android.view.inputmethod.EditorInfo.
const IME_MASK_ACTION = 0xff;
const IME_FLAG_NO_PERSONALIZED_LEARNING = 0x1000000;
const IME_FLAG_NO_ENTER_ACTION = 0x40000000;
const ENTER_ACTION_BY_IME_ACTION: Partial<Record<number, EnterAction>> = {
  2: 'go',
  3: 'search',
  4: 'send',
  5: 'next',
  6: 'done',
  7: 'previous',
};

export function getInputField(session: InputSession): InputField {
  return {
    type: getFieldType(session.inputType),
    enterAction: getEnterAction(session),
    capitalization: getCapitalization(session.inputType),
    isIncognito: (session.imeOptions & IME_FLAG_NO_PERSONALIZED_LEARNING) !== 0,
    allowsAutocorrect: (session.inputType & TYPE_TEXT_FLAG_NO_SUGGESTIONS) === 0,
  };
}

/** A field with a custom action label has its own non-zero `actionId`. */
export function getEditorActionId({ actionId, imeOptions }: InputSession): number {
  return actionId || imeOptions & IME_MASK_ACTION;
}

function getFieldType(inputType: number): FieldType {
  if (inputType === TYPE_NULL) return 'raw';
  const variation = inputType & TYPE_MASK_VARIATION;
  switch (inputType & TYPE_MASK_CLASS) {
    case TYPE_CLASS_NUMBER:
      return variation === TYPE_NUMBER_VARIATION_PASSWORD ? 'numericPassword' : 'number';
    case TYPE_CLASS_PHONE:
    case TYPE_CLASS_DATETIME:
      return 'number';
    default:
      return FIELD_TYPE_BY_TEXT_VARIATION[variation] ?? 'text';
  }
}

function getEnterAction({ actionId, imeOptions }: InputSession): EnterAction {
  if (imeOptions & IME_FLAG_NO_ENTER_ACTION) return 'newline';
  return ENTER_ACTION_BY_IME_ACTION[imeOptions & IME_MASK_ACTION] ?? (actionId === 0 ? 'newline' : 'go');
}

function getCapitalization(inputType: number): InputField['capitalization'] {
  // The number class uses the same bits for its signed and decimal flags.
  if ((inputType & TYPE_MASK_CLASS) === TYPE_CLASS_NUMBER) return 'none';
  if (inputType & TYPE_TEXT_FLAG_CAP_CHARACTERS) return 'characters';
  if (inputType & TYPE_TEXT_FLAG_CAP_WORDS) return 'words';
  return inputType & TYPE_TEXT_FLAG_CAP_SENTENCES ? 'sentences' : 'none';
}
