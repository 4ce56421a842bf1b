import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StepState } from '../../use-setup-view-model';

const CLASS_BY_STATE: Record<StepState, string> = {
  done: 'bg-success',
  current: 'bg-accent',
  upcoming: 'bg-divider',
};

export function StepProgress({ stepStates }: { stepStates: StepState[] }): ReactElement {
  const doneCount = stepStates.filter((state) => state === 'done').length;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${doneCount} of ${stepStates.length} steps done`}
      className="flex-row gap-1.5 px-5 pb-4"
    >
      {stepStates.map((state, index) => (
        <View key={index} className={`h-[5px] flex-1 rounded-full ${CLASS_BY_STATE[state]}`} />
      ))}
    </View>
  );
}
