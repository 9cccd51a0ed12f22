import { expect, type Page } from '@playwright/test';

import { logEpisode, takeUnratedEpisode } from './support/catalog';
import { launchApp, test } from './support/fixtures';
import { getButton, getHeading, getRegion, getRow, getText, selectTab } from './support/locators';
import { getReviewField } from './support/logEditor';
import {
  disconnectNetwork,
  launchOnNewEpisode,
  listSavedReviews,
  saveReview,
  waitUntilStored,
} from './support/offline';
import { addFollow, expectRowOrder, postLog } from './support/social';
import type { TestUser } from './support/users';

const FRIEND_REVIEW = 'Heard it on the night train.';

async function launchWithFeedEntry(page: Page, user: TestUser, followee: TestUser) {
  await addFollow(user, followee);
  await postLog(followee, { review: FRIEND_REVIEW });
  await launchApp(page, user);
  await expect(getRow(page, FRIEND_REVIEW)).toBeVisible();
}

function getSearchField(page: Page) {
  return page.getByPlaceholder('Podcasts or people');
}

test('a cold start offline shows the cached Feed', async ({ page, user, createUser }) => {
  await launchWithFeedEntry(page, user, await createUser());
  await waitUntilStored(page, FRIEND_REVIEW);
  await disconnectNetwork(page);

  await page.reload();

  await expect(getRow(page, FRIEND_REVIEW)).toBeVisible();
  await expect(getText(page, 'Offline')).toBeVisible();
});

test('Profile, Stats and History show offline without having been opened', async ({
  page,
  user,
}) => {
  await postLog(user, { review: 'Worth a second listen.' });
  await launchApp(page, user);
  await waitUntilStored(page, 'follower_count', 'total_hours', 'Worth a second listen.');
  await disconnectNetwork(page);

  await page.reload();

  await selectTab(page, 'Profile');
  await expect(getButton(page, '1 log')).toBeVisible();
  await selectTab(page, 'Stats');
  await expect(page.getByRole('group', { name: '1 Episode' })).toBeVisible();
  await getButton(page, 'History').click();
  await expect(getHeading(page, 'History')).toBeVisible();
  await expect(getRow(page, 'Worth a second listen.')).toBeVisible();
});

test('an episode seen only as a row is logged offline', async ({ page, user, createUser }) => {
  await launchWithFeedEntry(page, user, await createUser());
  await disconnectNetwork(page);

  await getText(page, FRIEND_REVIEW).click();
  await expect(getText(page, 'Ratings and reviews need a connection.')).toBeVisible();
  await saveReview(page, 'Logged in a tunnel.');

  await expect(getRegion(page, 'Your log')).toContainText('Pending');
  await page.context().setOffline(false);
  await expect.poll(() => listSavedReviews(user)).toEqual(['Logged in a tunnel.']);
});

test('a screen with nothing cached says so, and loads on reconnect', async ({ page, user }) => {
  const episode = await takeUnratedEpisode(user);
  await page.context().setOffline(true);

  await launchApp(page, user, `/episode/${episode.id}`);

  await expect(getText(page, 'Not available offline')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getHeading(page, episode.title)).toBeVisible();
});

test('Search says that it needs a connection', async ({ page, user }) => {
  await launchApp(page, user, '/search');
  await disconnectNetwork(page);

  await getSearchField(page).fill('history');

  await expect(getButton(page, 'Show saved episodes')).toBeVisible();
  await expect(getText(page, 'Search needs a connection')).toBeVisible();
});

test('an unreachable server counts as offline until it answers again', async ({
  page,
  user,
  server,
}) => {
  await page.clock.install();
  await launchApp(page, user, '/search');
  await getSearchField(page).fill('night kitchen');
  await expect(getRow(page, 'Night Kitchen').first()).toBeVisible();
  // The socket stays open, so no reconnect reports the end of the outage.
  await page.route(`${server.url}/**`, (route) => route.abort('connectionrefused'));
  await getSearchField(page).fill('long memory');
  await expect(getText(page, 'Offline')).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward('00:05');

  await expect(getText(page, 'Offline')).toBeHidden();
  await expect(getRow(page, 'Long Memory').first()).toBeVisible();
});

test('a catalog outage shows one working retry above cached rows', async ({
  page,
  user,
  server,
}) => {
  await server.setCatalogFault('error');
  await launchApp(page, user, '/search');
  const podcasts = page.getByRole('region', { name: 'Podcasts', exact: true });
  const retryButton = getButton(page, 'Catalog unavailable, retry');

  // The server caches results by query, so no other test may use this one.
  await getSearchField(page).fill('mother tong');
  await expect(retryButton).toBeVisible();
  await expect(getRow(podcasts, 'Mother Tongue')).toBeVisible();

  await server.setCatalogFault('none');
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await expect(getRow(podcasts, 'Mother Tongue')).toBeVisible();
});

test('the recovery screen restarts the app and keeps a pending log', async ({
  page,
  user,
  server,
}) => {
  await page.route(`${server.url}/logs/*`, (route) => route.fulfill({ status: 500 }));
  const episode = await launchOnNewEpisode(page, user);
  await saveReview(page, 'Written before the crash.');
  const unrenderablePage = { items: [{ id: 'review-without-author' }], next_cursor: null };
  await page.route(`${server.url}/episodes/*/reviews*`, (route) =>
    route.fulfill({ json: unrenderablePage }),
  );
  await page.goto(`/episode/${episode.id}`);
  await expect(getText(page, 'Afterlisten hit a problem')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect.poll(() => listSavedReviews(user)).toEqual(['Written before the crash.']);
});

test('a stale row opens the editor with a log that another cached list holds', async ({
  page,
  user,
}) => {
  const episode = await takeUnratedEpisode(user);
  await launchApp(page, user, `/podcast/${episode.podcast_id}`);
  await page.getByRole('searchbox').fill(episode.title);
  const logButton = getButton(page, `Log ${episode.title}`);
  await expect(logButton).toBeVisible();
  await logEpisode(user, episode, { review: 'From my other phone.', rating: 8 });
  await selectTab(page, 'Profile');
  await getButton(page, 'History').click();
  await getButton(page, 'Search history').click();
  await page.getByRole('searchbox').fill('other phone');
  await expect(getRow(page, episode.title)).toBeVisible();
  await disconnectNetwork(page);
  await selectTab(page, 'Feed');

  await logButton.click();

  await expect(getReviewField(page)).toHaveValue('From my other phone.');
});

test('History can be sorted offline', async ({ page, user }) => {
  await postLog(user, { rating: 9, review: 'Higher.' });
  await postLog(user, { rating: 4, review: 'Lower.' });
  await launchApp(page, user, `/user/${user.id}/history`);
  await expectRowOrder(page, ['Lower.', 'Higher.']);
  await disconnectNetwork(page);

  await getButton(page, 'Sorted by date').click();

  await expectRowOrder(page, ['Higher.', 'Lower.']);
});
