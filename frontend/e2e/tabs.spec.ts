import { expect } from '@playwright/test';

import { launchApp } from './support/fixtures';
import { getButton, getHeading, getRegion, getRow, getText, selectTab } from './support/locators';
import { postLog, postNumberedReviews, scrollToRow, test } from './support/social';

test('Find people opens an empty People search in place of the Search tab’s screens', async ({
  page,
  user,
}) => {
  await launchApp(page, user);
  await selectTab(page, 'Search');
  await page.getByRole('searchbox').fill('Daily Detour');
  await getButton(getRegion(page, 'Podcasts'), /^The Daily Detour/).click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await selectTab(page, 'Feed');

  await getButton(page, 'Find people').click();

  await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
  // Hidden screens count, so this fails if Podcast or another Search is still on the stack.
  await expect(page.getByRole('searchbox', { includeHidden: true })).toHaveValue('');
});

test('a tab keeps its open screen while another tab is used', async ({ page, user, followee }) => {
  await postLog(followee);
  await launchApp(page, user);
  await getButton(page, followee.handle).click();
  await selectTab(page, 'Profile');
  await expect(getText(page, `@${user.handle}`)).toBeVisible();

  await selectTab(page, 'Feed');

  await expect(getHeading(page, followee.handle)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Feed')).toBeVisible();
});

test('a tap on the selected tab scrolls its list to the top', async ({ page, user, followee }) => {
  await postNumberedReviews(followee, 8);
  await launchApp(page, user);
  await scrollToRow(page, getRow(page, 'Review 8.'));
  await expect(getRow(page, 'Review 1.')).not.toBeInViewport();

  await selectTab(page, 'Feed');

  await expect(getRow(page, 'Review 1.')).toBeInViewport();
});
