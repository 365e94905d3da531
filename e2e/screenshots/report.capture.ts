import { test, type Page } from '@playwright/test';
import { getControl, openApp, openTab, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function waitForPages(page: Page) {
  await page.locator('canvas[aria-busy=false]:visible').first().waitFor();
}

for (const dataset of ['typical', 'extreme'] as const) {
  test(`service report with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await openTab(page, 'Maintenance');
    await tapRadio(page, 'Service history');
    await tapButton(page, 'Service report');
    await waitForPages(page);
    await captureScreen(page, `report-${dataset}`);
    for (const name of ['Include prices', 'Include receipts', 'Include notes'])
      await getControl(page, 'switch', name).tap();
    await tapButton(page, 'Read the report');
    await waitForPages(page);
    await captureScreen(page, `report-pages-${dataset}`);
  });
}

test('service report while it is created, and after a failure', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Maintenance');
  await tapRadio(page, 'Service history');
  const pendingFontRoute = new Promise((resolve) => void page.route(/Barlow/, resolve));
  await tapButton(page, 'Service report');
  const fontRoute = await pendingFontRoute;
  await captureScreen(page, 'report-progress');
  await fontRoute.abort();
  await captureScreen(page, 'report-error');
});
