import { expect } from '@playwright/test';

import { getPastDate } from '../../support/historyFiles';
import { getButton, getHeading, OFF_CENTER } from '../../support/locators';
import { waitUntilLoaded } from '../rendering';
import { failRequests, stallRequests } from '../responses';
import { openScreen, replaceUsers, type SceneContext, type Scenes } from '../sceneContext';

const HISTORY_CSV = `podcast_title,episode_title,listened_on,Mood
Carrier Wave,Drums that talk,${getPastDate(34)}
Carrier Wave,A whisper from Voyager,${getPastDate(33)}
Long Memory,Eleven missing days,${getPastDate(32)}
Long Memory,An episode that was withdrawn,${getPastDate(31)}
Kitchen Table Radio,Pilot,${getPastDate(30)}
`;

async function uploadFile(context: SceneContext, content: string): Promise<void> {
  const { page, server } = context;
  await openScreen(await replaceUsers(context), '/imports');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const response = page.waitForResponse(`${server.url}/imports`);
  const file = { name: 'history.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
  await response;
  await waitUntilLoaded(page);
}

async function startImport(context: SceneContext): Promise<void> {
  await uploadFile(context, HISTORY_CSV);
  await getButton(context.page, /^Import \d+ episodes/).click(OFF_CENTER);
}

async function completeImport(context: SceneContext): Promise<void> {
  await startImport(context);
  await expect(getHeading(context.page, 'Not imported')).toBeVisible();
}

export const IMPORT_SCENES: Scenes = {
  'imports-refused': (context) => uploadFile(context, 'A shopping list'),
  async 'imports-filled'(context) {
    await completeImport(context);
    await getButton(context.page, 'Back').click();
    await expect(getHeading(context.page, 'Your imports')).toBeVisible();
  },

  async 'import-preview'(context) {
    await uploadFile(context, HISTORY_CSV);
    await expect(getHeading(context.page, /^Found/)).toBeVisible();
  },
  async 'import-running'(context) {
    await stallRequests(context, '/imports/*/advance');
    await startImport(context);
    await expect(getHeading(context.page, 'Importing…')).toBeVisible();
  },
  async 'import-paused'(context) {
    await failRequests(context, '/imports/*/advance');
    await startImport(context);
    await expect(getHeading(context.page, 'Import paused')).toBeVisible();
  },
  'import-finished': completeImport,
};
