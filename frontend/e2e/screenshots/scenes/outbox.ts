// Logs that have not reached the server. None ever does, so the seeded account is unchanged.
import { expect, type Locator, type Page } from '@playwright/test';

import { takeUnratedEpisode } from '../../support/catalog';
import { getButton, getHeading, selectTab } from '../../support/locators';
import { waitUntilLoaded } from '../rendering';
import { failRequests } from '../responses';
import { openScreen, type SceneContext, type Scenes } from '../sceneContext';

/** Ends on the Episode screen of the new log. */
async function saveNewLog(context: SceneContext): Promise<void> {
  const { page } = context;
  await openScreen(context, `/episode/${(await takeUnratedEpisode(context.viewer)).id}`);
  await getButton(page, 'Log').click();
  await getButton(page, 'Raise rating').click();
  await page.getByRole('textbox', { name: 'Review' }).fill('Heard it in a tunnel. Worth it.');
  await getButton(page, 'Save').click();
}

async function waitForLogCard(page: Page, status: string): Promise<Locator> {
  const card = page.getByRole('region').or(page.getByRole('article')).filter({ hasText: status });
  await expect(card).toBeVisible();
  return card;
}

async function createPendingLog(context: SceneContext): Promise<Locator> {
  const { page, server } = context;
  await page.route(`${server.url}/logs/*`, (route) => route.abort());
  await page.route(`${server.url}/health`, (route) => route.abort());
  await saveNewLog(context);
  return waitForLogCard(page, 'Pending');
}

async function createRefusedLog(context: SceneContext): Promise<Locator> {
  await failRequests(context, '/logs/*', { status: 404, code: 'not_found' });
  await saveNewLog(context);
  return waitForLogCard(context.page, 'Not saved');
}

async function openUnsentLogs(page: Page): Promise<void> {
  await getButton(page, /^1 log /).click();
  await expect(getHeading(page, 'Unsent logs')).toBeVisible();
}

export const OUTBOX_SCENES: Scenes = {
  'episode-pending': createPendingLog,
  'episode-refused': createRefusedLog,
  async 'podcast-pending'(context) {
    await createPendingLog(context);
    await getButton(context.page, 'The Daily Detour').click();
    await context.page.getByRole('radio', { name: 'Oldest' }).click();
    await waitUntilLoaded(context.page);
    await context.page.context().setOffline(true);
  },
  async 'my-profile-pending'(context) {
    await createPendingLog(context);
    await selectTab(context.page, 'Profile');
    await waitUntilLoaded(context.page);
    await context.page.context().setOffline(true);
  },
  async 'history-pending'(context) {
    await createPendingLog(context);
    await selectTab(context.page, 'Profile');
    await getButton(context.page, 'History').click();
    await expect(getHeading(context.page, 'History')).toBeVisible();
    await waitUntilLoaded(context.page);
    await context.page.context().setOffline(true);
  },

  'unsent-empty': (context) => openScreen(context, '/unsent'),
  async 'unsent-pending'(context) {
    await createPendingLog(context);
    await openUnsentLogs(context.page);
  },
  async 'unsent-refused'(context) {
    await createRefusedLog(context);
    await openUnsentLogs(context.page);
  },
};
