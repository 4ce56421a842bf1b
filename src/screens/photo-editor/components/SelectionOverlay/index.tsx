import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import {
  getHandlePoint,
  getStageBox,
  HANDLE_SIZE,
  type HandleName,
  type LayerFrame,
  type Scene,
} from '@/photo-text/hit-testing';
import type { Manipulation } from '@/photo-text/manipulation';
import { colors } from '@/styles/colors';

type SelectionOverlayProps = { scene: DerivedValue<Scene>; manipulation: SharedValue<Manipulation | null> };
type SelectionProps = { scene: DerivedValue<Scene>; activeFrame: DerivedValue<LayerFrame | undefined> };

const styles = StyleSheet.create({
  outline: { position: 'absolute' },
  handle: {
    position: 'absolute',
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
  delete: { backgroundColor: colors.white },
  resize: { backgroundColor: colors.accentFill },
  guide: {
    position: 'absolute',
    left: '50%',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.accentText,
  },
});

function Outline({ scene, activeFrame }: SelectionProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const frame = activeFrame.get();
    if (!frame) return { opacity: 0 };
    const { x, y, width, height, rotationDeg } = getStageBox(frame, scene.get().viewport);
    const transform = [
      { translateX: x - width / 2 },
      { translateY: y - height / 2 },
      { rotate: `${rotationDeg}deg` },
    ];
    return { opacity: 1, width, height, transform };
  });

  return (
    <Animated.View style={[styles.outline, animatedStyle]}>
      {/* The dark line shows between the dashes on a light picture. */}
      <View className="absolute inset-0 rounded-lg border border-black/40" />
      <View className="absolute inset-0 rounded-lg border border-dashed border-white" />
    </Animated.View>
  );
}

function Handle({
  scene,
  activeFrame,
  name,
  children,
}: PropsWithChildren<SelectionProps & { name: HandleName }>): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const frame = activeFrame.get();
    if (!frame) return { opacity: 0 };
    const { x, y } = getHandlePoint(scene.get(), frame, name);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View testID={`${name}-handle`} style={[styles.handle, styles[name], animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Only draws: the canvas's gestures hit-test the handles, and screen readers use the toolbar and the sheet. */
export function SelectionOverlay({ scene, manipulation }: SelectionOverlayProps): ReactElement {
  const activeFrame = useDerivedValue(() => {
    const id = manipulation.get()?.target.frame.id ?? scene.get().selectedId;
    return scene.get().frames.find((frame) => frame.id === id);
  });
  const guideStyle = useAnimatedStyle(() => {
    const isCentered = activeFrame.get()?.x === scene.get().image.width / 2;
    return { opacity: isCentered && manipulation.get()?.target.part === 'body' ? 1 : 0 };
  });

  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Animated.View style={[styles.guide, guideStyle]} />
      <Outline scene={scene} activeFrame={activeFrame} />
      <Handle scene={scene} activeFrame={activeFrame} name="delete">
        <Icon name="close" size={18} color="background" />
      </Handle>
      <Handle scene={scene} activeFrame={activeFrame} name="resize">
        <View style={{ transform: [{ scaleX: -1 }] }}>
          <Icon name="resize" size={16} />
        </View>
      </Handle>
    </View>
  );
}
