import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  css,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { colors } from '@/styles/colors';
import type { AddListener } from '@/utils/event-emitter';

const RING_SIZE = 116;
const BUTTON_SIZE = 76;
const SILENT_RING_SCALE = 0.8;
const VOLUME_TRANSITION_MS = 120;

export type MicControl = {
  isListening: boolean;
  onVolume: AddListener<number>;
  onStart: () => void;
  onStop: () => void;
};

/** Suits the app and both keyboard themes. While it listens, one ring pulses and one follows the volume. */
export function MicButton({ isListening, onVolume, onStart, onStop }: MicControl): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isAnimated = isListening && !isMotionReduced;
  const volume = useSharedValue(0);
  const volumeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: SILENT_RING_SCALE + (1 - SILENT_RING_SCALE) * volume.get() }],
  }));

  useEffect(() => {
    const showVolume = (level: number): void =>
      volume.set(withTiming(level, { duration: VOLUME_TRANSITION_MS }));
    if (isAnimated) return onVolume(showVolume);
    showVolume(0);
  }, [isAnimated, onVolume, volume]);

  return (
    <Pressable
      role="button"
      aria-label={isListening ? 'Stop listening' : 'Start listening'}
      style={styles.touchTarget}
      onPress={isListening ? onStop : onStart}
    >
      {({ pressed }) => (
        <>
          {isAnimated && <Animated.View style={[styles.ring, animations.pulse]} />}
          <Animated.View style={[styles.ring, volumeStyle]} />
          <View style={[styles.button, pressed && styles.pressedButton]}>
            <Icon name={isListening ? 'stop' : 'mic'} size={isListening ? 28 : 34} />
          </View>
        </>
      )}
    </Pressable>
  );
}

const animations = css.create({
  pulse: {
    opacity: 0.5,
    animationName: {
      from: { opacity: 1, transform: [{ scale: SILENT_RING_SCALE }] },
      to: { opacity: 0, transform: [{ scale: 1.15 }] },
    },
    animationDuration: 1400,
    animationTimingFunction: 'ease-out',
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  touchTarget: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    backgroundColor: `${colors.accent}33`,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  pressedButton: { opacity: 0.8, transform: [{ scale: 0.94 }] },
});
