/** The app's palette. Tailwind exposes each key as a class suffix: `bg-card`, `text-accentText`. */
export const colors = {
  background: '#19181F',
  surface: '#1E1E26',
  card: '#25242F',
  divider: '#33323F',
  track: '#454459',
  /** For borders and tracks only: white text on it has a contrast of 3.6:1. */
  accent: '#8075FF',
  accentFill: '#6A5CF2',
  accentText: '#A199FF',
  white: '#FFFFFF',
  muted: '#A3A1B5',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
  pink: '#F472B6',
  blue: '#60A5FA',
  gold: '#FFE8B0',
  gradientStart: '#5B4BE0',
  gradientEnd: '#2E2868',
} as const;

export type ColorName = keyof typeof colors;

/** Returns the colour at 11% opacity, as the background of an icon or text of that colour. */
export function getTintColor(colorName: ColorName): string {
  return `${colors[colorName]}1C`;
}
