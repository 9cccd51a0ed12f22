import { expect, type Page } from '@playwright/test';

import { signOut } from '@/services/api/generated';

import { launchApp, test } from './support/fixtures';
import {
  answerDialog,
  getButton,
  getHeading,
  getRegion,
  getRow,
  getText,
  selectTab,
} from './support/locators';
import { getReviewField } from './support/logEditor';
import {
  disconnectNetwork,
  launchOnNewEpisode,
  listSavedReviews,
  saveReview,
  waitUntilStored,
} from './support/offline';
import { postLog } from './support/social';
import type { TestUser } from './support/users';

const REVIEW = 'Typed somewhere over the Atlantic.';

/** Gives the next write an invalid rating, so that the server refuses it with 422. */
async function refuseNextWrite(page: Page) {
  await page.route(
    /\/logs\/\d+\?/,
    (route) => route.continue({ postData: { ...route.request().postDataJSON(), rating: 11 } }),
    { times: 1 },
  );
}

async function expireSessionWithPendingLog(page: Page, user: TestUser) {
  await launchOnNewEpisode(page, user);
  await disconnectNetwork(page);
  await saveReview(page, REVIEW);
  await signOut({ client: user.client });
  await page.context().setOffline(false);
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
}

/** Signs in without a reload, so that state left in memory by the previous session would show. */
async function signInAs(page: Page, { handle }: TestUser) {
  await page.route('**/dev/accounts', (route) =>
    route.fulfill({ json: [{ subject: handle, handle, display_name: handle }] }),
  );
  await getButton(page, 'Continue with Google').click();
  await getButton(page, new RegExp(handle)).click();
  await expect(getHeading(page, 'Feed')).toBeVisible();
}

test('an online save never shows Pending', async ({ page, user }) => {
  await launchOnNewEpisode(page, user);
  const shownTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(document.body.textContent));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    return texts;
  });

  await saveReview(page, REVIEW);

  await expect(getRegion(page, 'Your log')).toContainText(REVIEW);
  await expect.poll(() => listSavedReviews(user)).toEqual([REVIEW]);
  expect((await shownTexts.jsonValue()).join()).not.toMatch(/Pending|to send/);
});

test('a refetch does not hide a pending log', async ({ page, user, server }) => {
  await page.route(`${server.url}/logs/*`, (route) => route.fulfill({ status: 500 }));
  await launchOnNewEpisode(page, user);
  await saveReview(page, REVIEW);
  await postLog(user, { review: 'From another device.' });

  await page.goto('/profile');

  await expect(getRow(page, 'From another device.')).toBeVisible();
  await expect(getRow(page, REVIEW)).toContainText('Pending');
  await expect(getButton(page, '2 logs')).toBeVisible();
});

test('a refused log keeps its text and is saved after Edit', async ({ page, user }) => {
  await launchOnNewEpisode(page, user);
  await refuseNextWrite(page);
  await saveReview(page, REVIEW);
  await expect(getRow(page, REVIEW)).toContainText('Not saved');

  await getButton(page, 'Edit').click();
  await expect(getReviewField(page)).toHaveValue(REVIEW);
  await getButton(page, 'Save').click();

  await expect(getRegion(page, 'Your log')).toContainText(REVIEW);
  await expect.poll(() => listSavedReviews(user)).toEqual([REVIEW]);
});

test('a refused log is discarded from Unsent logs', async ({ page, user }) => {
  await launchOnNewEpisode(page, user);
  await refuseNextWrite(page);
  await saveReview(page, REVIEW);

  await getButton(page, '1 log couldn’t be saved').click();
  await expect(getHeading(page, 'Unsent logs')).toBeVisible();
  await expect(getButton(page, '1 log couldn’t be saved')).toBeHidden();
  await getButton(page, 'Discard').click();
  await answerDialog(page, 'Discard');

  await expect(getText(page, 'Nothing left to send')).toBeVisible();
  expect(await listSavedReviews(user)).toEqual([]);
});

test('an unsaved review survives a restart', async ({ page, user }) => {
  const episode = await launchOnNewEpisode(page, user);
  await getButton(page, 'Log').click();
  await getReviewField(page).fill(REVIEW);
  await waitUntilStored(page, REVIEW);

  await page.goto(`/episode/${episode.id}`);
  await getButton(page, 'Log').click();

  await expect(getReviewField(page)).toHaveValue(REVIEW);
});

test('sign-out counts pending logs, then clears them and the cache', async ({
  page,
  user,
  createUser,
}) => {
  await launchOnNewEpisode(page, user);
  await waitUntilStored(page, 'follower_count');
  await disconnectNetwork(page);
  await saveReview(page, REVIEW);
  await selectTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await expect(getHeading(page, 'Settings')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('You have 1 pending log.');
  await answerDialog(page, 'Sign out');
  await expect(getButton(page, 'Continue with Google')).toBeVisible();

  await launchApp(page, await createUser(user.handle), '/profile');
  await expect(getText(page, 'Not available offline')).toBeVisible();
  await expect(getButton(page, '1 log to send')).toBeHidden();
});

test('after a 401, pending logs are sent when the same user signs in', async ({
  page,
  user,
  createUser,
}) => {
  await expireSessionWithPendingLog(page, user);

  await signInAs(page, user);

  const renewedUser = await createUser(user.handle);
  await expect.poll(() => listSavedReviews(renewedUser)).toEqual([REVIEW]);
});

test('after a 401, pending logs are neither shown to nor sent as another user', async ({
  page,
  user,
  createUser,
}) => {
  const otherUser = await createUser();
  await expireSessionWithPendingLog(page, user);

  await signInAs(page, otherUser);
  await selectTab(page, 'Profile');

  await expect(getButton(page, '0 logs')).toBeVisible();
  await expect(page.getByText(REVIEW)).toHaveCount(0);
  await expect(getButton(page, '1 log to send')).toBeHidden();
  expect(await listSavedReviews(otherUser)).toEqual([]);
});

test('a review being typed survives a 401', async ({ page, user, createUser }) => {
  const episode = await launchOnNewEpisode(page, user);
  await getButton(page, 'Log').click();
  await page.context().setOffline(true);
  await getReviewField(page).fill(REVIEW);

  await signOut({ client: user.client });
  await page.context().setOffline(false);
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await launchApp(page, await createUser(user.handle), `/log/${episode.id}`);
  await expect(getReviewField(page)).toHaveValue(REVIEW);
});
