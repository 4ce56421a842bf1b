import type { Size } from './geometry';

export const LIGHT_TEXT_COLOR = '#FFFFFF';
const DARK_TEXT_COLOR = '#111111';

export const TEXT_COLORS = [
  { name: 'White', value: LIGHT_TEXT_COLOR },
  { name: 'Black', value: DARK_TEXT_COLOR },
  { name: 'Cream', value: '#FFE8B0' },
  { name: 'Gold', value: '#FBBF24' },
  { name: 'Coral', value: '#F87171' },
  { name: 'Pink', value: '#F472B6' },
  { name: 'Mint', value: '#34D399' },
  { name: 'Sky blue', value: '#60A5FA' },
  { name: 'Violet', value: '#8075FF' },
  { name: 'Orange', value: '#F97316' },
  { name: 'Red', value: '#DC2626' },
  { name: 'Maroon', value: '#7F1D3A' },
  { name: 'Green', value: '#046A38' },
  { name: 'Navy', value: '#1E2A78' },
];

export type Background = { name: string; colors: [string, string] };

export const BACKGROUNDS: Background[] = [
  { name: 'Emerald', colors: ['#0E8A5F', '#03301F'] },
  { name: 'Twilight', colors: ['#1B1B55', '#9A4585'] },
  { name: 'Sunset', colors: ['#B02A6B', '#F2793D'] },
  { name: 'Ocean', colors: ['#0B8FB0', '#15246B'] },
  { name: 'Violet', colors: ['#7C66FF', '#2A1C6E'] },
  { name: 'Ruby', colors: ['#C21E45', '#43091C'] },
  { name: 'Saffron', colors: ['#FFE9A3', '#F9B44D'] },
  { name: 'Blossom', colors: ['#FFDDE4', '#CDBEFF'] },
  { name: 'Paper', colors: ['#F6ECD6', '#F6ECD6'] },
  { name: 'White', colors: ['#FFFFFF', '#FFFFFF'] },
  { name: 'Forest', colors: ['#01411C', '#01411C'] },
  { name: 'Ink', colors: ['#0B0B0F', '#0B0B0F'] },
];

export type BackgroundFormat = 'square' | 'status';

export const BACKGROUND_SIZES: Record<BackgroundFormat, Size> = {
  square: { width: 2160, height: 2160 },
  status: { width: 1440, height: 2560 },
};

/** Compares the luma (ITU-R BT.601) of a `#RRGGBB` colour with the level above which dark text reads better. */
function isLightColor(color: string): boolean {
  const [red, green, blue] = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return 0.299 * red + 0.587 * green + 0.114 * blue > 150;
}

export function getContrastingColor(color: string): string {
  return isLightColor(color) ? DARK_TEXT_COLOR : LIGHT_TEXT_COLOR;
}
