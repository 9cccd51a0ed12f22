import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { truncatePages } from '@/services/api/pages';
import type { Retention } from '@/services/api/queryClient';

import { clearCacheDatabase, type Database } from './databases';

/** The limit on the JSON of "recent" queries, in characters. All of it is parsed at start-up. */
export const MAX_RECENT_JSON_LENGTH = 2_000_000;
const WRITE_DELAY_MS = 250;

type StoredQuery = { query_hash: string; retention: Retention; data_json: string };

/**
 * Mirrors the query cache to SQLite, one row per query. TanStack's persistQueryClient rewrites
 * the whole cache on every change, and its per-query persister misses direct cache updates.
 */
export class QueryPersister {
  private readonly storedQueries = new Map<string, StoredQuery>();
  private readonly changedQueries = new Set<Query>();
  private writeTimer?: ReturnType<typeof setTimeout>;
  private unsubscribe?: () => void;

  /** `owner` identifies the account and the app version. Rows of any other owner are deleted. */
  constructor(
    private readonly database: Database,
    private readonly queryClient: QueryClient,
    private readonly owner: string,
  ) {}

  /** Loads the stored queries as stale data, then persists every change. */
  async restoreQueries(): Promise<void> {
    await this.database.runStatement('DELETE FROM queries WHERE owner <> ?', this.owner);
    for (const row of await this.database.selectRows<StoredQuery>('SELECT * FROM queries')) {
      this.storedQueries.set(row.query_hash, row);
      // A query's hash is its key as JSON.
      const queryKey = JSON.parse(row.query_hash) as QueryKey;
      this.queryClient.setQueryData(queryKey, JSON.parse(row.data_json), { updatedAt: 0 });
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(({ type, query }) => {
      // Opening a screen rewrites its rows, so that eviction takes the least recently opened.
      const isReopened = type === 'observerAdded' && query.meta?.retention === 'recent';
      if (isReopened) this.storedQueries.delete(query.queryHash);
      else if (type !== 'updated') return;
      this.changedQueries.add(query);
      this.writeTimer ??= setTimeout(() => void this.writeChanges(), WRITE_DELAY_MS);
    });
  }

  async writeChanges(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    const rows = [...this.changedQueries].flatMap((query) => this.buildChangedRow(query) ?? []);
    const clearedQueries = [...this.changedQueries].filter(
      (query) => query.state.data === undefined && query.state.dataUpdateCount > 0,
    );
    this.changedQueries.clear();
    if (rows.length === 0 && clearedQueries.length === 0) return;
    try {
      await Promise.all([
        ...rows.map((row) => this.writeRow(row)),
        ...clearedQueries.map((query) => this.deleteRow(query.queryHash)),
        this.evictOldestRows(),
      ]);
    } catch (error) {
      console.warn('Writing the query cache failed.', error);
    }
  }

  close(): void {
    this.unsubscribe?.();
    this.changedQueries.clear();
    clearTimeout(this.writeTimer);
  }

  deleteAllQueries(): Promise<void> {
    return clearCacheDatabase(this.database);
  }

  private buildChangedRow({ queryHash, meta, state }: Query): StoredQuery | null {
    const storedQuery = this.storedQueries.get(queryHash);
    // A restored query has no meta until a screen uses it.
    const retention = meta?.retention ?? storedQuery?.retention ?? 'none';
    if (retention === 'none' || state.data === undefined) return null;
    const dataJson = JSON.stringify(truncatePages(state.data));
    if (dataJson === storedQuery?.data_json) return null;
    return { query_hash: queryHash, retention, data_json: dataJson };
  }

  private async writeRow(row: StoredQuery): Promise<void> {
    this.storedQueries.set(row.query_hash, row);
    await this.database.runStatement(
      `INSERT OR REPLACE INTO queries (query_hash, owner, retention, data_json, stored_at)
       VALUES (?, ?, ?, ?, ?)`,
      row.query_hash,
      this.owner,
      row.retention,
      row.data_json,
      Date.now(),
    );
  }

  private async deleteRow(queryHash: string): Promise<void> {
    this.storedQueries.delete(queryHash);
    await this.database.runStatement('DELETE FROM queries WHERE query_hash = ?', queryHash);
  }

  private async evictOldestRows(): Promise<void> {
    const evictedRows = await this.database.selectRows<Pick<StoredQuery, 'query_hash'>>(
      `DELETE FROM queries WHERE query_hash IN (
         SELECT query_hash FROM (
           SELECT query_hash,
                  sum(length(data_json)) OVER (ORDER BY stored_at DESC, rowid DESC) AS total_length
           FROM queries WHERE retention = 'recent'
         ) WHERE total_length > ?
       ) RETURNING query_hash`,
      MAX_RECENT_JSON_LENGTH,
    );
    for (const row of evictedRows) this.storedQueries.delete(row.query_hash);
  }
}
