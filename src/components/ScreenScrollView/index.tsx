import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useFocusedFieldScroll } from './use-focused-field-scroll';

/** Keeps the focused field above the keyboard, unless the caller passes its own `ref` or `onLayout`. */
export function ScreenScrollView(scrollViewProps: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const focusedFieldScrollProps = useFocusedFieldScroll();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-5 pb-5"
      {...focusedFieldScrollProps}
      {...scrollViewProps}
    />
  );
}
