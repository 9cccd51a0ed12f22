// Logs that have not reached the server. None ever does, so the seeded account is unchanged.
import { expect, type Page } from '@playwright/test';

import { getButton, getHeading, getText, selectTab } from '../../support/locators';
import { waitUntilLoaded } from '../rendering';
import { failRequests } from '../responses';
import { findReviewedEpisode, openScreen, type SceneContext, type Scenes } from '../sceneContext';

/** Ends on the Episode screen of the edited log. */
async function editLog(context: SceneContext): Promise<void> {
  const { page } = context;
  await openScreen(context, `/episode/${(await findReviewedEpisode(context)).id}`);
  await getButton(page, 'Edit log').click();
  await getButton(page, 'Lower rating').click();
  await getButton(page, 'Save').click();
}

async function createPendingLog(context: SceneContext): Promise<void> {
  const { page, server } = context;
  await page.route(`${server.url}/logs/*`, (route) => route.abort());
  await editLog(context);
  await expect(getText(page, 'Pending')).toBeVisible();
}

async function createRefusedLog(context: SceneContext): Promise<void> {
  await failRequests(context, '/logs/*', { status: 404, code: 'not_found' });
  await editLog(context);
  await expect(getText(context.page, 'Not saved')).toBeVisible();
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
    await getButton(context.page, (await findReviewedEpisode(context)).podcast_title).click();
    await expect(context.page.getByRole('searchbox')).toBeVisible();
    await waitUntilLoaded(context.page);
  },
  async 'my-profile-pending'(context) {
    await createPendingLog(context);
    await selectTab(context.page, 'Profile');
    await waitUntilLoaded(context.page);
  },
  async 'history-pending'(context) {
    await createPendingLog(context);
    await selectTab(context.page, 'Profile');
    await getButton(context.page, 'History').click();
    await expect(getHeading(context.page, 'History')).toBeVisible();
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
