import { SETTINGS_STORE, type SettingsStore } from '@/persistence/settings-store';
import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';
import { findControlAt, type Control, type ControlAction, type Popup } from './control';
import type { InputField } from './input-field';
import { KeyboardModel } from './keyboard-model';
import { getGridCellFrame } from './scene/grid-frames';
import { createAlternatesPopup, createSkinTonePopup } from './scene/overlay';
import { SceneBuilder, type InteractiveScene } from './scene/scene-builder';
import type { KeyboardScene } from './scene/types';
import type { TextEditor } from './text-editor';
import { TouchTracker } from './touch-tracker';
import type {
  CancelTimer,
  KeyboardController,
  KeyboardDependencies,
  KeyboardTouch,
  KeyboardViewport,
} from './types';
import { createTypingController, getLanguage, type TypingController } from './typing';

/** Loading a language blocks the thread, so it waits until the view has drawn the keys. */
const PRELOAD_DELAY_MS = 60;

/** Connects touches and screen readers to the model, and the model to the scene. */
class SceneKeyboardController implements KeyboardController {
  private readonly changes = createChangeEmitter();
  private readonly sceneBuilder = new SceneBuilder();
  private readonly settingsStore: SettingsStore;
  private readonly typing: TypingController;
  private readonly model: KeyboardModel;
  private readonly touches: TouchTracker;
  private viewport: KeyboardViewport = {
    width: 0,
    isLandscape: false,
    isDarkMode: false,
    needsNextKeyboardKey: false,
  };
  /** A popup that no finger holds open: skin tones, or a key's alternates for a screen reader. */
  private modalPopup: Popup | null = null;
  private interactiveScene: InteractiveScene | null = null;
  private cancelPreload: CancelTimer | null = null;

  readonly subscribe: Subscribe = this.changes.subscribe;

  constructor(private readonly dependencies: KeyboardDependencies) {
    this.settingsStore = dependencies.stores.getStore(SETTINGS_STORE);
    this.typing = createTypingController(dependencies);
    this.model = new KeyboardModel(dependencies, this.typing);
    this.touches = new TouchTracker({
      scheduleTimer: dependencies.host.scheduleTimer,
      findControl: (point) => findControlAt(this.getInteractiveScene().controls, point),
      createPopup: (control) => createAlternatesPopup(control, this.getInteractiveScene().style),
      supportsAction: ({ type }) => type !== 'showKeyboardPicker' || !!dependencies.host.showKeyboardPicker,
      performAction: (action) => this.performAction(action),
      repeatBackspace: () => this.repeatBackspace(),
      releaseShift: () => this.model.shiftKey.handleRelease(),
      slideCursor: (stepCount, isFirstStep) => this.model.commands.slideCursor(stepCount, isFirstStep),
      playFeedback: () => this.playFeedback(),
      onPressesChange: () => this.invalidateScene(),
    });
    this.settingsStore.subscribe(() => this.invalidateScene());
    this.typing.subscribe(() => this.handleTypingChange());
  }

  updateViewport(changes: Partial<KeyboardViewport>): void {
    this.viewport = { ...this.viewport, ...changes };
    this.setModalPopup(null);
  }

  async startInput(field: InputField, editor: TextEditor): Promise<void> {
    const inputStart = this.model.startInput(field, editor);
    this.cancelGestures();
    await inputStart;
    this.schedulePreload();
  }

  finishInput(): Promise<void> {
    const inputFinish = this.model.finishInput();
    this.cancelGestures();
    return inputFinish;
  }

  handleEditorChange(): Promise<void> {
    return this.typing.handleEditorChange();
  }

  handleTouch(touch: KeyboardTouch): void {
    this.touches.handleTouch(touch);
  }

  activateNode(nodeId: string): void {
    const control = this.findControlById(nodeId);
    if (!control) return;
    this.playFeedback();
    this.performAction(control.action);
    if (control.action.type === 'shift') this.model.shiftKey.handleRelease();
  }

