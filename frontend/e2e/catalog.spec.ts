import { expect, type Page } from '@playwright/test';

import {
  type EpisodeDetail,
  listPodcastEpisodes,
  type ListPodcastEpisodesResponse,
} from '@/services/api/generated';

import { findPodcast, logEpisode, takeUnratedEpisode } from './support/catalog';
import { launchApp, test } from './support/fixtures';
import { getButton, getHeading, getRow, getText } from './support/locators';
import { submitLogEditor } from './support/logEditor';
import type { TestUser } from './support/users';

/** Opens Episode with `fields` replacing those that the server returns. */
async function launchEpisodeWith(page: Page, user: TestUser, fields: Partial<EpisodeDetail>) {
  const episode = await takeUnratedEpisode(user);
  await page.route(`**/catalog/episodes/${episode.id}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await launchApp(page, user, `/episode/${episode.id}`);
  return episode;
}

async function getFirstEpisode(user: TestUser, sort: 'newest' | 'oldest') {
  const path = { podcast_id: (await findPodcast(user)).id };
  const { data } = await listPodcastEpisodes({ client: user.client, path, query: { sort } });
  if (!data.items[0]) throw new Error(`Podcast ${path.podcast_id} has no episodes.`);
  return data.items[0];
}

test.describe('Podcast', () => {
  test('three taps log the oldest of 1,000 episodes', async ({ page, user }) => {
    const episode = await getFirstEpisode(user, 'oldest');
    await launchApp(page, user, `/podcast/${episode.podcast_id}`);

    await page.getByRole('radio', { name: 'Oldest' }).click();
    const logButton = getButton(page, `Log ${episode.title}`);
    await expect(logButton).toBeInViewport();
    await logButton.click();
    await submitLogEditor(page);

    await expect(getButton(page, `Edit log of ${episode.title}`)).toBeVisible();
    await expect(getText(page, /^You logged 1 of 1,\d{3}$/)).toBeVisible();
  });

  test('typing a title narrows the episode list', async ({ page, user }) => {
    await launchApp(page, user, `/podcast/${(await findPodcast(user, 'Long Memory')).id}`);

    await page.getByRole('searchbox').pressSequentially('BIRCH');

    await expect(page.getByRole('article')).toHaveText([/The boy who drew on birch bark/]);
    await expect(page.getByRole('searchbox')).toBeFocused();
  });

  test('an episode published since the list was cached appears by itself', async ({
    page,
    user,
  }) => {
    const episode = await getFirstEpisode(user, 'newest');
    await page.route(
      `**/catalog/podcasts/${episode.podcast_id}/episodes?*`,
      async (route) => {
        const response = await route.fetch();
        const body: ListPodcastEpisodesResponse = await response.json();
        const json = { ...body, items: body.items.slice(1), is_refreshing: true };
        await route.fulfill({ response, json });
      },
      { times: 1 },
    );

    await launchApp(page, user, `/podcast/${episode.podcast_id}`);

    await expect(getRow(page, episode.title)).toBeVisible();
  });
});

test.describe('Episode', () => {
  test('an unknown date and duration show only "Date unknown"', async ({ page, user }) => {
    await launchEpisodeWith(page, user, { published_at: null, duration_sec: null });

    await expect(getText(page, 'Date unknown')).toBeVisible();
  });

  test('the cached copy stays visible during a catalog outage', async ({ page, user }) => {
    const episode = await launchEpisodeWith(page, user, { catalog_unavailable: true });

    await expect(getButton(page, 'Catalog unavailable, retry')).toBeVisible();
    await expect(getHeading(page, episode.title)).toBeVisible();
    await expect(getButton(page, 'Log')).toBeEnabled();
  });

  test('"Open in" opens the podcast in a player', async ({ page, context, user }) => {
    await context.route('https://overcast.fm/**', (route) => route.fulfill({ body: '' }));
    await launchEpisodeWith(page, user, { podcast_itunes_id: 42 });
    const playerPage = context.waitForEvent('page');

    await page.getByRole('link', { name: 'Open in Overcast' }).click();

    await expect(await playerPage).toHaveURL('https://overcast.fm/itunes42');
  });

  test('Share has the title, the user’s rating and the catalog link', async ({ page, user }) => {
    const episode = await takeUnratedEpisode(user);
    await logEpisode(user, episode, { rating: 8.5 });
    await launchApp(page, user, `/episode/${episode.id}`);

    await getButton(page, 'Share').click();

    await expect(page.getByRole('dialog')).toContainText(
      `I rated “${episode.title}” from ${episode.podcast_title} 8.5/10 on Afterlisten. ` +
        `https://podcastindex.org/podcast/${episode.podcast_id}?episode=${episode.id}`,
    );
  });
});
