import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Opens the app on 8 January 2027, as a fresh install or with a demo dataset. */
export async function openApp(page: Page, dataset?: 'typical' | 'extreme', extraQuery = '') {
  // Against a dev server, an edit to a source file would otherwise reload the page during the test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.emulateMedia({ colorScheme: 'dark' });
  const fontScaleQuery = process.env.FONT_SCALE ? `&fontScale=${process.env.FONT_SCALE}` : '';
  await page.goto(
    `/?now=2027-01-08T09:41&theme=system${dataset ? `&demo=${dataset}` : ''}${extraQuery}${fontScaleQuery}`,
  );
  await expect(getControl(page, 'button', dataset ? 'Settings' : 'Skip')).toBeVisible({ timeout: 60_000 });
}

/** A string `name` matches the whole label, or its first comma-separated part. */
export function getControl(page: Page, role: Role, name: string | RegExp) {
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?()[\]]/g, '\\$&')}(,|$)`) : name;
  return page.getByRole(role, { name: pattern });
}

/** A closing overlay keeps a copy of its toast while it fades, so `text` can match twice. */
export function getToast(page: Page, text: string) {
  return page.getByText(text).first();
}

export function tapButton(page: Page, name: string | RegExp) {
  return getControl(page, 'button', name).tap();
}

export function tapRadio(page: Page, name: string | RegExp) {
  return getControl(page, 'radio', name).tap();
}

export function openTab(page: Page, name: string) {
  return getControl(page, 'tab', name).tap();
}

export function fillField(page: Page, label: string, text: string) {
  return getControl(page, 'textbox', label).fill(text);
}

export async function pickDate(page: Page, label: string, date: string) {
  await tapButton(page, label);
  await page.getByLabel('Calendar').fill(date);
  await tapButton(page, 'Done');
}

/** Runs an action of the dev panel that has no output. */
export async function runDevAction(page: Page, label: string) {
  await tapButton(page, 'Dev panel');
  const panel = getControl(page, 'region', 'Dev tools');
  await panel.getByRole('button', { name: label, exact: true }).tap();
  await expect(panel).toBeHidden();
}
