import type { KeyboardMode, Settings } from '@/persistence/settings-store';

export type SettingOption<Value> = { value: Value; title: string; description?: string };

export const MODE_OPTIONS: readonly SettingOption<KeyboardMode>[] = [
  { value: 'roman', title: 'Roman → Urdu', description: 'Type “salam” and get the Urdu word' },
  { value: 'urdu', title: 'Urdu letters', description: 'Type with the Urdu alphabet' },
  { value: 'english', title: 'English', description: 'With a dictionary and corrections' },
];

export const THEME_OPTIONS: readonly SettingOption<Settings['keyboardTheme']>[] = [
  { value: 'system', title: 'System', description: 'Light or dark, like your phone' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
];
