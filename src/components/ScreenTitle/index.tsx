import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

type ScreenTitleProps = PropsWithChildren<{ title: string; logo?: ReactNode }>;

/** The large title of a top-level screen. `children` are its actions, which wrap at a large font scale. */
export function ScreenTitle({ title, logo, children }: ScreenTitleProps): ReactElement {
  return (
    <View className="min-h-[72px] flex-row flex-wrap content-center items-center justify-end gap-x-3 px-5 pb-3 pt-4">
      {logo}
      <Text role="heading" maxFontSizeMultiplier={1.05} className="grow text-title font-bold text-white">
        {title}
      </Text>
      {children}
    </View>
  );
}
