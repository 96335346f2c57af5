// Draws the app icon: a sun half risen over still water.
import sharp from 'sharp';

const mark = `
  <g fill="#F6F1E7">
    <path d="M372 520a140 140 0 0 1 280 0z"/>
    <rect x="322" y="552" width="380" height="28" rx="14"/>
    <rect x="412" y="612" width="200" height="28" rx="14"/>
  </g>`;
const draw = (viewBox, body, size, file) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`))
    .resize(size)
    .png({ palette: true })
    .toFile(`assets/${file}`);

await draw('0 0 1024 1024', mark, 1024, 'icon-foreground.png');
await draw(
  '192 192 640 640',
  `<path d="M0 0h1024v1024H0z" fill="#2F5D56"/>${mark}`,
  512,
  'icon.png',
);
