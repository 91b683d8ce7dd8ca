// Renders the SVG files in assets/source to the PNG files that the app configuration references.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';
import { transform } from 'esbuild';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const ASSETS_DIRECTORY = path.join(PROJECT_ROOT, 'assets');

const VIEW_BOXES = {
  square: '0 0 100 100',
  // A launcher shows the middle 72 of 108 dp and never masks the central circle of 66 dp.
  adaptive: '-30 -30 160 160',
  adaptiveMonochrome: '-40 -40 180 180',
  // The bounds of the sun's outer ring.
  disc: '10 13 80 80',
};

/** iOS maps the luminance of an opaque grayscale icon to the user's tint color. */
const TINTED_PALETTE = {
  background: '#000000',
  mood1: '#666666',
  mood2: '#ABABAB',
  mood3: '#FFFFFF',
  mood4: '#8C8C8C',
  mood5: '#4D4D4D',
  onMood: '#000000',
};

function listImages({ light, dark }) {
  const icon = { source: 'sunrise.svg', size: 1024, viewBox: VIEW_BOXES.square };
  // 108 dp at xxxhdpi, the largest size that prebuild generates.
  const adaptiveIcon = { source: 'sunrise.svg', size: 432, viewBox: VIEW_BOXES.adaptive };
  // The splash `imageWidth` of 128 dp at xxxhdpi.
  const disc = { source: 'sunrise.svg', size: 512, viewBox: VIEW_BOXES.disc, isCircular: true };

  return [
    { ...icon, fileName: 'icon.png', palette: light, isOpaque: true },
    // iOS draws its own background behind a dark icon.
    { ...icon, fileName: 'icon-dark.png', palette: dark },
    { ...icon, fileName: 'icon-tinted.png', palette: TINTED_PALETTE, isOpaque: true },
    { ...adaptiveIcon, fileName: 'adaptive-foreground.png', palette: light },
    {
      ...adaptiveIcon,
      fileName: 'adaptive-monochrome.png',
      source: 'sunrise-monochrome.svg',
      viewBox: VIEW_BOXES.adaptiveMonochrome,
    },
    { ...disc, fileName: 'splash-light.png', palette: light },
    { ...disc, fileName: 'splash-dark.png', palette: dark },
    { ...disc, fileName: 'favicon.png', palette: light, size: 48 },
  ];
}

/** Compiles the token file first, because Node 20 cannot import TypeScript. */
async function loadPalettes() {
  const source = await readFile(path.join(PROJECT_ROOT, 'src/theme/tokens.ts'), 'utf8');
  const { code } = await transform(source, { loader: 'ts' });
  const { palettes } = await import(`data:text/javascript,${encodeURIComponent(code)}`);
  return palettes;
}

function findChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find(existsSync);
  if (!executablePath) throw new Error('No executable named "chromium" was found on PATH.');
  return executablePath;
}

async function renderImage(page, image) {
  const { fileName, source, size, viewBox, palette = {}, isOpaque, isCircular } = image;
  const svg = await readFile(path.join(ASSETS_DIRECTORY, 'source', source), 'utf8');
  const colorRules = Object.entries(palette).map(([name, color]) => `.${name} { color: ${color} }`);

  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; background: ${isOpaque ? palette.background : 'none'} }
      svg { display: block; border-radius: ${isCircular ? '50%' : '0'} }
      ${colorRules.join('\n')}
    </style>
    ${svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`)}`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: !isOpaque });
}

const images = listImages(await loadPalettes());
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--disable-background-networking'],
});
try {
  const page = await browser.newPage();
  for (const image of images) {
    await renderImage(page, image);
    console.log(`assets/${image.fileName}`);
  }
} finally {
  await browser.close();
}
