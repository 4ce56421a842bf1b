import { getColumnFrame, insetFrame, type Frame } from '../../layouts/frame';
import type { KeyboardGeometry } from '../../layouts/geometry';
import type { SceneGrid } from './types';

const MAX_TAB_BAR_HEIGHT = 46;
const SIDE_PADDING = 3;

/** Splits the area above the bottom row into a tab bar and a grid. */
export function getGridPanelFrames({ panelFrame, headerFrame }: KeyboardGeometry): {
  tabBarFrame: Frame;
  gridFrame: Frame;
} {
  const frame = insetFrame(panelFrame, SIDE_PADDING, 0);
  const tabBarHeight = Math.min(MAX_TAB_BAR_HEIGHT, headerFrame.height);
  return {
    tabBarFrame: { ...frame, height: tabBarHeight },
    gridFrame: { ...frame, y: tabBarHeight, height: frame.height - tabBarHeight },
  };
}

/** Returns the cell's frame relative to the keyboard. */
export function getGridCellFrame(grid: SceneGrid, cellIndex: number, scrollOffset: number): Frame {
  const y = grid.frame.y + Math.floor(cellIndex / grid.columnCount) * grid.rowHeight - scrollOffset;
  return getColumnFrame(
    { ...grid.frame, y, height: grid.rowHeight },
    cellIndex % grid.columnCount,
    grid.columnCount,
  );
}
