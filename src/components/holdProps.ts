import type { PressableProps } from 'react-native';

import { durations } from '../theme/motion';

const ACTIONS = [{ name: 'longpress', label: 'Show options' }];

/** Makes a Pressable answer a long press, from a finger or from a screen reader. */
export const holdProps = (onHold: () => void): PressableProps => ({
  delayLongPress: durations.hold,
  onLongPress: onHold,
  accessibilityActions: ACTIONS,
  onAccessibilityAction: onHold,
});
