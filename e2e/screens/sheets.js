import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const GROUND = '#D9D6CE';
const GAP = 20;
const CAPTION = 28;
const SHEET_WIDTH = 2900;

const README_IMAGES = join(import.meta.dirname, '../../docs/images');
const README_PICTURES = {
  phone: {
    resident: ['home', 'parking', 'new-pass', 'ticket'],
    admin: ['admin', 'admin-members', 'admin-lookup', 'admin-invite'],
  },
  laptop: { laptop: ['admin-members'] },
};

const svg = ({ width, height }, content) =>
  Buffer.from(`<svg width="${width}" height="${height}">${content}</svg>`);

const onGround = (width, height, layers) =>
  sharp({ create: { width, height, channels: 3, background: GROUND } }).composite(layers);

/** Packs shots of `{ name, image, height }` into columns, and the columns into numbered sheets. */
export async function writeContactSheets(shots, { width }, pathStart) {
  const height = Math.max(...shots.map((shot) => shot.height)) + 2 * CAPTION + GAP;
  const perSheet = Math.floor(SHEET_WIDTH / (width + GAP));
  const columns = [];

  for (const shot of shots) {
    const hasRoom = ({ top }) => top + CAPTION + shot.height <= height;
    if (!columns.some(hasRoom)) {
      columns.push({ left: GAP + (columns.length % perSheet) * (width + GAP), top: 0, layers: [] });
    }
    const column = columns.find(hasRoom);
    const { left, top } = column;
    const caption = `<text y="21" font-family="sans-serif" font-size="20">${shot.name}</text>`;
    column.layers.push(
      { input: svg({ width, height: CAPTION }, caption), left, top },
      { input: shot.image, left, top: top + CAPTION },
    );
    column.top += CAPTION + shot.height;
  }

  for (let number = 1; columns.length > 0; number++) {
    const own = columns.splice(0, perSheet);
    const layers = own.flatMap((column) => column.layers);
    await onGround(GAP + own.length * (width + GAP), height, layers).toFile(
      `${pathStart}-${number}.png`,
    );
  }
}

export const isInReadme = (variant, screen) =>
  Object.values(README_PICTURES[variant.name] ?? {}).some((names) => names.includes(screen.name));

/** Writes each of the README's pictures whose screens are all among `images`, a Map by name. */
export async function writeReadmePictures({ name, viewport }, images) {
  const { width, height } = viewport;
  // A thick outline just outside the screen covers its corners.
  const corners = svg(
    viewport,
    `<rect x="-10" y="-10" width="${width + 20}" height="${height + 20}" rx="32" fill="none" stroke="${GROUND}" stroke-width="20"/>`,
  );

  for (const [picture, names] of Object.entries(README_PICTURES[name] ?? {})) {
    if (!names.every((screen) => images.has(screen))) continue;
    const layers = names.flatMap((screen, index) =>
      [images.get(screen), corners].map((input) => ({
        input,
        left: GAP + index * (width + GAP),
        top: GAP,
      })),
    );
    await mkdir(README_IMAGES, { recursive: true });
    await onGround(GAP + names.length * (width + GAP), height + 2 * GAP, layers)
      .png({ palette: true, dither: 0 })
      .toFile(join(README_IMAGES, `${picture}.png`));
  }
}
