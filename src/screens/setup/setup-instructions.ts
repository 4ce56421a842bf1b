export type SetupInstructions = {
  enableHint: string;
  privacyNote: string;
  urduPrivacyNote: string;
  selectHint: string;
  selectButtonTitle: string;
  /** iOS switches keyboards only while a text field has focus. */
  needsFieldToSelect: boolean;
};

export const SETUP_INSTRUCTIONS: Record<'android' | 'ios', SetupInstructions> = {
  android: {
    enableHint: 'Turn on Takhti in the list of keyboards',
    privacyNote:
      'Android will warn that a keyboard “may collect all the text you type”. It says this about every keyboard. Nothing you type with Takhti leaves your phone.',
    urduPrivacyNote:
      'اینڈرائیڈ ہر کی بورڈ کے بارے میں خبردار کرتا ہے کہ وہ آپ کی تحریر جمع کر سکتا ہے۔ تختی سے لکھا ہوا کوئی لفظ آپ کے فون سے باہر نہیں جاتا۔',
    selectHint: 'Pick Takhti as the keyboard to type with',
    selectButtonTitle: 'Choose keyboard',
    needsFieldToSelect: false,
  },
  ios: {
    enableHint: 'In Settings, tap Keyboards and turn on Takhti',
    privacyNote: 'Takhti works without Full Access. Nothing you type with it leaves your phone.',
    urduPrivacyNote: 'تختی کو مکمل رسائی کی ضرورت نہیں۔ اس سے لکھا ہوا کوئی لفظ آپ کے فون سے باہر نہیں جاتا۔',
    selectHint: 'Tap the box, hold the globe key and pick Takhti',
    selectButtonTitle: 'I’ve selected Takhti',
    needsFieldToSelect: true,
  },
};
