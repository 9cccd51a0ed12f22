import { createContext, use } from 'react';

import type { Drafts } from '@/services/offline/Drafts';
import type { Outbox } from '@/services/offline/Outbox';

/** The signed-in account's data on this phone. */
export type Account = {
  userId: string;
  outbox: Outbox;
  drafts: Drafts;
  /** Persists cache changes now. Timers do not run in the background. */
  saveCache: () => void;
  /** Stops sending and persisting, and keeps what is stored. */
  close: () => void;
  /** Closes the account, then deletes its outbox, drafts and cache. */
  eraseData: () => Promise<void>;
};

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called inside AccountContext.');
  return account;
}
