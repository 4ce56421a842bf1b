import { connectInputMethod } from '@/keyboard/android/connect-input-method';
import { createEventHandler } from '@/keyboard/ios/keyboard-extension';
import { createHostedController } from '@/keyboard/view/create-hosted-controller';
import { getFrameCenter } from '@tests/support/touch-keyboard';
import { createMemoryDependencies, readLanguageFile } from '../../../tools/replay-keys/memory-dependencies';
import { FakeExtensionHost, VIEWPORT } from './fake-extension-host';
import { FakeInputMethod } from './fake-input-method';

/** Types on either platform's keyboard by touching its scene. Switches Jest to fake timers. */
class SystemKeyboardDriver {
  constructor({ host, getScene, sendTouch }) {
    jest.useFakeTimers();
    this.host = host;
    this.getScene = getScene;
    this.sendTouch = sendTouch;
  }

  async focusField(options) {
    const field = this.host.focusField(options);
    await this.waitUntilIdle();
    return field;
  }

  async hideKeyboard() {
    this.host.hideKeyboard();
    await this.waitUntilIdle();
  }

  /** Finds a node by its screen-reader label or its id. */
  findNode(labelOrId) {
    const { overlay, keys, header } = this.getScene();
    return [...overlay, ...keys, ...header].find(({ id, accessibility }) =>
      [id, accessibility?.label].includes(labelOrId),
    );
  }

  /** Returns while the edits are still queued. */
  pressKeys(text) {
    for (const character of text) this.pressNode(character === ' ' ? 'Space' : character);
  }

  pressNode(labelOrId) {
    const point = getFrameCenter(this.findNode(labelOrId).frame);
    this.sendTouch({ id: 0, phase: 'start', ...point });
    this.sendTouch({ id: 0, phase: 'end', ...point });
  }

  async typeKeys(text) {
    this.pressKeys(text);
    await this.waitUntilIdle();
  }

  async tapNode(labelOrId) {
    this.pressNode(labelOrId);
    await this.waitUntilIdle();
  }

  async holdNode(labelOrId) {
    this.sendTouch({ id: 0, phase: 'start', ...getFrameCenter(this.findNode(labelOrId).frame) });
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    await jest.runAllTimersAsync();
  }
}

export function createAndroidKeyboard(host = new FakeInputMethod()) {
  const { stores, engines } = createMemoryDependencies();
  const services = { stores, keyboard: { engines, readLanguageFile, playKeyFeedback: () => {} } };
  const controller = createHostedController(services, {});
  controller.updateViewport({ width: VIEWPORT.width });
  connectInputMethod(controller, host);
  return new SystemKeyboardDriver({
    host,
    getScene: () => controller.getScene(),
    sendTouch: (touch) => controller.handleTouch(touch),
  });
}

/** `startExtension` returns the extension's event handler. */
export function createIosKeyboard(host = new FakeExtensionHost(), startExtension = createEventHandler) {
  host.sendEvent = startExtension(host);
  return new SystemKeyboardDriver({
    host,
    getScene: () => host.getScene(),
    sendTouch: (touch) => host.sendEvent({ type: 'touch', ...touch }),
  });
}
