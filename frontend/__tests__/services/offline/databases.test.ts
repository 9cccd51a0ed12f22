import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openDatabaseAsync } from 'expo-sqlite';

import {
  clearCacheDatabase,
  type Database,
  openDatabase,
  openOutboxDatabase,
  OUTBOX_MIGRATIONS,
} from '@/services/offline/databases';
import { Drafts } from '@/services/offline/Drafts';
import { OutboxTable } from '@/services/offline/OutboxTable';

import { buildEpisode, buildWrite } from '../../support/builders';

const queuedAt = '2027-01-05T12:00:00.000Z';
const VERSION_1_CONTENT = {
  entries: [
    {
      id: 1,
      episode: buildEpisode(1),
      write: buildWrite({ rating: 7.5, review: 'Café stories 🎧', favorite: true, spoiler: true }),
      queuedAt,
      status: 'pending',
    },
    { id: 2, episode: buildEpisode(2), write: null, queuedAt, status: 'pending' },
    {
      id: 3,
      episode: buildEpisode(3),
      write: buildWrite({ review: 'Refused text' }),
      queuedAt,
      status: 'refused',
    },
  ],
  drafts: { 4: { rating: 9, review: 'Half a thou' } },
};
const NEXT_MIGRATION = 'ALTER TABLE outbox ADD COLUMN attempt_count INTEGER;';

async function readContent(database: Database) {
  const drafts = new Drafts(database, 'user-1');
  await drafts.loadDrafts();
  const entries = await new OutboxTable(database, 'user-1').listEntries();
  return { entries, drafts: drafts.store.getState() };
}

function openWithMigration(migration: string) {
  return openDatabase('outbox.db', [...OUTBOX_MIGRATIONS, migration]);
}

beforeEach(async () => {
  const connection = await openDatabaseAsync('outbox.db');
  await connection.execAsync(readFileSync(path.join(__dirname, 'outbox-version-1.sql'), 'utf8'));
});

it('opens a file of format version 1 whole', async () => {
  expect(await readContent(await openOutboxDatabase())).toEqual(VERSION_1_CONTENT);
});

it('keeps the outbox and drafts through an upgrade', async () => {
  const database = await openWithMigration(NEXT_MIGRATION);
  expect(await database.selectRows('SELECT attempt_count FROM outbox')).toHaveLength(3);
  expect(await readContent(database)).toEqual(VERSION_1_CONTENT);
});

it('runs a migration only once', async () => {
  await openWithMigration(NEXT_MIGRATION);
  await expect(openWithMigration(NEXT_MIGRATION)).resolves.toBeDefined();
});

it('rolls back a migration that fails halfway', async () => {
  await expect(openWithMigration('DELETE FROM outbox; DROP TABLE missing;')).rejects.toThrow();
  expect(await readContent(await openOutboxDatabase())).toEqual(VERSION_1_CONTENT);
});

it('keeps the outbox and drafts when the cache is cleared', async () => {
  await clearCacheDatabase();
  expect(await readContent(await openOutboxDatabase())).toEqual(VERSION_1_CONTENT);
});

it('keeps the outbox and drafts when another account signs out', async () => {
  const database = await openOutboxDatabase();
  await new OutboxTable(database, 'user-2').deleteAllEntries();
  await new Drafts(database, 'user-2').deleteAllDrafts();
  expect(await readContent(database)).toEqual(VERSION_1_CONTENT);
});
