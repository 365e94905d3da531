import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { openApp, openTab, tapButton, tapRadio } from './support/app';
import { findClippedTexts, findSmallTargets } from './support/layoutChecks';

// These concern the Tab key in a browser, which has no counterpart in the phone's views.
const BROWSER_KEYBOARD_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

test.use({ reducedMotion: 'reduce' });

async function visitMainScreens(page: Page, checkScreen: () => Promise<void>) {
  const steps = [
    () => openTab(page, 'Maintenance'),
    () => tapRadio(page, 'Service history'),
    () => openTab(page, 'Expenses'),
    () => tapRadio(page, 'Summary'),
    () => tapRadio(page, 'Fuel'),
    () => openTab(page, 'Documents'),
    () => openTab(page, 'Dashboard'),
    () => tapButton(page, 'Quick add'),
    () => tapButton(page, 'Fuel'),
    () => tapButton(page, 'Close'),
    () => tapButton(page, 'Settings'),
    () => tapButton(page, 'Vehicles'),
    () => tapButton(page, 'Add vehicle'),
  ];
  for (const runStep of steps) {
    await runStep();
    await checkScreen();
  }
}

test('has no WCAG A or AA violation that axe detects', async ({ page }) => {
  await openApp(page, 'typical');

  await visitMainScreens(page, async () => {
    const { violations } = await new AxeBuilder({ page })
      .include('#root')
      .withTags(['wcag2a', 'wcag2aa'])
      .disableRules(BROWSER_KEYBOARD_RULES)
      .analyze();
    expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  });
});

test('has touch targets of at least 44 points at a width of 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'typical');

  await visitMainScreens(page, () => expect.poll(() => findSmallTargets(page)).toEqual([]));
});

test('clips no extreme value with 200% text at a width of 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'extreme', '&fontScale=2');
  await expect(page.getByText('Mark done')).toHaveCSS('zoom', '2');

  await visitMainScreens(page, () => expect.poll(() => findClippedTexts(page)).toEqual([]));
});
