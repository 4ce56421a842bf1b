import { createKeyboardController } from '@/keyboard/controller';
import { DEFAULT_INPUT_FIELD } from '@/keyboard/controller/input-field';
import { createMemoryEditor } from '@/keyboard/controller/memory-editor';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { createMemoryDependencies, readLanguageFile } from '../../tools/replay-keys/memory-dependencies';

const LONG_PRESS_DURATION_MS = 600;

export function getFrameCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

function createTestHost(overrides) {
  return {
    scheduleTimer(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
    playKeyFeedback: jest.fn(),
    supportsVoice: true,
    openSettings: jest.fn(),
    showKeyboardPicker: jest.fn(),
    ...overrides,
  };
}

/** Touches the nodes of the real controller's scene, which it finds by their screen-reader labels. */
class TouchKeyboard {
  constructor({ mode = 'roman', settings, host, viewport }) {
    const { stores, engines } = createMemoryDependencies();
    this.stores = stores;
    this.engines = engines;
    this.updateSettings({ defaultMode: mode, ...settings });
    this.host = createTestHost(host);
    this.controller = createKeyboardController({ stores, engines, readLanguageFile, host: this.host });
    this.controller.updateViewport({ width: 390, ...viewport });
  }

  async focusField({ field, text } = {}) {
    this.editor = createMemoryEditor({ text });
    await this.controller.startInput({ ...DEFAULT_INPUT_FIELD, ...field }, this.editor);
  }

  updateSettings(changes) {
    this.stores.getStore(SETTINGS_STORE).updateSettings(changes);
  }

  getFieldText() {
    return this.editor.getText();
  }

  getScene() {
    return this.controller.getScene();
  }

  /** Front to back. */
  getNodes() {
    const { overlay, keys, header } = this.getScene();
    return [...overlay, ...keys, ...header];
  }

  findNode(labelOrId) {
    return this.getNodes().find(
      ({ id, accessibility }) => accessibility?.label === labelOrId || id === labelOrId,
    );
  }

  getNodeText(labelOrId) {
    return this.findNode(labelOrId)?.contents.find(({ kind }) => kind === 'text').text;
  }

  getGridTexts() {
    return this.getScene().grid.cells.map(({ text }) => text);
  }

  /** `target` is a point, or a node's label or id. */
  async sendTouch(phase, target, id = 0) {
    const point = typeof target === 'string' ? getFrameCenter(this.findNode(target).frame) : target;
    this.controller.handleTouch({ id, phase, ...point });
    await this.controller.waitForEdits();
    return point;
  }

  async tapControls(...targets) {
    for (const target of targets) await this.sendTouch('end', await this.sendTouch('start', target));
  }

  async typeKeys(text) {
    await this.tapControls(...[...text].map((character) => (character === ' ' ? 'Space' : character)));
  }

  async holdControl(target) {
    const point = await this.sendTouch('start', target);
    await jest.advanceTimersByTimeAsync(LONG_PRESS_DURATION_MS);
    return point;
  }

  async longPressControl(target) {
    await this.sendTouch('end', await this.holdControl(target));
  }

  async slideOnSpace(distance) {
    const { x, y } = await this.sendTouch('start', 'Space');
    for (let offset = 1; offset <= Math.abs(distance); offset++) {
      await this.sendTouch('move', { x: x + offset * Math.sign(distance), y });
    }
    await this.sendTouch('end', { x: x + distance, y });
  }

  async tapGridCell(text) {
    this.controller.activateGridCell(this.getGridTexts().indexOf(text));
    await this.controller.waitForEdits();
  }
}

/** Creates a keyboard 390 dp wide, focused on an in-memory field, and switches Jest to fake timers. */
export async function createTouchKeyboard(options = {}) {
  jest.useFakeTimers();
  const keyboard = new TouchKeyboard(options);
  await keyboard.focusField(options);
  return keyboard;
}

/** Creates a keyboard that types each key as it is. */
export function createPlainKeyboard(options = {}) {
  return createTouchKeyboard({
    settings: { conversionEnabled: false },
    field: { capitalization: 'none' },
    ...options,
  });
}
