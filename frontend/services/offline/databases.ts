import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import { TaskQueue } from '@/utils/async';

/** Statements run in the order of the calls. */
export type Database = {
  runStatement: (
    sql: string,
    ...parameters: SQLiteBindValue[]
  ) => Promise<{ lastInsertRowId: number }>;
  selectRows: <TRow>(sql: string, ...parameters: SQLiteBindValue[]) => Promise<TRow[]>;
};

// Migration N brings a file to user_version N. Append new ones and never edit a released one.
// A change to the JSON in these columns also needs a migration, because the rows are user data.
export const OUTBOX_MIGRATIONS = [
  `CREATE TABLE outbox (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     episode_id INTEGER NOT NULL,
     episode_json TEXT NOT NULL,
     write_json TEXT NOT NULL,
     queued_at TEXT NOT NULL,
     refusal TEXT,
     UNIQUE (user_id, episode_id)
   );
   CREATE TABLE drafts (
     user_id TEXT NOT NULL,
     episode_id INTEGER NOT NULL,
     draft_json TEXT NOT NULL,
     PRIMARY KEY (user_id, episode_id)
   );`,
];

const CACHE_MIGRATIONS = [
  `CREATE TABLE queries (
     query_hash TEXT PRIMARY KEY,
     owner TEXT NOT NULL,
     retention TEXT NOT NULL,
     data_json TEXT NOT NULL,
     stored_at INTEGER NOT NULL
   );`,
];

export async function openDatabase(fileName: string, migrations: string[]): Promise<Database> {
  // Each sign-in opens the file again. Android closes a shared native connection as soon as one of
  // its JavaScript objects is garbage collected.
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true });
  const pragma = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  for (const [index, migration] of migrations.entries()) {
    if (index < (pragma?.user_version ?? 0)) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }

  // expo-sqlite does not guarantee the order of concurrent asynchronous calls.
  const queue = new TaskQueue();
  return {
    runStatement: (sql, ...parameters) => queue.addTask(() => connection.runAsync(sql, parameters)),
    selectRows: (sql, ...parameters) =>
      queue.addTask(() => connection.getAllAsync(sql, parameters)),
  };
}

/** Holds the outbox and the drafts. It is a separate file, so no cache failure can affect them. */
export function openOutboxDatabase(): Promise<Database> {
  return openDatabase('outbox.db', OUTBOX_MIGRATIONS);
}

export function openCacheDatabase(): Promise<Database> {
  return openDatabase('cache.db', CACHE_MIGRATIONS);
}

/** Pass `openedDatabase` if there is one, so that its queued writes cannot follow the delete. */
export async function clearCacheDatabase(openedDatabase?: Database): Promise<void> {
  const database = openedDatabase ?? (await openCacheDatabase());
  await database.runStatement('DELETE FROM queries');
}
