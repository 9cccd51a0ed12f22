import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { updateClock } from '@/stores/clockStore';
import { useConnectivityStore } from '@/stores/connectivityStore';

const CLOCK_INTERVAL_MS = 60_000;

function applyNetworkState({ isConnected }: NetworkState): void {
  // The field is undefined while the state is unknown, which does not count as offline.
  const isDeviceOnline = isConnected !== false;
  if (isDeviceOnline === useConnectivityStore.getState().isDeviceOnline) return;
  useConnectivityStore.setState({ isDeviceOnline, isServerReachable: true });
  onlineManager.setOnline(isDeviceOnline);
}

function readNetworkState(): void {
  getNetworkStateAsync().then(applyNetworkState, () => applyNetworkState({}));
}

function applyAppState(state: AppStateStatus): void {
  updateClock();
  // iOS reports "inactive" under system overlays, while the app keeps running.
  focusManager.setFocused(state !== 'background');
  // Android blocks a background app's network, and sends no event when it lifts the block.
  if (state === 'active') readNetworkState();
}

/** Forwards connectivity, foreground state and the time to the stores and to TanStack Query. */
export function useDeviceEvents(): void {
  useEffect(() => {
    readNetworkState();
    const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const subscriptions = [
      addNetworkStateListener(applyNetworkState),
      AppState.addEventListener('change', applyAppState),
    ];
    return () => {
      clearInterval(clockTimer);
      for (const subscription of subscriptions) subscription.remove();
    };
  }, []);
}
