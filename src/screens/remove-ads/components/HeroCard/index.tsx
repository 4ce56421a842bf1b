import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { GradientCard } from '@/components/GradientCard';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/styles/colors';

type HeroCardProps = { icon: IconName; iconColor: ColorName; title: string; subtitle: string };

export function HeroCard({ icon, iconColor, title, subtitle }: HeroCardProps): ReactElement {
  return (
    <GradientCard className="min-h-40 items-center justify-center gap-1">
      <Icon name={icon} size={40} color={iconColor} />
      <Text className="text-center text-[34px] font-bold leading-[42px] text-white">{title}</Text>
      <Text className="text-center text-body text-white/90">{subtitle}</Text>
    </GradientCard>
  );
}
