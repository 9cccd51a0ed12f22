import { expect, type Locator } from '@playwright/test';

import { blockUser, followUser } from '@/services/api/generated';

import { logEpisode, takeUnratedEpisode } from '../../support/catalog';
import { getButton, getHeading, selectTab } from '../../support/locators';
import { postLog } from '../../support/social';
import { EXTREME_CONTENT } from '../content';
import { waitUntilLoaded } from '../rendering';
import { failRequests, overrideFields, stallRequests } from '../responses';
import { openScreen, replaceUsers, type SceneContext, type Scenes } from '../sceneContext';

const STATS_PATH_GLOB = '/users/*/stats*';

async function openProfileTab(context: SceneContext, name: string): Promise<Locator> {
  await openScreen(context, '/profile');
  await selectTab(context.page, name);
  await waitUntilLoaded(context.page);
  return context.page.getByRole('tab', { name });
}

async function createBlock(seededContext: SceneContext): Promise<SceneContext> {
  const context = await replaceUsers(seededContext);
  await blockUser({ client: context.viewer.client, path: { user_id: context.otherUser.id } });
  return context;
}

async function fillReport(seededContext: SceneContext): Promise<void> {
  const context = await replaceUsers(seededContext);
  await openScreen(context, `/report?userId=${context.otherUser.id}`);
  await context.page.getByRole('radio', { name: 'Spam' }).click();
}

export const SOCIAL_SCENES: Scenes = {
  async 'feed-new-posts'(seededContext) {
    const context = await replaceUsers(seededContext);
    const { page, viewer, otherUser } = context;
    for (const followee of [seededContext.otherUser, otherUser]) {
      await followUser({ client: viewer.client, path: { user_id: followee.id } });
    }
    await openScreen(context, '/');
    await logEpisode(otherUser, await takeUnratedEpisode(otherUser));
    await expect(getButton(page, /^New posts/)).toBeVisible();
  },
  async 'feed-spoilers'(context) {
    await overrideFields(context, { spoiler: true, viewer_log: null }, '/feed*');
    await openScreen(context, '/');
  },
  async 'feed-action-sheet'(context) {
    await openScreen(context, '/');
    await getButton(context.page, /^More options/)
      .first()
      .click();
    await expect(context.page.getByRole('dialog')).toBeVisible();
  },

  'favorites-filled': (context) => openProfileTab(context, 'Favorites'),
  'favorites-empty': async (context) => openProfileTab(await replaceUsers(context), 'Favorites'),

  'stats-filled': (context) => openProfileTab(context, 'Stats'),
  'stats-empty': async (context) => openProfileTab(await replaceUsers(context), 'Stats'),
  async 'stats-one-log'(context) {
    const newContext = await replaceUsers(context);
    await postLog(newContext.viewer, { rating: 8 });
    await openProfileTab(newContext, 'Stats');
    return context.page.getByRole('region', { name: 'Logs per month' });
  },
  async 'stats-scrolled'(context) {
    await openProfileTab(context, 'Stats');
    return context.page.getByRole('region', { name: 'Your ratings' });
  },
  async 'stats-extreme'(context) {
    await overrideFields(context, EXTREME_CONTENT, STATS_PATH_GLOB);
    return openProfileTab(context, 'Stats');
  },
  async 'stats-loading'(context) {
    await stallRequests(context, STATS_PATH_GLOB);
    await openScreen(context, '/profile');
    await selectTab(context.page, 'Stats');
  },
  async 'stats-error'(context) {
    await failRequests(context, STATS_PATH_GLOB);
    return openProfileTab(context, 'Stats');
  },

  'following-filled': (context) => openScreen(context, `/user/${context.otherUser.id}/following`),

  async 'history-search'(context) {
    await openScreen(context, `/user/${context.viewer.id}/history`);
    await getButton(context.page, /^Sorted by/).click();
    await getButton(context.page, 'Search history').click();
    const response = context.page.waitForResponse(/q=bronze/);
    await context.page.getByRole('searchbox').fill('bronze');
    await response;
    await waitUntilLoaded(context.page);
  },

  'blocked-filled': async (context) => openScreen(await createBlock(context), '/settings/blocked'),
  async 'blocked-unblocked'(context) {
    await openScreen(await createBlock(context), '/settings/blocked');
    await getButton(context.page, /^Unblock/).click();
    await expect(context.page.getByRole('alert')).toBeVisible();
  },
  async 'user-profile-blocked'(seededContext) {
    const context = await createBlock(seededContext);
    await openScreen(context, `/user/${context.otherUser.id}`);
  },

  'report-filled': fillReport,
  async 'report-sent'(context) {
    await fillReport(context);
    await getButton(context.page, 'Send report').click();
    await expect(getHeading(context.page, 'Report sent')).toBeVisible();
  },
  async 'report-error'(context) {
    await failRequests(context, '/reports');
    await fillReport(context);
    await getButton(context.page, 'Send report').click();
    await expect(context.page.getByRole('alert')).toBeVisible();
  },
};
