import type { ReactNode } from 'react';

import { AccountContext } from '@/hooks/account/useAccount';
import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useOpenAccount } from '@/hooks/account/useOpenAccount';
import { useSplashScreen } from '@/hooks/useSplashScreen';
import type { Session } from '@/services/auth/sessionStorage';

export function AccountScope({ session, children }: { session: Session; children: ReactNode }) {
  const account = useOpenAccount(session.userId);
  useAccountSync(account, session.token);
  useSplashScreen({ isReady: account !== null });
  return account && <AccountContext value={account}>{children}</AccountContext>;
}
