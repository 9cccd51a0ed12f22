import { useQueryClient } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';

import { getErrorMessage } from '@/services/api/errors';
import { restartRunningFetches } from '@/services/api/queryClient';
import { hideToast, showToast } from '@/services/platform/toasts';
import { useToggleStore } from '@/stores/toggleStore';

type ToggleOptions = {
  /** Identifies the toggle across screens, such as `follow:<user id>`. */
  key: string;
  confirmedValue: boolean;
  sendValue: (value: boolean) => Promise<unknown>;
  /** Writes the confirmed value to the query cache. */
  onConfirmed: (value: boolean) => void;
  getFailureSummary: (value: boolean) => string;
};

// Only a retry hides the error. A tap on the next row must not hide it before it is read.
let lastFailedKey: string | undefined;

/** Shows a tap at once, keeps one request in flight, and ends on what the server confirmed. */
export function useOptimisticToggle(
  options: ToggleOptions,
): [value: boolean, toggleValue: () => void] {
  const { key, confirmedValue, sendValue, onConfirmed, getFailureSummary } = options;
  const queryClient = useQueryClient();
  const requestedValue = useToggleStore((state) => state[key]);

  async function sendUntilConfirmed(value: boolean): Promise<void> {
    if (key === lastFailedKey) {
      lastFailedKey = undefined;
      hideToast();
    }
    try {
      await sendValue(value);
    } catch (error) {
      useToggleStore.setState({ [key]: undefined });
      lastFailedKey = key;
      showToast('error', getErrorMessage(getFailureSummary(value), error));
      return;
    }
    restartRunningFetches(queryClient);
    onConfirmed(value);
    // Screens receive cache updates on a timer. Until then they still need the requested value.
    await new Promise((resolve) => setTimeout(resolve));
    if (useToggleStore.getState()[key] === !value) await sendUntilConfirmed(!value);
    else useToggleStore.setState({ [key]: undefined });
  }

  function toggleValue() {
    const previousRequest = useToggleStore.getState()[key];
    const value = !(previousRequest ?? confirmedValue);
    useToggleStore.setState({ [key]: value });
    void selectionAsync();
    if (previousRequest === undefined) void sendUntilConfirmed(value);
  }

  return [requestedValue ?? confirmedValue, toggleValue];
}
