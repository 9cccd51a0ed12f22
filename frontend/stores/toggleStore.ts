import { create } from 'zustand';

/** The requested value of each follow, like and bookmark that the server has not yet confirmed. */
export const useToggleStore = create<Record<string, boolean | undefined>>(() => ({}));
