import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { configureApiClient } from '@/services/api/client';
import { readStoredSession, writeStoredSession } from '@/services/auth/sessionStorage';
import { useDependencies } from '@/services/platform/dependencies';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { getSession, setSession, useSessionStore } from '@/stores/sessionStore';
import { FONT_ASSETS } from '@/theme/typography';

import { expireSession } from './account/expireSession';

/** Loads the fonts, the preferences and the stored session. Returns true once all have settled. */
export function useAppStartup(): boolean {
  const { apiUrl, secureStore } = useDependencies();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStorageRead, setIsStorageRead] = useState(false);

  useEffect(() => {
    configureApiClient({
      apiUrl,
      getToken: () => getSession()?.token,
      onUnauthorized: expireSession,
      onReachabilityChange: (isServerReachable) =>
        useConnectivityStore.setState({ isServerReachable }),
    });
    // An unreadable store leaves its default: the system theme, or Sign-in.
    void Promise.allSettled([
      usePreferencesStore.persist.rehydrate(),
      readStoredSession(secureStore).then(setSession),
    ]).then(() => setIsStorageRead(true));

    return useSessionStore.subscribe(({ session }) => {
      writeStoredSession(secureStore, session).catch((error: unknown) =>
        console.warn('Writing the session to the secure store failed.', error),
      );
    });
  }, [apiUrl, secureStore]);

  return isStorageRead && (areFontsLoaded || fontError !== null);
}
