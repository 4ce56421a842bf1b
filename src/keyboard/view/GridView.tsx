import { memo, useCallback, useRef, type ReactElement } from 'react';
import { FlatList, Pressable } from 'react-native';
import type { KeyboardController } from '../controller';
import type { SceneGrid } from '../controller/scene/types';
import { NodeView } from './NodeView';

const LONG_PRESS_DELAY_MS = 350;
/** In multiples of the grid's height, which is only a few rows. */
const RENDERED_WINDOW_SIZE = 9;

type GridViewProps = { grid: SceneGrid; controller: KeyboardController };
type CellViewProps = GridViewProps & { index: number; onLongPress: (index: number) => void };

const CellView = memo(function CellView({
  grid,
  controller,
  index,
  onLongPress,
}: CellViewProps): ReactElement {
  const { cells, cellTemplate, pressedColor, frame, columnCount, rowHeight } = grid;
  const { text, font, accessibilityLabel } = cells[index];
  const contents = cellTemplate.contents.map((content) => ({ ...content, text, font }));
  const node = { ...cellTemplate, contents };

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={{ width: frame.width / columnCount, height: rowHeight }}
      onPress={() => controller.activateGridCell(index)}
      onLongPress={() => onLongPress(index)}
    >
      {({ pressed }) => <NodeView node={pressed ? { ...node, backgroundColor: pressedColor } : node} />}
    </Pressable>
  );
});

/** Give it a new `key` when `grid.id` or `grid.columnCount` changes. */
export const GridView = memo(function GridView({ grid, controller }: GridViewProps): ReactElement {
  const { cells, frame, columnCount, rowHeight } = grid;
  const scrollOffsetRef = useRef(0);
  const handleLongPress = useCallback(
    (index: number) => controller.longPressGridCell(index, scrollOffsetRef.current),
    [controller],
  );

  return (
    <FlatList
      testID="keyboard-grid"
      data={cells}
      numColumns={columnCount}
      // By default a tap on a scroll view blurs the app's own focused field.
      keyboardShouldPersistTaps="always"
      initialNumToRender={Math.ceil(frame.height / rowHeight)}
      windowSize={RENDERED_WINDOW_SIZE}
      keyExtractor={(_cell, index) => String(index)}
      getItemLayout={(_cells, rowIndex) => ({
        index: rowIndex,
        length: rowHeight,
        offset: rowIndex * rowHeight,
      })}
      renderItem={({ index }) => (
        <CellView grid={grid} controller={controller} index={index} onLongPress={handleLongPress} />
      )}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
});
