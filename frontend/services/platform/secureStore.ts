import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '@/services/auth/sessionStorage';

// By default an iOS backup restores keychain items onto another phone, which would then share this
// phone's session. On Android, expo-secure-store's config plugin keeps its file out of backups.
export const secureStore: SecureStore = {
  getItemAsync,
  setItemAsync: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteItemAsync,
};
