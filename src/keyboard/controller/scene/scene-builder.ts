import type { Settings } from '@/persistence/settings-store';
import { memoizeRecent } from '../../engine/memoize';
import { getKeyRows } from '../../layouts';
import type { Frame } from '../../layouts/frame';
import { getEmojiPanelRow, getPanelRow } from '../../layouts/function-keys';
import { getKeyboardGeometry } from '../../layouts/geometry';
import type { KeyRow, LayoutOptions } from '../../layouts/types';
import { isControl, type Control, type Popup, type SceneElement } from '../control';
import type { FieldPolicy } from '../field-policy';
import { memoizeLastCall } from '../memoize';
import type { Panel } from '../panel';
import type { Press } from '../touch-tracker';
import type { KeyboardViewport } from '../types';
import type { TypingState } from '../typing';
import { createCandidateBar, createMoreCandidates } from './candidates';
import { createEmojiGrid, createEmojiSearchHeader, createEmojiTabs } from './emoji-panel';
import { createKeyControls } from './keys';
import { createMessageGrid, createMessageTabs } from './messages-panel';
import type { SceneStyle } from './nodes';
import { createAppOnlyDialog, createForgetDialog, createSuggestionNotice } from './notices';
import { createPopupBackdrop, createPressNodes } from './overlay';
import { createPreviewStrip, createToolbar } from './preview-strip';
import { KEYBOARD_THEMES, type KeyboardThemeName } from './themes';
import type { KeyboardScene, SceneGrid, SceneLayer } from './types';

export type SceneInput = {
  viewport: KeyboardViewport;
  settings: Settings;
  policy: FieldPolicy;
  layout: LayoutOptions;
  typingState: TypingState;
  panel: Panel | null;
  presses: readonly Press[];
  modalPopup: Popup | null;
  canHide: boolean;
};

/** `controls` is in hit-testing order. */
export type InteractiveScene = { scene: KeyboardScene; controls: readonly Control[]; style: SceneStyle };

type Layer = { nodes: SceneLayer; controls: readonly Control[] };

const EMPTY_LAYER: Layer = { nodes: [], controls: [] };
/** Shift alternates between two layouts, often several times in one Urdu word. */
const KEY_LAYER_CACHE_SIZE = 2;

/** Builds scenes, and reuses each layer whose inputs have not changed. */
export class SceneBuilder {
  private readonly getStyle = memoizeLastCall(createStyle);
  private readonly getToolbar = memoizeLastCall(createToolbar);
  private readonly getNotice = memoizeLastCall(createSuggestionNotice);
  private readonly getHeader = memoizeLastCall(createHeader);
  private readonly getKeyLayerCache = memoizeLastCall(createKeyLayerCache);
  private readonly getGrid = memoizeLastCall(createGrid);
  private readonly getOverlay = memoizeLastCall(createOverlay);
  private readonly getNextKeyboardKeyFrame = memoizeLastCall(findNextKeyboardKeyFrame);

  buildScene(input: SceneInput): InteractiveScene {
    const { viewport, settings, policy, panel, modalPopup } = input;
    const systemThemeName = viewport.isDarkMode ? 'dark' : 'light';
    const themeName = settings.keyboardTheme === 'system' ? systemThemeName : settings.keyboardTheme;
    const style = this.getStyle(viewport.width, viewport.isLandscape, themeName);
    const toolbar = this.getToolbar(policy.allowsVoice, input.canHide, style);
    const notice = this.getNotice(policy, settings.conversionEnabled, style);
    const hasWidth = viewport.width > 0;
    const header = hasWidth ? this.getHeader(panel, input.typingState, toolbar, notice, style) : EMPTY_LAYER;
    const isRecentEmojiSelected = panel?.type === 'emoji' && panel.selectedTabId === 'recent';
    const getKeys = this.getKeyLayerCache(panel?.type, isRecentEmojiSelected, style);
    const keys = hasWidth ? getKeys(JSON.stringify(input.layout)) : EMPTY_LAYER;
    const overlay = this.getOverlay(modalPopup, input.presses, policy.allowsKeyPreview, style);

    const scene: KeyboardScene = {
      width: style.geometry.width,
      height: style.geometry.height,
      themeName,
      backgroundColor: style.theme.background,
      header: header.nodes,
      keys: keys.nodes,
      grid: this.getGrid(panel, style),
      overlay: overlay.nodes,
      isOverlayModal: modalPopup !== null,
      nextKeyboardKeyFrame: this.getNextKeyboardKeyFrame(keys),
      voiceSession: panel?.type === 'voice' ? panel.session : null,
    };
    return { scene, style, controls: modalPopup ? overlay.controls : keys.controls.concat(header.controls) };
  }
}

