import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

type ScreenTitleProps = PropsWithChildren<{ title: string; logo?: ReactNode }>;

/** The large title of a top-level screen. `children` are its actions. */
export function ScreenTitle({ title, logo, children }: ScreenTitleProps): ReactElement {
  return (
    <View className="min-h-[72px] flex-row items-center gap-3 px-5 pb-3 pt-4">
      {logo}
      <Text role="heading" maxFontSizeMultiplier={1.2} className="flex-1 text-title font-bold text-white">
        {title}
      </Text>
      {children}
    </View>
  );
}
