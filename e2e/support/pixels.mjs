import sharp from 'sharp';

/** Judges rendered pixels. Nothing here shares code with the app. */

export const READABLE = { ratio: 4.5, share: 0.98 };

const LINEAR = Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});
export const luminance = ([r, g, b]) =>
  0.2126 * LINEAR[r] + 0.7152 * LINEAR[g] + 0.0722 * LINEAR[b];

export async function screenshot(page, style) {
  const png = await page.screenshot({ style });
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return {
    data,
    width: info.width,
    height: info.height,
    scale: info.width / page.viewportSize().width,
  };
}

export const pixelAt = ({ data, width, scale }, x, y) => {
  const at = 3 * (Math.floor(y * scale) * width + Math.floor(x * scale));
  return [...data.subarray(at, at + 3)];
};

export const HIDE_GLYPHS =
  '*, *::placeholder { color: transparent !important; caret-color: transparent !important }';

/** Every text that shows inside an element, icons from a font included, with its box and colour. */
export const textsIn = (locator) =>
  locator.evaluate((root) => {
    const texts = [];
    for (const element of root.querySelectorAll('*')) {
      const isField = element instanceof HTMLInputElement;
      const own = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
      const text = isField
        ? element.value || element.placeholder
        : own.map((node) => node.data).join('');
      let { left, top, right, bottom } = element.getBoundingClientRect();
      for (let outer = element; outer; outer = outer.parentElement) {
        if (getComputedStyle(outer).overflowY === 'visible') continue;
        const clip = outer.getBoundingClientRect();
        [left, top] = [Math.max(left, clip.left), Math.max(top, clip.top)];
        [right, bottom] = [Math.min(right, clip.right), Math.min(bottom, clip.bottom)];
      }
      if (text.trim() === '' || right - left < 1 || bottom - top < 1) continue;
      const { color } = getComputedStyle(
        element,
        isField && !element.value ? '::placeholder' : null,
      );
      texts.push({ text, left, top, right, bottom, color: color.match(/[\d.]+/g).map(Number) });
    }
    return texts;
  });

/** The share of a text's box that reaches the ratio, after an optional flat veil of one grey. */
export function readableShare(
  { data, width, scale },
  box,
  color = box.color,
  veil = { grey: 0, opacity: 0 },
) {
  const ink = luminance(color) + 0.05;
  const veiled = LINEAR.map(
    (_, byte) => LINEAR[Math.round(byte + (veil.grey - byte) * veil.opacity)],
  );
  let [readable, all] = [0, 0];
  for (let y = Math.ceil(box.top * scale); y < Math.floor(box.bottom * scale); y++) {
    for (let x = Math.ceil(box.left * scale); x < Math.floor(box.right * scale); x++, all++) {
      const at = 3 * (y * width + x);
      const ground =
        0.2126 * veiled[data[at]] +
        0.7152 * veiled[data[at + 1]] +
        0.0722 * veiled[data[at + 2]] +
        0.05;
      if (Math.max(ink, ground) / Math.min(ink, ground) >= READABLE.ratio) readable++;
    }
  }
  return all === 0 ? 1 : readable / all;
}

/** The texts inside an element that fail, as "text (share)". Throws if it holds no text at all. */
export async function unreadableIn(locator) {
  const texts = await textsIn(locator);
  if (texts.length === 0) throw new Error('There is no text to judge.');
  const ground = await screenshot(locator.page(), HIDE_GLYPHS);
  return texts
    .map((text) => ({ ...text, share: readableShare(ground, text) }))
    .filter(({ share, color }) => share < READABLE.share || color.length > 3)
    .map(({ text, share }) => `${text} (${(100 * share).toFixed(1)}%)`);
}

export const toneOf = async (locator) =>
  luminance((await locator.evaluate((node) => getComputedStyle(node).color)).match(/\d+/g)) > 0.5
    ? 'light'
    : 'dark';

/** Mean absolute difference over all pixels and channels, 0 to 255. */
export function difference(a, b) {
  let sum = 0;
  for (let at = 0; at < a.data.length; at++) sum += Math.abs(a.data[at] - b.data[at]);
  return sum / a.data.length;
}
