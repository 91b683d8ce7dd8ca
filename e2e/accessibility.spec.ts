import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getButton, getRadio, getTextField, openApp, pressButtons, test } from './support/app';
import { DEVICES, emulateDevice } from './support/devices';
import { openScene, SCENE_NAMES } from './support/scenes';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Returns the text that runs past the side of the screen or of its own box. An ellipsis is intended. */
function listClippedTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input)')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOverflowing =
          element.scrollWidth > element.clientWidth + 1 &&
          getComputedStyle(element).textOverflow !== 'ellipsis';
        return width > 0 && (left < 0 || right > innerWidth || isOverflowing);
      })
      .map((element) => element.textContent),
  );
}

for (const sceneName of SCENE_NAMES) {
  test(`${sceneName} has no serious axe violation in either theme`, async ({ page }) => {
    await openScene(page, sceneName);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect(await listSeriousViolations(page)).toEqual([]);
    }
  });

  test(`${sceneName} clips no text at 320 points and 200% text`, async ({ page }) => {
    await emulateDevice(page, DEVICES.smallLargeText);
    await openScene(page, sceneName);

    expect(await listClippedTexts(page)).toEqual([]);
  });
}

test('the note and Save fit above the keyboard on the smallest phone', async ({ page }) => {
  await emulateDevice(page, DEVICES.small);
  await openApp(page);

  await pressButtons(page, 'Yesterday');
  await getTextField(page, 'Note').click();
  // A browser has no keyboard, so the viewport shrinks by the height of one.
  await page.setViewportSize({ width: DEVICES.small.width, height: DEVICES.small.height - 260 });

  await expect(getTextField(page, 'Note')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('with Reduce Motion a chosen face takes its size without moving', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  const face = getRadio(page, 'Good').locator('svg');

  const widthsPromise = face.evaluate(async (element) => {
    const widths = new Set();
    for (let frame = 0; frame < 60; frame += 1) {
      widths.add(element.getBoundingClientRect().width);
      await new Promise(requestAnimationFrame);
    }
    return [...widths];
  });
  await getRadio(page, 'Good').click();

  expect((await widthsPromise).length).toBeLessThanOrEqual(2);
});
