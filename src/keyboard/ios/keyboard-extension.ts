import { createKeyboardController } from '../controller';
import type { KeyboardController, KeyboardViewport, ScheduleTimer } from '../controller/types';
import { createEngineProvider } from '../controller/typing';
import { ExtensionStores } from './extension-stores';
import { FocusTracker } from './focus-tracker';
import { createHostTimers, type HostTimers } from './host-timers';
import { createLanguageFileReader } from './language-file-reader';
import { ScenePublisher } from './scene-publisher';
import type { ExtensionEvent, ExtensionHost } from './types';

/** The handler never rejects, because JavaScriptCore's exception handler does not receive rejections. */
export function createEventHandler(host: ExtensionHost): (event: ExtensionEvent) => Promise<void> {
  let extension = new KeyboardExtension(host);
  return async (event) => {
    try {
      // A store reads its journal once, and iOS can run a process of the extension for each host app.
      if (event.type === 'inputStart' && extension.hasStaleStores()) extension = new KeyboardExtension(host);
      await extension.routeEvent(event);
    } catch {
      host.reportFailure();
    }
  };
}

/** Routes Swift's events to the shared keyboard controller. */
class KeyboardExtension {
  private readonly stores: ExtensionStores;
  private readonly timers: HostTimers;
  private readonly controller: KeyboardController;
  private readonly focusTracker: FocusTracker;
  private readonly scenePublisher: ScenePublisher;
  private viewportJson = '';

  constructor(private readonly host: ExtensionHost) {
    this.stores = new ExtensionStores(host);
    this.timers = createHostTimers(host);
    this.controller = createExtensionController(host, this.stores, this.timers.scheduleTimer);
    this.focusTracker = new FocusTracker(this.controller, host, this.timers.scheduleTimer);
    this.scenePublisher = new ScenePublisher(this.controller, host);
  }

  hasStaleStores(): boolean {
    return this.stores.hasStaleJournal();
  }

  async routeEvent(event: ExtensionEvent): Promise<void> {
    switch (event.type) {
      case 'inputStart':
        this.stores.loadSharedState();
        this.scenePublisher.scheduleFullUpdate();
        return this.focusTracker.startInput();
      case 'inputEnd':
        await this.focusTracker.finishInput();
        return this.stores.compactJournals();
      case 'editorChange':
        await this.focusTracker.syncFocusedField();
        return this.controller.handleEditorChange();
      case 'layout':
        return this.updateViewport(event);
      case 'timer':
        return this.timers.runTimer(event.timerId);
    }

    // The document id can change without an `editorChange` event. The controller queues the key after this.
    void this.focusTracker.syncFocusedField();
    switch (event.type) {
      case 'touch':
        return this.controller.handleTouch(event);
      case 'nodeActivate':
        return this.controller.activateNode(event.nodeId);
      case 'nodeLongPress':
        return this.controller.longPressNode(event.nodeId);
      case 'gridCellActivate':
        return this.controller.activateGridCell(event.cellIndex);
      case 'gridCellLongPress':
        return this.controller.longPressGridCell(event.cellIndex, event.scrollOffset);
    }
  }

  /** UIKit repeats layout passes, and each viewport update closes an open popup. */
  private updateViewport({ width, isLandscape, isDarkMode, needsNextKeyboardKey }: KeyboardViewport): void {
    const viewport = { width, isLandscape, isDarkMode, needsNextKeyboardKey };
    const viewportJson = JSON.stringify(viewport);
    if (viewportJson === this.viewportJson) return;
    this.viewportJson = viewportJson;
    this.controller.updateViewport(viewport);
  }
}

function createExtensionController(
  host: ExtensionHost,
  { registry }: ExtensionStores,
  scheduleTimer: ScheduleTimer,
): KeyboardController {
  const readLanguageFile = createLanguageFileReader(host);
  return createKeyboardController({
    stores: registry,
    engines: createEngineProvider(readLanguageFile, registry),
    readLanguageFile,
    host: {
      scheduleTimer,
      // An extension has no microphone, and no haptics without Full Access.
      supportsVoice: false,
      playKeyFeedback({ hasSound }) {
        if (hasSound) host.playKeySound();
      },
    },
  });
}
