import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_SIZE = 16;

/** In a browser the system's text setting is the root font size, and the web renderer takes rem. */
export const scalable = (size: number): number =>
  `${size / DEFAULT_FONT_SIZE}rem` as unknown as number;

const measure = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

let scale = measure();
window.addEventListener('resize', () => (scale = measure()));

function subscribe(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);
