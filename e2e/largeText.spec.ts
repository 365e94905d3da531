import { expect, test } from '@playwright/test';
import { getControl, openApp, openTab } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

test('keeps the Summary segment on one line at 200% text', async ({ page }) => {
  await openApp(page, 'typical', '&fontScale=2');
  await openTab(page, 'Expenses');

  const lineCount = await getControl(page, 'radio', 'Summary')
    .getByText('Summary')
    .evaluate((label) => {
      const range = document.createRange();
      range.selectNodeContents(label);
      return range.getClientRects().length;
    });

  expect(lineCount).toBe(1);
});
