import { focusManager, onlineManager } from '@tanstack/react-query';

import { isServerHealthy } from '@/services/api/client';
import { useConnectivityStore } from '@/stores/connectivityStore';

const PROBE_INTERVAL_MS = 5000;

/**
 * After a request got no response, probes the server until it answers, then calls `onRecovered`.
 * The socket can outlive such an outage, and offline screens make no request that would end it.
 * Returns a function that stops watching.
 */
export function watchServerRecovery(onRecovered: () => void): () => void {
  let needsRecovery = !useConnectivityStore.getState().isServerReachable;

  async function probeServer() {
    if (!needsRecovery || !focusManager.isFocused() || !onlineManager.isOnline()) return;
    if (!(await isServerHealthy()) || !needsRecovery) return;
    needsRecovery = false;
    onRecovered();
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribe = useConnectivityStore.subscribe(({ isServerReachable }) => {
    if (!isServerReachable) needsRecovery = true;
  });
  return () => {
    needsRecovery = false;
    clearInterval(probeTimer);
    unsubscribe();
  };
}
