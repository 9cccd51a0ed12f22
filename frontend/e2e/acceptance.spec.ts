import { expect } from '@playwright/test';

import { logEpisode, takeUnratedEpisode } from './support/catalog';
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
import {
  collectSliderValues,
  dragRatingTo,
  getReviewField,
  submitLogEditor,
} from './support/logEditor';
import { getHandleField, signInWithNewAccount } from './support/onboarding';
import { addFollow, getNewPostsButton } from './support/social';

test('1. a fresh account completes Onboarding and starts empty', async ({ page }) => {
  await signInWithNewAccount(page);

  await getHandleField(page).fill('pod_fan');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Follow people to see their logs')).toBeVisible();
  await selectTab(page, 'Profile');
  await expect(getText(page, '@pod_fan')).toBeVisible();
  await expect(getButton(page, '0 logs')).toBeVisible();
});

test('2. an invalid handle disables Save and names the allowed characters', async ({ page }) => {
  await signInWithNewAccount(page);

  await getHandleField(page).fill('Pod Fan!');

  await expect(page.getByRole('alert')).toContainText('lowercase a–z, 0–9 and underscore');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('3. a search result opens Podcast with its episodes', async ({ page, user }) => {
  await launchApp(page, user);
  await selectTab(page, 'Search');

  await page.getByRole('searchbox').fill('history');

  const result = getButton(getRegion(page, 'Podcasts'), /^Long Memory/);
  await expect(result).toBeVisible({ timeout: 3000 });
  await result.click();
  await expect(getHeading(page, 'Long Memory')).toBeVisible();
  await expect(getRow(page, 'The library that nobody burned')).toBeVisible();
});

test('4. a new log shows on Episode, in Favorites and in History', async ({
  page,
  user,
  createUser,
}) => {
  const episode = await takeUnratedEpisode(user);
  await logEpisode(await createUser(), episode, { rating: 5 });
  await launchApp(page, user, `/episode/${episode.id}`);
  await expect(getText(page, '1 rating')).toBeVisible();

  await getButton(page, 'Log').click();
  await dragRatingTo(page, 7.5);
  await getReviewField(page).fill('Worth missing my stop for.');
  await page.getByRole('switch', { name: 'Favorite' }).click();
  await submitLogEditor(page);

  const ownLog = getRegion(page, 'Your log');
  await expect(ownLog).toContainText('Worth missing my stop for.');
  await expect(ownLog.getByRole('img', { name: 'Rated 7.5' })).toBeVisible();
  await expect(getText(page, '2 ratings')).toBeVisible();
  await selectTab(page, 'Profile');
  await selectTab(page, 'Favorites');
  await expect(getRow(page, episode.title)).toBeVisible();
  await getButton(page, 'History').click();
  await expect(getHeading(page, 'History')).toBeVisible();
  await expect(getRow(page, episode.title)).toBeVisible();
});

test('5. dragging the slider selects only 1.0 to 10.0 in steps of 0.5', async ({ page, user }) => {
  await launchApp(page, user, `/log/${(await takeUnratedEpisode(user)).id}`);

  const values = await collectSliderValues(page);

  expect(values).toEqual(Array.from({ length: 19 }, (_, index) => (1 + index / 2).toFixed(1)));
});

test('6. a review stops at 500 characters', async ({ page, user }) => {
  await launchApp(page, user, `/log/${(await takeUnratedEpisode(user)).id}`);

  await getReviewField(page).fill('a'.repeat(498));
  await page.keyboard.type('bcd');

  await expect(getReviewField(page)).toHaveValue(`${'a'.repeat(498)}bc`);
  await expect(getText(page, '500/500')).toBeVisible();
});

test('7. editing a rating updates the summary and adds no log', async ({ page, user }) => {
  const episode = await takeUnratedEpisode(user);
  await logEpisode(user, episode, { rating: 6 });
  await launchApp(page, user, `/episode/${episode.id}`);
  const summary = getRegion(page, 'Community rating');
  await expect(getText(summary, '6.0')).toBeVisible();

  await getButton(page, 'Edit log').click();
  await dragRatingTo(page, 9);
  await submitLogEditor(page);

  await expect(getText(summary, '9.0')).toBeVisible();
  await expect(summary.getByRole('img')).toHaveAccessibleName(
    'Rating distribution: 1 rating of 9.0',
  );
  await selectTab(page, 'Profile');
  await expect(getButton(page, '1 log')).toBeVisible();
  await expect(getRow(page, episode.title)).toHaveCount(1);
});

test('8. a deleted log leaves History, Stats and a follower’s feed', async ({
  page,
  user,
  createUser,
  openDevice,
}) => {
  const episode = await takeUnratedEpisode(user);
  await logEpisode(user, episode, { rating: 8 });
  const follower = await createUser();
  await addFollow(follower, user);
  const followerPage = await openDevice();
  await launchApp(followerPage, follower);
  await expect(getRow(followerPage, episode.title)).toBeVisible();
  await launchApp(page, user, '/profile');
  await getButton(page, 'History').click();
  await expect(getHeading(page, 'History')).toBeVisible();
  await getRow(page, episode.title).click();

  await getButton(page, 'Edit log').click();
  await getButton(page, 'Delete log').click();
  await answerDialog(page, 'Delete');

  await expect(getText(page, 'No ratings yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'History')).toBeVisible();
  await expect(getRow(page, episode.title)).toBeHidden();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Stats');
  await expect(getText(page, 'Log an episode to see stats')).toBeVisible();
  await expect(getRow(followerPage, episode.title)).toBeHidden();
});

test('9. a log from another device arrives in the New posts pill', async ({
  page,
  user,
  createUser,
  openDevice,
}) => {
  const author = await createUser();
  const episode = await takeUnratedEpisode(author);
  await addFollow(user, author);
  await launchApp(page, user);
  await expect(getButton(page, 'Find people')).toBeVisible();
  const authorPage = await openDevice();
  await launchApp(authorPage, author, `/episode/${episode.id}`);

  await getButton(authorPage, 'Log').click();
  await getButton(authorPage, 'Save').click();

  const pill = getNewPostsButton(page, 1);
  await expect(pill).toBeVisible({ timeout: 5000 });
  await pill.click();
  await expect(getRow(page, episode.title)).toContainText(author.handle);
});

test('10. ratings of 8 and 9 show as 8.5 from 2 ratings', async ({ page, user, createUser }) => {
  const episode = await takeUnratedEpisode(user);
  await logEpisode(await createUser(), episode, { rating: 8 });
  await logEpisode(await createUser(), episode, { rating: 9 });

  await launchApp(page, user, `/episode/${episode.id}`);

  const summary = getRegion(page, 'Community rating');
  await expect(getText(summary, '8.5')).toBeVisible();
  await expect(getText(summary, '2 ratings')).toBeVisible();
  await expect(summary.getByRole('img')).toHaveAccessibleName(
    'Rating distribution: 1 rating of 8.0, 1 rating of 9.0',
  );
});

test('11. a log saved offline is Pending until the device reconnects', async ({
  page,
  context,
  user,
}) => {
  await launchApp(page, user, `/episode/${(await takeUnratedEpisode(user)).id}`);
  await expect(getText(page, 'No ratings yet')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Log').click();
  await dragRatingTo(page, 8);
  await submitLogEditor(page);
  const ownLog = getRegion(page, 'Your log');
  await expect(ownLog).toContainText('Pending');
  await context.setOffline(false);

  await expect(getText(page, '1 rating')).toBeVisible();
  await expect(ownLog).not.toContainText('Pending');
});

test('12. My Profile has no Follow button', async ({ page, user }) => {
  await launchApp(page, user, '/profile');

  await expect(getButton(page, 'Edit Profile')).toBeVisible();
  await expect(getButton(page, /^(Follow|Unfollow)\b/)).toHaveCount(0);
});
