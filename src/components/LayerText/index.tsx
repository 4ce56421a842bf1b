import type { ComponentPropsWithRef, ReactElement } from 'react';
import { PixelRatio, View, type TextStyle } from 'react-native';
import type { Point } from '@/photo-text/geometry';
import type { TextLayer } from '@/photo-text/project';
import { LAYER_PADDING_EM } from '@/photo-text/text-fitting';
import { getStrokeOffsets, getStrokeRadius } from '@/photo-text/text-rendering';
import { wrapText } from '@/photo-text/text-wrapping';
import { URDU_FONTS } from '@/styles/urdu-fonts';
import { UrduText } from '../UrduText';

type LayerTextProps = ComponentPropsWithRef<typeof View> & { layer: TextLayer; fontSize: number };
type TextCopy = { color: string; offset: Point; hasShadow: boolean };

const NO_OFFSET = { x: 0, y: 0 };
const SHADOW = { color: 'rgba(0, 0, 0, 0.6)', offsetEm: 0.04, radiusEm: 0.09 };

/** Returns the copies of the text from back to front. */
function getTextCopies({ color, strokeColor, shadow }: TextLayer, strokeRadius: number): TextCopy[] {
  if (strokeColor === null) return [{ color, offset: NO_OFFSET, hasShadow: shadow }];
  const offsets = getStrokeOffsets(strokeRadius, PixelRatio.get());
  return [
    // The shadow falls from the bottom of the stroke, which would otherwise cover it.
    { color: strokeColor, offset: { x: 0, y: strokeRadius }, hasShadow: shadow },
    ...offsets.map((offset) => ({ color: strokeColor, offset, hasShadow: false })),
    { color, offset: NO_OFFSET, hasShadow: false },
  ];
}

/** Draws a layer's shadow, stroke and fill, unrotated, in a box that contains all of their ink. */
export function LayerText({ layer, fontSize, ...viewProps }: LayerTextProps): ReactElement {
  const lines = wrapText(layer.text, layer.wrapWidthEm).map((line) => line.text.trimEnd());
  const lineHeight = fontSize * URDU_FONTS[layer.font].lineHeightEm;
  const padding = fontSize * LAYER_PADDING_EM;
  const height = lines.length * lineHeight + 2 * padding;
  const textStyle: TextStyle = {
    height,
    lineHeight,
    textAlign: layer.alignment,
    paddingTop: padding,
    paddingHorizontal: padding,
    marginTop: 0,
    marginHorizontal: 0,
    // Stacks the copies. Unlike absolute positioning, this measures each one the same way.
    marginBottom: -height,
  };
  const shadowStyle: TextStyle = {
    textShadowColor: SHADOW.color,
    textShadowOffset: { width: 0, height: fontSize * SHADOW.offsetEm },
    textShadowRadius: fontSize * SHADOW.radiusEm,
  };

  // Without offscreen compositing, Android applies the opacity to each copy and their overlaps darken.
  return (
    <View
      collapsable={false}
      needsOffscreenAlphaCompositing
      style={{ opacity: layer.opacity }}
      {...viewProps}
    >
      <View aria-hidden style={{ height }}>
        {getTextCopies(layer, getStrokeRadius(layer, fontSize)).map(({ color, offset, hasShadow }, index) => (
          <UrduText
            key={index}
            font={layer.font}
            fontSize={fontSize}
            color={color}
            allowFontScaling={false}
            style={[
              textStyle,
              hasShadow && shadowStyle,
              { transform: [{ translateX: offset.x }, { translateY: offset.y }] },
            ]}
          >
            {lines.join('\n')}
          </UrduText>
        ))}
      </View>
    </View>
  );
}
