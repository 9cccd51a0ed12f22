import { environment } from '@/config/environment';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { API_URL_STORAGE_KEY } from './storageKeys';

const DEV_SERVER_PORT = 8000;

/** The dev server runs on the computer that serves the bundle. */
function getDefaultApiUrl(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${DEV_SERVER_PORT}`;
}

const storedApiUrl = Platform.OS === 'web' ? localStorage.getItem(API_URL_STORAGE_KEY) : null;

export const API_URL = storedApiUrl ?? (environment.apiUrl || getDefaultApiUrl());
