import { AxiosError, isAxiosError } from 'axios';

import { getHealth } from './generated';
import { client } from './generated/client.gen';

// Longer than the server's 8 s catalog timeout, so that its cached fallback arrives.
export const REQUEST_TIMEOUT_MS = 15_000;

const HEALTH_TIMEOUT_MS = 4000;

export async function isServerHealthy(): Promise<boolean> {
  const { data } = await getHealth({ timeout: HEALTH_TIMEOUT_MS, throwOnError: false });
  return data !== undefined;
}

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
    if (error.code === AxiosError.ERR_CANCELED) return;
    if (error.response) onReachabilityChange(true);
    else if (error.code === AxiosError.ERR_NETWORK || error.config?.url?.endsWith('/health'))
      onReachabilityChange(false);
    // A timeout is a slow request or a connection that drops packets. The health route tells which.
    else void isServerHealthy();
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
