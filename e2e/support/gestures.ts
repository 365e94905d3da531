import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;
const STEP_DELAY_MS = 30;
// A release in motion starts a fling, and Chromium consumes the next tap to stop it.
const RELEASE_DELAY_MS = 200;

/** Waits until `locator` is stable and receives touches, and returns its center. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one touch point along each path, simultaneously. */
export async function dispatchTouchPaths(page: Page, paths: { start: Point; offset: Point }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    const touchPoints = paths.map(({ start, offset }, id) => ({
      id,
      x: start.x + offset.x * fraction,
      y: start.y + offset.y * fraction,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    await page.waitForTimeout(STEP_DELAY_MS);
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function dragElement(locator: Locator, offset: Point) {
  await dispatchTouchPaths(locator.page(), [{ start: await getCenter(locator), offset }]);
}
