import { fromByteArray, toByteArray } from 'base64-js';

import type { StoredSample } from '../types';
import { clamp, type Box, type Size } from './geometry';

const CELL_DP = 8;
/** From this relative luminance upward, dark text reads with no help. */
const BRIGHT_ENOUGH = 0.21;

/** A step in grey from one cell to the next that counts fully as detail. No step counts for more. */
const DETAIL_STEP = 14;

/** A grid over an image. Each cell holds three greys, 0 to 255. */
export interface Sample extends Size {
  /** The side of a cell, in the units of `width` and `height`. */
  cell: number;
  mean: Uint8Array;
  lightest: Uint8Array;
  darkest: Uint8Array;
}

/** The relative luminance of each sRGB grey, as WCAG defines it. */
const LINEAR = Float64Array.from({ length: 256 }, (_, grey) => {
  const value = grey / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

export const luminanceOfGrey = (grey: number): number => LINEAR[grey]!;

const greyOfLuminance = (luminance: number): number =>
  255 * (luminance <= 0.0031308 ? luminance * 12.92 : 1.055 * luminance ** (1 / 2.4) - 0.055);

/**
 * Reads opaque RGBA pixels. A colour's lightest bound is the grey of the same luminance. Its
 * darkest bound is its luma where it needs help, since a white veil lifts a saturated colour more
 * slowly than it lifts the grey of the same luminance.
 */
export function samplePixels(
  rgba: ArrayLike<number>,
  { width, height }: Size,
  cell: number,
): Sample {
  const columns = Math.ceil(width / cell);
  const length = columns * Math.ceil(height / cell);
  const [mean, lightest, darkest] = [0, 1, 2].map(() => new Uint8Array(length)) as [
    Uint8Array,
    Uint8Array,
    Uint8Array,
  ];
  for (let index = 0; index < length; index++) {
    const left = (index % columns) * cell;
    const top = Math.floor(index / columns) * cell;
    const [right, bottom] = [Math.min(width, left + cell), Math.min(height, top + cell)];
    let sum = 0;
    let most = 0;
    let least = 1;
    let leastLuma = 255;
    for (let y = top; y < bottom; y++) {
      for (let at = (y * width + left) * 4, end = (y * width + right) * 4; at < end; at += 4) {
        const r = rgba[at]!;
        const g = rgba[at + 1]!;
        const b = rgba[at + 2]!;
        const luma = 0.2126 * r + 0.7152 * g + 0.0722 * b;
        const luminance = 0.2126 * LINEAR[r]! + 0.7152 * LINEAR[g]! + 0.0722 * LINEAR[b]!;
        sum += luma;
        if (luminance > most) most = luminance;
        if (luminance < least) least = luminance;
        if (luminance < BRIGHT_ENOUGH && luma < leastLuma) leastLuma = luma;
      }
    }
    mean[index] = Math.round(sum / ((right - left) * (bottom - top)));
    lightest[index] = Math.round(greyOfLuminance(most));
    darkest[index] = Math.round(Math.min(leastLuma, greyOfLuminance(least)));
  }
  return { width, height, cell, mean, lightest, darkest };
}

/** The side, in an image's pixels, of a cell that is about 8 dp when the image covers a screen. */
export const cellFor = (image: Size, screen: Size): number =>
  Math.max(
    1,
    Math.round(CELL_DP * Math.min(image.width / screen.width, image.height / screen.height)),
  );

export interface Reading {
  /** The spec's average luminance, 0 to 1. */
  average: number;
  /** From 0 where it is detail all over to 1 for a clear sky. */
  smoothness: number;
  lightest: number;
  darkest: number;
}

/** What lies behind a box, given where on the screen the sampled image lies. */
export function readBehind(sample: Sample, placement: Box, box: Box): Reading {
  const span = (from: number, size: number, extent: number, pixels: number): [number, number] => {
    const cellAt = (point: number): number =>
      Math.floor(clamp((point / extent) * pixels, 0, pixels - 1) / sample.cell);
    return [cellAt(from), cellAt(from + size)];
  };
  const [left, right] = span(box.x - placement.x, box.width, placement.width, sample.width);
  const [top, bottom] = span(box.y - placement.y, box.height, placement.height, sample.height);
  const { cell, width, height, mean, lightest, darkest } = sample;
  const columns = Math.ceil(width / cell);
  let [area, sum, even, most, least] = [0, 0, 0, 0, 255];
  // Hermes interprets this loop, so it makes no calls.
  for (let row = top; row <= bottom; row++) {
    const rowHeight = Math.min(cell, height - row * cell);
    const above = row > top ? columns : 0;
    for (let column = left, index = row * columns + left; column <= right; column++, index++) {
      const weight = rowHeight * (column < columns - 1 ? cell : width - column * cell);
      const step = mean[index]! - mean[index - (column > left ? 1 : 0) - above]!;
      area += weight;
      sum += mean[index]! * weight;
      const calm = DETAIL_STEP - (step < 0 ? -step : step);
      if (calm > 0) even += calm * weight;
      if (lightest[index]! > most) most = lightest[index]!;
      if (darkest[index]! < least) least = darkest[index]!;
    }
  }
  return {
    average: sum / area / 255,
    smoothness: even / area / DETAIL_STEP,
    lightest: most,
    darkest: least,
  };
}

export const packSample = (sample: Sample): StoredSample => ({
  ...sample,
  mean: fromByteArray(sample.mean),
  lightest: fromByteArray(sample.lightest),
  darkest: fromByteArray(sample.darkest),
});

export const unpackSample = (stored: StoredSample): Sample => ({
  ...stored,
  mean: toByteArray(stored.mean),
  lightest: toByteArray(stored.lightest),
  darkest: toByteArray(stored.darkest),
});
