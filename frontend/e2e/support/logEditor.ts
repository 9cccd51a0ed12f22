import { expect, type Locator, type Page } from '@playwright/test';

import { MAX_RATING, MIN_RATING } from '@/services/api/limits';

import { getButton, OFF_CENTER } from './locators';

const DRAG_STEP_COUNT = 40;

export function getRatingSlider(page: Page): Locator {
  return page.getByRole('slider', { name: 'Rating' });
}

export function getReviewField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Review' });
}

/** Presses the slider's start and returns a function that drags to a fraction of its width. */
async function startSliderDrag(page: Page) {
  const slider = getRatingSlider(page);
  await slider.hover({ position: { x: 10, y: 20 } });
  const { x, y, width } = await slider.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.down();
  return (fraction: number) => page.mouse.move(x + fraction * width, y + 20);
}

export async function dragRatingTo(page: Page, rating: number): Promise<void> {
  const dragTo = await startSliderDrag(page);
  await dragTo((rating - MIN_RATING) / (MAX_RATING - MIN_RATING));
  await page.mouse.up();
  await expect(getRatingSlider(page)).toHaveAttribute('aria-valuetext', rating.toFixed(1));
}

/** Drags from beyond one end of the slider to beyond the other, and returns each value shown. */
export async function collectSliderValues(page: Page): Promise<(string | null)[]> {
  const dragTo = await startSliderDrag(page);
  const values = new Set<string | null>();
  for (let step = -2; step <= DRAG_STEP_COUNT + 2; step += 1) {
    await dragTo(1 - step / DRAG_STEP_COUNT);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    values.add(await getRatingSlider(page).getAttribute('aria-valuetext'));
  }
  await page.mouse.up();
  return [...values].reverse();
}

export async function submitLogEditor(page: Page): Promise<void> {
  await getButton(page, 'Save').click(OFF_CENTER);
  await expect(getRatingSlider(page)).toBeHidden();
}
