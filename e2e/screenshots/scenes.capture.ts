import { test } from '../support/app';
import { DEVICES, emulateDevice } from '../support/devices';
import { openScene, SCENE_NAMES } from '../support/scenes';

const MAX_PAGE_COUNT = 4;

/** Scrolls the frontmost scroll view by a page, or to its end. Returns whether it moved. */
function scrollForward(page, isToEnd) {
  return page.evaluate((toEnd) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    if (!element) return false;
    const { scrollTop } = element;
    element.scrollTop += toEnd ? element.scrollHeight : 0.9 * element.clientHeight;
    return element.scrollTop > scrollTop + 20;
  }, isToEnd);
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark']) {
    for (const sceneName of SCENE_NAMES) {
      test(`${deviceName}/${colorScheme}/${sceneName}`, async ({ page }, { title }) => {
        await page.emulateMedia({ colorScheme });
        await emulateDevice(page, device);
        await openScene(page, sceneName);

        for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
          await page.screenshot({ path: `dist/screenshots/${title}.${pageNumber}.png` });
          if (!(await scrollForward(page, pageNumber === MAX_PAGE_COUNT - 1))) break;
          await page.waitForTimeout(200);
        }
      });
    }
  }
}
