import { useEffect, useMemo, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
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

/** An iOS keyboard has no microphone and cannot open the app. */
const HOST_OVERRIDES_BY_PLATFORM = {
  android: { showKeyboardPicker },
  ios: { showKeyboardPicker, supportsVoice: false, openSettings: undefined },
};

/** While Takhti is the selected keyboard, docks the real keyboard view under any focused text field. */
export function FakeSystemKeyboard({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const status = useSyncExternalStore(keyboardStatusSwitch.subscribe, keyboardStatusSwitch.getValue);
  const platform = useSyncExternalStore(platformSwitch.subscribe, platformSwitch.getValue);
  const systemTheme = useSyncExternalStore(systemThemeSwitch.subscribe, systemThemeSwitch.getValue);
  const orientation = useSyncExternalStore(orientationSwitch.subscribe, orientationSwitch.getValue);
  const focusedField = useFocusedField();
  const controller = useMemo(
    () => createHostedController(services, HOST_OVERRIDES_BY_PLATFORM[platform]),
    [services, platform],
  );
  usePhoneFocusRules();

  // The view reports its width to a controller only when it mounts.
  useEffect(() => platformSwitch.subscribe(() => Keyboard.dismiss()), []);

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
