import { createStore } from 'zustand';

import type { LogFormValues } from '@/services/logs/logForm';

import type { Database } from './databases';

/** The fields that the user changed in the Log Editor and has not saved. */
type Draft = Partial<LogFormValues>;

/** One account's drafts, by episode id. */
export class Drafts {
  readonly store = createStore<Record<number, Draft | undefined>>(() => ({}));

  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  async loadDrafts(): Promise<void> {
    const rows = await this.database.selectRows<{ episode_id: number; draft_json: string }>(
      'SELECT episode_id, draft_json FROM drafts WHERE user_id = ?',
      this.userId,
    );
    this.store.setState(
      Object.fromEntries(rows.map((row) => [row.episode_id, JSON.parse(row.draft_json) as Draft])),
    );
  }

  async saveDraft(episodeId: number, draft: Draft): Promise<void> {
    this.store.setState({ [episodeId]: draft });
    await this.database.runStatement(
      'INSERT OR REPLACE INTO drafts (user_id, episode_id, draft_json) VALUES (?, ?, ?)',
      this.userId,
      episodeId,
      JSON.stringify(draft),
    );
  }

  async deleteDraft(episodeId: number): Promise<void> {
    if (!this.store.getState()[episodeId]) return;
    this.store.setState({ [episodeId]: undefined });
    await this.database.runStatement(
      'DELETE FROM drafts WHERE user_id = ? AND episode_id = ?',
      this.userId,
      episodeId,
    );
  }

  async deleteAllDrafts(): Promise<void> {
    await this.database.runStatement('DELETE FROM drafts WHERE user_id = ?', this.userId);
  }
}
