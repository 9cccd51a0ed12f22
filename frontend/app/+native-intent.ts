import { isOAuthRedirect } from '@/services/auth/google';

type SystemLink = { path: string; initial: boolean };

/** The sign-in flow consumes the OAuth redirect. The router would show it as an unknown route. */
export function redirectSystemPath({ path, initial }: SystemLink): string | null {
  if (!isOAuthRedirect(path)) return path;
  // Android may end the process while the browser is open. The redirect then starts the app.
  return initial ? '/' : null;
}
