import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';

export function getHandleField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Handle' });
}

/** Launches the app signed out and opens the dev replacement for Google's page. */
export async function openAccountChooser(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Continue with Google').click();
}

export async function signInWithNewAccount(page: Page): Promise<void> {
  await openAccountChooser(page);
  await getButton(page.getByRole('dialog'), /^New account/).click();
}
