import { getBounds, getColumnFrame, insetFrame, type Frame } from '../../layouts/frame';
import type { KeyboardIconName } from '../../layouts/icon-name';
import type { SceneElement } from '../control';
import type { FieldPolicy } from '../field-policy';
import type { AppOnlyFeature } from '../panel';
import {
  createIcon,
  createLabelNode,
  createNode,
  createPillButton,
  getWordFont,
  type ButtonOptions,
  type SceneStyle,
} from './nodes';
import type { KeyboardTheme } from './themes';
import type { SceneNode } from './types';

const BADGE_SIZE = 52;
const BUTTON_WIDTH = 132;
const SIDE_PADDING = 16;

const APP_ONLY_EXPLANATIONS: Record<
  AppOnlyFeature,
  { icon: KeyboardIconName; title: string; message: string }
> = {
  voice: {
    icon: 'microphone',
    title: 'Voice typing is in the Takhti app',
    message: 'iPhone keyboards can’t use the microphone. Speak in the app, then paste the text here.',
  },
  settings: {
    icon: 'settings',
    title: 'Settings are in the Takhti app',
    message: 'Open Takhti and tap Settings to change the theme, key sound and more.',
  },
};

type Dialog = {
  createHeading: (frame: Frame) => SceneNode;
  title: string;
  message: string;
  buttons: ButtonOptions[];
};

/** Says why the candidate row stays empty, if it does. */
export function createSuggestionNotice(
  policy: FieldPolicy,
  isConversionEnabled: boolean,
  { geometry, theme }: SceneStyle,
): SceneElement[] {
  if (policy.allowsSuggestions && isConversionEnabled) return [];
  const text = policy.allowsSuggestions
    ? 'Urdu and suggestions are off in Settings'
    : 'Takhti doesn’t learn what you type here';
  const textStyle = { fontSize: 13, color: theme.mutedText };
  return [{ node: createLabelNode('suggestion-notice', text, geometry.candidatesFrame, textStyle) }];
}

export function createEmptyState(
  icon: KeyboardIconName,
  message: string,
  frame: Frame,
  theme: KeyboardTheme,
): SceneElement[] {
  const [badgeFrame, messageFrame] = stackFrames(frame, [BADGE_SIZE, 44]);
  return [
    { node: createBadge(icon, badgeFrame, theme) },
    {
      node: createLabelNode('empty-message', message, messageFrame, { fontSize: 14, color: theme.mutedText }),
    },
  ];
}

export function createAppOnlyDialog(feature: AppOnlyFeature, style: SceneStyle): SceneElement[] {
  const { icon, title, message } = APP_ONLY_EXPLANATIONS[feature];
  return createDialog(style, {
    createHeading: (frame) => createBadge(icon, frame, style.theme),
    title,
    message,
    buttons: [{ id: 'dialog-close', label: 'Got it', action: { type: 'closePanel' }, isSelected: true }],
  });
}

export function createForgetDialog(text: string, style: SceneStyle): SceneElement[] {
  const textStyle = { font: getWordFont(text), fontSize: 24, color: style.theme.accent };
  return createDialog(style, {
    createHeading: (frame) => createLabelNode('dialog-word', text, frame, textStyle),
    title: 'Forget this suggestion?',
    message: 'Takhti learned it from your typing.\nPick it again any time to bring it back.',
    buttons: [
      { id: 'dialog-close', label: 'Keep', action: { type: 'closePanel' } },
      { id: 'dialog-forget', label: 'Forget', action: { type: 'forgetCandidate', text }, isSelected: true },
    ],
  });
}

function createDialog({ geometry, theme }: SceneStyle, dialog: Dialog): SceneElement[] {
  const { createHeading, title, message, buttons } = dialog;
  const bounds = { x: 0, y: 0, width: geometry.width, height: geometry.height };
  const [headingFrame, titleFrame, messageFrame, footerFrame] = stackFrames(bounds, [BADGE_SIZE, 40, 44, 56]);
  const buttonsFrame = insetFrame(footerFrame, (footerFrame.width - buttons.length * BUTTON_WIDTH) / 2, 0);
  const titleStyle = { font: 'systemBold', fontSize: 16, color: theme.text } as const;
  const messageStyle = { fontSize: 13, color: theme.mutedText, lineCount: 2 };
  return [
    { node: createHeading(headingFrame) },
    { node: createLabelNode('dialog-title', title, titleFrame, titleStyle) },
    { node: createLabelNode('dialog-message', message, messageFrame, messageStyle) },
    ...buttons.map((button, index) =>
      createPillButton(button, getColumnFrame(buttonsFrame, index, buttons.length), theme),
    ),
  ];
}

function createBadge(icon: KeyboardIconName, rowFrame: Frame, theme: KeyboardTheme): SceneNode {
  const frame = insetFrame(rowFrame, (rowFrame.width - BADGE_SIZE) / 2, 0);
  return createNode('badge', frame, {
    backgroundColor: theme.accentTint,
    cornerRadius: BADGE_SIZE / 2,
    contents: [createIcon(icon, getBounds(frame), theme.accent, 26)],
  });
}

/** Returns one frame for each of `heights`, stacked in the middle of `container`. */
function stackFrames(container: Frame, heights: number[]): Frame[] {
  let bottom =
    container.y + heights.reduce((freeHeight, height) => freeHeight - height, container.height) / 2;
  return heights.map((height) => {
    bottom += height;
    return insetFrame({ ...container, y: bottom - height, height }, SIDE_PADDING, 0);
  });
}
