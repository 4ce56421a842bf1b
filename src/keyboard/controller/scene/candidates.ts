import type { Candidate } from '../../engine/types';
import { getBounds, getColumnFrame, getRowFrame, insetFrame, type Frame } from '../../layouts/frame';
import type { Control, SceneElement } from '../control';
import { memoizeLastCall } from '../memoize';
import { getLanguage, type TypingState } from '../typing';
import {
  createIconButton,
  createNode,
  createText,
  describeButton,
  getWordFont,
  TRANSPARENT,
  type IconButtonOptions,
  type SceneStyle,
} from './nodes';
import { createEmptyState } from './notices';
import { fitFontSize } from './text-width';
import type { KeyboardTheme } from './themes';
import type { Color } from './types';

const COLUMN_COUNT = 3;
const EXPANDED_ROW_COUNT = 3;
const EXPANDER_WIDTH = 41;

const EXPAND_BUTTON: IconButtonOptions = {
  id: 'expander',
  icon: 'more',
  label: 'More suggestions',
  action: { type: 'showMoreCandidates' },
};
const COLLAPSE_BUTTON: IconButtonOptions = {
  id: 'expander',
  icon: 'chevronUp',
  label: 'Fewer suggestions',
  action: { type: 'closePanel' },
};

type CandidateAppearance = {
  id: string;
  hitFrame: Frame;
  label: string;
  backgroundColor: Color;
  color: Color;
};

/** Returns the parts of the bar that do not depend on the candidates. */
const getBarLayout = memoizeLastCall((isExpanded: boolean, { geometry, theme }: SceneStyle) => {
  const barFrame = { ...geometry.candidatesFrame, width: geometry.candidatesFrame.width - EXPANDER_WIDTH };
  const expanderFrame = { ...barFrame, x: barFrame.x + barFrame.width, width: EXPANDER_WIDTH + 3 };
  const expander = createIconButton(isExpanded ? COLLAPSE_BUTTON : EXPAND_BUTTON, expanderFrame, theme);
  return { barFrame, expander };
});

export function createCandidateBar(state: TypingState, isExpanded: boolean, style: SceneStyle): Control[] {
  if (state.candidates.length === 0) return [];
  const { theme } = style;
  const { barFrame, expander } = getBarLayout(isExpanded, style);

  const controls = arrangeCandidates(state).flatMap((candidate, columnIndex) => {
    if (!candidate) return [];
    const isDefault = candidate.text === state.defaultCandidateText;
    return createCandidateControl(candidate, theme, {
      id: `candidate-${state.candidates.indexOf(candidate) + 1}`,
      hitFrame: getColumnFrame(barFrame, columnIndex, COLUMN_COUNT),
      label: candidate.text === state.verbatimCandidateText ? `“${candidate.text}”` : candidate.text,
      backgroundColor: isDefault ? theme.accentTint : TRANSPARENT,
      color: isDefault ? theme.accent : theme.text,
    });
  });
  return [...controls, expander];
}

/** Shows, in place of the letter rows, those of `candidates` that are not in the bar. */
export function createMoreCandidates(
  candidates: readonly Candidate[],
  state: TypingState,
  { geometry, theme }: SceneStyle,
): SceneElement[] {
  const y = geometry.headerFrame.height;
  const frame = insetFrame({ ...geometry.panelFrame, y, height: geometry.panelFrame.height - y }, 3, 0);
  const otherCandidates = candidates
    .filter(({ text }) => !state.candidates.some((barCandidate) => barCandidate.text === text))
    .slice(0, COLUMN_COUNT * EXPANDED_ROW_COUNT);
  if (otherCandidates.length === 0) return createEmptyState('search', 'No more suggestions', frame, theme);

  return otherCandidates.map((candidate, index) => {
    const rowFrame = getRowFrame(frame, Math.floor(index / COLUMN_COUNT), EXPANDED_ROW_COUNT);
    const columnIndex = isRightToLeft(state)
      ? COLUMN_COUNT - 1 - (index % COLUMN_COUNT)
      : index % COLUMN_COUNT;
    return createCandidateControl(candidate, theme, {
      id: `candidate-${state.candidates.length + index + 1}`,
      hitFrame: getColumnFrame(rowFrame, columnIndex, COLUMN_COUNT),
      label: candidate.text,
      backgroundColor: theme.key,
      color: theme.text,
    });
  });
}

function isRightToLeft(state: TypingState): boolean {
  return getLanguage(state) === 'urdu';
}

/** Returns the bar's columns from left to right. The best candidate is rightmost in Urdu, central in English. */
function arrangeCandidates(state: TypingState): (Candidate | undefined)[] {
  const [first, second, third] = state.candidates;
  if (isRightToLeft(state)) return [third, second, first];

  const verbatimCandidate = state.candidates.find(({ text }) => text === state.verbatimCandidateText);
  if (!verbatimCandidate) return [second, first, third];
  return [verbatimCandidate, ...state.candidates.filter((candidate) => candidate !== verbatimCandidate)];
}

function createCandidateControl(
  { text, isLearned }: Candidate,
  theme: KeyboardTheme,
  { id, hitFrame, label, backgroundColor, color }: CandidateAppearance,
): Control {
  const frame = insetFrame(hitFrame, 2.5, 2);
  const font = getWordFont(text);
  const fontSize = fitFontSize(label, font, font === 'nastaliq' ? 18 : 17, frame.width - 4);
  return {
    node: createNode(id, frame, {
      backgroundColor,
      cornerRadius: 10,
      contents: [createText(label, getBounds(frame), { font, fontSize, color })],
      accessibility: describeButton(text),
    }),
    hitFrame,
    pressedColor: theme.pressedKey,
    action: { type: 'pickCandidate', text },
    longPressAction: isLearned ? { type: 'confirmForgetCandidate', text } : undefined,
  };
}
