import { useEffect, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { ServicesContext } from '@/contexts/services-context';
import type { Services } from '@/services/services';
import type { AndroidKeyboardModule } from '../../../modules/system-keyboard/types';
import type { KeyboardController } from '../controller/types';
import { createHostedController } from '../view/create-hosted-controller';
import { KeyboardView } from '../view/KeyboardView';
import { connectInputMethod } from './connect-input-method';
import { KeyboardErrorBoundary } from './KeyboardErrorBoundary';

const KEYBOARD_COMPONENT_NAME = 'TakhtiKeyboard';

/** Registers the component that the input method service mounts, usually while the app has no Activity. */
export function registerKeyboardRoot(services: Services, nativeModule: AndroidKeyboardModule): void {
  // The service is recreated whenever the user switches back to it, but a controller lives as long as the process.
  let controller: KeyboardController | undefined;
  const showKeyboardPicker = (): void => void nativeModule.showInputMethodPicker();
  const getController = (): KeyboardController =>
    (controller ??= createHostedController(services, { showKeyboardPicker }));

  function KeyboardRoot(): ReactElement {
    return (
      <ServicesContext value={services}>
        <KeyboardErrorBoundary onSwitchKeyboard={showKeyboardPicker}>
          <ConnectedKeyboard getController={getController} nativeModule={nativeModule} />
        </KeyboardErrorBoundary>
      </ServicesContext>
    );
  }

  AppRegistry.registerComponent(KEYBOARD_COMPONENT_NAME, () => KeyboardRoot);
}

type ConnectedKeyboardProps = {
  getController: () => KeyboardController;
  nativeModule: AndroidKeyboardModule;
};

function ConnectedKeyboard({ getController, nativeModule }: ConnectedKeyboardProps): ReactElement {
  const controller = getController();
  useEffect(() => connectInputMethod(controller, nativeModule), [controller, nativeModule]);
  return <KeyboardView controller={controller} />;
}
