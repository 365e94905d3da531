import { expect, test } from '@playwright/test';
import { getControl, openApp, tapButton } from './support/app';
import { dragElement } from './support/gestures';

test('keeps a dragged checklist item at its new position after a restart', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Checklist');
  await tapButton(page, 'Edit checklist');

  // The list ignores a drag until shortly after it has measured its rows.
  await expect(async () => {
    await dragElement(getControl(page, 'button', 'Reorder Lights and signals work'), { x: 0, y: -120 });
    await expect(getControl(page, 'button', /^Rename /).first()).toHaveText('Lights and signals work', {
      timeout: 2000,
    });
  }).toPass();
  await page.reload();
  await tapButton(page, 'Checklist');

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Lights and signals work');
});
