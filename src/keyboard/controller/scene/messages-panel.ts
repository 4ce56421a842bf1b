import {
  MESSAGE_CATEGORIES,
  type MessageCategory,
  type QuickMessage,
} from '@/persistence/quick-message-store';
import { getMessageFont } from '@/utils/message-font';
import { addRightToLeftMarks } from '@/utils/text-direction';
import { getBounds, insetFrame } from '../../layouts/frame';
import type { SceneElement } from '../control';
import type { MessagesPanel } from '../panel';
import { getGridPanelFrames } from './grid-frames';
import { createNode, createPillButton, createText, type SceneStyle } from './nodes';
import { createEmptyState } from './notices';
import type { GridCell, SceneGrid } from './types';

/** The shares add up to 1. */
const TAB_WIDTH_SHARES: Record<MessageCategory, number> = {
  short: 0.19,
  greeting: 0.26,
  islamic: 0.21,
  mine: 0.34,
};

const MAX_TAB_BAR_WIDTH = 400;
const MIN_COLUMN_WIDTH = 300;
const ONE_LINE_ROW_HEIGHT = 56;
const TWO_LINE_ROW_HEIGHT = 90;

export function createMessageTabs(panel: MessagesPanel, { geometry, theme }: SceneStyle): SceneElement[] {
  const { tabBarFrame, gridFrame } = getGridPanelFrames(geometry);
  let x = tabBarFrame.x;
  const tabs = MESSAGE_CATEGORIES.map(({ value: category, title: label }) => {
    const hitFrame = {
      ...tabBarFrame,
      x,
      width: TAB_WIDTH_SHARES[category] * Math.min(tabBarFrame.width, MAX_TAB_BAR_WIDTH),
    };
    x += hitFrame.width;
    const action = { type: 'showMessages', category } as const;
    return createPillButton(
      { id: category, label, action, isSelected: category === panel.category },
      hitFrame,
      theme,
    );
  });
  if (panel.messages.length > 0) return tabs;
  return [
    ...tabs,
    ...createEmptyState('messages', 'Save your own messages in the Takhti app', gridFrame, theme),
  ];
}

export function createMessageGrid(panel: MessagesPanel, { geometry, theme }: SceneStyle): SceneGrid {
  const { gridFrame } = getGridPanelFrames(geometry);
  const columnCount = Math.max(1, Math.floor(gridFrame.width / MIN_COLUMN_WIDTH));
  const lineCount = panel.category === 'short' ? 1 : 2;
  const rowHeight = lineCount === 1 ? ONE_LINE_ROW_HEIGHT : TWO_LINE_ROW_HEIGHT;
  const cardFrame = insetFrame({ x: 0, y: 0, width: gridFrame.width / columnCount, height: rowHeight }, 3, 3);
  const text = createText('', insetFrame(getBounds(cardFrame), 14, 0), {
    fontSize: 15,
    color: theme.text,
    align: 'right',
    lineCount,
  });
  return {
    id: `messages-${panel.category}`,
    frame: gridFrame,
    columnCount,
    rowHeight,
    cellTemplate: createNode('message-cell', cardFrame, {
      backgroundColor: theme.key,
      cornerRadius: 12,
      contents: [text],
    }),
    pressedColor: theme.pressedKey,
    cells: panel.messages.map(createMessageCell),
  };
}

/** A quotation shows its Urdu meaning, the line before its reference. Tapping it inserts every line. */
function createMessageCell({ text, referenceLine }: QuickMessage): GridCell {
  const lines = text.split('\n');
  const summary = referenceLine ? lines[lines.length - 2] : lines.join(' ');
  return { text: addRightToLeftMarks(summary), font: getMessageFont(summary), accessibilityLabel: text };
}
