import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { springs } from '../theme/motion';
import { useReducedMotion } from '../theme/ThemeProvider';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button of any shape, which shrinks and dims while it is pressed. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  const shrink = useReducedMotion() ? 0 : 0.04;
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: 1 - 0.3 * pressed.get(),
    transform: [{ scale: 1 - shrink * pressed.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPressIn={() => pressed.set(withSpring(1, springs.press))}
      onPressOut={() => pressed.set(withSpring(0, springs.press))}
      style={[style, feedback]}
      {...props}
    />
  );
}
