import { useSyncExternalStore } from 'react';
import { SETTINGS_STORE, type Settings, type SettingsStore } from '@/persistence/settings-store';
import { useStore } from './use-store';

export function useSettings(): { settings: Settings; updateSettings: SettingsStore['updateSettings'] } {
  const { subscribe, getSettings, updateSettings } = useStore(SETTINGS_STORE);
  return { settings: useSyncExternalStore(subscribe, getSettings), updateSettings };
}
