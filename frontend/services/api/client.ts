import { AxiosError, isAxiosError } from 'axios';

import { client } from './generated/client.gen';

// Longer than the server's 8 s catalog timeout, so that its cached fallback arrives.
export const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientOptions = {
  apiUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
};

export function configureApiClient(options: ApiClientOptions): void {
  const { apiUrl, getToken, onUnauthorized, onReachabilityChange } = options;
  client.setConfig({ baseURL: apiUrl, auth: getToken, timeout: REQUEST_TIMEOUT_MS });

  function reportFailure(error: AxiosError) {
    if (error.response) onReachabilityChange(true);
    if (error.code === AxiosError.ERR_NETWORK) onReachabilityChange(false);
    // A late 401 for an earlier session must not end the current one.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.response?.status === 401 && usedCurrentToken) onUnauthorized();
  }

  const interceptors = client.instance.interceptors.response;
  interceptors.clear();
  interceptors.use(
    (response) => {
      onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error)) reportFailure(error);
      throw error;
    },
  );
}
