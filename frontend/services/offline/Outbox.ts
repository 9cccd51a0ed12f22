import { createStore } from 'zustand';

import { getErrorKind, getRetryAfterMs } from '@/services/api/errors';
import type { EpisodeListItem, LogWrite } from '@/services/api/generated';
import { mergeLogWrites } from '@/services/logs/logWrites';
import { getBackoffDelay, TaskQueue } from '@/utils/async';

import { isRefusal, type OutboxEntry, type OutboxTable } from './OutboxTable';

const PENDING_BADGE_DELAY_MS = 3000;
const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Stores every log write before it is sent, and retries it until the server answers. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

  private readonly storageQueue = new TaskQueue();
  private readonly sendQueue = new TaskQueue();
  private queuedFlush: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private rateLimitedUntil = 0;
  private isClosed = false;

  constructor(
    private readonly table: OutboxTable,
    private readonly sendWrite: (entry: OutboxEntry) => Promise<void>,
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
      const previous = this.entries.find((entry) => entry.episode.id === episode.id);
      const mergedWrite = previous ? mergeLogWrites(previous.write, write) : write;
      const newEntry = await this.table.replaceEntry(episode, mergedWrite);
      const otherEntries = this.entries.filter((entry) => entry.episode.id !== episode.id);
      this.store.setState({ entries: [...otherEntries, newEntry] });
      void this.sendNewEntry(newEntry.id);
    });
  }

  /** Sends all waiting entries in order. Calls made before that run starts share it. */
  flushEntries(): Promise<void> {
    this.queuedFlush ??= this.sendQueue.addTask(() => {
      this.queuedFlush = null;
      return this.sendEntries(this.entries.map((entry) => entry.id));
    });
    return this.queuedFlush;
  }

  async removeEntry(entryId: number): Promise<void> {
    await this.table.deleteEntry(entryId);
    this.store.setState({ entries: this.entries.filter((entry) => entry.id !== entryId) });
  }

  /** Stops sending. The stored entries are kept for the account's next session. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  // Earlier entries have already failed once, and retrying them first would delay this one.
  private async sendNewEntry(entryId: number): Promise<void> {
    const badgeTimer = setTimeout(() => this.setStatus(entryId, 'pending'), PENDING_BADGE_DELAY_MS);
    await this.sendQueue.addTask(() => this.sendEntries([entryId]));
    clearTimeout(badgeTimer);
  }

  private async sendEntries(entryIds: number[]): Promise<void> {
    for (const entryId of entryIds) {
      const entry = this.entries.find(({ id }) => id === entryId);
      if (entry && !isRefusal(entry.status) && !this.isClosed) await this.sendEntry(entry);
    }
    this.scheduleRetry();
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    if (Date.now() < this.rateLimitedUntil) {
      this.setStatus(entry.id, 'pending');
      return;
    }
    try {
      await this.sendWrite(entry);
      // An edit made during the request has a new id, so it stays in the outbox.
      await this.removeEntry(entry.id);
    } catch (error) {
      const kind = getErrorKind(error);
      const retryAfterMs = getRetryAfterMs(error);
      if (retryAfterMs) this.rateLimitedUntil = Date.now() + retryAfterMs;
      this.setStatus(entry.id, isRefusal(kind) ? kind : 'pending');
      if (isRefusal(kind)) await this.table.markRefused(entry.id, kind);
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.isClosed || this.entries.every((entry) => isRefusal(entry.status))) {
      this.retryCount = 0;
      return;
    }
    const backoffMs = getBackoffDelay(this.retryCount, BASE_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    const delayMs = Math.max(backoffMs, this.rateLimitedUntil - Date.now());
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => void this.flushEntries(), delayMs);
  }

  /** A refusal is final for its entry. Only an edit, which makes a new entry, replaces it. */
  private setStatus(entryId: number, status: OutboxEntry['status']): void {
    const target = this.entries.find((entry) => entry.id === entryId);
    if (!target || target.status === status || isRefusal(target.status)) return;
    this.store.setState({
      entries: this.entries.map((entry) => (entry === target ? { ...entry, status } : entry)),
    });
  }
}
