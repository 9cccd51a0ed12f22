import initSqlJs, { type Database, type SqlValue } from 'sql.js';

// Opening a file name again returns the same data, as it does after an app restart.
const databasesByFileName = new Map<string, Database>();

function selectRows(database: Database, sql: string, parameters: SqlValue[] = []) {
  const statement = database.prepare(sql, parameters);
  const rows = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}

function createConnection(database: Database) {
  return {
    async execAsync(sql: string) {
      database.exec(sql);
    },
    async runAsync(sql: string, parameters?: SqlValue[]) {
      database.run(sql, parameters);
      return selectRows(
        database,
        'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes',
      )[0];
    },
    async getAllAsync(sql: string, parameters?: SqlValue[]) {
      return selectRows(database, sql, parameters);
    },
    async getFirstAsync(sql: string, parameters?: SqlValue[]) {
      return selectRows(database, sql, parameters)[0] ?? null;
    },
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** The part of expo-sqlite that the app uses, on SQLite compiled to WebAssembly. */
export async function openDatabaseAsync(fileName: string) {
  const sqlJs = await initSqlJs();
  const database = databasesByFileName.get(fileName) ?? new sqlJs.Database();
  databasesByFileName.set(fileName, database);
  return createConnection(database);
}

export function deleteDatabaseFiles(): void {
  for (const database of databasesByFileName.values()) database.close();
  databasesByFileName.clear();
}
