import { useStore } from 'zustand';

import { useAccount } from './useAccount';

export function useHasDraft(episodeId: number): boolean {
  return useStore(useAccount().drafts.store, (drafts) => drafts[episodeId] !== undefined);
}
