import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '@/photo-text/geometry';

type LayerAnchorProps = PropsWithChildren<{ center: Point; scale?: number; rotationDeg?: number }>;

/** Larger than any layer, so that the platform never wraps a line. The view itself draws nothing. */
const ANCHOR_SIZE = 20_000;

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

/** Lays out its child at its natural size, centres it on a point of the parent and transforms it there. */
export function LayerAnchor({
  center,
  scale = 1,
  rotationDeg = 0,
  children,
}: LayerAnchorProps): ReactElement {
  const transform = [
    { translateX: center.x },
    { translateY: center.y },
    { rotate: `${rotationDeg}deg` },
    { scale },
  ];

  return <View style={[styles.anchor, { transform }]}>{children}</View>;
}
