import type { ErrorBoundaryProps } from 'expo-router';

import { useSplashScreen } from '@/hooks/useSplashScreen';
import { clearCacheDatabase } from '@/services/offline/databases';
import { useIsOffline } from '@/stores/connectivityStore';
import { RefreshCwIcon, TriangleAlertIcon } from '@/theme/icons';

import { MessageScreen } from './MessageScreen';
import { ThemeRoot } from './ThemeRoot';

let hasRetriedWithCache = false;

/** Cached data may be the cause. Offline it cannot be replaced, so the first retry keeps it. */
function restartApp(retry: ErrorBoundaryProps['retry'], isOffline: boolean): void {
  hasRetriedWithCache = isOffline && !hasRetriedWithCache;
  if (hasRetriedWithCache) void retry();
  else void clearCacheDatabase().then(retry, retry);
}

/** Replaces the whole app after a render error, so it provides its own theme. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const isOffline = useIsOffline();
  useSplashScreen({ isReady: true });

  return (
    <ThemeRoot>
      <MessageScreen
        icon={TriangleAlertIcon}
        tone="warning"
        title="Afterlisten hit a problem"
        description="Your logs and drafts are safe."
        action={{
          title: 'Try again',
          icon: RefreshCwIcon,
          onPress: () => restartApp(retry, isOffline),
        }}
      />
    </ThemeRoot>
  );
}
