import { toByteArray } from 'base64-js';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import UPNG from 'upng-js';

import type { Box, Size } from '../domain/wallpaper/geometry';
import { discardTemporary } from './photoFiles';

export interface Picture extends Size {
  uri: string;
}

/** Given the upright image's size: the part to keep, and the size to scale it to. */
export type Cut = (size: Size) => { crop: Box; size: Size };

async function redraw(source: Picture, cut: Cut, options: SaveOptions): Promise<ImageResult> {
  // The manipulator decodes a file at full size; expo-image scales while it decodes.
  const decoded = await Image.loadAsync(source.uri, {
    maxWidth: source.width,
    maxHeight: source.height,
  });
  const bitmaps: { release(): void }[] = [decoded];
  try {
    const context = ImageManipulator.manipulate(decoded);
    bitmaps.push(context);
    const whole = await context.renderAsync();
    bitmaps.push(whole);
    const { crop, size } = cut({ width: whole.width, height: whole.height });
    const result = await context
      .crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height })
      .resize(size)
      .renderAsync();
    bitmaps.push(result);
    return await result.saveAsync(options);
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
  }
}

/**
 * Writes a temporary JPEG, in which transparent pixels are black. The source is decoded no larger
 * than its given size.
 */
export const cutToJpeg = (source: Picture, cut: Cut, quality: number): Promise<Picture> =>
  redraw(source, cut, { format: SaveFormat.JPEG, compress: quality });

export async function cutToPixels(
  source: Picture,
  cut: Cut,
): Promise<Size & { rgba: ArrayLike<number> }> {
  const png = await redraw(source, cut, { format: SaveFormat.PNG, base64: true });
  discardTemporary(png.uri);
  const [rgba] = UPNG.toRGBA8(UPNG.decode(toByteArray(png.base64 ?? '').buffer as ArrayBuffer));
  return { width: png.width, height: png.height, rgba: new Uint8Array(rgba!) };
}
