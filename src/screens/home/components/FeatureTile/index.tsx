import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { UrduText } from '@/components/UrduText';
import { colors, type ColorName } from '@/styles/colors';

type FeatureTileProps = {
  title: string;
  urduTitle: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
};

export function FeatureTile({ title, urduTitle, icon, color, onPress }: FeatureTileProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      className="min-h-[124px] flex-1 justify-between gap-3 rounded-card bg-card p-4"
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between">
        <IconBadge icon={icon} color={color} />
        <UrduText fontSize={16} color={colors.muted}>
          {urduTitle}
        </UrduText>
      </View>
      <Text className="text-label font-bold text-white">{title}</Text>
    </Touchable>
  );
}
