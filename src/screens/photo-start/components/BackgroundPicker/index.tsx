import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { PhotoBackdrop } from '@/components/PhotoBackdrop';
import { Touchable } from '@/components/Touchable';
import { BACKGROUND_SIZES, BACKGROUNDS, type Background, type BackgroundFormat } from '@/photo-text/palette';

type BackgroundPickerProps = {
  format: BackgroundFormat;
  onFormatChange: (format: BackgroundFormat) => void;
  onPick: (background: Background) => void;
};

const FORMAT_OPTIONS = [
  { value: 'square', title: 'Square' },
  { value: 'status', title: 'Status' },
] as const;

export function BackgroundPicker({ format, onFormatChange, onPick }: BackgroundPickerProps): ReactElement {
  const { width, height } = BACKGROUND_SIZES[format];

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" className="text-label font-bold text-white">
          Backgrounds
        </Text>
        <View role="radiogroup" aria-label="Background size" className="flex-row gap-2">
          {FORMAT_OPTIONS.map(({ value, title }) => (
            <Chip
              key={value}
              role="radio"
              title={title}
              isFilled={value === format}
              aria-checked={value === format}
              onPress={() => onFormatChange(value)}
            />
          ))}
        </View>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {BACKGROUNDS.map((background) => (
          <Touchable
            key={background.name}
            aria-label={`${background.name} background`}
            className={`p-1 ${format === 'square' ? 'w-1/4' : 'w-[16.66%]'}`}
            onPress={() => onPick(background)}
          >
            <View className="overflow-hidden rounded-control" style={{ aspectRatio: width / height }}>
              <PhotoBackdrop backgroundColors={background.colors} photoUri={null} />
              <View className="absolute inset-0 rounded-control border border-white/10" />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
