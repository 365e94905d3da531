import { expect, test, type Page } from '@playwright/test';
import { getControl, openApp, tapButton } from './support/app';

const MIN_TARGET_SIZE = 76;
// The screen selects its layout in `onLayout`, which follows a resize by a frame or two.
const LAYOUT_EVENT_DELAY_MS = 100;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 568, height: 320 },
];

/** Returns a description of each target that is too small or outside the viewport, and of each scrolling view. */
function listLayoutViolations(page: Page) {
  return getControl(page, 'region', 'Driving Mode').evaluate((region, minSize) => {
    const violations = [];
    for (const target of region.querySelectorAll('[role=button], [role=checkbox]')) {
      const { width, height, top, right, bottom, left } = target.getBoundingClientRect();
      const isInViewport = top >= 0 && left >= 0 && right <= innerWidth && bottom <= innerHeight;
      if (width < minSize || height < minSize) violations.push(`${target.ariaLabel} is ${width} × ${height}`);
      if (target.role === 'button' && !isInViewport)
        violations.push(`${target.ariaLabel} is outside the viewport`);
    }
    for (const view of [region, ...region.querySelectorAll('*')]) {
      const canScroll = view === region || /auto|scroll/.test(getComputedStyle(view).overflow);
      const hasOverflow = view.scrollHeight > view.clientHeight || view.scrollWidth > view.clientWidth;
      const isChecklist = view !== region && view.querySelector('[role=checkbox]');
      if (canScroll && hasOverflow && !isChecklist) violations.push(`"${view.textContent}" scrolls`);
    }
    return violations;
  }, MIN_TARGET_SIZE);
}

async function assertFitsEveryViewport(page: Page) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await expect
      .poll(() => getControl(page, 'region', 'Driving Mode').boundingBox())
      .toEqual({ x: 0, y: 0, ...viewport });
    await page.waitForTimeout(LAYOUT_EVENT_DELAY_MS);
    await expect.poll(() => listLayoutViolations(page), `${viewport.width} × ${viewport.height}`).toEqual([]);
  }
}

test.beforeEach(({ page }) => openApp(page, 'typical'));

test('has targets of at least 76 × 76 in every panel, and scrolls only the checklist', async ({ page }) => {
  for (const buttonName of ['Driving Mode', 'Log fuel', '7', 'Save', 'Done', 'Checklist', 'Finish']) {
    await tapButton(page, buttonName);
    await test.step(`after ${buttonName}`, () => assertFitsEveryViewport(page));
  }
});

test('has three rows of four keys in landscape', async ({ page }) => {
  await tapButton(page, 'Driving Mode');
  await tapButton(page, 'Log fuel');

  await page.setViewportSize({ width: 844, height: 390 });

  const countKeysByRow = () =>
    getControl(page, 'button', /^(\d|Decimal point|Backspace)$/).evaluateAll((keys) =>
      Object.values(Object.groupBy(keys, (key) => key.getBoundingClientRect().top)).map((row) => row?.length),
    );
  await expect.poll(countKeysByRow).toEqual([4, 4, 4]);
});

test('stays dark in the light theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });

  await tapButton(page, 'Driving Mode');

  await expect(getControl(page, 'button', 'Play sound')).toHaveCSS('background-color', 'rgb(18, 23, 34)');
});
