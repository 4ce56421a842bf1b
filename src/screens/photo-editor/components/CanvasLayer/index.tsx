import { memo, type ReactElement } from 'react';
import { PixelRatio, type AccessibilityActionEvent, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { LayerAnchor } from '@/components/LayerAnchor';
import { LayerText } from '@/components/LayerText';
import type { Size } from '@/photo-text/geometry';
import type { LayerFrame } from '@/photo-text/hit-testing';
import type { TextLayer } from '@/photo-text/project';
import { LAYER_PADDING_EM } from '@/photo-text/text-fitting';
import { getLayoutFontSize } from '@/photo-text/text-rendering';
import type { ChangeLayer } from '../../use-photo-editor-view-model';

type CanvasLayerProps = {
  layer: TextLayer;
  /** The picture's dp per image pixel. */
  scale: number;
  frames: SharedValue<LayerFrame[]>;
  onMeasure: (id: string, sizeEm: Size) => void;
  onSelect: (id: string) => void;
  onChange: ChangeLayer;
};

/**
 * React scales the text to this font size, and the UI thread scales that to the layer's size. Neither
 * depends on the other, so nothing flickers when the text is laid out again after a pinch.
 */
const REFERENCE_SIZE = 100;
const REFERENCE_CENTER = { x: REFERENCE_SIZE / 2, y: REFERENCE_SIZE / 2 };
const SELECTION_MARGIN_EM = { x: 0.4, y: 0.1 };

const MOVE_STEP_DP = 16;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 1 },
  { name: 'moveLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 1, y: 0 },
];
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Select' },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
];

export const CanvasLayer = memo(function CanvasLayer({
  layer,
  scale,
  frames,
  onMeasure,
  onSelect,
  onChange,
}: CanvasLayerProps): ReactElement {
  const { id } = layer;
  const fontSize = getLayoutFontSize(layer.sizePt * scale, PixelRatio.get());
  const frame = useDerivedValue(() => frames.get().find((candidate) => candidate.id === id));
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, sizePt, rotationDeg } = frame.get() ?? layer;
    return {
      transform: [
        { translateX: x * scale - REFERENCE_CENTER.x },
        { translateY: y * scale - REFERENCE_CENTER.y },
        { rotate: `${rotationDeg}deg` },
        { scale: (sizePt * scale) / REFERENCE_SIZE },
      ],
    };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onMeasure(id, {
      width: layout.width / fontSize - 2 * (LAYER_PADDING_EM - SELECTION_MARGIN_EM.x),
      height: layout.height / fontSize - 2 * (LAYER_PADDING_EM - SELECTION_MARGIN_EM.y),
    });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    const step = MOVE_STEP_DP / scale;
    if (move) onChange(id, { x: layer.x + move.x * step, y: layer.y + move.y * step });
    else onSelect(id);
  }

  return (
    <Animated.View
      style={[{ position: 'absolute', width: REFERENCE_SIZE, height: REFERENCE_SIZE }, animatedStyle]}
    >
      <LayerAnchor center={REFERENCE_CENTER} scale={REFERENCE_SIZE / fontSize}>
        <LayerText
          accessible
          role="button"
          aria-label={`Text: ${layer.text}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          layer={layer}
          fontSize={fontSize}
          onLayout={handleLayout}
          onAccessibilityAction={handleAccessibilityAction}
        />
      </LayerAnchor>
    </Animated.View>
  );
});
