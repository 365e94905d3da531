import { expect, test, type Locator, type Page } from '@playwright/test';
import { getControl, openApp, openTab, tapButton } from './support/app';
import { openDiscardDialog, showPersistentToast } from './support/toast';

/** Returns the labels of the controls that are painted in the toast's area, below it. */
function findCoveredControls(page: Page) {
  return page.getByRole('status').evaluate((toast) => {
    const SAMPLE_SPACING = 8;
    const { left, right, top, bottom } = toast.getBoundingClientRect();
    const elements = new Set<Element>();
    for (let x = left; x < right; x += SAMPLE_SPACING) {
      for (let y = top; y < bottom; y += SAMPLE_SPACING) {
        document.elementsFromPoint(x, y).forEach((element) => elements.add(element));
      }
    }
    return [...elements]
      .filter((element) => element.matches('[role=button], input') && !element.closest('[aria-hidden=true]'))
      .map((control) => control.ariaLabel);
  });
}

async function expectBelowToast(page: Page, content: Locator) {
  await content.tap({ trial: true });
  const toastBox = (await page.getByRole('status').boundingBox())!;
  expect((await content.boundingBox())!.y).toBeGreaterThan(toastBox.y + toastBox.height);
}

for (const { width, height, fontScale } of [
  { width: 390, height: 844, fontScale: 1 },
  { width: 320, height: 568, fontScale: 2 },
]) {
  test.describe(`at width ${width} and font scale ${fontScale}`, () => {
    test.use({ viewport: { width, height } });

    test.beforeEach(async ({ page }) => {
      await openApp(page, 'typical', `&fontScale=${fontScale}`);
      await showPersistentToast(page);
    });

    test('covers no control of a list', async ({ page }) => {
      await openTab(page, 'Expenses');
      await getControl(page, 'button', /^Fuel/).first().waitFor();

      expect(await findCoveredControls(page)).toEqual([]);
    });

    test('covers no part of a sheet', async ({ page }) => {
      await tapButton(page, 'Quick add');

      await expectBelowToast(page, getControl(page, 'heading', 'Quick add'));
    });

    test('covers no part of a dialog', async ({ page }) => {
      await openDiscardDialog(page);

      await expectBelowToast(page, page.getByRole('dialog').getByRole('heading'));
    });
  });
}
