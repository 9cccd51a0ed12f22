import { expect, type Locator, type Page } from '@playwright/test';

import { deleteLog, followUser, type LogEntry, type LogWrite } from '@/services/api/generated';

import { logEpisode, takeUnratedEpisode } from './catalog';
import { test as base } from './fixtures';
import { getButton } from './locators';
import type { TestUser } from './users';

export const test = base.extend<{
  /** A new user whom `user` follows. */
  followee: TestUser;
}>({
  async followee({ user, createUser }, provide) {
    const followee = await createUser();
    await addFollow(user, followee);
    await provide(followee);
  },
});

export async function addFollow(follower: TestUser, followee: TestUser): Promise<void> {
  await followUser({ client: follower.client, path: { user_id: followee.id } });
}

/** Logs an episode that no other test uses. */
export async function postLog(author: TestUser, values: Partial<LogWrite> = {}) {
  return logEpisode(author, await takeUnratedEpisode(author), values);
}

/** Posts reviews that a feed lists as "Review 1." to "Review `count`.", from the top. */
export async function postNumberedReviews(author: TestUser, count: number): Promise<void> {
  for (let number = count; number >= 1; number -= 1) {
    await postLog(author, { review: `Review ${number}.` });
  }
}

export async function removeLog({ client }: TestUser, log: LogEntry): Promise<void> {
  await deleteLog({ client, path: { episode_id: log.episode_id } });
}

export function getNewPostsButton(page: Page, count?: number): Locator {
  return getButton(page, count === undefined ? /^New posts/ : `New posts, ${count}`);
}

/** Scrolls down a virtualized list, which renders `row` only when it is near. */
export async function scrollToRow(page: Page, row: Locator): Promise<void> {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await row.scrollIntoViewIfNeeded();
}

/** Compares positions on screen, because a recycling list does not keep its rows in DOM order. */
export async function expectRowOrder(page: Page, texts: string[]): Promise<void> {
  const readRows = () =>
    page
      .getByRole('article')
      .evaluateAll((rows) =>
        rows
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((row) => row.textContent),
      );
  await expect.poll(readRows).toEqual(texts.map((text) => expect.stringContaining(text)));
}

/** Replaces /live with a socket that delivers no events, and that fails until it is restored. */
export async function interruptLiveSocket(page: Page) {
  let isRestored = false;
  await page.routeWebSocket('**/live', (socket) => {
    if (isRestored) socket.onMessage(() => socket.send(JSON.stringify({ type: 'pong' })));
    else void socket.close();
  });
  return {
    restoreSocket() {
      isRestored = true;
    },
  };
}
