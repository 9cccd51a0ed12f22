import { create } from 'zustand';

/** The requested value of each follow, like and bookmark that the server has not yet confirmed. */
export const useToggleStore = create<Record<string, boolean | undefined>>(() => ({}));

/** Call when an account closes, so that the next one neither shows nor sends these values. */
export function clearRequestedToggles(): void {
  useToggleStore.setState({}, true);
}
