import { expect } from '@playwright/test';

import { blockUser } from '@/services/api/generated';

import { logEpisode } from './support/catalog';
import { launchApp } from './support/fixtures';
import { getButton, getHeading, getRow } from './support/locators';
import {
  addFollow,
  expectRowOrder,
  getNewPostsButton,
  interruptLiveSocket,
  postLog,
  postNumberedReviews,
  removeLog,
  scrollToRow,
  test,
} from './support/social';

const EMPTY_FEED_TITLE = 'Follow people to see their logs';
const PAGE_SIZE = 20;

test('a new entry moves no row until the pill scrolls to it', async ({ page, user, friend }) => {
  await postNumberedReviews(friend, PAGE_SIZE + 5);
  await launchApp(page, user);
  const secondPageRow = getRow(page, 'Review 25.');
  await scrollToRow(page, secondPageRow);
  const position = await secondPageRow.boundingBox();

  await postLog(friend, { review: 'Just posted.' });
  await expect(getNewPostsButton(page, 1)).toBeVisible();
  expect(await secondPageRow.boundingBox()).toEqual(position);

  await getNewPostsButton(page).click();
  await expect(getRow(page, 'Just posted.')).toBeInViewport({ ratio: 0.99 });
  await expect(getNewPostsButton(page)).toBeHidden();
});

test('an edit updates its row in place and shows no pill', async ({ page, user, friend }) => {
  const { episode } = await postLog(friend, { review: 'First thoughts.' });
  await postLog(friend, { review: 'A later log.' });
  await launchApp(page, user);
  await expect(getRow(page, 'First thoughts.')).toBeVisible();

  await logEpisode(friend, episode, { review: 'Second thoughts.' });

  await expectRowOrder(page, ['A later log.', 'Second thoughts.']);
  await expect(getNewPostsButton(page)).toBeHidden();
});

test('deleted entries lower the pill’s count and hide it at 0', async ({ page, user, friend }) => {
  await launchApp(page, user);
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  const firstLog = await postLog(friend);
  const secondLog = await postLog(friend);
  await expect(getNewPostsButton(page, 2)).toBeVisible();

  await removeLog(friend, firstLog);
  await expect(getNewPostsButton(page, 1)).toBeVisible();

  await removeLog(friend, secondLog);
  await expect(getNewPostsButton(page)).toBeHidden();
});

test('the feed polls every 60 s while the socket is down', async ({ page, user, friend }) => {
  await page.clock.install();
  await interruptLiveSocket(page);
  await launchApp(page, user);
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  // The suggestions load last. A poll would join a feed request that is still running.
  await expect(getButton(page, /^Follow /).first()).toBeVisible();

  for (const expectedCount of [1, 2]) {
    await postLog(friend);
    await page.clock.fastForward(60_000);
    await expect(getNewPostsButton(page, expectedCount)).toBeVisible();
  }
});

test('a reconnect catches up on missed events', async ({ page, user, friend }) => {
  const log = await postLog(friend, { review: 'Deleted meanwhile.' });
  await page.clock.install();
  const { restoreSocket } = await interruptLiveSocket(page);
  await launchApp(page, user);
  await expect(getRow(page, 'Deleted meanwhile.')).toBeVisible();
  await removeLog(friend, log);
  await postLog(friend);

  restoreSocket();
  // The longest reconnect delay, which is half of the polling interval.
  await page.clock.fastForward(30_000);

  await expect(getNewPostsButton(page, 1)).toBeVisible();
  await expect(getRow(page, 'Deleted meanwhile.')).toBeHidden();
});

test('entries beyond the first page leave when their author blocks the reader', async ({
  page,
  user,
  friend,
  createUser,
}) => {
  const blocker = await createUser();
  await addFollow(user, blocker);
  await postLog(blocker, { review: 'On the second page.' });
  await postNumberedReviews(friend, PAGE_SIZE + 1);
  await launchApp(page, user);
  await scrollToRow(page, getRow(page, 'On the second page.'));

  await blockUser({ client: blocker.client, path: { user_id: user.id } });

  await expect(getRow(page, 'On the second page.')).toBeHidden();
  await expect(getRow(page, 'Review 21.')).toBeInViewport();
});

test('unfollowing the author of every loaded row shows the older entries', async ({
  page,
  user,
  friend,
  createUser,
}) => {
  const otherFriend = await createUser();
  await addFollow(user, otherFriend);
  await postLog(otherFriend, { review: 'On the second page.' });
  await postNumberedReviews(friend, PAGE_SIZE);
  await launchApp(page, user);

  await getButton(getRow(page, 'Review 1.'), friend.handle).click();
  await getButton(page, `Unfollow ${friend.handle}`).click();
  await getButton(page, 'Back').click();

  await expectRowOrder(page, ['On the second page.']);
});

test('a newcomer follows several suggested people under the empty feed', async ({
  page,
  user,
  createUser,
}) => {
  const [first, second] = [await createUser(), await createUser()];
  for (const follower of [first, second]) {
    await addFollow(follower, user);
    await postLog(follower);
  }
  await launchApp(page, user);
  await expect(getRow(page, first.handle)).toContainText('Follows you');

  await getButton(page, `Follow ${first.handle}`).click();
  await expect(getNewPostsButton(page, 1)).toBeVisible();
  await getButton(page, `Follow ${second.handle}`).click();
  await getNewPostsButton(page, 2).click();

  await expectRowOrder(page, [second.handle, first.handle]);
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeHidden();
});

test('a deletion above the reader does not move the rows', async ({ page, user, friend }) => {
  await postNumberedReviews(friend, 14);
  const newestLog = await postLog(friend, { review: 'Soon deleted.' });
  await launchApp(page, user);
  const row = getRow(page, 'Review 7.');
  await scrollToRow(page, row);
  await row.hover();
  const expectedY = (await row.boundingBox())?.y ?? NaN;
  const refetch = page.waitForResponse('**/feed');

  await removeLog(friend, newestLog);
  await refetch;

  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(expectedY, -1);
});

test('a deleted review leaves the open Episode', async ({ page, user, friend }) => {
  const log = await postLog(friend, { rating: 8, review: 'Soon deleted.' });
  await launchApp(page, user, `/episode/${log.episode_id}`);
  await expect(getRow(page, 'Soon deleted.')).toBeVisible();

  await removeLog(friend, log);

  await expect(getRow(page, 'Soon deleted.')).toBeHidden();
});
