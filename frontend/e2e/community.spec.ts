import { expect, type Locator, type Route } from '@playwright/test';

import { blockUser, getMyProfile, likeReview, unlikeReview } from '@/services/api/generated';

import { logEpisode } from './support/catalog';
import { launchApp } from './support/fixtures';
import { answerDialog, getButton, getHeading, getRow, getText } from './support/locators';
import { addFollow, postLog, test } from './support/social';

async function expectLinkedPage(link: Locator, title: RegExp) {
  const newPage = link.page().context().waitForEvent('page');
  await link.click();
  await expect((await newPage).getByRole('heading', { level: 1 })).toHaveText(title);
}

test('a like shows as unread activity to its author', async ({
  page,
  user,
  followee,
  openDevice,
}) => {
  const { episode } = await postLog(followee, { review: 'Worth it.' });
  const authorPage = await openDevice();
  await launchApp(authorPage, followee);
  await getButton(authorPage, 'Activity, unread').click();
  await expect(getButton(authorPage, `${user.handle} started following you, new`)).toBeVisible();
  await getButton(authorPage, 'Back').click();
  await expect(getButton(authorPage, 'Activity')).toBeVisible();
  await launchApp(page, user);

  await getButton(page, 'Like, 0 likes').click();

  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await getButton(authorPage, 'Activity, unread').click();
  await expect(
    getButton(authorPage, `${user.handle} liked your review of “${episode.title}”, new`),
  ).toBeVisible();
});

test('a like counts at once and reverts when its request fails', async ({
  page,
  user,
  followee,
}) => {
  await postLog(followee, { review: 'Worth it.' });
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/likes/*', resolve));
  await launchApp(page, user);

  await getButton(page, 'Like, 0 likes').click();
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await (await heldRoute).fulfill({ status: 500 });

  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
});

test('a person is reported from their profile', async ({ page, user, followee }) => {
  await launchApp(page, user, `/user/${followee.id}`);

  await getButton(page, `More options for ${followee.handle}`).click();
  await answerDialog(page, `Report ${followee.handle}`);
  await page.getByRole('radio', { name: 'Impersonation' }).click();
  await getButton(page, 'Send report').click();

  await expect(getHeading(page, 'Report sent')).toBeVisible();
});

test('an open History empties when its owner blocks the reader', async ({
  page,
  user,
  followee,
}) => {
  await postLog(followee, { review: 'Soon hidden.' });
  await launchApp(page, user, `/user/${followee.id}/history`);
  await expect(getRow(page, 'Soon hidden.')).toBeVisible();

  await blockUser({ client: followee.client, path: { user_id: user.id } });

  await expect(getHeading(page, 'Not available')).toBeVisible();
});

test('undoing a like removes its activity entry', async ({ page, user, followee }) => {
  const log = await postLog(user, { review: 'Worth it.' });
  const likeRequest = { client: followee.client, path: { log_id: log.id } };
  await likeReview(likeRequest);
  await launchApp(page, user, '/activity');
  await expect(getRow(page, 'liked your review')).toBeVisible();

  await unlikeReview(likeRequest);

  await expect(getHeading(page, 'No activity yet')).toBeVisible();
});

test('the Log Editor offers the spoiler switch once there is review text', async ({
  page,
  user,
}) => {
  const { episode } = await postLog(user);
  await launchApp(page, user, `/episode/${episode.id}`);
  await getButton(page, 'Edit log').click();
  const spoilerSwitch = page.getByRole('switch', { name: 'Contains spoilers' });
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(spoilerSwitch).toBeHidden();

  await page.getByRole('textbox', { name: 'Review' }).fill('The ending.');
  await spoilerSwitch.click();
  const saveResponse = page.waitForResponse(`**/logs/${episode.id}?*`);
  await getButton(page, 'Save').click();

  expect(await (await saveResponse).json()).toMatchObject({ spoiler: true });
});

test('a spoiler is covered until tapped, unless the reader logged the episode', async ({
  page,
  user,
  followee,
}) => {
  const { episode } = await postLog(followee, { review: 'The known ending.', spoiler: true });
  await logEpisode(user, episode);
  await postLog(followee, { review: 'The unknown ending.', spoiler: true });
  await launchApp(page, user);
  await expect(getText(page, 'The known ending.')).toBeVisible();
  await expect(getText(page, 'The unknown ending.')).toBeHidden();

  await getButton(page, 'Contains spoilers. Show review').click();

  await expect(getText(page, 'The unknown ending.')).toBeVisible();
});

test('blocking from a feed card removes that person’s entries', async ({
  page,
  user,
  followee,
}) => {
  await postLog(followee, { review: 'Unwelcome.' });
  await launchApp(page, user);

  await getButton(page, `More options for ${followee.handle}`).click();
  await getButton(page, `Block ${followee.handle}`).click();
  await answerDialog(page, 'Block');

  await expect(getHeading(page, 'Follow people to see their logs')).toBeVisible();
  await expect(getRow(page, followee.handle)).toBeHidden();
});

test('Settings lists a blocked person and unblocks them', async ({ page, user, followee }) => {
  await blockUser({ client: user.client, path: { user_id: followee.id } });
  await launchApp(page, user, '/settings');
  await getButton(page, 'Blocked people').click();

  await getButton(page, `Unblock ${followee.handle}`).click();

  await expect(getHeading(page, 'Nobody is blocked')).toBeVisible();
  await expect(addFollow(followee, user)).resolves.toBeUndefined();
});

test('a review is reported with a reason', async ({ page, user, followee }) => {
  const log = await postLog(followee, { review: 'Buy my course.' });
  await launchApp(page, user);
  await getButton(page, `More options for ${followee.handle}`).click();
  await getButton(page, 'Report review').click();
  const reportRequest = page.waitForRequest('**/reports');

  await page.getByRole('radio', { name: 'Spam' }).click();
  await getButton(page, 'Send report').click();

  await expect(getHeading(page, 'Report sent')).toBeVisible();
  expect((await reportRequest).postDataJSON()).toMatchObject({
    user_id: followee.id,
    log_id: log.id,
    reason: 'spam',
  });
});

test('deleting the account ends its session and returns to Sign-in', async ({ page, user }) => {
  await launchApp(page, user, '/settings');
  await getButton(page, 'Delete account').click();

  await getButton(page, 'Delete my account').click();
  await answerDialog(page, 'Delete');

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await expect(getMyProfile({ client: user.client })).rejects.toMatchObject({ status: 401 });
});

test('Sign-in and Settings open the server’s legal pages', async ({ page, user }) => {
  await page.goto('/');
  await expectLinkedPage(page.getByRole('link', { name: 'Terms' }), /Terms/);
  await expectLinkedPage(page.getByRole('link', { name: 'Privacy Policy' }), /Privacy/);

  await launchApp(page, user, '/settings');
  await expectLinkedPage(getButton(page, 'Terms'), /Terms/);
  await expectLinkedPage(getButton(page, 'Privacy Policy'), /Privacy/);
});
