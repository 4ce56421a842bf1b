import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { css } from 'react-native-reanimated';

const styles = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

/** Pulses the placeholder shapes in `children` while content loads. */
export function Skeleton({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={styles.pulse}>
      {children}
    </Animated.View>
  );
}
