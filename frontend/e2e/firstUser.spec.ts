import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getRegion, getText, OFF_CENTER, selectTab } from './support/locators';
import { dragRatingTo, submitLogEditor } from './support/logEditor';
import { getHandleField, signInWithNewAccount } from './support/onboarding';

test.use({ isSeeded: false });

test('the only user of a server reaches a first log without typing a search', async ({ page }) => {
  await signInWithNewAccount(page);
  await getHandleField(page).fill('first_user');
  await getButton(page, 'Save').click(OFF_CENTER);

  await selectTab(page, 'Search');
  await getRegion(page, 'Trending podcasts').getByRole('button').first().click();
  await getButton(page.getByRole('article'), /^Log /).first().click();
  await dragRatingTo(page, 8);
  await submitLogEditor(page);

  await expect(getText(page, '1 rating')).toBeVisible();
  await expect(getText(page, /^You logged 1 of \d+$/)).toBeVisible();
});
