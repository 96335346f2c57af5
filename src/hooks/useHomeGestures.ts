import { useMemo, useState } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { GestureName } from '../domain/types';
import { durations } from '../theme/motion';

const SLOP = 16;
const SWIPE = { distance: 48, velocity: 500 };

interface HomeGestures {
  gesture: ComposedGesture;
  /** For the view inside the detector. */
  watchTouches: ViewProps;
}

function swipeOf(x: number, y: number, speed: number): GestureName | undefined {
  if (Math.hypot(x, y) < SWIPE.distance && speed < SWIPE.velocity) return undefined;
  if (Math.abs(y) >= Math.abs(x)) return y < 0 ? 'swipeUp' : 'swipeDown';
  return x < 0 ? 'swipeLeft' : undefined;
}

/** Swipes work from anywhere; holding and double-tapping only on what is not a control. */
export function useHomeGestures(
  onGesture: (name: GestureName | 'hold') => void,
  isScrollable: boolean,
): HomeGestures {
  const [space] = useState(() => {
    let isEmpty = false;
    const note = (value: boolean) => (): false => {
      isEmpty = value;
      return false;
    };
    // A touch comes down through here, and bubbles back up only if no control has claimed it.
    const watchTouches = {
      onStartShouldSetResponderCapture: note(false),
      onStartShouldSetResponder: note(true),
    };
    return { watchTouches, isEmpty: () => isEmpty };
  });

  const gesture = useMemo(() => {
    const swipe = Gesture.Pan()
      .withTestId('home-swipe')
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-SLOP, SLOP])
      .onEnd(({ translationX, translationY, velocityX, velocityY }, isComplete) => {
        const name = swipeOf(translationX, translationY, Math.hypot(velocityX, velocityY));
        if (isComplete && name && (!isScrollable || name === 'swipeLeft')) onGesture(name);
      });
    // While Home overflows, a vertical drag is a scroll.
    if (isScrollable) swipe.failOffsetY([-SLOP, SLOP]);
    else swipe.activeOffsetY([-SLOP, SLOP]);

    const hold = Gesture.LongPress()
      .runOnJS(true)
      // Longer than a control's own hold, which this would cancel.
      .minDuration(durations.hold + 50)
      .onStart(() => space.isEmpty() && onGesture('hold'));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(3 * SLOP)
      .onStart(() => space.isEmpty() && onGesture('doubleTap'));
    return Gesture.Race(swipe, hold, doubleTap);
  }, [onGesture, isScrollable, space]);

  return { gesture, watchTouches: space.watchTouches };
}
