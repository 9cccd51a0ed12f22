import { focusManager, onlineManager } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { updateClock } from '@/stores/clockStore';
import { useConnectivityStore } from '@/stores/connectivityStore';

const CLOCK_INTERVAL_MS = 60_000;

/** Forwards connectivity, foreground state and the time to the stores and to TanStack Query. */
export function useDeviceEvents(): void {
  // The field is undefined while the state is unknown, which does not count as offline.
  const isDeviceOnline = useNetworkState().isConnected !== false;

  useEffect(() => {
    useConnectivityStore.setState({ isDeviceOnline, isServerReachable: true });
    onlineManager.setOnline(isDeviceOnline);
  }, [isDeviceOnline]);

  useEffect(() => {
    const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      updateClock();
      // iOS reports "inactive" under system overlays, while the app keeps running.
      focusManager.setFocused(state !== 'background');
    });
    return () => {
      clearInterval(clockTimer);
      subscription.remove();
    };
  }, []);
}
