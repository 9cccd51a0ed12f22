// Renders the real routes with the production dependencies. Only native modules are replaced.
import './nativeDateDialog';
import './network';

import { act, fireEvent, screen } from '@testing-library/react-native';
import type { NetworkState } from 'expo-network';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { type Session, SESSION_KEY } from '@/services/auth/sessionStorage';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { setSession } from '@/stores/sessionStore';

import { secureItems } from './secureStore';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-secure-store', () => jest.requireActual('./secureStore'));
jest.mock('expo-sqlite/kv-store', () => ({ getItem: async () => null, setItem: async () => {} }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.json').expo;
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});
jest.mock('@/config/environment', () => ({
  environment: {
    apiUrl: 'https://api.afterlisten.test',
    googleIosClientId: 'ios-client',
    googleWebClientId: 'web-client',
  },
}));

// expo-router installs Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

// Loading the routes here keeps Babel's work on a cold cache out of the first test's timeout.
const routes = getMockContext('./app');
for (const routePath of routes.keys()) routes(routePath);

export const SESSION: Session = { token: 'session-token', userId: 'user-1', hasProfile: true };

export function storeSession(json = JSON.stringify(SESSION)): void {
  secureItems.set(SESSION_KEY, json);
}

export function getStoredSession(): unknown {
  return JSON.parse(secureItems.get(SESSION_KEY) ?? 'null');
}

/** renderRouter installs fake timers, so this takes no real time. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function changeAppState(state: AppStateStatus): Promise<void> {
  return act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (type === 'change') listener(state);
  });
}

export function emitNetworkState(state: NetworkState): void {
  const [listener] = jest.requireMock('expo-network').addNetworkStateListener.mock.lastCall;
  act(() => listener(state));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Selects a tab of the tab bar or a segment, then lets its screen load. */
export async function selectTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
  await advanceTime(100);
}

export function launchApp(initialUrl = '/'): void {
  renderRouter('./app', { initialUrl });
}

// Compiling SQLite takes real time, which a wait under fake timers does not allow for.
beforeAll(() => initSqlJs());
beforeEach(() => {
  secureItems.clear();
  setSession(null);
  useConnectivityStore.setState({ isServerReachable: true });
});
afterEach(() => jest.clearAllTimers());
