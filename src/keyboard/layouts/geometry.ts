import { insetFrame, type Frame } from './frame';
import type { KeyDefinition, KeyRow } from './types';

const ROW_COUNT = 4;
const UNITS_PER_ROW = 10;
const SIDE_PADDING = 3;
const KEY_GAP = 5;
/** The minimum size of a touch target. */
const HEADER_ROW_HEIGHT = 44;

const PORTRAIT = { rowHeight: 54, rowGap: 8, bottomPadding: 4 };
const LANDSCAPE = { rowHeight: 38, rowGap: 5, bottomPadding: 2 };

/** In landscape the candidates take this share of the strip's row, between the preview and the toolbar. */
const LANDSCAPE_CANDIDATE_SHARE = 0.5;

export type KeyboardGeometry = {
  width: number;
  height: number;
  isLandscape: boolean;
  rowHeight: number;
  rowGap: number;
  /** Everything above the keys. */
  headerFrame: Frame;
  /** The preview and the toolbar. */
  stripFrame: Frame;
  candidatesFrame: Frame;
  /** Everything above the bottom row. */
  panelFrame: Frame;
};

export type PositionedKey = {
  /** Names the key's position, so it stays the same when Shift or the mode changes. */
  id: string;
  key: KeyDefinition;
  frame: Frame;
  /** Includes the gaps and margins around the key. */
  hitFrame: Frame;
};

export function getKeyboardGeometry(width: number, isLandscape: boolean): KeyboardGeometry {
  const { rowHeight, rowGap, bottomPadding } = isLandscape ? LANDSCAPE : PORTRAIT;
  const stripFrame = { x: 0, y: 0, width, height: HEADER_ROW_HEIGHT };
  const candidatesFrame = isLandscape
    ? insetFrame(stripFrame, (width * (1 - LANDSCAPE_CANDIDATE_SHARE)) / 2, 0)
    : { x: SIDE_PADDING, y: HEADER_ROW_HEIGHT, width: width - 2 * SIDE_PADDING, height: HEADER_ROW_HEIGHT };
  const headerHeight = candidatesFrame.y + HEADER_ROW_HEIGHT;
  return {
    width,
    height: headerHeight + ROW_COUNT * rowHeight + bottomPadding,
    isLandscape,
    rowHeight,
    rowGap,
    headerFrame: { ...stripFrame, height: headerHeight },
    stripFrame,
    candidatesFrame,
    panelFrame: { ...stripFrame, height: headerHeight + (ROW_COUNT - 1) * rowHeight },
  };
}

/** Positions up to four `rows` at the bottom of the keyboard. */
export function positionKeys(rows: readonly KeyRow[], geometry: KeyboardGeometry): PositionedKey[] {
  return rows.flatMap((row, index) => positionRow(row, ROW_COUNT - rows.length + index, geometry));
}

function positionRow(row: KeyRow, rowIndex: number, geometry: KeyboardGeometry): PositionedKey[] {
  const { width, height, rowHeight, rowGap, headerFrame } = geometry;
  const keyWidths = getKeyWidths(row, width - 2 * SIDE_PADDING);
  const y = headerFrame.height + rowIndex * rowHeight;
  const hitHeight = rowIndex === ROW_COUNT - 1 ? height - y : rowHeight;
  let x = (width - sumValues(keyWidths)) / 2;

  return row.map((key, columnIndex) => {
    const slot = { x, y, width: keyWidths[columnIndex], height: rowHeight };
    x += slot.width;
    const hitLeft = columnIndex === 0 ? 0 : slot.x;
    const hitRight = columnIndex === row.length - 1 ? width : x;
    return {
      id: `key-${rowIndex}-${columnIndex}`,
      key,
      frame: insetFrame(slot, KEY_GAP / 2, rowGap / 2),
      hitFrame: { x: hitLeft, y, width: hitRight - hitLeft, height: hitHeight },
    };
  });
}

function getKeyWidths(row: KeyRow, rowWidth: number): number[] {
  const fixedWidths = row.map((key) => (key.width === 'fill' ? 0 : (key.width * rowWidth) / UNITS_PER_ROW));
  const fillKeyCount = row.filter((key) => key.width === 'fill').length;
  const fillWidth = (rowWidth - sumValues(fixedWidths)) / fillKeyCount;
  return row.map((key, index) => (key.width === 'fill' ? fillWidth : fixedWidths[index]));
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
