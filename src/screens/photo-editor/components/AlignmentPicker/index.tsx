import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { SegmentedControl, type Segment } from '@/components/SegmentedControl';
import type { TextLayer } from '@/photo-text/project';

type Alignment = TextLayer['alignment'];
type AlignmentPickerProps = { value: Alignment; onChange: (alignment: Alignment) => void };

const ICON_CLASSES = { left: 'items-start', center: 'items-center', right: 'items-end' };

/** Ionicons has no alignment icons. */
function AlignmentIcon({ alignment }: { alignment: Alignment }): ReactElement {
  return (
    <View className={`gap-1 ${ICON_CLASSES[alignment]}`}>
      <View className="h-0.5 w-5 rounded-full bg-white" />
      <View className="h-0.5 w-2.5 rounded-full bg-white" />
      <View className="h-0.5 w-4 rounded-full bg-white" />
    </View>
  );
}

const SEGMENTS: Segment<Alignment>[] = [
  { value: 'left', title: 'Align left', icon: <AlignmentIcon alignment="left" /> },
  { value: 'center', title: 'Align centre', icon: <AlignmentIcon alignment="center" /> },
  { value: 'right', title: 'Align right', icon: <AlignmentIcon alignment="right" /> },
];

export function AlignmentPicker({ value, onChange }: AlignmentPickerProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text className="flex-1 text-body text-white">Alignment</Text>
      <View className="w-44">
        <SegmentedControl label="Alignment" segments={SEGMENTS} selectedValue={value} onSelect={onChange} />
      </View>
    </View>
  );
}
