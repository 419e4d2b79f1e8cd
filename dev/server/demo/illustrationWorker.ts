import { readFile, rename } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import sharp from 'sharp';

const ICONS_PATH = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json');
const BACKDROP_HUES = [40, 150, 205, 18, 255, 345, 180];

/** Returns the SVG of a drawing in a photo studio. `drawing` is the body of a 32 × 32 SVG. */
function createScene(drawing: string, hue: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1100">
    <radialGradient id="backdrop" cy="0.45" r="0.8">
      <stop stop-color="hsl(${hue}, 100%, 97%)"/>
      <stop offset="1" stop-color="hsl(${hue}, 72%, 81%)"/>
    </radialGradient>
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="170%">
      <feDropShadow dx="0" dy="30" stdDeviation="24" flood-color="hsl(${hue}, 50%, 25%)" flood-opacity="0.3"/>
    </filter>
    <rect width="100%" height="100%" fill="url(#backdrop)"/>
    <g filter="url(#shadow)"><g transform="translate(146 246) scale(19)">${drawing}</g></g>
  </svg>`;
}

/** Writes a JPEG to each path. The file's base name is the name of a Fluent Emoji drawing. */
export async function renderIllustrations(outputPaths: string[]): Promise<void> {
  const { icons } = JSON.parse(await readFile(ICONS_PATH, 'utf8'));
  await Promise.all(
    outputPaths.map(async (outputPath, index) => {
      const scene = createScene(
        icons[path.parse(outputPath).name].body,
        BACKDROP_HUES[index % BACKDROP_HUES.length] ?? 0,
      );
      const temporaryPath = `${outputPath}.${process.pid}`;
      await sharp(Buffer.from(scene)).jpeg({ quality: 95 }).toFile(temporaryPath);
      await rename(temporaryPath, outputPath);
    }),
  );
}
