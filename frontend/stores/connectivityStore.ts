import { create, type ExtractState } from 'zustand';

export const useConnectivityStore = create(() => ({
  isDeviceOnline: true,
  /** Whether the last request got a response. A connected device may still reach nothing. */
  isServerReachable: true,
  isLiveConnected: false,
}));

function isOffline(state: ExtractState<typeof useConnectivityStore>): boolean {
  return !state.isDeviceOnline || !state.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(isOffline);
}

/** Calls `listener` whenever the app stops being offline. Returns the function that unsubscribes. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (isOffline(previousState) && !isOffline(state)) listener();
  });
}
