import Storage from 'expo-sqlite/kv-store';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/theme/theme';

/** A null `colorScheme` follows the system. */
type Preferences = { colorScheme: ColorScheme | null };

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ colorScheme: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => Storage),
    skipHydration: true,
  }),
);
