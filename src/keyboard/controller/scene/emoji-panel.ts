import { getBounds, getColumnFrame, insetFrame, type Frame } from '../../layouts/frame';
import type { Control, SceneElement } from '../control';
import type { EmojiPanel, EmojiSearchPanel } from '../panel';
import { getGridPanelFrames } from './grid-frames';
import {
  createIcon,
  createIconButton,
  createLabelNode,
  createNode,
  createText,
  describeButton,
  type SceneStyle,
} from './nodes';
import { createEmptyState } from './notices';
import type { KeyboardTheme } from './themes';
import type { SceneGrid, SceneNode } from './types';

const CELL_SIZE = 44;
/** iOS caches each emoji once per font size, so every emoji is drawn in this one. */
export const EMOJI_FONT_SIZE = 28;

export function createEmojiTabs(panel: EmojiPanel, { geometry, theme }: SceneStyle): SceneElement[] {
  const { tabBarFrame, gridFrame } = getGridPanelFrames(geometry);
  const tabs = panel.categories.map(({ id, name }, index) => {
    const action = { type: 'showEmojiTab', tabId: id } as const;
    const hitFrame = getColumnFrame(tabBarFrame, index, panel.categories.length);
    return createIconButton(
      { id, icon: id, label: name, action, isSelected: id === panel.selectedTabId },
      hitFrame,
      theme,
    );
  });
  if (panel.cells.length > 0) return tabs;
  return panel.selectedTabId === 'search'
    ? [...tabs, ...createEmptyState('search', 'No emoji found. Try another word.', gridFrame, theme)]
    : [...tabs, ...createEmptyState('recent', 'Emoji you use will show up here', gridFrame, theme)];
}

export function createEmojiGrid(panel: EmojiPanel, { geometry, theme }: SceneStyle): SceneGrid {
  const { gridFrame } = getGridPanelFrames(geometry);
  const columnCount = getColumnCount(gridFrame);
  const cellFrame = { x: 0, y: 0, width: gridFrame.width / columnCount, height: CELL_SIZE };
  return {
    id: `emoji-${panel.selectedTabId}`,
    frame: gridFrame,
    columnCount,
    rowHeight: CELL_SIZE,
    cellTemplate: createEmojiNode('emoji-cell', '', cellFrame, theme),
    pressedColor: theme.pressedKey,
    cells: panel.cells,
  };
}

export function createEmojiSearchHeader(panel: EmojiSearchPanel, style: SceneStyle): SceneElement[] {
  const { geometry, theme } = style;
  const { isLandscape, stripFrame, candidatesFrame } = geometry;
  const fieldRight = isLandscape ? geometry.width / 2 : geometry.width - 6;
  const fieldFrame = insetFrame({ ...stripFrame, x: CELL_SIZE, width: fieldRight - CELL_SIZE }, 0, 3);
  const resultsFrame = isLandscape ? getColumnFrame(stripFrame, 1, 2) : candidatesFrame;
  const backButton = createIconButton(
    { id: 'search-back', icon: 'back', label: 'Back to emoji', action: { type: 'showEmoji' } },
    { ...stripFrame, width: CELL_SIZE },
    theme,
  );
  return [
    backButton,
    { node: createSearchField(panel.query, { ...fieldFrame, y: fieldFrame.y + 2 }, theme) },
    ...createSearchResults(panel, resultsFrame, theme),
  ];
}

function createSearchField(query: string, frame: Frame, theme: KeyboardTheme): SceneNode {
  const iconFrame = { ...getBounds(frame), width: 36 };
  const textFrame = { ...iconFrame, x: iconFrame.width, width: frame.width - iconFrame.width - 8 };
  const text = query || 'Search: heart, dil, chai…';
  return createNode('search-field', frame, {
    backgroundColor: theme.key,
    cornerRadius: frame.height / 2,
    contents: [
      createIcon('search', iconFrame, theme.accent, 17),
      createText(text, textFrame, {
        fontSize: 15,
        color: query ? theme.text : theme.mutedText,
        align: 'left',
      }),
    ],
    accessibility: { label: `Emoji search: ${query}`, role: 'text', isSelected: false },
  });
}

function createSearchResults(
  { results }: EmojiSearchPanel,
  frame: Frame,
  theme: KeyboardTheme,
): SceneElement[] {
  if (results.length === 0) {
    return [
      {
        node: createLabelNode('no-results', 'No emoji found', frame, {
          fontSize: 14,
          color: theme.mutedText,
        }),
      },
    ];
  }
  const columnCount = getColumnCount(frame);
  return results.slice(0, columnCount).map(({ text, accessibilityLabel }, index): Control => {
    const hitFrame = getColumnFrame(frame, index, columnCount);
    const node = createEmojiNode(`emoji-result-${index + 1}`, text, insetFrame(hitFrame, 0, 2), theme);
    return {
      node: { ...node, accessibility: describeButton(accessibilityLabel) },
      hitFrame,
      pressedColor: theme.pressedKey,
      action: { type: 'insertEmoji', text },
    };
  });
}

function createEmojiNode(id: string, emoji: string, frame: Frame, theme: KeyboardTheme): SceneNode {
  const text = createText(emoji, getBounds(frame), { fontSize: EMOJI_FONT_SIZE, color: theme.text });
  return createNode(id, frame, { cornerRadius: 10, contents: [text] });
}

function getColumnCount({ width }: Frame): number {
  return Math.max(1, Math.floor(width / CELL_SIZE));
}
