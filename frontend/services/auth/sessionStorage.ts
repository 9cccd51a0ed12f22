import type * as ExpoSecureStore from 'expo-secure-store';

export type Session = { token: string; userId: string; hasProfile: boolean };

export type SecureStore = Pick<
  typeof ExpoSecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync'
>;

export const SESSION_KEY = 'afterlisten.session';

export async function readStoredSession(secureStore: SecureStore): Promise<Session | null> {
  const json = await secureStore.getItemAsync(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as Session);
}

export function writeStoredSession(
  secureStore: SecureStore,
  session: Session | null,
): Promise<void> {
  return session
    ? secureStore.setItemAsync(SESSION_KEY, JSON.stringify(session))
    : secureStore.deleteItemAsync(SESSION_KEY);
}
