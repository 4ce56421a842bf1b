import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

export function FakeSystemKeyboard({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1">{children}</View>;
}
