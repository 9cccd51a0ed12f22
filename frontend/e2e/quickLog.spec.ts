import { expect, type Page } from '@playwright/test';

import { type EpisodeListItem, listNewEpisodes } from '@/services/api/generated';

import { logEpisode, takeUnratedEpisode } from './support/catalog';
import { launchApp, test } from './support/fixtures';
import { getButton, getHeading, getRegion, getRow, selectTab } from './support/locators';
import { submitLogEditor } from './support/logEditor';
import { disconnectNetwork, listSavedReviews, waitUntilStored } from './support/offline';
import type { TestUser } from './support/users';

/** Logs an old episode and returns the newest episode of its podcast. */
async function prepareNewEpisode(user: TestUser): Promise<EpisodeListItem> {
  await logEpisode(user, await takeUnratedEpisode(user), { listened_on: '2026-01-01' });
  const [episode] = (await listNewEpisodes({ client: user.client })).data.items;
  if (!episode) throw new Error('listNewEpisodes returned no items.');
  return episode;
}

async function logInThreeTaps(page: Page, episode: EpisodeListItem): Promise<void> {
  await getButton(page, 'Log an episode').click();
  await getRow(getRegion(page, 'New from your shows'), episode.title).click();
  await submitLogEditor(page);
}

test('three taps from launch log a new episode', async ({ page, user }) => {
  const episode = await prepareNewEpisode(user);
  await launchApp(page, user);
  const saveResponse = page.waitForResponse(`**/logs/${episode.id}?*`);

  await logInThreeTaps(page, episode);

  expect((await saveResponse).ok()).toBe(true);
  await expect(getRow(getRegion(page, 'Logged today'), episode.title)).toBeVisible();
  await expect(getRow(getRegion(page, 'New from your shows'), episode.title)).toBeHidden();
});

test('three taps from an offline launch log a new episode', async ({ page, context, user }) => {
  const episode = await prepareNewEpisode(user);
  await launchApp(page, user);
  await waitUntilStored(page, 'new-episodes');
  await context.setOffline(true);
  await page.reload();

  await logInThreeTaps(page, episode);

  await expect(getRow(getRegion(page, 'Logged today'), episode.title)).toContainText('Pending');
  await context.setOffline(false);
  await expect.poll(() => listSavedReviews(user)).toHaveLength(2);
});

test('a slow check for new episodes completes without its screen', async ({ page, user }) => {
  const episode = await prepareNewEpisode(user);
  const json = { items: [], next_cursor: null, catalog_unavailable: false, is_refreshing: true };
  await page.route('**/new-episodes', (route) => route.fulfill({ json }), { times: 2 });
  await launchApp(page, user);
  await waitUntilStored(page, String(episode.id));
  await disconnectNetwork(page);

  await getButton(page, 'Log an episode').click();

  await expect(getRow(page, episode.title)).toBeVisible();
});

test('a bookmarked episode is in Listen later until it is logged', async ({ page, user }) => {
  const episode = await takeUnratedEpisode(user);
  await launchApp(page, user, `/episode/${episode.id}`);
  await getButton(page, 'Add to Listen later').click();
  await selectTab(page, 'Profile');
  await getButton(page, 'Listen later').click();

  await getButton(page, `Log ${episode.title}`).click();
  await submitLogEditor(page);

  await expect(getHeading(page, 'Listen later')).toBeVisible();
  await expect(getRow(page, episode.title)).toBeHidden();
  await selectTab(page, 'Feed');
  await expect(getButton(page, 'Add to Listen later')).toBeVisible();
});