  longPressNode(nodeId: string): void {
    const control = this.findControlById(nodeId);
    const { style } = this.getInteractiveScene();
    if (control?.alternates?.length) this.setModalPopup(createAlternatesPopup(control, style));
    else if (control?.longPressAction) this.performAction(control.longPressAction);
  }

  activateGridCell(cellIndex: number): void {
    const action = this.model.panels.getGridCellAction(cellIndex);
    if (!action) return;
    this.playFeedback();
    this.performAction(action);
  }

  longPressGridCell(cellIndex: number, scrollOffset: number): void {
    const { scene, style } = this.getInteractiveScene();
    const { panels } = this.model;
    const cell = scene.grid?.cells[cellIndex];
    if (!scene.grid || !cell) return;
    const variants =
      panels.getPanel()?.type === 'emoji' ? panels.emojiBrowser.getSkinToneCells(cell.text) : [];
    if (variants.length === 0) return this.activateGridCell(cellIndex);
    this.playFeedback();
    this.setModalPopup(
      createSkinTonePopup(variants, getGridCellFrame(scene.grid, cellIndex, scrollOffset), style),
    );
  }

  insertDictation(voiceSessionId: number, text: string): void {
    if (this.getScene().voiceSession?.id !== voiceSessionId) return;
    this.model.commands.sendCommand({ type: 'insertPhrase', text });
  }

  closePanel(): void {
    this.performAction({ type: 'closePanel' });
  }

  waitForEdits(): Promise<void> {
    return this.model.commands.waitForCommands();
  }

  getScene(): KeyboardScene {
    return this.getInteractiveScene().scene;
  }

  private getInteractiveScene(): InteractiveScene {
    return (this.interactiveScene ??= this.sceneBuilder.buildScene({
      viewport: this.viewport,
      settings: this.settingsStore.getSettings(),
      policy: this.model.getPolicy(),
      layout: this.model.getLayoutOptions(this.viewport.needsNextKeyboardKey),
      typingState: this.typing.getState(),
      panel: this.model.panels.getPanel(),
      presses: this.touches.getPresses(),
      modalPopup: this.modalPopup,
      canHide: !!this.dependencies.host.hideKeyboard,
    }));
  }

  private findControlById(nodeId: string): Control | undefined {
    return this.getInteractiveScene().controls.find(({ node }) => node.id === nodeId);
  }

  private performAction(action: ControlAction): void {
    this.model.performAction(action);
    this.setModalPopup(null);
  }

  /** Skips a repeat while a slow editor is busy, or deletion would go on after the finger lifts. */
  private repeatBackspace(): void {
    if (!this.model.commands.hasPendingCommands()) this.performAction({ type: 'backspace' });
  }

  private playFeedback(): void {
    const { keySound, vibrate } = this.settingsStore.getSettings();
    if (keySound || vibrate)
      this.dependencies.host.playKeyFeedback({ hasSound: keySound, hasVibration: vibrate });
  }

  private handleTypingChange(): void {
    if (this.model.panels.getPanel()?.type === 'moreCandidates') this.model.panels.closePanel();
    this.schedulePreload();
    this.invalidateScene();
  }

  private schedulePreload(): void {
    const { engines, host } = this.dependencies;
    const language = getLanguage(this.typing.getState());
    if (engines.isLanguageLoaded(language) || !this.model.isConversionActive()) return;
    this.cancelPreload?.();
    this.cancelPreload = host.scheduleTimer(() => engines.loadLanguage(language), PRELOAD_DELAY_MS);
  }

  private cancelGestures(): void {
    this.touches.cancelTouches();
    this.setModalPopup(null);
  }

  private setModalPopup(popup: Popup | null): void {
    this.modalPopup = popup;
    this.invalidateScene();
  }

  private invalidateScene(): void {
    this.interactiveScene = null;
    this.changes.emitChange();
  }
}

/** The controller subscribes to the settings for good, so a host creates one and keeps it. */
export function createKeyboardController(dependencies: KeyboardDependencies): KeyboardController {
  return new SceneKeyboardController(dependencies);
}
