import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PhotoBackdrop } from '@/components/PhotoBackdrop';
import { fitViewport, type Size } from '@/photo-text/geometry';
import { findHits } from '@/photo-text/hit-testing';
import type { Backdrop, TextLayer } from '@/photo-text/project';
import type { ChangeLayer } from '../../use-photo-editor-view-model';
import { useScene } from '../../use-scene';
import { useTransformGesture } from '../../use-transform-gesture';
import { CanvasLayer } from '../CanvasLayer';
import { SelectionOverlay } from '../SelectionOverlay';

type CanvasProps = {
  image: Size;
  stage: Size;
  /** The height at the bottom of the stage that the toolbar and the style sheet cover. */
  coveredHeight: DerivedValue<number>;
  backgroundColors: Backdrop['backgroundColors'];
  photoUri: string | null;
  layers: TextLayer[];
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  onChange: ChangeLayer;
  onEdit: (id: string) => void;
  onDelete: (id: string) => void;
};

export function Canvas({
  backgroundColors,
  photoUri,
  onSelect,
  onChange,
  onEdit,
  onDelete,
  ...sceneInput
}: CanvasProps): ReactElement {
  const { image, stage, layers, selectedId } = sceneInput;
  const { scene, viewport, frames, handleMeasureLayer } = useScene(sceneInput);
  const { gesture: transformGesture, manipulation } = useTransformGesture(scene, frames, onChange);
  const tapGesture = useTapGesture({
    testID: 'canvas-tap',
    onActivate: ({ x, y }) => {
      const [hit] = findHits(scene.get(), { x, y });
      if (!hit) scheduleOnRN(onSelect, null);
      else if (hit.frame.id !== selectedId) scheduleOnRN(onSelect, hit.frame.id);
      else if (hit.part === 'delete') scheduleOnRN(onDelete, hit.frame.id);
      else if (hit.part === 'body') scheduleOnRN(onEdit, hit.frame.id);
    },
  });
  const gesture = useCompetingGestures(transformGesture, tapGesture);

  // The picture is laid out once for the window. A transform fits it above the sheet without a new layout.
  const layoutScale = fitViewport(image, useWindowDimensions()).scale;
  const width = image.width * layoutScale;
  const height = image.height * layoutScale;
  const pictureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    const zoom = scale / layoutScale;
    return {
      transform: [
        { translateX: x + (width * (zoom - 1)) / 2 },
        { translateY: y + (height * (zoom - 1)) / 2 },
        { scale: zoom },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ ...stage, overflow: 'hidden' }}>
        <Animated.View
          testID="picture"
          style={[{ position: 'absolute', width, height, overflow: 'hidden' }, pictureStyle]}
        >
          <PhotoBackdrop backgroundColors={backgroundColors} photoUri={photoUri} />
          {layers.map((layer) => (
            <CanvasLayer
              key={layer.id}
              layer={layer}
              scale={layoutScale}
              frames={frames}
              onMeasure={handleMeasureLayer}
              onSelect={onSelect}
              onChange={onChange}
            />
          ))}
        </Animated.View>
        <SelectionOverlay scene={scene} manipulation={manipulation} />
      </View>
    </GestureDetector>
  );
}
