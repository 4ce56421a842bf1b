import { useCallback, useEffect, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { fitViewport, type Range, type Size, type Viewport } from '@/photo-text/geometry';
import type { LayerFrame, Scene } from '@/photo-text/hit-testing';
import type { TextLayer } from '@/photo-text/project';
import { getSizeRange } from '@/photo-text/text-fitting';

type SceneInput = {
  image: Size;
  stage: Size;
  layers: TextLayer[];
  selectedId: string | null;
  coveredHeight: DerivedValue<number>;
};

type AnimatedScene = {
  scene: DerivedValue<Scene>;
  viewport: DerivedValue<Viewport>;
  /** Gestures write here on every frame, and tell React only when they end. */
  frames: SharedValue<LayerFrame[]>;
  handleMeasureLayer: (id: string, sizeEm: Size) => void;
};

const UNMEASURED_SIZE = { width: 0, height: 0 };

/** Layers are immutable, and computing a range wraps the text, which is too slow for 20 layers per change. */
const sizeRangesByLayer = new WeakMap<TextLayer, Range>();

function createFrame(layer: TextLayer, sizeEm: Size, image: Size): LayerFrame {
  const { id, x, y, sizePt, rotationDeg } = layer;
  const sizeRange = sizeRangesByLayer.get(layer) ?? getSizeRange(layer, image);
  sizeRangesByLayer.set(layer, sizeRange);
  return { id, x, y, sizePt, rotationDeg, sizeEm, sizeRange };
}

/** Mirrors the editor's state on the UI thread, with the image fitted above `coveredHeight`. */
export function useScene({ image, stage, layers, selectedId, coveredHeight }: SceneInput): AnimatedScene {
  const [sizesById, setSizesById] = useState<Partial<Record<string, Size>>>({});
  const frames = useSharedValue<LayerFrame[]>([]);

  useEffect(() => {
    frames.set(layers.map((layer) => createFrame(layer, sizesById[layer.id] ?? UNMEASURED_SIZE, image)));
  }, [frames, layers, sizesById, image]);

  const visibleArea = useDerivedValue(() => ({
    width: stage.width,
    height: Math.max(stage.height - coveredHeight.get(), 1),
  }));
  const viewport = useDerivedValue(() => fitViewport(image, visibleArea.get()));
  const scene = useDerivedValue(() => ({
    frames: frames.get(),
    selectedId,
    image,
    visibleArea: visibleArea.get(),
    viewport: viewport.get(),
  }));

  const handleMeasureLayer = useCallback(
    (id: string, sizeEm: Size) => setSizesById((sizes) => ({ ...sizes, [id]: sizeEm })),
    [],
  );

  return { scene, viewport, frames, handleMeasureLayer };
}
