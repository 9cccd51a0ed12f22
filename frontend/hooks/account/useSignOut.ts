import { signOut } from '@/services/api/generated';
import { useDependencies } from '@/services/platform/dependencies';
import { getSession, setSession } from '@/stores/sessionStore';
import { formatQuantity } from '@/utils/format';

import { useAccount } from './useAccount';

/** Does not wait for the server. Offline, the server's session expires on its own. */
export function endSession(): void {
  void signOut({ auth: getSession()?.token, throwOnError: false });
  setSession(null);
}

export function useSignOut(): () => Promise<void> {
  const { confirmAction } = useDependencies();
  const { outbox, eraseData } = useAccount();

  return async () => {
    const unsentCount = outbox.entries.length;
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `You have ${formatQuantity(unsentCount, 'pending log')}. Signing out now deletes what hasn’t been sent.`
          : 'Your logs stay in your account. Unsaved drafts are removed from this phone.',
      confirmTitle: 'Sign out',
    });
    if (isConfirmed) await eraseData().finally(endSession);
  };
}
