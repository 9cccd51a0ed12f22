import type { EpisodeListItem, LogWrite } from '@/services/api/generated';

import type { Database } from './databases';

type Refusal = 'notFound' | 'refused';

/** The one unsent write of an episode. */
export type OutboxEntry = {
  /** Increases with every enqueue, so it both orders entries and identifies a version. */
  id: number;
  /** The episode as the server last reported it, so `viewer_log` excludes this write. */
  episode: EpisodeListItem;
  /** Null deletes the log. */
  write: LogWrite | null;
  queuedAt: string;
  /** "sending" is a new write that has neither failed nor taken long. It shows no badge. */
  status: 'sending' | 'pending' | Refusal;
};

type OutboxRow = {
  id: number;
  episode_json: string;
  write_json: string;
  queued_at: string;
  refusal: Refusal | null;
};

export function isRefusal(status: string): status is Refusal {
  return status === 'notFound' || status === 'refused';
}

/** One account's rows of the outbox table. */
export class OutboxTable {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  async listEntries(): Promise<OutboxEntry[]> {
    const rows = await this.database.selectRows<OutboxRow>(
      'SELECT * FROM outbox WHERE user_id = ? ORDER BY id',
      this.userId,
    );
    return rows.map((row) => ({
      id: row.id,
      episode: JSON.parse(row.episode_json) as EpisodeListItem,
      write: JSON.parse(row.write_json) as LogWrite | null,
      queuedAt: row.queued_at,
      status: row.refusal ?? 'pending',
    }));
  }

  async replaceEntry(episode: EpisodeListItem, write: LogWrite | null): Promise<OutboxEntry> {
    const queuedAt = new Date().toISOString();
    const { lastInsertRowId } = await this.database.runStatement(
      `INSERT OR REPLACE INTO outbox (user_id, episode_id, episode_json, write_json, queued_at)
       VALUES (?, ?, ?, ?, ?)`,
      this.userId,
      episode.id,
      JSON.stringify(episode),
      JSON.stringify(write),
      queuedAt,
    );
    return { id: lastInsertRowId, episode, write, queuedAt, status: 'sending' };
  }

  async updateEpisode(entryId: number, episode: EpisodeListItem): Promise<void> {
    await this.database.runStatement(
      'UPDATE outbox SET episode_json = ? WHERE id = ?',
      JSON.stringify(episode),
      entryId,
    );
  }

  async markRefused(entryId: number, refusal: Refusal): Promise<void> {
    await this.database.runStatement(
      'UPDATE outbox SET refusal = ? WHERE id = ?',
      refusal,
      entryId,
    );
  }

  async deleteEntry(entryId: number): Promise<void> {
    await this.database.runStatement('DELETE FROM outbox WHERE id = ?', entryId);
  }

  async deleteAllEntries(): Promise<void> {
    await this.database.runStatement('DELETE FROM outbox WHERE user_id = ?', this.userId);
  }
}
