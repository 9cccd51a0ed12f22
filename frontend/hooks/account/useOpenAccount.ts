import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';

import {
  clearCacheDatabase,
  openCacheDatabase,
  openOutboxDatabase,
} from '@/services/offline/databases';
import { Drafts } from '@/services/offline/Drafts';
import { Outbox } from '@/services/offline/Outbox';
import { type OutboxEntry, OutboxTable } from '@/services/offline/OutboxTable';
import { QueryPersister } from '@/services/offline/QueryPersister';
import { useDependencies } from '@/services/platform/dependencies';
import { clearRequestedToggles } from '@/stores/toggleStore';
import { durations } from '@/theme/metrics';

import { sendLogWrite } from './sendLogWrite';
import type { Account } from './useAccount';

async function openCache(queryClient: QueryClient, userId: string): Promise<QueryPersister | null> {
  // Another app version may expect other response shapes, so an upgrade discards the cache.
  const owner = `${userId}@${Constants.expoConfig?.version}`;
  try {
    const persister = new QueryPersister(await openCacheDatabase(), queryClient, owner);
    await persister.restoreQueries();
    return persister;
  } catch (error) {
    console.warn('Opening the query cache failed. The app continues without it.', error);
    return null;
  }
}

async function openAccount(
  queryClient: QueryClient,
  userId: string,
  deleteSharedFiles: () => void,
): Promise<Account> {
  const database = await openOutboxDatabase();
  const outboxTable = new OutboxTable(database, userId);
  // A response updates most cached lists, so a new write waits for the editor's closing animation.
  const outbox = new Outbox(outboxTable, sendWrite, durations.slow);
  const drafts = new Drafts(database, userId);
  const [cache] = await Promise.all([
    openCache(queryClient, userId),
    outbox.loadEntries(),
    drafts.loadDrafts(),
  ]);

  function saveCache() {
    void cache?.writeChanges();
  }

  async function sendWrite(entry: OutboxEntry) {
    const log = await sendLogWrite(queryClient, userId, entry);
    // The entry is deleted next, which leaves the cache with the phone's only copy of the log.
    saveCache();
    return log;
  }

  function close() {
    outbox.close();
    cache?.close();
    clearRequestedToggles();
  }

  async function eraseData() {
    close();
    await Promise.all([
      outboxTable.deleteAllEntries(),
      drafts.deleteAllDrafts(),
      cache ? cache.deleteAllQueries() : clearCacheDatabase(),
    ]);
    deleteSharedFiles();
  }

  return { userId, outbox, drafts, saveCache, close, eraseData };
}

/** Returns null until the stored data has loaded. A failure goes to the error boundary. */
export function useOpenAccount(userId: string): Account | null {
  const queryClient = useQueryClient();
  const { deleteSharedFiles } = useDependencies();
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    const opening = openAccount(queryClient, userId, deleteSharedFiles);
    opening.then(setAccount, setError);
    return () => void opening.then((openedAccount) => openedAccount.close(), setError);
  }, [deleteSharedFiles, queryClient, userId]);

  if (error) throw error;
  return account;
}
