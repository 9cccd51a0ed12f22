import { createStore } from 'zustand';

import { getErrorKind, getRetryAfterMs } from '@/services/api/errors';
import type { EpisodeListItem, LogRecord, LogWrite } from '@/services/api/generated';
import { mergeLogWrites } from '@/services/logs/logWrites';
import { computeRetryDelayMs, TaskQueue } from '@/utils/async';

import { isRefusal, type OutboxEntry, type OutboxTable } from './OutboxTable';

const PENDING_BADGE_DELAY_MS = 3000;
const RETRY_POLICY = { firstDelayMs: 2000, maxDelayMs: 60_000 };

/** Stores every log write before it is sent, and retries it until the server answers. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

  private readonly storageQueue = new TaskQueue();
  private readonly flushQueue = new TaskQueue();
  /** By episode id. A request starts once the previous one for its episode has ended. */
  private readonly requestQueues = new Map<number, TaskQueue>();
  private queuedFlush: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private rateLimitedUntil = 0;
  private isClosed = false;

  /**
   * `sendWrite` resolves to the log that the server holds afterwards. It must start its request at
   * once, because after `close` the session token may belong to another account.
   */
  constructor(
    private readonly table: OutboxTable,
    private readonly sendWrite: (entry: OutboxEntry) => Promise<LogRecord | null>,
    private readonly newEntryDelayMs = 0,
  ) {}

  get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  async loadEntries(): Promise<void> {
    this.store.setState({ entries: await this.table.listEntries() });
  }

  /** Resolves once `write` is durable. A null `write` deletes the log. */
  enqueueLogWrite(episode: EpisodeListItem, write: LogWrite | null): Promise<void> {
    return this.storageQueue.addTask(async () => {
      const previous = this.findEpisodeEntry(episode.id);
      const mergedWrite = previous ? mergeLogWrites(previous.write, write) : write;
      const newEntry = await this.table.replaceEntry(episode, mergedWrite);
      const otherEntries = this.entries.filter((entry) => entry.episode.id !== episode.id);
      this.store.setState({ entries: [...otherEntries, newEntry] });
      void this.sendNewEntry(newEntry);
    });
  }

  /** Sends all waiting entries in order. Calls made before that run starts share it. */
  flushEntries(): Promise<void> {
    this.queuedFlush ??= this.flushQueue.addTask(() => {
      this.queuedFlush = null;
      return this.sendEntries(this.entries);
    });
    return this.queuedFlush;
  }

  async removeEntry(entryId: number): Promise<void> {
    // A sent write is already in the query cache, and would count twice while the row is deleted.
    this.store.setState({ entries: this.entries.filter((entry) => entry.id !== entryId) });
    await this.table.deleteEntry(entryId);
  }

  /** Stops sending. The stored entries are kept for the account's next session. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private findEpisodeEntry(episodeId: number): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.episode.id === episodeId);
  }

  // It does not join the flush, where each earlier entry may take a full timeout to fail again.
  private async sendNewEntry(entry: OutboxEntry): Promise<void> {
    const badgeTimer = setTimeout(
      () => this.setStatus(entry.id, 'pending'),
      PENDING_BADGE_DELAY_MS,
    );
    await new Promise((resolve) => setTimeout(resolve, this.newEntryDelayMs));
    await this.sendEntries([entry]);
    clearTimeout(badgeTimer);
  }

  private async sendEntries(entries: OutboxEntry[]): Promise<void> {
    for (const { id, episode } of entries) {
      const requestQueue = this.requestQueues.get(episode.id) ?? new TaskQueue();
      this.requestQueues.set(episode.id, requestQueue);
      try {
        await requestQueue.addTask(() => this.sendEntry(id));
      } catch (error) {
        console.warn(`Storing the result of outbox entry ${id} failed.`, error);
      }
    }
    this.scheduleRetry();
  }

  private async sendEntry(entryId: number): Promise<void> {
    const entry = this.entries.find(({ id }) => id === entryId);
    if (!entry || isRefusal(entry.status) || this.isClosed) return;
    if (Date.now() < this.rateLimitedUntil) {
      this.setStatus(entry.id, 'pending');
      return;
    }
    await this.sendWrite(entry).then(
      (storedLog) => this.handleSuccess(entry, storedLog),
      (error: unknown) => this.handleFailure(entry, error),
    );
  }

  private handleSuccess(entry: OutboxEntry, storedLog: LogRecord | null): Promise<void> {
    return this.storageQueue.addTask(async () => {
      const latestEntry = this.findEpisodeEntry(entry.episode.id) ?? entry;
      if (latestEntry.id === entry.id) return this.removeEntry(entry.id);

      // An edit replaced the entry during the request. It now applies on top of `storedLog`.
      const episode = { ...latestEntry.episode, viewer_log: storedLog };
      this.updateEntry({ ...latestEntry, episode });
      await this.table.updateEpisode(latestEntry.id, episode);
    });
  }

  private async handleFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    const kind = getErrorKind(error);
    const retryAfterMs = getRetryAfterMs(error);
    if (retryAfterMs) this.rateLimitedUntil = Date.now() + retryAfterMs;
    this.setStatus(entry.id, isRefusal(kind) ? kind : 'pending');
    if (isRefusal(kind)) await this.table.markRefused(entry.id, kind);
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.isClosed || this.entries.every((entry) => isRefusal(entry.status))) {
      this.retryCount = 0;
      return;
    }
    const backoffMs = computeRetryDelayMs(RETRY_POLICY, this.retryCount);
    const delayMs = Math.max(backoffMs, this.rateLimitedUntil - Date.now());
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => void this.flushEntries(), delayMs);
  }

  /** A refusal is final for its entry. Only an edit, which makes a new entry, replaces it. */
  private setStatus(entryId: number, status: OutboxEntry['status']): void {
    const target = this.entries.find((entry) => entry.id === entryId);
    if (!target || target.status === status || isRefusal(target.status)) return;
    this.updateEntry({ ...target, status });
  }

  private updateEntry(updatedEntry: OutboxEntry): void {
    this.store.setState({
      entries: this.entries.map((entry) => (entry.id === updatedEntry.id ? updatedEntry : entry)),
    });
  }
}
