import { useEffect, useState, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardDock } from '@/components/InAppKeyboard/KeyboardDock';
import { useServices } from '@/contexts/services-context';
import { createHostedController } from '@/keyboard/view/create-hosted-controller';
import { defineDevSwitch } from '../../menu/dev-switch';
import { keyboardStatusSwitch, platformSwitch } from '../fake-keyboard-status';
import { setSystemDialog } from '../system-dialog';
import './nastaliq-input.css';
import { useFocusedField } from './use-focused-field';
import { usePhoneFocusRules } from './use-phone-focus-rules';

const systemThemeSwitch = defineDevSwitch({
  id: 'systemTheme',
  label: 'System theme',
  options: ['dark', 'light'],
});

const orientationSwitch = defineDevSwitch({
  id: 'keyboardOrientation',
  label: 'Keyboard orientation',
  options: ['portrait', 'landscape'],
});

function showKeyboardPicker(): void {
  setSystemDialog({
    title: 'Choose input method',
    message: 'Takhti is selected.',
    action: { title: 'Use another keyboard', onPress: () => keyboardStatusSwitch.setValue('enabled') },
  });
}

/** While Takhti is the selected keyboard, docks the real keyboard view under any focused text field. */
export function FakeSystemKeyboard({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createHostedController(services, { showKeyboardPicker }));
  const status = useSyncExternalStore(keyboardStatusSwitch.subscribe, keyboardStatusSwitch.getValue);
  const platform = useSyncExternalStore(platformSwitch.subscribe, platformSwitch.getValue);
  const systemTheme = useSyncExternalStore(systemThemeSwitch.subscribe, systemThemeSwitch.getValue);
  const orientation = useSyncExternalStore(orientationSwitch.subscribe, orientationSwitch.getValue);
  const focusedField = useFocusedField();
  usePhoneFocusRules();

  useEffect(() => {
    controller.updateViewport({
      isLandscape: orientation === 'landscape',
      isDarkMode: systemTheme === 'dark',
      needsNextKeyboardKey: platform === 'ios',
    });
  }, [controller, orientation, systemTheme, platform]);

  return (
    <KeyboardDock controller={controller} target={status === 'active' ? focusedField : null}>
      {children}
    </KeyboardDock>
  );
}
