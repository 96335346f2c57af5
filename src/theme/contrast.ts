import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import { TARGET_CONTRAST } from '../domain/wallpaper/cover';

extend([a11y]);

/** Lightens or darkens a colour, keeping its hue, until it reads on every one of `grounds`. */
export function readableOn(color: string, grounds: string[], direction: 'light' | 'dark'): string {
  const { h, s, l } = colord(color).toHsl();
  const step = direction === 'light' ? 2 : -2;
  for (let lightness = l; ; lightness += step) {
    const candidate = colord({ h, s, l: lightness });
    const reads = grounds.every((ground) => candidate.contrast(ground) >= TARGET_CONTRAST);
    if (reads || lightness < 0 || lightness > 100) return candidate.toHex();
  }
}

export const withOpacity = (color: string, opacity: number): string =>
  colord(color).alpha(opacity).toRgbString();

export const greyColor = (grey: number): string => colord({ r: grey, g: grey, b: grey }).toHex();
