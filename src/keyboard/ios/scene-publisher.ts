import type { KeyboardScene, SceneLayer } from '../controller/scene/types';
import type { KeyboardController } from '../controller/types';
import { containsPoint } from '../layouts/frame';
import { SYMBOL_NAMES } from './symbol-names';
import type { ExtensionHost, ExtensionNode, SceneUpdate } from './types';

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
    this.host.renderScene(JSON.stringify(createSceneUpdate(scene, this.sentScene)));
    this.sentScene = scene;
  }
}

function createSceneUpdate(scene: KeyboardScene, sentScene: KeyboardScene | null): SceneUpdate {
  const { header, keys, grid, overlay } = scene;
  return {
    height: scene.height,
    backgroundColor: scene.backgroundColor,
    header: header === sentScene?.header ? undefined : replaceIconNames(header),
    keys: keys === sentScene?.keys ? undefined : replaceIconNames(hideNextKeyboardKeyFromVoiceOver(scene)),
    grid: grid === sentScene?.grid ? undefined : grid,
    overlay: overlay === sentScene?.overlay ? undefined : replaceIconNames(overlay),
    hasGrid: grid !== null,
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

function replaceIconNames(layer: SceneLayer): ExtensionNode[] {
  return layer.map((node) => ({
    ...node,
    contents: node.contents.map((content) =>
      content.kind === 'icon' ? { ...content, icon: SYMBOL_NAMES[content.icon] } : content,
    ),
  }));
}
