import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { GradientCard } from '@/components/GradientCard';
import { IconButton } from '@/components/IconButton';
import { UrduText } from '@/components/UrduText';
import { colors } from '@/styles/colors';
import type { UrduFont } from '@/styles/urdu-fonts';

type IncomingTextCardProps = { text: string; font: UrduFont; onDismiss: () => void };

export function IncomingTextCard({ text, font, onDismiss }: IncomingTextCardProps): ReactElement {
  return (
    <GradientCard>
      <View className="-mr-3 -mt-2 mb-2 flex-row items-center">
        <Text className="flex-1 text-body font-bold text-white">Choose a picture for this text</Text>
        <IconButton icon="close" label="Start without this text" onPress={onDismiss} />
      </View>
      <UrduText font={font} color={colors.gold} numberOfLines={2}>
        {text}
      </UrduText>
    </GradientCard>
  );
}
