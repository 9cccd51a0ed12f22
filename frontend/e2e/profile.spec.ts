import { expect } from '@playwright/test';

import { launchApp } from './support/fixtures';
import {
  answerDialog,
  getButton,
  getHeading,
  getRow,
  getText,
  selectTab,
} from './support/locators';
import { expectRowOrder, postLog, test } from './support/social';

test('Edit Profile changes the name and bio on My Profile', async ({ page, user }) => {
  await launchApp(page, user, '/profile');
  await getButton(page, 'Edit Profile').click();

  await page.getByRole('textbox', { name: 'Display name' }).fill('Night Listener');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Mostly history, at 1.5×.');
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Night Listener')).toBeVisible();
  await expect(getText(page, 'Mostly history, at 1.5×.')).toBeVisible();
});

test('the theme choice survives a restart', async ({ page, user }) => {
  await launchApp(page, user, '/settings');
  await selectTab(page, 'Light');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Light', selected: true })).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
});

test('Stats counts an unrated log in the totals but not in the ratings', async ({ page, user }) => {
  for (const rating of [8, 8.5, null]) await postLog(user, { rating });
  await launchApp(page, user, '/profile');

  await selectTab(page, 'Stats');

  const getPanel = (name: string) => page.getByRole('region', { name });
  await expect(page.getByRole('group', { name: '3 Episodes' })).toBeVisible();
  await expect(getPanel('Logs per month').getByRole('img')).toHaveAccessibleName(/: 3 logs/);
  await expect(getPanel('Rating trend').getByRole('img')).toHaveAccessibleName(/: 8\.3/);
  await expect(getPanel('Your ratings').getByRole('img')).toHaveAccessibleName(
    'Rating distribution: 1 rating of 8.0, 1 rating of 8.5',
  );
  await expect(getButton(getPanel('Top podcasts'), '1, The Daily Detour, 3 logs')).toBeVisible();
});

test.describe('History', () => {
  // West of UTC, a date that passed through UTC would show as the previous day.
  test.use({ timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ page, user }) => {
    await postLog(user, { listened_on: '2025-01-01', rating: 6, review: 'Middling.' });
    await postLog(user, { listened_on: '2025-06-15', review: 'Unrated.' });
    await postLog(user, { listened_on: '2024-12-31', rating: 9.5, review: 'Superb.' });
    await launchApp(page, user, '/profile');
    await getButton(page, 'History').click();
    await expectRowOrder(page, ['Unrated.', 'Middling.', 'Superb.']);
  });

  test('lists January 1 under January', async ({ page }) => {
    await expect(getHeading(page, 'January 2025')).toBeVisible();
  });

  test('filters by the listened year', async ({ page }) => {
    await page.getByRole('radio', { name: '2025' }).click();

    await expectRowOrder(page, ['Unrated.', 'Middling.']);
  });

  test('falls back to All when the selected year loses its last log', async ({ page }) => {
    await page.getByRole('radio', { name: '2024' }).click();
    await getRow(page, 'Superb.').click();

    await getButton(page, 'Edit log').click();
    await getButton(page, /^Delete/).click();
    await answerDialog(page, 'Delete');
    await getButton(page, 'Back').click();

    await expectRowOrder(page, ['Unrated.', 'Middling.']);
  });

  test('sorts by rating with unrated logs last', async ({ page }) => {
    await getButton(page, 'Sorted by date').click();

    await expectRowOrder(page, ['Superb.', 'Middling.', 'Unrated.']);
  });

  test('searches review text', async ({ page }) => {
    await getButton(page, 'Search history').click();
    await page.getByRole('searchbox').fill('superb');

    await expectRowOrder(page, ['Superb.']);
  });
});

test('a tap on a chart shows the value of its bar', async ({ page, user }) => {
  await postLog(user, { rating: 5.5 });
  await launchApp(page, user, '/profile');
  await selectTab(page, 'Stats');

  await page.getByRole('img', { name: /^Rating distribution/ }).click();

  await expect(getText(page, '1 rating of 5.5')).toBeVisible();
});
