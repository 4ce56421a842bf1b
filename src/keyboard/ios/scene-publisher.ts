import type { KeyboardScene, SceneLayer } from '../controller/scene/types';
import type { KeyboardController } from '../controller/types';
import { containsPoint } from '../layouts/frame';
import type { KeyboardIconName } from '../layouts/icon-name';
import { SYMBOL_NAMES } from './symbol-names';
import type { ExtensionHost, SceneLayerName, SceneUpdate } from './types';

/** Sends Swift the changed layers of the controller's scene, once for each burst of changes. */
export class ScenePublisher {
  private sentScene: KeyboardScene | null = null;
  private isUpdateScheduled = false;

  constructor(
    private readonly controller: KeyboardController,
    private readonly host: ExtensionHost,
  ) {
    controller.subscribe(() => this.scheduleUpdate());
  }

  /** For a view that has drawn nothing yet. */
  scheduleFullUpdate(): void {
    this.sentScene = null;
    this.scheduleUpdate();
  }

  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    Promise.resolve()
      .then(() => this.sendUpdate())
      .catch(() => this.host.reportFailure());
  }

  private sendUpdate(): void {
    this.isUpdateScheduled = false;
    const scene = this.controller.getScene();
    this.host.renderScene(JSON.stringify(createSceneUpdate(scene, this.sentScene), replaceIconName));
    this.sentScene = scene;
  }
}

function createSceneUpdate(scene: KeyboardScene, sentScene: KeyboardScene | null): SceneUpdate {
  const getChangedLayer = <Name extends SceneLayerName>(name: Name): KeyboardScene[Name] | undefined =>
    scene[name] === sentScene?.[name] ? undefined : scene[name];
  return {
    height: scene.height,
    backgroundColor: scene.backgroundColor,
    header: getChangedLayer('header'),
    keys: getChangedLayer('keys') && hideNextKeyboardKeyFromVoiceOver(scene),
    grid: getChangedLayer('grid'),
    overlay: getChangedLayer('overlay'),
    hasGrid: scene.grid !== null,
    isOverlayModal: scene.isOverlayModal,
    nextKeyboardKeyFrame: scene.nextKeyboardKeyFrame,
  };
}

/** Only the native button above that key can switch keyboards. */
function hideNextKeyboardKeyFromVoiceOver({ keys, nextKeyboardKeyFrame }: KeyboardScene): SceneLayer {
  if (!nextKeyboardKeyFrame) return keys;
  return keys.map((node) =>
    containsPoint(nextKeyboardKeyFrame, node.frame) ? { ...node, accessibility: null } : node,
  );
}

function replaceIconName(key: string, value: unknown): unknown {
  return key === 'icon' ? SYMBOL_NAMES[value as KeyboardIconName] : value;
}