function createStyle(width: number, isLandscape: boolean, themeName: KeyboardThemeName): SceneStyle {
  return { geometry: getKeyboardGeometry(width, isLandscape), theme: KEYBOARD_THEMES[themeName] };
}

function createLayer(elements: readonly SceneElement[]): Layer {
  if (elements.length === 0) return EMPTY_LAYER;
  return { nodes: elements.map(({ node }) => node), controls: elements.filter(isControl) };
}

function createHeader(
  panel: Panel | null,
  state: TypingState,
  toolbar: Control[],
  notice: SceneElement[],
  style: SceneStyle,
): Layer {
  switch (panel?.type) {
    case undefined:
    case 'moreCandidates':
      return createLayer([
        ...createPreviewStrip(state.preview, toolbar, style),
        ...notice,
        ...createCandidateBar(state, panel !== null, style),
        ...(panel ? createMoreCandidates(panel.candidates, state, style) : []),
      ]);
    case 'emoji':
      return createLayer(createEmojiTabs(panel, style));
    case 'emojiSearch':
      return createLayer(createEmojiSearchHeader(panel, style));
    case 'messages':
      return createLayer(createMessageTabs(panel, style));
    case 'forgetCandidate':
      return createLayer(createForgetDialog(panel.text, style));
    case 'appOnlyFeature':
      return createLayer(createAppOnlyDialog(panel.feature, style));
    case 'voice':
      return EMPTY_LAYER;
  }
}

function createKeyLayerCache(
  panelType: Panel['type'] | undefined,
  isRecentEmojiSelected: boolean,
  style: SceneStyle,
): (layoutJson: string) => Layer {
  return memoizeRecent(KEY_LAYER_CACHE_SIZE, (layoutJson) => {
    const rows = getVisibleKeyRows(panelType, isRecentEmojiSelected, JSON.parse(layoutJson));
    return createLayer(createKeyControls(rows, style));
  });
}

function getVisibleKeyRows(
  panelType: Panel['type'] | undefined,
  isRecentEmojiSelected: boolean,
  layout: LayoutOptions,
): KeyRow[] {
  switch (panelType) {
    case undefined:
    case 'emojiSearch':
      return getKeyRows(layout);
    case 'emoji':
      return [getEmojiPanelRow(layout.mode, isRecentEmojiSelected)];
    case 'messages':
    case 'moreCandidates':
      return [getPanelRow(layout.mode)];
    case 'forgetCandidate':
    case 'appOnlyFeature':
    case 'voice':
      return [];
  }
}

function findNextKeyboardKeyFrame(keys: Layer): Frame | null {
  return keys.controls.find(({ action }) => action.type === 'showKeyboardPicker')?.hitFrame ?? null;
}

function createGrid(panel: Panel | null, style: SceneStyle): SceneGrid | null {
  if (panel?.type === 'emoji') return createEmojiGrid(panel, style);
  return panel?.type === 'messages' ? createMessageGrid(panel, style) : null;
}

function createOverlay(
  modalPopup: Popup | null,
  presses: readonly Press[],
  allowsKeyPreview: boolean,
  style: SceneStyle,
): Layer {
  if (!modalPopup) return { nodes: createPressNodes(presses, allowsKeyPreview, style), controls: [] };
  const { background, options } = modalPopup;
  const backdrop = createPopupBackdrop(style);
  const optionPresses = presses.filter(({ control }) => options.includes(control));
  return {
    nodes: [
      backdrop.node,
      background,
      ...options.map(({ node }) => node),
      ...createPressNodes(optionPresses, false, style),
    ],
    controls: [...options, backdrop],
  };
}
