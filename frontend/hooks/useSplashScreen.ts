import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

// This must run at import time. In an effect, the splash screen may already be hidden.
void preventAutoHideAsync();

/** Hides the splash screen once the first screen can render with its stored data. */
export function useSplashScreen({ isReady }: { isReady: boolean }): void {
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
}
