import type { EnterAction, FieldType, InputField } from '../controller/input-field';
import type { InputTraits } from './types';

/** Keyed by `UIKeyboardType`. */
const FIELD_TYPE_BY_KEYBOARD_TYPE: Partial<Record<number, FieldType>> = {
  2: 'raw', // numbersAndPunctuation, a number field that also accepts letters
  3: 'url', // URL
  4: 'number', // numberPad
  5: 'number', // phonePad
  7: 'email', // emailAddress
  8: 'number', // decimalPad
  10: 'url', // webSearch
  11: 'number', // asciiCapableNumberPad
};

const FIELD_TYPE_BY_CONTENT_TYPE: Partial<Record<string, FieldType>> = {
  URL: 'url',
  emailAddress: 'email',
  username: 'email',
  telephoneNumber: 'number',
};

/** A field with a "show password" button is not secure while it shows the password. */
const SECRET_CONTENT_TYPES = new Set(['password', 'newPassword', 'oneTimeCode', 'creditCardNumber']);

/** Keyed by `UIReturnKeyType`. */
const ENTER_ACTION_BY_RETURN_KEY_TYPE: Partial<Record<number, EnterAction>> = {
  1: 'go',
  2: 'search', // google
  3: 'go', // join
  4: 'next',
  5: 'go', // route
  6: 'search',
  7: 'send',
  8: 'search', // yahoo
  9: 'done',
  10: 'go', // emergencyCall
  11: 'next', // continue
};

/** Indexed by `UITextAutocapitalizationType`. */
const CAPITALIZATIONS: readonly InputField['capitalization'][] = ['none', 'words', 'sentences', 'characters'];

/** `UITextAutocorrectionType.no`. */
const AUTOCORRECTION_TYPE_NO = 1;

export function getInputField(traits: InputTraits): InputField {
  const { returnKeyType = 0, autocapitalizationType = 0, autocorrectionType } = traits;
  return {
    type: getFieldType(traits),
    enterAction: ENTER_ACTION_BY_RETURN_KEY_TYPE[returnKeyType] ?? 'newline',
    capitalization: CAPITALIZATIONS[autocapitalizationType] ?? 'none',
    // iOS does not tell a keyboard about private browsing.
    isIncognito: false,
    allowsAutocorrect: autocorrectionType !== AUTOCORRECTION_TYPE_NO,
  };
}

function getFieldType({ keyboardType = 0, textContentType = '', isSecureTextEntry }: InputTraits): FieldType {
  const fieldType =
    FIELD_TYPE_BY_KEYBOARD_TYPE[keyboardType] ?? FIELD_TYPE_BY_CONTENT_TYPE[textContentType] ?? 'text';
  if (!isSecureTextEntry && !SECRET_CONTENT_TYPES.has(textContentType)) return fieldType;
  return fieldType === 'number' ? 'numericPassword' : 'password';
}
