import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { UrduText } from '@/components/UrduText';
import type { HomeStatus } from '../../use-home-view-model';

type InactiveKeyboardCardProps = {
  status: Exclude<HomeStatus, 'active'>;
  onStep: () => void;
  onOpenGuide: () => void;
};

const TEXT_BY_STATUS = {
  notEnabled: {
    title: 'Keyboard is not enabled',
    urduPrompt: 'پہلے تختی کو آن کیجیے',
    stepTitle: 'Enable the keyboard',
  },
  enabled: {
    title: 'Keyboard is enabled, not selected',
    urduPrompt: 'اب تختی کو منتخب کیجیے',
    stepTitle: 'Select Takhti',
  },
  disabled: {
    title: 'Keyboard is active, English only',
    urduPrompt: 'اردو ٹائپنگ بند ہے',
    stepTitle: 'Turn on Urdu typing',
  },
};

export function InactiveKeyboardCard({
  status,
  onStep,
  onOpenGuide,
}: InactiveKeyboardCardProps): ReactElement {
  const { title, urduPrompt, stepTitle } = TEXT_BY_STATUS[status];

  return (
    <GradientCard className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name="alert-circle" size={20} color="warning" />
        <Text className="flex-1 text-body font-bold text-white">{title}</Text>
      </View>
      <UrduText fontSize={26}>{urduPrompt}</UrduText>
      <View className="flex-row items-center gap-2">
        <Button variant="inverted" className="flex-1" title={stepTitle} onPress={onStep} />
        <IconButton icon="help" label="Setup guide" className="bg-white/15" onPress={onOpenGuide} />
      </View>
    </GradientCard>
  );
}
