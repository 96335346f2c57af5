import { BackHandler } from 'react-native';

import { durations } from '../theme/motion';

const SLOP = 10;

const backListeners: (() => boolean | null | undefined)[] = [];

/** The system's Back button: the newest listener goes first, until one takes it. */
export const pressBack = (): void =>
  void [...backListeners].reverse().some((listener) => listener());

const scrolls = (target: EventTarget): boolean =>
  target instanceof HTMLElement &&
  target.scrollHeight > target.clientHeight &&
  getComputedStyle(target).overflowY === 'auto';

/** Gives the page what Android gives an app, where a browser differs. */
export function behaveLikeAPhone(): void {
  BackHandler.addEventListener = (_name, listener) => {
    const handler = listener as () => boolean;
    backListeners.push(handler);
    return {
      remove() {
        if (backListeners.includes(handler))
          backListeners.splice(backListeners.indexOf(handler), 1);
      },
    };
  };
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && pressBack(), true);

  // A browser clicks at the end of a mouse swipe, and on whatever a long press has just opened.
  let down: PointerEvent | undefined;
  window.addEventListener('pointerdown', (event) => (down = event), true);
  window.addEventListener(
    'click',
    (click) => {
      // A keyboard, a screen reader or a script clicks with no pointer behind it.
      if (!down || click.detail === 0) return;
      const hasMoved =
        down.pointerType === 'mouse' && Math.hypot(click.x - down.x, click.y - down.y) > SLOP;
      const wasHeld = click.timeStamp - down.timeStamp > durations.hold;
      const isElsewhere = wasHeld && !(click.target as Node).contains(down.target as Node);
      if (hasMoved || isElsewhere) click.stopPropagation();
    },
    true,
  );
  // Left to the browser, a swipe ends in an unseen fling, and the next tap only stops it.
  window.addEventListener(
    'touchmove',
    (move) => {
      const touch = move.touches[0];
      const distance =
        down && touch ? Math.hypot(touch.clientX - down.x, touch.clientY - down.y) : 0;
      if (move.cancelable && distance > SLOP && !move.composedPath().some(scrolls))
        move.preventDefault();
    },
    { passive: false },
  );
  window.addEventListener(
    'contextmenu',
    (event) => down?.pointerType === 'touch' && event.preventDefault(),
  );
}
