import { ERROR_DESCRIPTIONS } from '@/services/api/errors';
import { showSignInToast } from '@/services/platform/toasts';
import { getSession, setSession } from '@/stores/sessionStore';

/** Returns to Sign-in after the server rejected the token. The outbox and drafts are kept. */
export function expireSession(): void {
  if (!getSession()) return;
  setSession(null);
  showSignInToast('error', ERROR_DESCRIPTIONS.unauthorized.title);
}
