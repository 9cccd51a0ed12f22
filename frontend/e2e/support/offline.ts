import { expect, type Page } from '@playwright/test';

import { type EpisodeListItem, listUserLogs } from '@/services/api/generated';

import { takeUnratedEpisode } from './catalog';
import { launchApp } from './fixtures';
import { getButton, getText } from './locators';
import { getReviewField, submitLogEditor } from './logEditor';
import type { TestUser } from './users';

export async function launchOnNewEpisode(page: Page, user: TestUser): Promise<EpisodeListItem> {
  const episode = await takeUnratedEpisode(user);
  await launchApp(page, user, `/episode/${episode.id}`);
  await expect(getText(page, 'No ratings yet')).toBeVisible();
  return episode;
}

/** Logs the episode that is on screen. */
export async function saveReview(page: Page, review: string): Promise<void> {
  await getButton(page, 'Log').click();
  await getReviewField(page).fill(review);
  await submitLogEditor(page);
}

export async function disconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(getText(page, 'Offline').last()).toBeVisible();
}

export async function listSavedReviews({ client, id }: TestUser): Promise<(string | null)[]> {
  const { data } = await listUserLogs({ client, path: { user_id: id } });
  return data.items.map((log) => log.review);
}

/** The content of the preview's SQLite files, which are in the origin private file system. */
function readDatabaseFiles(page: Page): Promise<string> {
  return page.evaluate(async () => {
    async function readDirectory(directory: FileSystemDirectoryHandle): Promise<string> {
      let content = '';
      for await (const entry of directory.values()) {
        content += await (entry.kind === 'file'
          ? (await entry.getFile()).text()
          : readDirectory(entry));
      }
      return content;
    }
    return readDirectory(await navigator.storage.getDirectory());
  });
}

/** Waits until SQLite has written each of `texts` and is idle, so that they survive a reload. */
export async function waitUntilStored(page: Page, ...texts: string[]): Promise<void> {
  let content = '';
  await expect(async () => {
    const previousContent = content;
    content = await readDatabaseFiles(page);
    expect(texts.filter((text) => !content.includes(text))).toEqual([]);
    expect(content === previousContent).toBe(true);
  }).toPass({ intervals: [300], timeout: 20_000 });
}
