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

test('a card shows every field of the log', async ({ page, user, followee }) => {
  const { episode } = await postLog(followee, { rating: 8.5, favorite: true, review: 'Worth it.' });
  await launchApp(page, user);

  const card = getRow(page, episode.title);
  for (const text of [followee.handle, episode.podcast_title, '8.5', 'Worth it.', 'now'])
    await expect(card).toContainText(text);
  await expect(card.getByRole('img', { name: 'Favorite' })).toBeVisible();
});

test('a new entry moves no row until the pill scrolls to it', async ({ page, user, followee }) => {
  await postNumberedReviews(followee, PAGE_SIZE + 5);
  await launchApp(page, user);
  const secondPageRow = getRow(page, 'Review 25.');
  await scrollToRow(page, secondPageRow);
  const position = await secondPageRow.boundingBox();

  await postLog(followee, { review: 'Just posted.' });
  await expect(getNewPostsButton(page, 1)).toBeVisible();
  expect(await secondPageRow.boundingBox()).toEqual(position);

  await getNewPostsButton(page).click();
  await expect(getRow(page, 'Just posted.')).toBeInViewport({ ratio: 0.99 });
  await expect(getNewPostsButton(page)).toBeHidden();
});

test('an edit updates its row in place and shows no pill', async ({ page, user, followee }) => {
  const { episode } = await postLog(followee, { review: 'First thoughts.' });
  await postLog(followee, { review: 'A later log.' });
  await launchApp(page, user);
  await expect(getRow(page, 'First thoughts.')).toBeVisible();

  await logEpisode(followee, episode, { review: 'Second thoughts.' });

  await expectRowOrder(page, ['A later log.', 'Second thoughts.']);
  await expect(getNewPostsButton(page)).toBeHidden();
});

test('deleted entries lower the pill’s count and hide it at 0', async ({
  page,
  user,
  followee,
}) => {
  await launchApp(page, user);
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  const firstLog = await postLog(followee);
  const secondLog = await postLog(followee);
  await expect(getNewPostsButton(page, 2)).toBeVisible();

  await removeLog(followee, firstLog);
  await expect(getNewPostsButton(page, 1)).toBeVisible();

  await removeLog(followee, secondLog);
  await expect(getNewPostsButton(page)).toBeHidden();
});

test('the feed polls every 60 s while the socket is down', async ({ page, user, followee }) => {
  await page.clock.install();
  await interruptLiveSocket(page);
  await launchApp(page, user);
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  // The suggestions load last. A poll would join a feed request that is still running.
  await expect(getButton(page, /^Follow /).first()).toBeVisible();

  for (const expectedCount of [1, 2]) {
    await postLog(followee);
    await page.clock.fastForward(60_000);
    await expect(getNewPostsButton(page, expectedCount)).toBeVisible();
  }
});

test('a reconnect catches up on missed events', async ({ page, user, followee }) => {
  const log = await postLog(followee, { review: 'Deleted meanwhile.' });
  await page.clock.install();
  const { restoreSocket } = await interruptLiveSocket(page);
  await launchApp(page, user);
  await expect(getRow(page, 'Deleted meanwhile.')).toBeVisible();
  await removeLog(followee, log);
  await postLog(followee);

  restoreSocket();
  // The longest reconnect delay, which is half of the polling interval.
  await page.clock.fastForward(30_000);

  await expect(getNewPostsButton(page, 1)).toBeVisible();
  await expect(getRow(page, 'Deleted meanwhile.')).toBeHidden();
});

test('entries beyond the first page leave when their author blocks the reader', async ({
  page,
  user,
  followee,
  createUser,
}) => {
  const blocker = await createUser();
  await addFollow(user, blocker);
  await postLog(blocker, { review: 'On the second page.' });
  await postNumberedReviews(followee, PAGE_SIZE + 1);
  await launchApp(page, user);
  await scrollToRow(page, getRow(page, 'On the second page.'));

  await blockUser({ client: blocker.client, path: { user_id: user.id } });

  await expect(getRow(page, 'On the second page.')).toBeHidden();
  await expect(getRow(page, 'Review 21.')).toBeInViewport();
});

test('unfollowing the author of every loaded row shows the older entries', async ({
  page,
  user,
  followee,
  createUser,
}) => {
  const otherFriend = await createUser();
  await addFollow(user, otherFriend);
  await postLog(otherFriend, { review: 'On the second page.' });
  await postNumberedReviews(followee, PAGE_SIZE);
  await launchApp(page, user);

  await getButton(getRow(page, 'Review 1.'), followee.handle).click();
  await getButton(page, `Unfollow ${followee.handle}`).click();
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

test('a deletion above the reader does not move the rows', async ({ page, user, followee }) => {
  await postNumberedReviews(followee, 14);
  const newestLog = await postLog(followee, { review: 'Soon deleted.' });
  await launchApp(page, user);
  const row = getRow(page, 'Review 7.');
  await scrollToRow(page, row);
  await row.hover();
  const expectedY = (await row.boundingBox())?.y ?? NaN;
  const refetch = page.waitForResponse('**/feed');

  await removeLog(followee, newestLog);
  await refetch;

  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(expectedY, -1);
});

test('a deleted review leaves the open Episode', async ({ page, user, followee }) => {
  const log = await postLog(followee, { rating: 8, review: 'Soon deleted.' });
  await launchApp(page, user, `/episode/${log.episode_id}`);
  await expect(getRow(page, 'Soon deleted.')).toBeVisible();

  await removeLog(followee, log);

  await expect(getRow(page, 'Soon deleted.')).toBeHidden();
});
