import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { navigateBack } from '@/utils/navigate-back';
import { IconButton } from '../IconButton';

type ScreenHeaderProps = PropsWithChildren<{ title: string; onBack?: () => void }>;

/** The back button and title of a nested screen. `children` are its actions. */
export function ScreenHeader({ title, onBack = navigateBack, children }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center py-2 pl-2 pr-3">
      <IconButton icon="chevron-back" label="Back" color="accentText" onPress={onBack} />
      <Text
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1 text-heading font-bold text-white"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
