import { create } from 'zustand';

import { formatIsoDate } from '@/utils/dates';

/** Components read the time here, so that "24m" and "Today" stay current on an open screen. */
export const useClockStore = create(() => ({ now: new Date() }));

export function updateClock(): void {
  useClockStore.setState({ now: new Date() });
}

export function useToday(): string {
  return useClockStore((state) => formatIsoDate(state.now));
}
