import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { KeyboardController, KeyboardTouch } from '../controller/types';
import type { Point } from '../layouts/frame';
import { useIsScreenReaderEnabled } from './use-screen-reader';

/**
 * Forwards every finger to the controller. Android sends a second finger to the first finger's view,
 * so one view covers all keys. A screen reader finds keys by touch, so it gets through to them.
 */
export function TouchArea({
  controller,
  children,
}: PropsWithChildren<{ controller: KeyboardController }>): ReactElement {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  /** This view's page position. A touch's own location is unreliable once it has left the view. */
  const originRef = useRef<Point>({ x: 0, y: 0 });

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    originRef.current = {
      x: nativeEvent.pageX - nativeEvent.locationX,
      y: nativeEvent.pageY - nativeEvent.locationY,
    };
  }

  function forwardTouches(phase: KeyboardTouch['phase'], { nativeEvent }: GestureResponderEvent): void {
    const origin = originRef.current;
    for (const { identifier, pageX, pageY } of nativeEvent.changedTouches) {
      controller.handleTouch({ id: Number(identifier), phase, x: pageX - origin.x, y: pageY - origin.y });
    }
  }

  /** A cancelled touch also ends, so the last finger waits for the release or termination that follows. */
  function handleEnd(event: GestureResponderEvent): void {
    if (event.nativeEvent.touches.length > 0) forwardTouches('end', event);
  }

  return (
    <View
      testID="keyboard-touch-area"
      style={[StyleSheet.absoluteFill, !isScreenReaderEnabled && styles.onlyTouchTarget]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderStart={(event) => forwardTouches('start', event)}
      onResponderMove={(event) => forwardTouches('move', event)}
      onResponderEnd={handleEnd}
      onResponderRelease={(event) => forwardTouches('end', event)}
      onResponderTerminate={(event) => forwardTouches('cancel', event)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ onlyTouchTarget: { pointerEvents: 'box-only' } });
