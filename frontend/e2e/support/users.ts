import { randomBytes } from 'node:crypto';

import { createProfile, signInWithGoogle } from '@/services/api/generated';
import { type Client, createClient } from '@/services/api/generated/client';
import type { Session } from '@/services/auth/sessionStorage';

/** Pass `client` to a generated API function to call it as this user. */
export type TestUser = { id: string; handle: string; session: Session; client: Client };

export function createUniqueHandle(): string {
  return `user_${randomBytes(4).toString('hex')}`;
}

/** Signs in through the API. The account and its profile are created unless they are seeded. */
export async function signInUser(
  apiUrl: string,
  handle = createUniqueHandle(),
  displayName = handle,
): Promise<TestUser> {
  const client = createClient({ baseURL: apiUrl, throwOnError: true, proxy: false });
  const idToken = await client.instance.post<{ id_token: string }>('/dev/id-token', {
    subject: handle,
  });
  const { data } = await signInWithGoogle({ client, body: idToken.data });
  client.setConfig({ auth: data.session_token });
  if (!data.has_profile)
    await createProfile({ client, body: { handle, display_name: displayName } });
  return {
    id: data.user_id,
    handle,
    client,
    session: { token: data.session_token, userId: data.user_id, hasProfile: true },
  };
}
