import { useState, type ReactElement } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import { LayerAnchor } from '@/components/LayerAnchor';
import { LayerText } from '@/components/LayerText';
import { PhotoBackdrop } from '@/components/PhotoBackdrop';
import { StaticLayer } from '@/components/StaticLayer';
import type { Backdrop, TextLayer } from '@/photo-text/project';
import { getLayoutFontSize, needsRasterizing } from '@/photo-text/text-rendering';
import { useViewCapture, type Capture, type CaptureCallbacks } from '../../use-view-capture';

type ExportCanvasProps = CaptureCallbacks & {
  backdrop: Backdrop;
  photoUri: string | null;
  layers: TextLayer[];
};
type CapturesById = Partial<Record<string, Capture>>;

/** The dp per image pixel at which one image pixel is one screen pixel. */
function getExportScale(): number {
  return 1 / PixelRatio.get();
}

function OpaqueLayer({ layer, ...callbacks }: CaptureCallbacks & { layer: TextLayer }): ReactElement {
  const captureProps = useViewCapture({ isReady: true, ...callbacks });
  const fontSize = getLayoutFontSize(layer.sizePt * getExportScale(), PixelRatio.get());

  return (
    <LayerAnchor center={{ x: 0, y: 0 }}>
      <LayerText
        testID="export-layer"
        layer={{ ...layer, opacity: 1 }}
        fontSize={fontSize}
        {...captureProps}
      />
    </LayerAnchor>
  );
}

function Composition({
  backdrop,
  photoUri,
  layers,
  capturesById,
  onCapture,
  onError,
}: ExportCanvasProps & { capturesById: CapturesById }): ReactElement {
  const { width, height, backgroundColors } = backdrop;
  const scale = getExportScale();
  const [isBackdropLoaded, setIsBackdropLoaded] = useState(backgroundColors !== null);
  const [loadedIds, setLoadedIds] = useState<string[]>([]);
  const isReady = isBackdropLoaded && Object.keys(capturesById).every((id) => loadedIds.includes(id));
  const captureProps = useViewCapture({ isReady, pixelSize: { width, height }, onCapture, onError });

  function renderCapture({ id, opacity }: TextLayer): ReactElement | undefined {
    const capture = capturesById[id];
    return (
      capture && (
        <Image
          testID="export-layer-image"
          source={{ uri: capture.uri }}
          resizeMethod="none"
          resizeMode="stretch"
          fadeDuration={0}
          style={{ ...capture.size, opacity }}
          onLoad={() => setLoadedIds((ids) => (ids.includes(id) ? ids : [...ids, id]))}
          onError={onError}
        />
      )
    );
  }

  return (
    <View
      testID="export-canvas"
      style={{ width: width * scale, height: height * scale, overflow: 'hidden' }}
      {...captureProps}
    >
      <PhotoBackdrop
        testID="export-photo"
        backgroundColors={backgroundColors}
        photoUri={photoUri}
        resizeMethod="none"
        onLoad={() => setIsBackdropLoaded(true)}
        onError={onError}
      />
      {layers.map((layer) => (
        <StaticLayer key={layer.id} layer={layer} scale={scale}>
          {renderCapture(layer)}
        </StaticLayer>
      ))}
    </View>
  );
}

/**
 * Draws the picture out of sight at the image's own pixel size and captures it. The layers that need
 * rasterizing are captured first, one at a time, and then placed as images.
 */
export function ExportCanvas(props: ExportCanvasProps): ReactElement {
  const [capturesById, setCapturesById] = useState<CapturesById>({});
  const nextLayer = props.layers.find((layer) => needsRasterizing(layer) && !capturesById[layer.id]);

  return (
    <View aria-hidden className="absolute left-0 top-0 size-px overflow-hidden opacity-0">
      {nextLayer ? (
        <OpaqueLayer
          key={nextLayer.id}
          layer={nextLayer}
          onCapture={(capture) => setCapturesById({ ...capturesById, [nextLayer.id]: capture })}
          onError={props.onError}
        />
      ) : (
        <Composition {...props} capturesById={capturesById} />
      )}
    </View>
  );
}
