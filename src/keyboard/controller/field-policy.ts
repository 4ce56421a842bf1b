import type { FieldType, InputField } from './input-field';

/** What the keyboard may do in a field. The user's settings can only restrict it further. */
export type FieldPolicy = {
  allowsConversion: boolean;
  allowsSuggestions: boolean;
  /** Covers learned words, bigrams, recent emoji and voice results. */
  allowsStoring: boolean;
  allowsAutocorrect: boolean;
  /** Covers automatic capitals and the double-space full stop. */
  allowsAutoFormat: boolean;
  allowsVoice: boolean;
  allowsKeyPreview: boolean;
  allowsTextReads: boolean;
  usesDigitLayout: boolean;
};

const TEXT_POLICY: FieldPolicy = {
  allowsConversion: true,
  allowsSuggestions: true,
  allowsStoring: true,
  allowsAutocorrect: true,
  allowsAutoFormat: true,
  allowsVoice: true,
  allowsKeyPreview: true,
  allowsTextReads: true,
  usesDigitLayout: false,
};

const PLAIN_POLICY: FieldPolicy = {
  ...TEXT_POLICY,
  allowsConversion: false,
  allowsSuggestions: false,
  allowsStoring: false,
  allowsAutocorrect: false,
  allowsAutoFormat: false,
};

const PASSWORD_POLICY: FieldPolicy = {
  ...PLAIN_POLICY,
  allowsVoice: false,
  allowsKeyPreview: false,
  allowsTextReads: false,
};

const POLICY_BY_FIELD_TYPE: Record<FieldType, FieldPolicy> = {
  text: TEXT_POLICY,
  // An address bar is also a search box, so it converts.
  url: { ...TEXT_POLICY, allowsStoring: false, allowsAutocorrect: false, allowsAutoFormat: false },
  email: PLAIN_POLICY,
  number: { ...PLAIN_POLICY, usesDigitLayout: true },
  password: PASSWORD_POLICY,
  numericPassword: { ...PASSWORD_POLICY, usesDigitLayout: true },
  // A raw field, such as a terminal, accepts key events and has no text to read.
  raw: { ...PLAIN_POLICY, allowsTextReads: false },
};

export function getFieldPolicy(field: InputField): FieldPolicy {
  const policy = POLICY_BY_FIELD_TYPE[field.type];
  return {
    ...policy,
    allowsStoring: policy.allowsStoring && !field.isIncognito,
    allowsAutocorrect: policy.allowsAutocorrect && field.allowsAutocorrect,
  };
}
