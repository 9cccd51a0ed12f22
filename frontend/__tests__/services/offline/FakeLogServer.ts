import type { LogRecord } from '@/services/api/generated';
import { openOutboxDatabase } from '@/services/offline/databases';
import { Outbox } from '@/services/offline/Outbox';
import { type OutboxEntry, OutboxTable } from '@/services/offline/OutboxTable';

import { buildLog, NETWORK_ERROR, TIMEOUT_ERROR } from '../../support/builders';

export type NetworkState = 'online' | 'offline' | 'losingResponses';

/** PUT and DELETE /logs/{episode_id} for one user. A PUT keeps the fields that it omits. */
export class FakeLogServer {
  readonly logs = new Map<number, LogRecord>();
  readonly requestedEpisodeIds: number[] = [];
  readonly errorsByEpisodeId = new Map<number, Error>();
  network: NetworkState = 'online';
  /** How long a request that starts now takes to reach the server. */
  latencyMs = 0;

  async handleWrite({ episode, write }: OutboxEntry): Promise<LogRecord | null> {
    this.requestedEpisodeIds.push(episode.id);
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    const error =
      this.network === 'offline' ? NETWORK_ERROR : this.errorsByEpisodeId.get(episode.id);
    if (error) throw error;

    if (write) this.logs.set(episode.id, buildLog({ ...this.logs.get(episode.id), ...write }));
    else this.logs.delete(episode.id);
    if (this.network === 'losingResponses') throw TIMEOUT_ERROR;
    return this.logs.get(episode.id) ?? null;
  }
}

/** Loads the stored outbox, as a launch of the app does. */
export async function openOutbox(server: FakeLogServer, userId = 'user-1'): Promise<Outbox> {
  const table = new OutboxTable(await openOutboxDatabase(), userId);
  const outbox = new Outbox(table, (entry) => server.handleWrite(entry));
  await outbox.loadEntries();
  return outbox;
}

/** Kills the app, which also drops its requests in flight, and launches it. Needs fake timers. */
export async function restartOutbox(server: FakeLogServer): Promise<Outbox> {
  // Once the old outbox waits only on timers, clearing them stops it.
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  return openOutbox(server);
}
