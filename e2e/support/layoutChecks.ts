import type { Page } from '@playwright/test';

/** Returns the visible texts that extend past the viewport or past an ancestor that clips them. */
export function findClippedTexts(page: Page) {
  return page.evaluate(() => {
    function isClipped(text: HTMLElement) {
      const box = text.getBoundingClientRect();
      let scrollsVertically = false;
      for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        if (overflowX === 'auto') return false;
        scrollsVertically ||= overflowY === 'auto';
        if (overflowX !== 'hidden') continue;
        const limit = ancestor.getBoundingClientRect();
        if (box.left < limit.left - 1 || box.right > limit.right + 1) return true;
        if (!scrollsVertically && (box.top < limit.top - 1 || box.bottom > limit.bottom + 1)) return true;
      }
      return false;
    }

    return [...document.querySelectorAll<HTMLElement>('[dir="auto"]')]
      .filter(
        (text) =>
          text.checkVisibility({ opacityProperty: true }) &&
          !text.closest('[aria-hidden="true"]') &&
          isClipped(text),
      )
      .map((text) => text.textContent);
  });
}

/** Returns the labels of the visible controls that are narrower or lower than 44 points. */
export function findSmallTargets(page: Page) {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
      ),
    ]
      .filter(
        (control) =>
          control.checkVisibility() && !control.closest('[aria-hidden="true"], [aria-label="Dev panel"]'),
      )
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.ariaLabel),
  );
}
