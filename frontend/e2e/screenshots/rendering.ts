import { expect, type Locator, type Page } from '@playwright/test';

import type { ColorScheme } from '@/theme/theme';

export const COLOR_SCHEMES: ColorScheme[] = ['dark', 'light'];

// A list measures its rows over several frames.
const STABLE_FRAME_COUNT = 4;

export function getLoadingIndicator(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading' }).first();
}

/** Waits for a screen without a skeleton. A paged list keeps a spinner below the viewport. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await expect(getLoadingIndicator(page)).not.toBeInViewport();
}

/** Waits until images have loaded, transitions have ended and the DOM has stopped changing. */
export function waitUntilStable(page: Page): Promise<void> {
  return page.evaluate(async (requiredFrameCount) => {
    let previousHtml = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      // A lazy image outside the viewport would never complete.
      for (const image of document.images) image.loading = 'eager';
      const html = document.body.innerHTML;
      const isStable =
        html === previousHtml &&
        [...document.images].every((image) => image.complete) &&
        !document.getAnimations().some((animation) => animation instanceof CSSTransition);
      stableFrameCount = isStable ? stableFrameCount + 1 : 0;
      previousHtml = html;
    }
  }, STABLE_FRAME_COUNT);
}

export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitUntilStable(page);
}

/** Scrolls until `locator` is at the top of its list. */
export function scrollToElement(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}
