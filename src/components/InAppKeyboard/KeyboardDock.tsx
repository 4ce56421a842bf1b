import { use, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import type { KeyboardController } from '@/keyboard/controller';
import { KeyboardView } from '@/keyboard/view/KeyboardView';
import type { InputTarget } from './input-target';

type KeyboardDockProps = PropsWithChildren<{ controller: KeyboardController; target: InputTarget | null }>;

/** Shows the keyboard below `children` while there is a `target` to type into. */
export function KeyboardDock({ controller, target, children }: KeyboardDockProps): ReactElement {
  const isOuterKeyboardVisible = use(KeyboardVisibilityContext);
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    if (!target) return;
    void controller.startInput(target.field, target.editor);
    const unsubscribe = target.editor.subscribe(() => void controller.handleEditorChange());
    return () => {
      unsubscribe();
      void controller.finishInput();
    };
  }, [controller, target]);

  return (
    <View className="flex-1">
      <KeyboardVisibilityContext value={isOuterKeyboardVisible || target !== null}>
        <View className="flex-1">{children}</View>
      </KeyboardVisibilityContext>
      {target && <KeyboardView controller={controller} bottomInset={insets.bottom} />}
    </View>
  );
}
