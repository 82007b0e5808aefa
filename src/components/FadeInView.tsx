import {type ReactElement, useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {TRANSITION_DURATION_MS} from '../theme/theme';

interface FadeInViewProps extends ViewProps {
  /** The vertical distance from which the view slides in. */
  offsetY?: number;
}

export function FadeInView({
  offsetY = 0,
  style,
  ...viewProps
}: FadeInViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: TRANSITION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * offsetY}],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
