import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { UrduText } from '@/components/UrduText';
import type { UrduFont } from '@/styles/urdu-fonts';

type FontPickerProps = { value: UrduFont; onChange: (font: UrduFont) => void };

const FONT_OPTIONS = [
  { font: 'nastaliq', name: 'Nastaliq', sampleMarginBottom: 14 },
  { font: 'naskh', name: 'Naskh', sampleMarginBottom: 0 },
] as const;

export function FontPicker({ value, onChange }: FontPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Font" className="flex-row gap-3">
      {FONT_OPTIONS.map(({ font, name, sampleMarginBottom }) => (
        <Touchable
          key={font}
          role="radio"
          aria-label={name}
          aria-checked={font === value}
          className={`h-[52px] flex-1 flex-row items-center justify-between rounded-card border bg-card px-3 ${font === value ? 'border-accent' : 'border-card'}`}
          onPress={() => onChange(font)}
        >
          <Text className="text-body text-white">{name}</Text>
          <UrduText
            font={font}
            fontSize={20}
            allowFontScaling={false}
            style={{ marginBottom: sampleMarginBottom }}
          >
            اردو
          </UrduText>
        </Touchable>
      ))}
    </View>
  );
}
