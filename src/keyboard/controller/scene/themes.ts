import { colors } from '@/styles/colors';

export type KeyboardThemeName = 'light' | 'dark';

/** Every value is an opaque `#RRGGBB` colour. */
export type KeyboardTheme = {
  background: string;
  key: string;
  functionKey: string;
  pressedKey: string;
  popup: string;
  text: string;
  mutedText: string;
  /** For text and icons. */
  accent: string;
  /** The background of text in the `accent` colour. */
  accentTint: string;
  accentFill: string;
  pressedAccentFill: string;
  textOnAccentFill: string;
  warning: string;
};

export const KEYBOARD_THEMES: Record<KeyboardThemeName, KeyboardTheme> = {
  dark: {
    background: colors.surface,
    key: '#383746',
    functionKey: '#2A2935',
    pressedKey: '#504E64',
    popup: '#4A485D',
    text: colors.white,
    mutedText: '#B1AFC2',
    accent: colors.accentText,
    accentTint: '#302D4D',
    accentFill: colors.accentFill,
    pressedAccentFill: '#5143D9',
    textOnAccentFill: colors.white,
    warning: colors.warning,
  },
  light: {
    background: '#E9E8F1',
    key: colors.white,
    functionKey: '#D2D0E2',
    pressedKey: '#BDBAD4',
    popup: colors.white,
    text: colors.background,
    mutedText: '#57556B',
    accent: '#5143D9',
    accentTint: '#D9D5F7',
    accentFill: colors.accentFill,
    pressedAccentFill: '#5143D9',
    textOnAccentFill: colors.white,
    warning: '#92400E',
  },
};
