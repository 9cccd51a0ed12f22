import { AxiosError, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { getHealth } from './generated';
import { client } from './generated/client.gen';

// Longer than the server's 8 s catalog timeout, so that its cached fallback arrives.
export const REQUEST_TIMEOUT_MS = 15_000;

const HEALTH_TIMEOUT_MS = 4000;

const requestDeadlines = new WeakMap<InternalAxiosRequestConfig, number>();

function recordDeadline(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (config.timeout) requestDeadlines.set(config, Date.now() + config.timeout);
  return config;
}

/** React Native on Android reports an expired timeout as a network error. */
function correctTimeoutCode(error: AxiosError): void {
  const deadline = error.config && requestDeadlines.get(error.config);
  if (error.code === AxiosError.ERR_NETWORK && deadline !== undefined && Date.now() >= deadline)
    error.code = AxiosError.ECONNABORTED;
}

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

  const { interceptors } = client.instance;
  interceptors.request.clear();
  interceptors.request.use(recordDeadline);
  interceptors.response.clear();
  interceptors.response.use(
    (response) => {
      onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error)) {
        correctTimeoutCode(error);
        reportFailure(error);
      }
      throw error;
    },
  );
}
