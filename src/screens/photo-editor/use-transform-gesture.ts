import {
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/photo-text/geometry';
import { findDragTarget, type LayerFrame, type LayerTransform, type Scene } from '@/photo-text/hit-testing';
import { createManipulation, resolveManipulation, type Manipulation } from '@/photo-text/manipulation';

const MIN_DRAG_DISTANCE = 6;

type TransformGesture = {
  gesture: ComposedGesture;
  /** Null between gestures. */
  manipulation: SharedValue<Manipulation | null>;
};

/** Drags, pinches and rotates one layer on the UI thread, and calls `onTransform` when the last finger lifts. */
export function useTransformGesture(
  scene: DerivedValue<Scene>,
  frames: SharedValue<LayerFrame[]>,
  onTransform: (id: string, transform: LayerTransform) => void,
): TransformGesture {
  const manipulation = useSharedValue<Manipulation | null>(null);
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const activeGestureCount = useSharedValue(0);

  function startGesture(point: Point): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (manipulation.get()) return;
    const target = findDragTarget(scene.get(), point);
    if (target) manipulation.set(createManipulation(target, point));
  }

  function updateGesture(changes: Partial<Manipulation>): void {
    'worklet';
    const previous = manipulation.get();
    if (!previous) return;
    const current = { ...previous, ...changes };
    const transform = resolveManipulation(current, scene.get());
    const { id } = current.target.frame;
    manipulation.set(current);
    frames.set(frames.get().map((frame) => (frame.id === id ? { ...frame, ...transform } : frame)));
  }

  function endGesture(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const current = manipulation.get();
    if (!current || activeGestureCount.get() > 0) return;
    manipulation.set(null);
    scheduleOnRN(onTransform, current.target.frame.id, resolveManipulation(current, scene.get()));
  }

  const pan = usePanGesture({
    testID: 'canvas-pan',
    minDistance: MIN_DRAG_DISTANCE,
    averageTouches: true,
    onBegin: ({ x, y }) => touchPoint.set({ x, y }),
    onActivate: () => startGesture(touchPoint.get()),
    onUpdate: (event) => updateGesture({ translation: { x: event.translationX, y: event.translationY } }),
    onDeactivate: () => endGesture(),
  });
  const pinch = usePinchGesture({
    testID: 'canvas-pinch',
    onActivate: (event) => startGesture({ x: event.focalX, y: event.focalY }),
    onUpdate: ({ scale }) => updateGesture({ scale }),
    onDeactivate: () => endGesture(),
  });
  const rotation = useRotationGesture({
    testID: 'canvas-rotation',
    onActivate: (event) => startGesture({ x: event.anchorX, y: event.anchorY }),
    onUpdate: (event) => updateGesture({ rotationDeg: (event.rotation * 180) / Math.PI }),
    onDeactivate: () => endGesture(),
  });

  return { gesture: useSimultaneousGestures(pan, pinch, rotation), manipulation };
}
