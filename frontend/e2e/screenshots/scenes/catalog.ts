import { expect, type Page } from '@playwright/test';

import { addToListenLater, listTopRatedEpisodes } from '@/services/api/generated';

import { takeUnratedEpisode } from '../../support/catalog';
import { getButton, getHeading, getText, selectTab } from '../../support/locators';
import { EXTREME_CONTENT } from '../content';
import { getLoadingIndicator, scrollToElement, waitUntilLoaded } from '../rendering';
import { failRequests, overrideFields, stallRequests } from '../responses';
import {
  findReviewedEpisode,
  openScreen,
  replaceUsers,
  type SceneContext,
  type Scenes,
} from '../sceneContext';

export async function enterQuery(context: SceneContext, query: string, scope = 'Podcasts') {
  await openScreen(context, '/search');
  await selectTab(context.page, scope);
  await context.page.getByRole('searchbox').fill(query);
}

export async function waitForPodcastResults(page: Page): Promise<void> {
  await expect(getHeading(page, 'Podcasts')).toBeVisible();
  await waitUntilLoaded(page);
}

async function openReviewedEpisode(context: SceneContext): Promise<void> {
  await openScreen(context, `/episode/${(await findReviewedEpisode(context)).id}`);
}

async function openPodcast(context: SceneContext): Promise<void> {
  await openScreen(context, `/podcast/${(await findReviewedEpisode(context)).podcast_id}`);
}

async function openFilledListenLater(seededContext: SceneContext): Promise<void> {
  const context = await replaceUsers(seededContext);
  const { client } = context.viewer;
  for (const episode of (await listTopRatedEpisodes({ client })).data.items) {
    await addToListenLater({ client, path: { episode_id: episode.id } });
  }
  await openScreen(context, '/listen-later');
}

export const CATALOG_SCENES: Scenes = {
  async 'search-results-filled'(context) {
    await enterQuery(context, 'history');
    await waitForPodcastResults(context.page);
  },
  async 'search-results-extreme'(context) {
    await overrideFields(context, EXTREME_CONTENT);
    await enterQuery(context, 'history');
    await waitForPodcastResults(context.page);
  },
  async 'search-results-loading'(context) {
    await stallRequests(context, '/catalog/{search,search/episodes}*');
    await enterQuery(context, 'history');
    await expect(getLoadingIndicator(context.page)).toBeInViewport();
  },
  async 'search-results-empty'(context) {
    await enterQuery(context, 'zzzz');
    await expect(getHeading(context.page, 'Nothing found')).toBeVisible();
  },
  async 'search-results-error'(context) {
    await failRequests(context, '/catalog/{search,search/episodes}*');
    await enterQuery(context, 'history');
    await expect(getButton(context.page, 'Retry')).toBeVisible();
  },
  async 'search-results-slow-catalog'(context) {
    await context.page.route(/\/catalog\/search(\/episodes)?\?q=history$/, () => {});
    await enterQuery(context, 'history');
    await expect(getText(context.page, 'Still searching…').first()).toBeVisible();
  },
  async 'search-results-catalog-unavailable'(context) {
    await overrideFields(context, { catalog_unavailable: true }, '/catalog/search?*');
    await enterQuery(context, 'history');
    await waitForPodcastResults(context.page);
  },
  async 'search-results-offline'(context) {
    await context.page.context().setOffline(true);
    await enterQuery(context, 'history');
    await expect(getButton(context.page, 'Show saved episodes')).toBeVisible();
    await expect(getHeading(context.page, 'Search needs a connection')).toBeVisible();
  },
  async 'search-people-suggestions'(context) {
    await enterQuery(context, '', 'People');
    await waitUntilLoaded(context.page);
  },
  async 'search-people-filled'(context) {
    await enterQuery(context, 'long', 'People');
    await expect(getText(context.page, '@long_commute')).toBeVisible();
  },
  async 'search-people-empty'(context) {
    await enterQuery(context, 'zzzz', 'People');
    await expect(getHeading(context.page, 'Nothing found')).toBeVisible();
  },

  async 'podcast-no-episodes'(context) {
    await overrideFields(context, {
      items: [],
      episode_count: 0,
      rating_count: 0,
      avg_rating: null,
    });
    await openPodcast(context);
  },
  async 'podcast-no-match'(context) {
    await openPodcast(context);
    await context.page.getByRole('searchbox').fill('zzzz');
    await expect(getHeading(context.page, 'Nothing found')).toBeVisible();
  },
  async 'podcast-catalog-unavailable'(context) {
    await overrideFields(context, { catalog_unavailable: true });
    await openPodcast(context);
  },

  async 'episode-unrated'(context) {
    await openScreen(context, `/episode/${(await takeUnratedEpisode(context.viewer)).id}`);
  },
  async 'episode-description'(context) {
    await openReviewedEpisode(context);
    await getButton(context.page, /More$/).click();
  },
  async 'episode-reviews'(context) {
    await openReviewedEpisode(context);
    await scrollToElement(getHeading(context.page, 'From people you follow'));
  },
  async 'episode-reviews-extreme'(context) {
    await overrideFields(context, EXTREME_CONTENT);
    await openReviewedEpisode(context);
    await scrollToElement(getButton(context.page, 'Edit log'));
  },
  async 'episode-catalog-unavailable'(context) {
    await overrideFields(context, { catalog_unavailable: true });
    await openReviewedEpisode(context);
  },
  async 'episode-offline-row'(context) {
    const { page } = context;
    await openPodcast(await replaceUsers(context));
    await page.context().setOffline(true);
    await page.getByRole('article').getByRole('button').first().click();
    return getText(page, 'Ratings and reviews need a connection.');
  },
  'episode-not-found': (context) => openScreen(context, '/episode/1'),

  async 'editor-date-picker'(context) {
    await openScreen(context, `/log/${(await findReviewedEpisode(context)).id}`);
    await getButton(context.page, /^Listened date/).click();
    await scrollToElement(getButton(context.page, 'Delete log'));
  },

  'listen-later-filled': openFilledListenLater,
  async 'listen-later-extreme'(context) {
    await overrideFields(context, EXTREME_CONTENT);
    await openFilledListenLater(context);
  },
};
