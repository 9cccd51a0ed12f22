import { create } from 'zustand';

import type { Session } from '@/services/auth/sessionStorage';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function isSignedInAs(userId: string): boolean {
  return getSession()?.userId === userId;
}

/** useAppStartup writes every change to the secure store. */
export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}
