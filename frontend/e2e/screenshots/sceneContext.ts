import type { Locator, Page } from '@playwright/test';

import { type EpisodeListItem, listPodcastEpisodes } from '@/services/api/generated';

import { waitUntilLoaded } from './rendering';
import { findPodcast } from '../support/catalog';
import { test as base, launchApp } from '../support/fixtures';
import type { DevServer } from '../support/server';
import type { TestUser } from '../support/users';

export const NEXT_PAGE_URL = /[?&]cursor=/;

const REVIEWED_PODCAST_TITLE = 'Long Memory';
const REVIEWED_EPISODE_TITLE = 'The Bronze Age collapse, part two: the palaces burn';

export type SceneContext = {
  page: Page;
  server: DevServer;
  /** The signed-in user. It is a seeded account, so a scene must not change its data. */
  viewer: TestUser;
  /** A seeded account that `viewer` follows. */
  otherUser: TestUser;
  createUser: () => Promise<TestUser>;
};

/** Brings one screen into one state. A returned element is scrolled into view at each phone size. */
type Scene = (context: SceneContext) => Promise<Locator | void>;
export type Scenes = Record<string, Scene>;

export const test = base.extend<{ sceneContext: SceneContext }>({
  contextOptions: { reducedMotion: 'reduce' },

  async sceneContext({ page, server, createUser }, provide) {
    // Opening Activity would mark the seeded account's items as read.
    await page.route(`${server.url}/activity/read`, (route) => route.fulfill({ status: 204 }));
    // In a browser, a list behind another screen has no height and would load all of its pages.
    await page.route(NEXT_PAGE_URL, () => {});
    const viewer = await createUser('tape_hiss');
    const otherUser = await createUser('long_commute');
    await provide({ page, server, viewer, otherUser, createUser });
  },
});

export async function openScreen({ page, viewer }: SceneContext, path: string): Promise<void> {
  await launchApp(page, viewer, path);
  await waitUntilLoaded(page);
}

/** Returns a context whose users have no data, and which a scene may change. */
export async function replaceUsers(context: SceneContext): Promise<SceneContext> {
  return { ...context, viewer: await context.createUser(), otherUser: await context.createUser() };
}

/** Returns a seeded episode with many reviews, including the seeded viewer's. */
export async function findReviewedEpisode({ viewer }: SceneContext): Promise<EpisodeListItem> {
  const podcast = await findPodcast(viewer, REVIEWED_PODCAST_TITLE);
  const { data } = await listPodcastEpisodes({
    client: viewer.client,
    path: { podcast_id: podcast.id },
    query: { q: REVIEWED_EPISODE_TITLE },
  });
  const [episode] = data.items;
  if (!episode)
    throw new Error(`The fictional catalog has no episode with title "${REVIEWED_EPISODE_TITLE}".`);
  return episode;
}
