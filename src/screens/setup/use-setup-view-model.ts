import { router } from 'expo-router';
import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { useKeyboardStatus } from '@/hooks/use-keyboard-status';
import { useSettings } from '@/hooks/use-settings';
import { containsUrduLetter } from '@/keyboard/engine/orthography';
import type { KeyboardStatus } from '@/services/keyboard-status/types';
import { SETUP_INSTRUCTIONS, type SetupInstructions } from './setup-instructions';

export type StepState = 'done' | 'current' | 'upcoming';
type StepStates = Record<'enable' | 'select' | 'practice', StepState>;

type SetupViewModel = {
  stepStates: StepStates;
  instructions: SetupInstructions;
  practiceText: string;
  handlePracticeTextChange: (text: string) => void;
  handleEnable: () => void;
  handleSelect: () => void;
  handleFinish: () => void;
};

function getStepStates(status: KeyboardStatus | null, practiceText: string): StepStates {
  switch (status) {
    case null:
      return { enable: 'upcoming', select: 'upcoming', practice: 'upcoming' };
    case 'notEnabled':
      return { enable: 'current', select: 'upcoming', practice: 'upcoming' };
    case 'enabled':
      return { enable: 'done', select: 'current', practice: 'upcoming' };
    case 'active':
      return {
        enable: 'done',
        select: 'done',
        practice: containsUrduLetter(practiceText) ? 'done' : 'current',
      };
  }
}

export function useSetupViewModel(): SetupViewModel {
  const { keyboardStatus } = useServices();
  const { updateSettings } = useSettings();
  const status = useKeyboardStatus();
  const [practiceText, setPracticeText] = useState('');

  function handleFinish(): void {
    updateSettings({ setupCompleted: true });
    router.dismissTo('/');
  }

  return {
    stepStates: getStepStates(status, practiceText),
    instructions: SETUP_INSTRUCTIONS[keyboardStatus.platform],
    practiceText,
    handlePracticeTextChange: setPracticeText,
    handleEnable: () => keyboardStatus.openInputSettings(),
    handleSelect: () => keyboardStatus.selectKeyboard(),
    handleFinish,
  };
}
