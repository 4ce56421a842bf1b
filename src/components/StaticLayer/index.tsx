import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import type { TextLayer } from '@/photo-text/project';
import { getLayoutFontSize } from '@/photo-text/text-rendering';
import { LayerAnchor } from '../LayerAnchor';
import { LayerText } from '../LayerText';

type StaticLayerProps = {
  layer: TextLayer;
  /** The canvas's dp per image pixel. */
  scale: number;
  /** A capture of the layer's `LayerText` to show in its place. */
  children?: ReactElement;
};

/** A text layer at its position in a thumbnail or an export. */
export function StaticLayer({ layer, scale, children }: StaticLayerProps): ReactElement {
  const fontSize = getLayoutFontSize(layer.sizePt * scale, PixelRatio.get());

  return (
    <LayerAnchor
      center={{ x: layer.x * scale, y: layer.y * scale }}
      scale={(layer.sizePt * scale) / fontSize}
      rotationDeg={layer.rotationDeg}
    >
      {children ?? <LayerText layer={layer} fontSize={fontSize} />}
    </LayerAnchor>
  );
}
