import type { ComponentPropsWithRef, ReactElement } from 'react';
import { PixelRatio, Platform, View, type TextStyle } from 'react-native';
import type { Point } from '@/photo-text/geometry';
import type { TextLayer } from '@/photo-text/project';
import { estimateLayerSizeEm, LAYER_PADDING_EM } from '@/photo-text/text-fitting';
import { getStrokeFontSize, getStrokeOffsets } from '@/photo-text/text-rendering';
import { wrapText, type Line } from '@/photo-text/text-wrapping';
import { URDU_FONTS } from '@/styles/urdu-fonts';
import { UrduText } from '../UrduText';

type LayerTextProps = ComponentPropsWithRef<typeof View> & { layer: TextLayer; fontSize: number };
type PaintProps = { layer: TextLayer; lines: Line[]; fontSize: number; color: string };

const FILL_OFFSETS = [{ x: 0, y: 0 }];
const SHADOW = { color: 'rgba(0, 0, 0, 0.6)', offsetEm: 0.04, radiusEm: 0.09 };

/** Draws the text once at each offset. Only the first copy casts the shadow. */
function TextCopies({
  layer,
  lines,
  fontSize,
  color,
  offsets,
  hasShadow,
}: PaintProps & { offsets: Point[]; hasShadow: boolean }): ReactElement {
  const text = lines.map((line) => line.text.trimEnd()).join('\n');
  const height = estimateLayerSizeEm(lines, layer.font).height * fontSize;
  const textStyle: TextStyle = {
    height,
    lineHeight: fontSize * URDU_FONTS[layer.font].lineHeightEm,
    textAlign: layer.alignment,
    // Android otherwise clips overhanging ink at the inner edge of the padding.
    overflow: 'visible',
    paddingTop: fontSize * LAYER_PADDING_EM,
    paddingHorizontal: fontSize * LAYER_PADDING_EM,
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

  return (
    <View aria-hidden style={{ height }}>
      {offsets.map(({ x, y }, index) => (
        <UrduText
          key={index}
          font={layer.font}
          fontSize={fontSize}
          color={color}
          allowFontScaling={false}
          style={[
            textStyle,
            hasShadow && index === 0 && shadowStyle,
            { transform: [{ translateX: x }, { translateY: y }] },
          ]}
        >
          {text}
        </UrduText>
      ))}
    </View>
  );
}

function Stroke(props: PaintProps): ReactElement {
  const { layer, lines, fontSize } = props;
  const sizeEm = estimateLayerSizeEm(lines, layer.font);
  const height = sizeEm.height * fontSize;
  // Android keeps no bitmap per copy, and its letter widths match the fill's only at the same size.
  const copyFontSize =
    Platform.OS === 'ios' ? getStrokeFontSize(fontSize, sizeEm, PixelRatio.get()) : fontSize;
  const offsets = getStrokeOffsets((copyFontSize * layer.strokeWidth) / 100, PixelRatio.get());
  const transform = [{ scale: fontSize / copyFontSize }];

  return (
    <View className="items-center justify-center" style={{ height, marginBottom: -height, transform }}>
      <TextCopies {...props} fontSize={copyFontSize} offsets={offsets} hasShadow={layer.shadow} />
    </View>
  );
}

/** Draws a layer's shadow, stroke and fill, unrotated, in a box that contains all of their ink. */
export function LayerText({ layer, fontSize, ...viewProps }: LayerTextProps): ReactElement {
  const { color, strokeColor, shadow, opacity } = layer;
  const sharedProps = { layer, fontSize, lines: wrapText(layer.text, layer.wrapWidthEm) };

  // Without offscreen compositing, Android applies the opacity to each copy and their overlaps darken.
  return (
    <View collapsable={false} needsOffscreenAlphaCompositing style={{ opacity }} {...viewProps}>
      {strokeColor !== null && <Stroke {...sharedProps} color={strokeColor} />}
      <TextCopies
        {...sharedProps}
        color={color}
        offsets={FILL_OFFSETS}
        hasShadow={shadow && strokeColor === null}
      />
    </View>
  );
}
