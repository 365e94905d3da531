import { expect, test, type Page } from '@playwright/test';
import { fillField, getControl, openApp, openTab, tapButton } from './support/app';

async function scrollToMonth(page: Page, month: string) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getControl(page, 'heading', month)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Expenses');
  await expect(getControl(page, 'heading', 'January 2027')).toBeVisible();
});

test('a search starts at the top after several pages were scrolled', async ({ page }) => {
  await scrollToMonth(page, 'June 2025');

  await tapButton(page, 'Search');
  await fillField(page, 'Search expenses', 'párking');

  await expect(getControl(page, 'heading', 'January 2027')).toBeInViewport();
});
