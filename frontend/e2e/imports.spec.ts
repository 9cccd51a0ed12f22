import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { listImports } from '@/services/api/generated';

import { logEpisode, takeUnratedEpisode } from './support/catalog';
import { launchApp, test } from './support/fixtures';
import {
  createFile,
  createOvercastFile,
  createSpotifyFile,
  type HistoryFile,
} from './support/historyFiles';
import {
  answerDialog,
  getButton,
  getHeading,
  getRow,
  getText,
  selectTab,
} from './support/locators';

test.use({ timezoneId: 'America/New_York' });

// The first timestamp is Jan 5 in New York.
const LISTENS = [
  { podcastTitle: 'Deep Water', episodeTitle: 'The whale fall', playedAt: '2024-01-06T01:07:00Z' },
  {
    podcastTitle: 'Carrier Wave',
    episodeTitle: 'Numbers stations',
    playedAt: '2023-06-15T16:00:00Z',
  },
];
const OVERCAST_FILE = createOvercastFile(LISTENS);
const SPREADSHEET_FILE = createFile(
  'diary.csv',
  `\ufeffMy listening diary
Episode_Title;Podcast_Title;Rating;Listened_On
The whale fall;Deep Water;8,5;2024-01-05

Numbers stations;Carrier Wave;;2023-06-15`,
);

async function chooseFile(page: Page, file: HistoryFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

function confirmImport(page: Page) {
  return getButton(page, /^Import \d+ episodes?$/).click();
}

async function importFile(page: Page, file: HistoryFile) {
  await chooseFile(page, file);
  await confirmImport(page);
  await expect(getHeading(page, 'Import finished')).toBeVisible();
}

function getTotal(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

for (const file of [OVERCAST_FILE, createSpotifyFile(LISTENS), SPREADSHEET_FILE]) {
  test(`shows the episodes of ${file.name} in History and Stats`, async ({ page, user }) => {
    await launchApp(page, user, '/profile');
    await getButton(page, 'Settings').click();
    await getButton(page, /^Import history/).click();

    await importFile(page, file);

    await getButton(page, 'See History').click();
    await expect(getButton(page, /^The whale fall, Deep Water, Jan 5, 2024/)).toBeVisible();
    await selectTab(page, 'Profile');
    await selectTab(page, 'Stats');
    await expect(getTotal(page, '2 Episodes')).toBeVisible();
  });
}

test('leaves an unticked podcast out', async ({ page, user }) => {
  await launchApp(page, user, '/imports');
  await chooseFile(page, OVERCAST_FILE);
  await expect(getText(page, /^Imported logs are visible to other members/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Carrier Wave' }).click();
  await getButton(page, 'Import 1 episode').click();

  await getButton(page, 'See History').click();
  await expect(getText(page, 'The whale fall')).toBeVisible();
  await expect(getText(page, 'Numbers stations')).toBeHidden();
});

test('resumes after a catalog outage', async ({ page, user, server }) => {
  // The server has cached no search for this title, so it must ask the catalog.
  const uncachedListen = {
    podcastTitle: user.handle,
    episodeTitle: 'Pilot',
    playedAt: '2024-02-01T12:00:00Z',
  };
  await launchApp(page, user, '/imports');
  await chooseFile(page, createOvercastFile([...LISTENS, uncachedListen]));
  await server.setCatalogFault('error');
  await confirmImport(page);
  await expect(getHeading(page, 'Import paused')).toBeVisible();

  await server.setCatalogFault('none');
  await getButton(page, 'Resume import').click();

  await expect(getTotal(page, '2 Imported')).toBeVisible();
});

test('accounts for every row, with a reason for each unmatched one', async ({ page, user }) => {
  const loggedEpisode = await takeUnratedEpisode(user);
  await logEpisode(user, loggedEpisode);
  const csv = `podcast_title,episode_title,listened_on,podcast_id,episode_id
Deep Water,The whale fall,2024-01-05
Deep Water,A lost episode,2024-01-05
Zzyzx Hour,Pilot,2024-01-05
,,2024-01-05,${loggedEpisode.podcast_id},${loggedEpisode.id}`;
  await launchApp(page, user, '/imports');

  await importFile(page, createFile('diary.csv', csv));

  for (const total of ['1 Imported', '1 Already logged', '2 Unmatched'])
    await expect(getTotal(page, total)).toBeVisible();
  await expect(getRow(page, 'A lost episode')).toContainText(
    'Row 3 · The episode isn’t in the catalog',
  );
  await expect(getRow(page, 'Pilot')).toContainText('Row 4 · The podcast isn’t in the catalog');
});

test('undoes an import except for a log edited since', async ({ page, user }) => {
  const editedEpisode = await takeUnratedEpisode(user);
  const csv = `podcast_title,episode_title,listened_on,podcast_id,episode_id
Deep Water,The whale fall,2024-01-05
,,2024-01-05,${editedEpisode.podcast_id},${editedEpisode.id}`;
  await launchApp(page, user, '/imports');
  await importFile(page, createFile('diary.csv', csv));
  await logEpisode(user, editedEpisode, { rating: 9 });

  await getButton(page, 'Undo import').click();
  await answerDialog(page, 'Undo');

  await expect(getText(page, 'Removed 1 log · Kept 1 edited log')).toBeVisible();
  await selectTab(page, 'Profile');
  await expect(getText(page, editedEpisode.title)).toBeVisible();
  await expect(getText(page, 'The whale fall')).toBeHidden();
});

test('says which export to choose instead of a subscription list', async ({ page, user }) => {
  const opml = '<opml><body><outline type="rss" title="Deep Water"/></body></opml>';
  await launchApp(page, user, '/imports');

  await chooseFile(page, createFile('subscriptions.opml', opml));

  await expect(
    getText(page, /^This file lists subscriptions but no episodes.*All data/),
  ).toBeVisible();
  expect((await listImports({ client: user.client })).data.items).toEqual([]);
});

test('exports a CSV that a spreadsheet reads as UTF-8 text', async ({ page, user }) => {
  await logEpisode(user, await takeUnratedEpisode(user), { review: '=Café' });
  await launchApp(page, user, '/settings');

  const download = page.waitForEvent('download');
  await getButton(page, /^Export logs/).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffpodcast_id,/);
  expect(csv).toContain("'=Café");
});
