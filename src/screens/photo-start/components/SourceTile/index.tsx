import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/styles/colors';

type SourceTileProps = {
  title: string;
  description: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
};

export function SourceTile({ title, description, icon, color, onPress }: SourceTileProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      className="flex-1 rounded-card bg-card p-4"
      onPress={onPress}
    >
      <IconBadge icon={icon} color={color} />
      <Text className="mt-3 text-label font-bold text-white">{title}</Text>
      <Text className="text-caption text-muted">{description}</Text>
    </Touchable>
  );
}
