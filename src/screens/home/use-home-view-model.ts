import { router } from 'expo-router';
import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { useKeyboardStatus } from '@/hooks/use-keyboard-status';
import { useSettings } from '@/hooks/use-settings';
import { useTextSharing } from '@/hooks/use-text-sharing';
import type { KeyboardStatus } from '@/services/keyboard-status/types';

/** `disabled` is an active keyboard whose "Disable keyboard" setting is on. */
export type HomeStatus = KeyboardStatus | 'disabled';

type HomeViewModel = {
  needsSetup: boolean;
  hasAds: boolean;
  status: HomeStatus | null;
  practiceText: string;
  handlePracticeTextChange: (text: string) => void;
  handleCopyPracticeText: () => void;
  handleStatusStep: () => void;
  handleOpenRoute: (path: string) => void;
};

export function useHomeViewModel(): HomeViewModel {
  const { keyboardStatus } = useServices();
  const { settings, updateSettings } = useSettings();
  const { copyText } = useTextSharing();
  const systemStatus = useKeyboardStatus();
  const status = systemStatus === 'active' && !settings.conversionEnabled ? 'disabled' : systemStatus;
  const [practiceText, setPracticeText] = useState('');

  function handleStatusStep(): void {
    if (status === 'disabled') updateSettings({ conversionEnabled: true });
    // iOS has no input picker, and its steps need the wizard's instructions.
    else if (keyboardStatus.platform === 'ios') router.navigate('/setup');
    else if (status === 'notEnabled') void keyboardStatus.openInputSettings();
    else void keyboardStatus.selectKeyboard();
  }

  return {
    needsSetup: !settings.setupCompleted,
    hasAds: !settings.adsRemoved,
    status,
    practiceText,
    handlePracticeTextChange: setPracticeText,
    handleCopyPracticeText: () => copyText(practiceText),
    handleStatusStep,
    handleOpenRoute: (path) => router.navigate(path),
  };
}
