import { expect, type Page } from '@playwright/test';
import { findClippedTexts, findSmallTargets } from './layoutChecks';

const OUTPUT_DIRECTORY = process.env.FONT_SCALE ? 'screenshots/large-text' : 'screenshots';
const TRANSITION_DURATION_MS = 600;
const PORTRAIT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Writes `NAME.THEME.WIDTH.png` for both themes at each viewport. The page stays at the last viewport. */
export async function captureScreen(page: Page, name: string, viewports = PORTRAIT_VIEWPORTS) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await expect
      .configure({ soft: true, timeout: 3000 })
      .poll(
        async () => [...(await findClippedTexts(page)), ...(await findSmallTargets(page))],
        `clipped texts and small targets in ${name}`,
      )
      .toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))),
      );
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${viewport.width}.png`,
        style: '[aria-label="Dev panel"] { visibility: hidden }',
      });
    }
  }
}
