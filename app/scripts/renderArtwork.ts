import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { COLORS } from '../src/config/theme';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SIZE = 1024;
// Android crops an adaptive icon to its central two thirds.
const ADAPTIVE_ICON_PADDING = ICON_SIZE / 4;
const ROUNDED_MASK = Buffer.from(
  `<svg width="${ICON_SIZE}" height="${ICON_SIZE}"><rect width="100%" height="100%" rx="24%"/></svg>`,
);

function loadSource(name: string): Sharp {
  return sharp(path.join(ASSETS_DIRECTORY, 'source', `${name}.svg`));
}

async function renderArtwork(): Promise<void> {
  const icon = await loadSource('logo').flatten({ background: COLORS.light.accent }).toBuffer();
  const images = {
    'icon.png': sharp(icon),
    'logo.png': sharp(icon).composite([{ input: ROUNDED_MASK, blend: 'dest-in' }]),
    'adaptive-icon.png': loadSource('logo').extend({
      top: ADAPTIVE_ICON_PADDING,
      right: ADAPTIVE_ICON_PADDING,
      bottom: ADAPTIVE_ICON_PADDING,
      left: ADAPTIVE_ICON_PADDING,
      background: 'transparent',
    }),
    'notification-icon.png': loadSource('logo').resize(96),
    'welcome.webp': loadSource('welcome').webp({ quality: 92, smartSubsample: true }),
  };
  for (const [fileName, image] of Object.entries(images))
    await image.toFile(path.join(ASSETS_DIRECTORY, fileName));
}

void renderArtwork();
