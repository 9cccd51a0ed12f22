import type { ErrorBoundaryProps } from 'expo-router';

import { useSplashScreen } from '@/hooks/useSplashScreen';
import { clearCacheDatabase } from '@/services/offline/databases';
import { RefreshCwIcon, TriangleAlertIcon } from '@/theme/icons';

import { MessageScreen } from './MessageScreen';
import { ThemeRoot } from './ThemeRoot';

/** Replaces the whole app after a render error, so it provides its own theme. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  useSplashScreen({ isReady: true });

  // Cached data may be the cause, and would then fail again on every launch.
  function restartApp() {
    void clearCacheDatabase().then(retry, retry);
  }

  return (
    <ThemeRoot>
      <MessageScreen
        icon={TriangleAlertIcon}
        tone="warning"
        title="Afterlisten hit a problem"
        description="Your logs and drafts are safe."
        action={{ title: 'Try again', icon: RefreshCwIcon, onPress: restartApp }}
      />
    </ThemeRoot>
  );
}
