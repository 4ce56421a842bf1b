import type { Unsubscribe } from '@/utils/event-emitter';
import type { AndroidKeyboardModule, InputSession } from '../../../modules/system-keyboard/types';
import type { KeyboardController } from '../controller/types';
import { AndroidEditor } from './android-editor';

/** Connects `controller` to the input method service until the returned function is called. */
export function connectInputMethod(
  controller: KeyboardController,
  nativeModule: AndroidKeyboardModule,
): Unsubscribe {
  const stopSessions = forwardInputSessions(controller, nativeModule);
  const stopAppearance = forwardAppearance(controller, nativeModule);
  return () => {
    stopSessions();
    stopAppearance();
    void controller.finishInput();
  };
}

function forwardInputSessions(
  controller: KeyboardController,
  nativeModule: AndroidKeyboardModule,
): Unsubscribe {
  let sessionId: number | undefined;
  let needsInitialSession = true;

  function applySession(session: InputSession | null): void {
    const isSameField = session?.id === sessionId;
    sessionId = session?.id;
    needsInitialSession = false;
    if (!session) {
      void controller.finishInput();
      return;
    }
    controller.updateViewport({ isDarkMode: session.isDarkMode, isLandscape: session.isLandscape });
    if (isSameField) {
      void controller.handleEditorChange();
    } else {
      const editor = new AndroidEditor(nativeModule, session);
      void controller.startInput(editor.field, editor);
    }
  }

  const subscriptions = [
    nativeModule.addListener('onInputSessionChange', ({ session }) => applySession(session)),
    nativeModule.addListener('onSelectionChange', () => void controller.handleEditorChange()),
  ];
  // The service usually starts input before JavaScript has loaded, and that event is not repeated.
  void nativeModule.getInputSession().then((session) => {
    if (needsInitialSession) applySession(session);
  });

  return () => {
    needsInitialSession = false;
    for (const subscription of subscriptions) subscription.remove();
  };
}

function forwardAppearance(controller: KeyboardController, nativeModule: AndroidKeyboardModule): Unsubscribe {
  let sentHeight: number | undefined;
  let sentColor: string | undefined;

  return controller.subscribe(() => {
    const { height, backgroundColor, themeName } = controller.getScene();
    if (height === sentHeight && backgroundColor === sentColor) return;
    sentHeight = height;
    sentColor = backgroundColor;
    void nativeModule.setKeyboardAppearance(height, backgroundColor, themeName === 'dark');
  });
}
