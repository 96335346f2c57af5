import sharp from 'sharp';

export const asFile = (buffer, type = 'png') => ({
  name: `image.${type}`,
  mimeType: `image/${type}`,
  buffer,
});

/** `paint(x, y)` returns a grey, or RGB with an optional alpha. */
export function draw(paint, width = 824, height = 1830) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let at = 0; at < width * height; at++) {
    const color = paint(at % width, Math.floor(at / width));
    data.set(typeof color === 'number' ? [color, color, color] : color, at * 4);
  }
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export const png = async (...args) =>
  asFile(
    await draw(...args)
      .png()
      .toBuffer(),
  );

const noise = (x, y) =>
  Math.floor(Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) * 256) % 256;
const SATURATED = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
  [0, 255, 255],
  [255, 0, 255],
];

/** Each with the colour of text that the spec's rule gives it, where the rule is not on its edge. */
export const HARD_IMAGES = {
  white: [() => png(() => 255), 'dark'],
  black: [() => png(() => 0), 'light'],
  'grey under 0.5': [() => png(() => 125), 'light'],
  'grey over 0.5': [() => png(() => 130), 'dark'],
  halves: [() => png((x, y) => (y < 915 ? 255 : 0))],
  'a bright band': [() => png((x, y) => (y > 560 && y < 640 ? 255 : 20)), 'light'],
  'fine checks': [() => png((x, y) => ((x + y) % 2) * 255)],
  noise: [() => png(noise)],
  'saturated colours': [() => png((x) => SATURATED[Math.floor(x / 40) % 6])],
  transparency: [() => png((x) => [255, 255, 255, x < 200 ? 255 : 0]), 'light'],
  'a panorama': [() => png((x) => (x % 80 < 50 ? 240 : 10), 6000, 500), 'dark'],
  '1 × 1': [() => png(() => 180, 1, 1), 'dark'],
};
