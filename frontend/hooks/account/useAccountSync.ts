import {
  focusManager,
  onlineManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACTIVITY_KEY } from '@/hooks/queries/activity';
import { useNewEpisodesSync } from '@/hooks/queries/discovery';
import { applyFeedEvent } from '@/hooks/queries/feed';
import type { LiveEvent } from '@/services/api/generated';
import { isRefetchable } from '@/services/api/queryClient';
import { LiveConnection } from '@/services/live/LiveConnection';
import { useDependencies } from '@/services/platform/dependencies';
import { useConnectivityStore } from '@/stores/connectivityStore';

import { expireSession } from './expireSession';
import { prefetchOfflineData } from './prefetchOfflineData';
import type { Account } from './useAccount';
import { watchServerRecovery } from './watchServerRecovery';

function refetchShownData(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ predicate: isRefetchable });
}

function handleLiveEvent(queryClient: QueryClient, event: LiveEvent): void {
  if ('log_id' in event) applyFeedEvent(queryClient, event);
  if (event.type === 'activity.changed')
    void queryClient.invalidateQueries({ queryKey: ACTIVITY_KEY });
  if (event.type === 'resync') refetchShownData(queryClient);
}

/** Keeps the socket open and the outbox flushing while the app is online and in the foreground. */
export function useAccountSync(account: Account | null, token: string): void {
  const { apiUrl, openWebSocket } = useDependencies();
  const queryClient = useQueryClient();
  useNewEpisodesSync(account !== null);

  useEffect(() => {
    if (!account) return;
    const { userId, outbox, saveCache } = account;

    function synchronizeData() {
      void outbox.flushEntries();
      prefetchOfflineData(queryClient, userId);
    }

    function recoverFromOutage() {
      refetchShownData(queryClient);
      synchronizeData();
    }

    const connection = new LiveConnection({
      openSocket: () => openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, token),
      onEvent: (event) => handleLiveEvent(queryClient, event),
      onUnauthorized: expireSession,
      onConnectedChange(isLiveConnected) {
        useConnectivityStore.setState({ isLiveConnected });
        if (isLiveConnected) recoverFromOutage();
      },
    });

    function updateConnection() {
      if (focusManager.isFocused() && onlineManager.isOnline()) {
        connection.connect();
        synchronizeData();
      } else {
        connection.disconnect();
        saveCache();
      }
    }

    updateConnection();
    const cleanups = [
      focusManager.subscribe(updateConnection),
      onlineManager.subscribe(updateConnection),
      watchServerRecovery(recoverFromOutage),
      outbox.store.subscribe(({ entries }) => {
        if (entries.length === 0) prefetchOfflineData(queryClient, userId);
      }),
      () => connection.disconnect(),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [account, apiUrl, openWebSocket, queryClient, token]);
}
