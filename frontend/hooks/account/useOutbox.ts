import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { EpisodeListItem } from '@/services/api/generated';
import { applyLogWrite, type LogChange, type LogValues } from '@/services/logs/logWrites';
import { isRefusal, type OutboxEntry } from '@/services/offline/OutboxTable';

import { useAccount } from './useAccount';

// The query cache holds only what the server returned. These hooks apply the outbox on top of it
// at render time, so a refetch cannot hide an unsent log.

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useAccount().outbox.store, (state) => state.entries);
}

export function useOutboxEntry(episodeId: number): OutboxEntry | undefined {
  return useStore(useAccount().outbox.store, (state) =>
    state.entries.find((entry) => entry.episode.id === episodeId),
  );
}

export function useViewerLog(episode: EpisodeListItem): LogValues | null {
  const entry = useOutboxEntry(episode.id);
  return entry ? applyLogWrite(episode.viewer_log, entry) : episode.viewer_log;
}

function useEntryChanges(userId: string, entries: OutboxEntry[]): LogChange[] {
  const viewerId = useAccount().userId;
  if (userId !== viewerId) return [];
  return entries.map((entry) => ({
    episode: entry.episode,
    log: applyLogWrite(entry.episode.viewer_log, entry),
  }));
}

/** The unsent changes to the logs of `userId`. Only the viewer has any. */
export function useUnsentChanges(userId: string): LogChange[] {
  return useEntryChanges(userId, useOutboxEntries());
}

/**
 * The same in a later render, so that a list behind the Log Editor does not delay its closing.
 * A change can then be in the cache as well, so applying it twice must have no effect.
 */
export function useDeferredUnsentChanges(userId: string): LogChange[] {
  return useEntryChanges(userId, useDeferredValue(useOutboxEntries()));
}

/** Whether `entry` will create a log, which also takes its episode out of Listen later. */
export function isUnsentNewLog(entry: OutboxEntry | undefined): boolean {
  return (
    entry !== undefined &&
    entry.write !== null &&
    !entry.episode.viewer_log &&
    !isRefusal(entry.status)
  );
}

export function useNewlyLoggedEpisodeIds(): Set<number> {
  return new Set(
    useOutboxEntries()
      .filter(isUnsentNewLog)
      .map((entry) => entry.episode.id),
  );
}
