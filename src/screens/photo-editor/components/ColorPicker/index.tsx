import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TEXT_COLORS } from '@/photo-text/palette';
import { colors } from '@/styles/colors';

type ColorPickerProps = {
  label: string;
  value: string | null;
  onChange: (color: string) => void;
  /** Adds a "None" choice. */
  onClear?: () => void;
};

type SwatchProps = PropsWithChildren<{
  name: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}>;

function Swatch({ name, color, isSelected, onPress, children }: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      className={`size-11 rounded-full border-2 p-[3px] ${isSelected ? 'border-accent' : 'border-transparent'}`}
      onPress={onPress}
    >
      <View
        className="flex-1 items-center justify-center rounded-full border border-white/20"
        style={{ backgroundColor: color }}
      >
        {children}
      </View>
    </Touchable>
  );
}

export function ColorPicker({ label, value, onChange, onClear }: ColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-4 py-0.5">
        {onClear && (
          <Swatch name="None" color={colors.card} isSelected={value === null} onPress={onClear}>
            <Icon name="ban-outline" size={20} color="muted" />
          </Swatch>
        )}
        {TEXT_COLORS.map(({ name, value: color }) => (
          <Swatch
            key={color}
            name={name}
            color={color}
            isSelected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
