import { expect } from '@playwright/test';

import { enterQuery, waitForPodcastResults } from './catalog';
import { getButton } from '../../support/locators';
import { waitUntilLoaded } from '../rendering';
import { openScreen, type SceneContext, type Scenes } from '../sceneContext';

async function openSearchResults(context: SceneContext): Promise<void> {
  await enterQuery(context, 'daily');
  await waitForPodcastResults(context.page);
}

async function openPodcast(context: SceneContext): Promise<void> {
  const { page } = context;
  await openSearchResults(context);
  await getButton(page, 'The Daily, The New York Times').first().click();
  // The meter appears once the server has the whole episode list.
  await page.getByRole('progressbar', { name: 'Episodes logged' }).waitFor();
  await waitUntilLoaded(page);
}

async function openFirstEpisode(context: SceneContext): Promise<void> {
  const { page } = context;
  await openPodcast(context);
  await page.getByRole('article').first().click();
  await expect(getButton(page, 'Log')).toBeVisible();
  await waitUntilLoaded(page);
}

/** Podcast Index's own records, which need PODCAST_INDEX_API_KEY and PODCAST_INDEX_API_SECRET. */
export const REAL_CATALOG_SCENES: Scenes = {
  'real-trending': (context) => openScreen(context, '/search'),
  'real-search-results': openSearchResults,
  'real-podcast': openPodcast,
  'real-episode': openFirstEpisode,
  async 'real-episode-description'(context) {
    await openFirstEpisode(context);
    await getButton(context.page, /More$/).click();
  },
};
