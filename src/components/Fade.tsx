import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../theme/motion';
import { useReducedMotion } from '../theme/ThemeProvider';

interface Props extends ViewProps {
  isVisible?: boolean;
  /** Its opacity when it mounts. */
  from?: number;
  /** How far below its place it starts. */
  rise?: number;
}

export function Fade({
  isVisible = true,
  from = 0,
  rise = 0,
  style,
  ...props
}: Props): ReactElement {
  const isReduced = useReducedMotion();
  const distance = isReduced ? 0 : rise;
  const shown = useSharedValue(from);
  useEffect(() => {
    const duration = isReduced ? durations.reduced : isVisible ? durations.enter : durations.leave;
    shown.set(withTiming(isVisible ? 1 : 0, { duration, easing: Easing.out(Easing.quad) }));
  }, [isVisible, isReduced, shown]);
  const fade = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * distance }],
  }));
  return <Animated.View style={[style, fade]} {...props} />;
}
