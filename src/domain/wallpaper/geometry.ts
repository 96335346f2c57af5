export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** Which part of an image that overflows the screen is shown: 0 the start, 1 the end. */
export interface Focus {
  x: number;
  y: number;
}

export const CENTRED: Focus = { x: 0.5, y: 0.5 };

/** Bounds the bitmap that is dragged about, whatever the shape of the photo. */
const WORKING_COPY = { pixels: 10_000_000, side: 8192 };
/** Bounds the pixels that JavaScript has to decode and read. */
const SAMPLE_PIXELS = 400_000;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const wholeOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

const coverScale = (image: Size, screen: Size): number =>
  Math.max(screen.width / image.width, screen.height / image.height);

/** Where an image lies, in the screen's coordinates, when it covers the screen. */
export function coverBox(image: Size, screen: Size, focus: Focus): Box {
  const scale = coverScale(image, screen);
  const [width, height] = [image.width * scale, image.height * scale];
  const [x, y] = [(screen.width - width) * focus.x, (screen.height - height) * focus.y];
  return { x, y, width, height };
}

/** The whole pixels of an image that `coverBox` puts on the screen. */
export function visibleCrop(image: Size, screen: Size, focus: Focus): Box {
  const size = scaleSize(screen, 1 / coverScale(image, screen));
  const x = Math.round((image.width - size.width) * focus.x);
  const y = Math.round((image.height - size.height) * focus.y);
  return { x, y, ...size };
}

export function dragFocus(image: Size, screen: Size, from: Focus, drag: Focus): Focus {
  const { width, height } = coverBox(image, screen, from);
  const move = (start: number, distance: number, spare: number): number =>
    spare < 1 ? start : clamp(start - distance / spare, 0, 1);
  return {
    x: move(from.x, drag.x, width - screen.width),
    y: move(from.y, drag.y, height - screen.height),
  };
}

/** The size at which a photo just covers the screen's pixels, within the bounds above. */
export const workingSize = (photo: Size, screenPixels: Size): Size =>
  scaleSize(
    photo,
    Math.min(
      coverScale(photo, screenPixels),
      Math.sqrt(WORKING_COPY.pixels / (photo.width * photo.height)),
      WORKING_COPY.side / Math.max(photo.width, photo.height),
    ),
  );

/**
 * How to make the small copy. Shrinking by an odd whole number lands each new pixel exactly on an
 * old one, so fine detail keeps its true lights and darks and is not averaged to grey.
 */
export function samplingPlan({ width, height }: Size): { crop: Box; size: Size } {
  let step = 1;
  while ((width * height) / step ** 2 > SAMPLE_PIXELS) step += 2;
  const size = { width: Math.floor(width / step), height: Math.floor(height / step) };
  return { crop: wholeOf(scaleSize(size, step)), size };
}

export function unionOf(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

export const grow = ({ x, y, width, height }: Box, margin: number): Box => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

/** Everywhere that a box can be while content `travel` taller than its viewport scrolls. */
export function sweep(box: Box, viewport: Box, travel: number): Box {
  const y = Math.max(viewport.y, box.y - travel);
  const bottom = Math.min(viewport.y + viewport.height, box.y + box.height);
  return { ...box, y, height: Math.max(0, bottom - y) };
}
