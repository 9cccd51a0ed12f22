import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { environment } from '@/config/environment';
import { REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { exchangeGoogleCode } from '@/services/api/generated';
import { rejectAfterTimeout } from '@/utils/async';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

type CodeFlow = {
  clientId: string;
  /** Where Google redirects the browser. */
  redirectUri: string;
  /** The URL with which the browser returns to the app. */
  returnUrl: string;
  exchangeCode: (code: string, codeVerifier: string) => Promise<string | undefined>;
};

function createIosFlow(): CodeFlow {
  const clientId = environment.googleIosClientId;
  const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauth`;
  return {
    clientId,
    redirectUri,
    returnUrl: redirectUri,
    async exchangeCode(code, codeVerifier) {
      const request = { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } };
      return (await exchangeCodeAsync(request, GOOGLE_ENDPOINTS)).idToken;
    },
  };
}

// Google refuses custom URI schemes for Android clients. Android therefore uses the Web client,
// whose redirect and secret are on our server.
function createAndroidFlow(): CodeFlow {
  return {
    clientId: environment.googleWebClientId,
    redirectUri: `${environment.apiUrl}/auth/google/callback`,
    returnUrl: 'afterlisten://oauth',
    async exchangeCode(code, codeVerifier) {
      const response = await exchangeGoogleCode({ body: { code, code_verifier: codeVerifier } });
      return response.data.id_token;
    },
  };
}

function createCodeFlow(): CodeFlow {
  return Platform.OS === 'ios' ? createIosFlow() : createAndroidFlow();
}

export function isOAuthRedirect(url: string): boolean {
  return url.startsWith(createCodeFlow().returnUrl);
}

/** Runs the authorization code flow with PKCE. Resolves to null when the user cancels. */
export async function requestGoogleIdToken(): Promise<string | null> {
  const { clientId, redirectUri, returnUrl, exchangeCode } = createCodeFlow();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile'],
    prompt: Prompt.SelectAccount,
  });

  // AuthRequest.promptAsync would wait for redirectUri, which on Android is not the return URL.
  const browserResult = await openAuthSessionAsync(
    await request.makeAuthUrlAsync(GOOGLE_ENDPOINTS),
    returnUrl,
  );
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'error' && result.error?.code === 'access_denied') return null;
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
    throw new Error(`The authorization response has type "${result.type}" and no valid code.`);
  }

  const idToken = await rejectAfterTimeout(
    exchangeCode(result.params.code, request.codeVerifier),
    REQUEST_TIMEOUT_MS,
  );
  if (!idToken) throw new Error('The token response has no id_token.');
  return idToken;
}
