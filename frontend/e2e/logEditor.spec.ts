import { expect } from '@playwright/test';

import { type EpisodeListItem, getEpisode } from '@/services/api/generated';

import { logEpisode, takeUnratedEpisode } from './support/catalog';
import { launchApp, test } from './support/fixtures';
import { answerDialog, getButton, getRegion, getText } from './support/locators';
import { getRatingSlider, getReviewField, submitLogEditor } from './support/logEditor';
import type { TestUser } from './support/users';

function pollStoredLog({ client }: TestUser, episode: EpisodeListItem) {
  return expect.poll(
    async () =>
      (await getEpisode({ client, path: { episode_id: episode.id } })).data.viewer_log ?? {},
  );
}

test('a double tap on Save does not reach the Search tab under it', async ({ page, user }) => {
  const episode = await takeUnratedEpisode(user);
  await launchApp(page, user, `/episode/${episode.id}`);
  await getButton(page, 'Log').click();
  const box = await getButton(page, 'Save').evaluate((element) => element.getBoundingClientRect());
  const devTools = await page.context().newCDPSession(page);
  // Both taps carry one timestamp, so their interval does not depend on the machine's speed.
  const tap = { x: box.x + box.width / 2, y: box.y + box.height / 2, timestamp: Date.now() / 1000 };
  async function sendTap() {
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await devTools.send('Input.dispatchMouseEvent', {
        ...tap,
        type,
        button: 'left',
        clickCount: 1,
      });
  }

  await sendTap();
  await expect(getRegion(page, 'Your log')).toBeVisible();
  await sendTap();

  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('the default date is the local date while UTC is a day behind', async ({ page, user }) => {
    const episode = await takeUnratedEpisode(user);
    await page.clock.setSystemTime('2026-01-10T08:00:00+13:00');
    await launchApp(page, user, `/log/${episode.id}`);

    await submitLogEditor(page);

    await pollStoredLog(user, episode).toMatchObject({ listened_on: '2026-01-10' });
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a log of January 1 keeps its date through an edit', async ({ page, user }) => {
    const episode = await takeUnratedEpisode(user);
    await logEpisode(user, episode, { listened_on: '2026-01-01' });
    await launchApp(page, user, `/episode/${episode.id}`);

    await getButton(page, 'Edit log').click();
    await getButton(page, 'Listened date, Jan 1, 2026').click();
    await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2026-01-01');
    await getReviewField(page).fill('Edited');
    await submitLogEditor(page);

    await pollStoredLog(user, episode).toMatchObject({
      listened_on: '2026-01-01',
      review: 'Edited',
    });
    await expect(getRegion(page, 'Your log')).toContainText('Jan 1, 2026');
  });
});

test('a paste of 600 characters is cut after the emoji at the limit', async ({ page, user }) => {
  const episode = await takeUnratedEpisode(user);
  const expectedReview = `${'a'.repeat(499)}🎧`;
  await launchApp(page, user, `/log/${episode.id}`);

  await getReviewField(page).fill(expectedReview + 'b'.repeat(100));

  await expect(getText(page, '500/500')).toBeVisible();
  await submitLogEditor(page);
  await pollStoredLog(user, episode).toMatchObject({ review: expectedReview });
});

test('a review replaced by whitespace is stored as null', async ({ page, user }) => {
  const episode = await takeUnratedEpisode(user);
  await logEpisode(user, episode, { review: 'First thoughts' });
  await launchApp(page, user, `/log/${episode.id}`);

  await getReviewField(page).fill(' \t\n ');
  await submitLogEditor(page);

  await pollStoredLog(user, episode).toMatchObject({ review: null });
});

test('clearing the rating keeps the log and removes it from the average', async ({
  page,
  user,
}) => {
  const episode = await takeUnratedEpisode(user);
  await logEpisode(user, episode, { rating: 8 });
  await launchApp(page, user, `/episode/${episode.id}`);

  await getButton(page, 'Edit log').click();
  await getButton(page, 'Clear rating').click();
  await expect(getRatingSlider(page)).toHaveAttribute('aria-valuetext', 'No rating');
  await submitLogEditor(page);

  await expect(getText(page, 'No ratings yet')).toBeVisible();
  await expect(getRegion(page, 'Your log')).toBeVisible();
});

test('Cancel discards typed text only after confirmation', async ({ page, user }) => {
  await launchApp(page, user, `/episode/${(await takeUnratedEpisode(user)).id}`);
  await getButton(page, 'Log').click();
  await getReviewField(page).fill('Half a thought');

  await getButton(page, 'Cancel').click();
  await answerDialog(page, 'Keep editing');
  await expect(getReviewField(page)).toHaveValue('Half a thought');
  await getButton(page, 'Cancel').click();
  await answerDialog(page, 'Discard');

  await getButton(page, 'Log').click();
  await expect(getReviewField(page)).toHaveValue('');
});
