import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { TextLayer } from '@/photo-text/project';
import { TOOLBAR_HEIGHT } from '../../use-sheet-layout';

type ToolbarProps = {
  coveredHeight: DerivedValue<number>;
  layers: TextLayer[];
  selectedLayer: TextLayer | undefined;
  onAdd: () => void;
  onEdit: (id: string) => void;
  onDuplicate: (id: string) => void;
  onBringToFront: (id: string) => void;
  onDelete: (id: string) => void;
};

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: 0, right: 0, height: TOOLBAR_HEIGHT },
});

/** Stays between the picture and the style sheet. */
export function Toolbar({
  coveredHeight,
  layers,
  selectedLayer,
  onAdd,
  onEdit,
  onDuplicate,
  onBringToFront,
  onDelete,
}: ToolbarProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({ bottom: coveredHeight.get() - TOOLBAR_HEIGHT }));

  return (
    <Animated.View style={[styles.toolbar, animatedStyle]}>
      <View role="toolbar" className="flex-1 flex-row items-center justify-between gap-2 px-3">
        <Touchable
          aria-label="Add text"
          className={`h-11 shrink flex-row items-center justify-center gap-1 rounded-full pl-3 pr-4 ${selectedLayer ? 'bg-card' : 'bg-accentFill'} ${layers.length === 0 ? 'grow' : 'grow-0'}`}
          onPress={onAdd}
        >
          <Icon name="add" size={20} />
          <Text numberOfLines={1} adjustsFontSizeToFit className="shrink text-sm font-bold text-white">
            Add text
          </Text>
        </Touchable>
        {selectedLayer && (
          <View className="flex-row rounded-full bg-card">
            <IconButton icon="create-outline" label="Edit text" onPress={() => onEdit(selectedLayer.id)} />
            <IconButton
              icon="duplicate-outline"
              label="Duplicate"
              onPress={() => onDuplicate(selectedLayer.id)}
            />
            <IconButton
              icon="layers-outline"
              label="Bring to front"
              disabled={selectedLayer === layers.at(-1)}
              onPress={() => onBringToFront(selectedLayer.id)}
            />
            <IconButton
              icon="trash-outline"
              label="Delete text"
              color="danger"
              onPress={() => onDelete(selectedLayer.id)}
            />
          </View>
        )}
        {!selectedLayer && layers.length > 0 && (
          <Text className="flex-1 pr-2 text-right text-caption text-muted">Tap a text to style it</Text>
        )}
      </View>
    </Animated.View>
  );
}
