import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));

const OAUTH_REDIRECT =
  Platform.OS === 'ios' ? 'com.afterlisten.app:/oauth?code=1' : 'afterlisten://oauth?code=1';

it('leaves the OAuth redirect to the running sign-in flow', () => {
  expect(redirectSystemPath({ path: OAUTH_REDIRECT, initial: false })).toBeNull();
});

it('opens the first screen when the OAuth redirect starts the app', () => {
  expect(redirectSystemPath({ path: OAUTH_REDIRECT, initial: true })).toBe('/');
});

it('passes other links to the router', () => {
  const path = 'afterlisten://episode/1';

  expect(redirectSystemPath({ path, initial: false })).toBe(path);
});
