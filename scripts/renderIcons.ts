// Renders the SVG files in assets/source to the PNG files that the app configuration references.
import { readFile } from 'node:fs/promises';

import { chromium, type Page } from '@playwright/test';

import { palettes, type Palette } from '@/theme/tokens';

import { chromiumLaunchOptions } from '../e2e/support/chromium';

interface IconImage {
  fileName: string;
  source: string;
  size: number;
  viewBox: string;
  palette?: Partial<Palette>;
  isOpaque?: boolean;
  isCircular?: boolean;
}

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

function listImages(): IconImage[] {
  const { light, dark } = palettes;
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

async function renderImage(page: Page, image: IconImage): Promise<void> {
  const { fileName, source, size, viewBox, palette = {}, isOpaque, isCircular } = image;
  const svg = await readFile(`assets/source/${source}`, 'utf8');
  const background = isOpaque ? palette.background : undefined;
  const colorRules = Object.entries(palette).map(([name, color]) => `.${name} { color: ${color} }`);

  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; background: ${background ?? 'none'} }
      svg { display: block; border-radius: ${isCircular ? '50%' : '0'} }
      ${colorRules.join('\n')}
    </style>
    ${svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`)}`);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: !isOpaque });
}

const browser = await chromium.launch(chromiumLaunchOptions);
try {
  const page = await browser.newPage();
  for (const image of listImages()) {
    await renderImage(page, image);
    console.log(`assets/${image.fileName}`);
  }
} finally {
  await browser.close();
}
