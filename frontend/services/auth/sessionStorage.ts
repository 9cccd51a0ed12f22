import type * as ExpoSecureStore from 'expo-secure-store';
import * as z from 'zod/mini';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), hasProfile: z.boolean() });

export type Session = z.infer<typeof sessionSchema>;

export type SecureStore = Pick<
  typeof ExpoSecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync'
>;

export const SESSION_KEY = 'afterlisten.session';

/** Rejects if the value is not a session. On iOS it may come from an earlier installation. */
export async function readStoredSession(secureStore: SecureStore): Promise<Session | null> {
  const json = await secureStore.getItemAsync(SESSION_KEY);
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

export function writeStoredSession(
  secureStore: SecureStore,
  session: Session | null,
): Promise<void> {
  return session
    ? secureStore.setItemAsync(SESSION_KEY, JSON.stringify(session))
    : secureStore.deleteItemAsync(SESSION_KEY);
}
