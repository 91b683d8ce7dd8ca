import { palettes } from '@/theme/tokens';

import { test } from '../support/app';
import { DEVICES, emulateDevice } from '../support/devices';
import { openScene } from '../support/scenes';

const PICTURES = [
  ['today-filled', 'light'],
  ['calendar', 'light'],
  ['insights', 'light'],
  ['year', 'dark'],
  ['tag-detail', 'dark'],
];

test('readme strip', async ({ browser, page }) => {
  const imageTags = [];
  for (const [sceneName, colorScheme] of PICTURES) {
    const phonePage = await browser.newPage({ colorScheme, deviceScaleFactor: 2 });
    await emulateDevice(phonePage, DEVICES.phone);
    await openScene(phonePage, sceneName);
    const image = await phonePage.screenshot();
    imageTags.push(
      `<img src="data:image/png;base64,${image.toString('base64')}" style="width: ${DEVICES.phone.width}px; border-radius: 40px">`,
    );
    await phonePage.close();
  }

  await page.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: ${palettes.light.border}">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: 'docs/screenshots.png' });
});
