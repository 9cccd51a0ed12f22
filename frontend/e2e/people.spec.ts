import { expect, type Page } from '@playwright/test';

import { getUserProfile } from '@/services/api/generated';

import { logEpisode } from './support/catalog';
import { launchApp } from './support/fixtures';
import { getButton, getRow, getText, selectTab } from './support/locators';
import { addFollow, expectRowOrder, postLog, scrollToRow, test } from './support/social';

async function searchPeople(page: Page, query: string) {
  await selectTab(page, 'Search');
  await selectTab(page, 'People');
  await page.getByRole('searchbox').fill(query);
}

/** Holds the requests that match `url` until the returned function is called. */
async function holdRequests(page: Page, url: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

test('People search finds names and handles as people type them', async ({
  page,
  user,
  createUser,
}) => {
  await createUser('zq_fan', 'José Zqvist');
  await createUser('zqxfan', '100% D’Arcy');
  await createUser('zq1000', '1000 田中');
  const expectedHandles = {
    zq_: '@zq_fan',
    '100%': '@zqxfan',
    '@zq_fan': '@zq_fan',
    田中: '@zq1000',
    'jose zq': '@zq_fan',
    "d'arcy": '@zqxfan',
  };
  await launchApp(page, user);

  for (const [query, handle] of Object.entries(expectedHandles)) {
    await searchPeople(page, query);
    await expectRowOrder(page, [handle]);
  }
});

test('a follow shows at once, and reverts with a toast when it fails', async ({
  page,
  user,
  createUser,
}) => {
  const other = await createUser();
  await page.route('**/follows/*', (route) => route.fulfill({ status: 500 }));
  const releaseRequests = await holdRequests(page, '**/follows/*');
  await launchApp(page, user, `/user/${other.id}`);

  await getButton(page, `Follow ${other.handle}`).click();
  await expect(getButton(page, `Unfollow ${other.handle}`)).toBeVisible();
  await expect(getButton(page, '1 follower')).toBeVisible();

  releaseRequests();
  await expect(getText(page, new RegExp(`^Couldn’t follow ${other.handle}`))).toBeVisible();
  await expect(getButton(page, `Follow ${other.handle}`)).toBeVisible();
  await expect(getButton(page, '0 followers')).toBeVisible();
});

test('after five quick taps on Follow, the button, counts and server agree', async ({
  page,
  user,
  createUser,
}) => {
  const other = await createUser();
  const releaseRequests = await holdRequests(page, '**/follows/*');
  await launchApp(page, user, `/user/${other.id}`);

  await getButton(page, `Follow ${other.handle}`).click({ clickCount: 5 });
  releaseRequests();

  await selectTab(page, 'Profile');
  await expect(getButton(page, '1 following')).toBeVisible();
  await selectTab(page, 'Feed');
  await expect(getButton(page, `Unfollow ${other.handle}`)).toBeVisible();
  await expect(getButton(page, '1 follower')).toBeVisible();
  const { data } = await getUserProfile({ client: user.client, path: { user_id: other.id } });
  expect(data).toMatchObject({ is_followed: true, follower_count: 1 });
});

test('a follow from Search shows on the screens of the other tabs', async ({
  page,
  user,
  createUser,
}) => {
  const follower = await createUser();
  await addFollow(follower, user);
  await postLog(follower, { review: 'Posted before the follow.' });
  await launchApp(page, user);
  await selectTab(page, 'Profile');
  await getButton(page, '0 following').click();
  await expect(getText(page, 'Not following anyone yet')).toBeVisible();

  await searchPeople(page, follower.handle);
  await expectRowOrder(page, [follower.handle]);
  await getButton(page, `Follow ${follower.handle}`).click();

  await selectTab(page, 'Profile');
  await expect(getButton(page, `Unfollow ${follower.handle}`)).toBeVisible();
  await selectTab(page, 'Followers');
  await expect(getButton(page, `Unfollow ${follower.handle}`)).toBeVisible();
  await selectTab(page, 'Feed');
  await expect(getRow(page, 'Posted before the follow.')).toBeVisible();
});

test('Episode lists followed users’ reviews first, then the others newest first', async ({
  page,
  user,
  followee,
  createUser,
}) => {
  const { episode } = await postLog(followee, { review: 'Oldest, by a followee.' });
  await logEpisode(await createUser(), episode, { review: 'Older, by a stranger.' });
  await logEpisode(await createUser(), episode, { review: 'Newest, by a stranger.' });
  await launchApp(page, user, `/episode/${episode.id}`);

  await scrollToRow(page, getRow(page, 'Older, by a stranger.'));

  await expectRowOrder(page, [
    'Oldest, by a followee.',
    'Newest, by a stranger.',
    'Older, by a stranger.',
  ]);
});

test('taste match opens the episodes of most agreement and disagreement', async ({
  page,
  user,
  followee,
}) => {
  const disputedLog = await postLog(followee, { rating: 2 });
  await logEpisode(user, disputedLog.episode, { rating: 10 });
  for (const rating of [6, 7, 8, 9]) {
    await logEpisode(user, (await postLog(followee, { rating })).episode, { rating });
  }
  await launchApp(page, user, `/user/${followee.id}`);

  await getButton(page, /^\d+% taste match$/).click();

  await expect(
    getButton(page.getByRole('region', { name: 'You agree most' }), /you 9.0, them 9.0/),
  ).toBeVisible();
  await expect(
    getButton(page.getByRole('region', { name: 'You disagree most' }), /you 10.0, them 2.0/),
  ).toBeVisible();
});
