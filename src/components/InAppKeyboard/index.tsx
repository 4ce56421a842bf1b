import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/contexts/services-context';
import { useBackButton } from '@/hooks/use-back-button';
import type { KeyboardController } from '@/keyboard/controller';
import { createHostedController } from '@/keyboard/view/create-hosted-controller';
import type { Services } from '@/services/services';
import { SetInputTargetContext, type InputTarget } from './input-target';
import { KeyboardDock } from './KeyboardDock';

function createInAppController(services: Services): KeyboardController {
  // `Keyboard.dismiss` blurs the focused field, which clears the target.
  const controller = createHostedController(services, { hideKeyboard: () => Keyboard.dismiss() });
  // The app is always dark.
  controller.updateViewport({ isDarkMode: true });
  return controller;
}

/** Docks Takhti's keyboard inside the app, for an `UrduTextInput` while Takhti is not the system keyboard. */
export function InAppKeyboardProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createInAppController(services));
  const [target, setTarget] = useState<InputTarget | null>(null);

  useBackButton(target !== null, () => Keyboard.dismiss());

  return (
    <KeyboardDock controller={controller} target={target}>
      <SetInputTargetContext value={setTarget}>{children}</SetInputTargetContext>
    </KeyboardDock>
  );
}
