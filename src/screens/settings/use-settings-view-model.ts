import { router } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/services-context';
import { useToast } from '@/contexts/toast-context';
import { useSettings } from '@/hooks/use-settings';
import { useStore } from '@/hooks/use-store';
import { clearLearnedVocabulary } from '@/persistence/learned-vocabulary';
import type { KeyboardMode, Settings } from '@/persistence/settings-store';
import { USER_WORD_STORE } from '@/persistence/user-word-store';
import { MODE_OPTIONS, type SettingOption } from './setting-options';

type SettingsViewModel = {
  settings: Settings;
  modeOptions: readonly SettingOption<KeyboardMode>[];
  /** Null on iOS, where the app cannot read the keyboard extension's learned words. */
  learnedWordCount: number | null;
  vibrationNote: string | undefined;
  isClearSheetOpen: boolean;
  handleSettingsChange: (changes: Partial<Settings>) => void;
  handleUrduLayoutChange: (isEnabled: boolean) => void;
  handleClearRequest: () => void;
  handleClearCancel: () => void;
  handleClearConfirm: () => void;
  handleOpenLearnedWords: () => void;
  handleOpenRemoveAds: () => void;
  handleOpenAbout: () => void;
};

export function useSettingsViewModel(): SettingsViewModel {
  const { stores, keyboardStatus } = useServices();
  const { settings, updateSettings } = useSettings();
  const showToast = useToast();
  const userWordStore = useStore(USER_WORD_STORE);
  const wordCount = useSyncExternalStore(userWordStore.subscribe, () => userWordStore.getWords().length);
  const [isClearSheetOpen, setIsClearSheetOpen] = useState(false);
  const isIos = keyboardStatus.platform === 'ios';

  function handleUrduLayoutChange(isEnabled: boolean): void {
    const losesDefaultMode = !isEnabled && settings.defaultMode === 'urdu';
    updateSettings({
      urduLayoutEnabled: isEnabled,
      defaultMode: losesDefaultMode ? 'roman' : settings.defaultMode,
    });
  }

  function handleClearConfirm(): void {
    clearLearnedVocabulary(stores);
    updateSettings({ learnedDataResetCount: settings.learnedDataResetCount + 1 });
    setIsClearSheetOpen(false);
    showToast({ message: 'Learned words cleared' });
  }

  return {
    settings,
    modeOptions: MODE_OPTIONS.filter((option) => settings.urduLayoutEnabled || option.value !== 'urdu'),
    learnedWordCount: isIos ? null : wordCount,
    // iOS gives no haptics to a keyboard extension without Full Access.
    vibrationNote: isIos ? 'Only inside the Takhti app' : undefined,
    isClearSheetOpen,
    handleSettingsChange: updateSettings,
    handleUrduLayoutChange,
    handleClearRequest: () => setIsClearSheetOpen(true),
    handleClearCancel: () => setIsClearSheetOpen(false),
    handleClearConfirm,
    handleOpenLearnedWords: () => router.navigate('/learned-words'),
    handleOpenRemoveAds: () => router.navigate('/remove-ads'),
    handleOpenAbout: () => router.navigate('/about'),
  };
}
