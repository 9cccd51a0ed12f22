import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { listImports } from '@/services/api/generated';

import { logEpisode, takeUnratedEpisode } from './support/catalog';
import { launchApp, test } from './support/fixtures';
import {
  createFile,
  createOvercastFile,
  createSpotifyFile,
  getPastDate,
  type HistoryFile,
} from './support/historyFiles';
import {
  answerDialog,
  getButton,
  getHeading,
  getRow,
  getText,
  OFF_CENTER,
  selectTab,
} from './support/locators';

test.use({ timezoneId: 'America/New_York' });

const LISTENED_ON = getPastDate(30);
// This timestamp is on LISTENED_ON in New York.
const PLAYED_AT = `${getPastDate(29)}T01:07:00Z`;
const DAY_LABEL = new Date(LISTENED_ON).toLocaleDateString('en-US', {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});
const LISTENS = [
  { podcastTitle: 'Deep Water', episodeTitle: 'Rogue waves', playedAt: PLAYED_AT },
  { podcastTitle: 'Carrier Wave', episodeTitle: 'Drums that talk', playedAt: PLAYED_AT },
];
const OVERCAST_FILE = createOvercastFile(LISTENS);
const SPREADSHEET_FILE = createFile(
  'diary.csv',
  `\ufeffMy listening diary
Episode_Title;Podcast_Title;Rating;Listened_On
Rogue waves;Deep Water;8,5;${LISTENED_ON}

Drums that talk;Carrier Wave;;${LISTENED_ON}`,
);

async function chooseFile(page: Page, file: HistoryFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

function confirmImport(page: Page) {
  return getButton(page, /^Import \d+ episodes?$/).click(OFF_CENTER);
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
    await expect(
      getButton(page, new RegExp(`^Rogue waves, Deep Water, ${DAY_LABEL}\\b`)),
    ).toBeVisible();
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
  await getButton(page, 'Import 1 episode').click(OFF_CENTER);

  await getButton(page, 'See History').click();
  await expect(getText(page, 'Rogue waves')).toBeVisible();
  await expect(getText(page, 'Drums that talk')).toBeHidden();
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

test('finishes without a podcast whose catalog request fails', async ({ page, user, server }) => {
  const listen = { podcastTitle: user.handle, episodeTitle: 'Pilot', playedAt: PLAYED_AT };
  await launchApp(page, user, '/imports');
  await chooseFile(page, createOvercastFile([listen]));
  await server.setCatalogFault('error');
  await confirmImport(page);

  await getButton(page, 'Finish without the rest').click();
  await answerDialog(page, 'Finish');

  await expect(getRow(page, 'Pilot')).toContainText('You finished the import without this podcast');
});

test('shows the progress of a lost response after resuming', async ({ page, user }) => {
  await launchApp(page, user, '/imports');
  await chooseFile(page, OVERCAST_FILE);
  await page.route('**/advance', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await confirmImport(page);
  await expect(getHeading(page, 'Import paused')).toBeVisible();
  // The next step stays unanswered, which keeps the progress list on screen.
  await page.route('**/advance', () => {});

  await getButton(page, 'Resume import').click();

  await expect(getRow(page, 'Deep Water')).toContainText('1 of 1 episode imported');
  await expect(getRow(page, 'Carrier Wave').getByLabel('Loading')).toBeVisible();
});

test('names the ignored columns in the preview', async ({ page, user }) => {
  const csv = `podcast,episode,date,Mood,Stars\nDeep Water,Rogue waves,${LISTENED_ON}`;
  await launchApp(page, user, '/imports');

  await chooseFile(page, createFile('diary.csv', csv));

  await expect(getText(page, 'Columns that won’t be imported: Mood, Stars.')).toBeVisible();
});

test('shows which limit of the server a file exceeds', async ({ page, user }) => {
  const rows = Array.from({ length: 5001 }, (_, index) => `Podcast ${index},Pilot,${LISTENED_ON}`);
  await launchApp(page, user, '/imports');

  await chooseFile(page, createFile('diary.csv', ['podcast,episode,date', ...rows].join('\n')));

  await expect(getText(page, /^This file has more than 5,000 podcasts/)).toBeVisible();
});

test('shows past imports without scrolling on a small phone', async ({ page, user }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, user, '/imports');
  await importFile(page, OVERCAST_FILE);

  await getButton(page, 'Back').click();

  await expect(getText(page, /2 imported$/)).toBeInViewport();
});

test('accounts for every row, with a reason for each unmatched one', async ({ page, user }) => {
  const loggedEpisode = await takeUnratedEpisode(user);
  await logEpisode(user, loggedEpisode);
  const csv = `podcast_title,episode_title,listened_on,podcast_id,episode_id
Deep Water,Rogue waves,${LISTENED_ON}
Deep Water,A lost episode,${LISTENED_ON}
Zzyzx Hour,Pilot,${LISTENED_ON}
,,${LISTENED_ON},${loggedEpisode.podcast_id},${loggedEpisode.id}`;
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
Deep Water,Rogue waves,${LISTENED_ON}
,,${LISTENED_ON},${editedEpisode.podcast_id},${editedEpisode.id}`;
  await launchApp(page, user, '/imports');
  await importFile(page, createFile('diary.csv', csv));
  await logEpisode(user, editedEpisode, { rating: 9 });

  await getButton(page, 'Undo import').click();
  await answerDialog(page, 'Undo');

  await expect(getText(page, 'Removed 1 log · Kept 1 edited log')).toBeVisible();
  await selectTab(page, 'Profile');
  await expect(getText(page, editedEpisode.title)).toBeVisible();
  await expect(getText(page, 'Rogue waves')).toBeHidden();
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
