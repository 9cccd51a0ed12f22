import { isOAuthRedirect } from '@/services/auth/google';

/** The sign-in flow consumes the OAuth redirect. The router would show it as an unknown route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isOAuthRedirect(path) ? null : path;
}
