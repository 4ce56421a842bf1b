import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SettingRow, type SettingRowProps } from '../SettingRow';

type SwitchRowProps = Pick<SettingRowProps, 'title' | 'icon' | 'description'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

const THUMB_TRAVEL = 18;

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <SettingRow role="switch" aria-checked={value} onPress={() => onValueChange(!value)} {...rowProps}>
      <View className={`w-[46px] items-start rounded-full p-[3px] ${value ? 'bg-accentFill' : 'bg-track'}`}>
        <Animated.View
          style={{
            transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 150,
          }}
        >
          <View className="size-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </SettingRow>
  );
}
