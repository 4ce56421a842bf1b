import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';

export function ScreenScrollView(scrollViewProps: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-5 pb-5"
      {...scrollViewProps}
    />
  );
}
