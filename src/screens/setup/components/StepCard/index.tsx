import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { StepState } from '../../use-setup-view-model';

type StepCardProps = PropsWithChildren<{
  number: number;
  title: string;
  hint: string;
  state: StepState;
  isExpanded?: boolean;
}>;

const BADGE_CLASS_BY_STATE: Record<StepState, string> = {
  done: 'bg-success',
  current: 'bg-accentFill',
  upcoming: 'bg-track',
};

export function StepCard({
  number,
  title,
  hint,
  state,
  isExpanded = state === 'current',
  children,
}: StepCardProps): ReactElement {
  return (
    <Card className={`gap-3 border ${isExpanded ? 'border-accent' : 'border-card'}`}>
      <View className="flex-row items-center gap-3">
        <View className={`size-7 items-center justify-center rounded-full ${BADGE_CLASS_BY_STATE[state]}`}>
          {state === 'done' ? (
            <Icon name="checkmark" size={18} color="background" />
          ) : (
            <Text className="text-sm font-bold text-white">{number}</Text>
          )}
        </View>
        <View className="flex-1">
          <Text className={`text-label font-bold ${state === 'upcoming' ? 'text-muted' : 'text-white'}`}>
            {title}
          </Text>
          {isExpanded && <Text className="text-sm text-muted">{hint}</Text>}
        </View>
        {state === 'done' && !isExpanded && <Text className="text-sm font-bold text-success">Done</Text>}
      </View>
      {isExpanded && children}
    </Card>
  );
}
