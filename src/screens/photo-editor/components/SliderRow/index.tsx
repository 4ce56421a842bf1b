import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { Range } from '@/photo-text/geometry';
import { colors } from '@/styles/colors';

type SliderRowProps = {
  label: string;
  range: Range;
  value: number;
  unit?: string;
  onChange: (value: number) => void;
};

/** A slider for whole numbers. */
export function SliderRow({ label, range, value, unit = '', onChange }: SliderRowProps): ReactElement {
  return (
    <View className="h-12 flex-row items-center gap-2">
      <Text className="min-w-14 text-body text-white">{label}</Text>
      <Slider
        accessibilityLabel={label}
        style={{ flex: 1, height: 44 }}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        value={value}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.white}
        onValueChange={(nextValue) => nextValue !== value && onChange(nextValue)}
      />
      <Text className="min-w-10 text-right text-caption text-muted">{`${value}${unit}`}</Text>
    </View>
  );
}
