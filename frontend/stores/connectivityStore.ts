import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  isDeviceOnline: true,
  /** Whether the last request got a response. A connected device may still reach nothing. */
  isServerReachable: true,
  isLiveConnected: false,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => !state.isDeviceOnline || !state.isServerReachable);
}
