import type { Page } from '@playwright/test';

/** Words that run out of their own box or the window, other than by an ellipsis or in a part that scrolls sideways. */
export const overflowingText = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const overflows = (element: Element): boolean => {
      const { left, right } = element.getBoundingClientRect();
      const spills = element.scrollWidth > element.clientWidth + 1 && getComputedStyle(element).overflowX === 'visible';
      return spills || ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element));
    };
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }) && overflows(text))
      .map((text) => `overflows: ${text.textContent}`);
  });
