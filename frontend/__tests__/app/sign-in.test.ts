import { createHash } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Platform } from 'react-native';

import { advanceTime, getStoredSession, launchApp, SESSION } from '../support/app';
import { getRequests, setResponse } from '../support/network';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from '../support/secureStore';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_: string, text: string) =>
      nodeCrypto.createHash('sha256').update(text).digest('base64'),
  };
});

const FAILURE_MESSAGE = 'Sign-in failed, try again';

const isIos = Platform.OS === 'ios';
const openBrowser = jest.mocked(openAuthSessionAsync);
// On iOS, expo-auth-session exchanges the code with Google through fetch.
const fetchGoogleToken = jest.fn();
globalThis.fetch = fetchGoogleToken;

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openBrowser.mock.lastCall![0]).searchParams);
}

function setRedirectParameters(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async (_, returnUrl) => {
    const query = new URLSearchParams({
      state: getAuthorizationParameters().state!,
      ...parameters,
    });
    return { type: 'success', url: `${returnUrl}?${query}` };
  });
}

function setTokenResponse(body: object) {
  fetchGoogleToken.mockResolvedValue({ headers: new Headers(), json: async () => body });
  setResponse('POST /auth/google/token', { body });
}

function getTokenRequestBody() {
  return isIos
    ? Object.fromEntries(new URLSearchParams(fetchGoogleToken.mock.lastCall[1].body))
    : (getRequests('POST /auth/google/token')[0]?.body as Record<string, string>);
}

async function startSignIn() {
  launchApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
  await waitFor(() => expect(openBrowser).toHaveBeenCalled());
}

async function signIn() {
  await startSignIn();
  await screen.findByRole('heading', { name: 'Feed' });
}

beforeEach(() => {
  setRedirectParameters({ code: '4/google-code' });
  setTokenResponse({ id_token: 'google-id-token' });
  setResponse('POST /auth/google', {
    body: { session_token: SESSION.token, user_id: SESSION.userId, has_profile: true },
  });
});

it('opens Google with the client and redirect of the platform', async () => {
  await signIn();

  expect(getAuthorizationParameters()).toMatchObject(
    isIos
      ? { client_id: 'ios-client', redirect_uri: 'com.afterlisten.app:/oauth' }
      : {
          client_id: 'web-client',
          redirect_uri: 'https://api.afterlisten.test/auth/google/callback',
        },
  );
});

it('exchanges the code with the verifier of its PKCE challenge', async () => {
  await signIn();

  const { code, code_verifier = '' } = getTokenRequestBody();
  expect(code).toBe('4/google-code');
  expect(getAuthorizationParameters()).toMatchObject({
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(code_verifier).digest('base64url'),
  });
});

it('sends the ID token to the server', async () => {
  await signIn();

  expect(getRequests('POST /auth/google')).toMatchObject([
    { body: { id_token: 'google-id-token' } },
  ]);
});

it('stores the session where a backup cannot move it to another phone', async () => {
  await signIn();

  expect(getStoredSession()).toEqual(SESSION);
  expect(setItemAsync).toHaveBeenLastCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it.each([
  ['cancels on iOS', () => openBrowser.mockResolvedValue({ type: WebBrowserResultType.CANCEL })],
  [
    'closes the Android tab',
    () => openBrowser.mockResolvedValue({ type: WebBrowserResultType.DISMISS }),
  ],
  ['denies access', () => setRedirectParameters({ error: 'access_denied' })],
])('returns to Sign-in without an error when the user %s', async (_, arrangeCancellation) => {
  arrangeCancellation();

  await startSignIn();
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
});

it.each([
  ['no browser opens', () => openBrowser.mockRejectedValue(new Error('No browser.'))],
  ['Google redirects with an error', () => setRedirectParameters({ error: 'server_error' })],
  ['the state differs', () => setRedirectParameters({ code: 'code', state: 'other-state' })],
  ['the code is refused', () => setTokenResponse({ error: 'invalid_grant' })],
  ['the ID token is refused', () => setResponse('POST /auth/google', { status: 401, body: {} })],
])('reports a failure when %s', async (_, arrangeFailure) => {
  arrangeFailure();

  await startSignIn();

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getStoredSession()).toBeNull();
});

it('reports a failure when the code exchange times out', async () => {
  fetchGoogleToken.mockReturnValue(new Promise(() => {}));
  setResponse('POST /auth/google/token', 'never');

  await startSignIn();
  await advanceTime(15_000);

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('hides the failure when the user tries again', async () => {
  openBrowser.mockRejectedValueOnce(new Error('No browser.'));
  await startSignIn();
  await screen.findByText(FAILURE_MESSAGE);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Continue with Google', disabled: false }),
  );
  await screen.findByRole('heading', { name: 'Feed' });

  expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
});
