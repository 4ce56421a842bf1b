export type FieldType = 'text' | 'url' | 'email' | 'number' | 'password' | 'numericPassword' | 'raw';

export type EnterAction = 'newline' | 'go' | 'search' | 'send' | 'next' | 'previous' | 'done';

/** The focused field, as each host describes it to the controller. */
export type InputField = {
  type: FieldType;
  enterAction: EnterAction;
  capitalization: 'none' | 'sentences' | 'words' | 'characters';
  /** The host asks that nothing typed here is stored. */
  isIncognito: boolean;
  allowsAutocorrect: boolean;
};

export const DEFAULT_INPUT_FIELD: InputField = {
  type: 'text',
  enterAction: 'newline',
  capitalization: 'sentences',
  isIncognito: false,
  allowsAutocorrect: true,
};
