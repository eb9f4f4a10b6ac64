import type { Page } from '@playwright/test';

/** Runs in the page. */
function collectOverflowingElements(): string[] {
  /** Returns the points by which `element` sticks out of the viewport or of an ancestor that clips it. */
  function measureOverflow(element: Element): number {
    const { left, right } = element.getBoundingClientRect();
    let overflow = Math.max(-left, right - window.innerWidth);
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, touchAction, textOverflow } = getComputedStyle(ancestor);
      const isScrollableOrPannable = overflowX === 'auto' || overflowX === 'scroll' || touchAction === 'none';
      if (isScrollableOrPannable || textOverflow === 'ellipsis') return 0;
      if (overflowX === 'visible') continue;
      const bounds = ancestor.getBoundingClientRect();
      overflow = Math.max(overflow, bounds.left - left, right - bounds.right);
    }
    return Math.round(overflow);
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.ariaLabel !== null || [...element.childNodes].some((node) => node instanceof Text))
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => measureOverflow(element) > 0)
    .map((element) => `"${element.ariaLabel ?? element.textContent}" overflows by ${measureOverflow(element)}`);
}

/** Describes each text or labelled element that is cut off at the left or right, with no ellipsis or way to scroll. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(collectOverflowingElements);
}
