import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

// An unselected tab is covered and aria-hidden, which Playwright counts as visible. Unlike an
// aria-hidden label on the current screen, it contains a heading or a button.
const OUTSIDE_UNSELECTED_TABS =
  'xpath=self::*[not(ancestor::*[@aria-hidden="true"][.//*[@role="heading" or @role="button"]])]';

/** The app takes two quick clicks at one position for a double tap, and ignores the second. */
export const OFF_CENTER = { position: { x: 30, y: 20 } };

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

/** Screens behind the current one and in other tabs stay mounted. Their text is excluded. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .locator(OUTSIDE_UNSELECTED_TABS);
}

export function getRegion(scope: Scope, name: string): Locator {
  return scope.getByRole('region', { name, exact: true });
}

/** The list row or feed card that contains `text`. */
export function getRow(scope: Scope, text: string | RegExp): Locator {
  return scope.getByRole('article').filter({ hasText: text });
}

/** Selects a tab of the tab bar or a segment. */
export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function answerDialog(page: Page, buttonName: string): Promise<void> {
  return getButton(page.getByRole('dialog'), buttonName).click();
}
