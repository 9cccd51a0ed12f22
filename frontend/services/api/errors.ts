import { AxiosError, isAxiosError } from 'axios';

import type { ErrorResponse } from './generated';

export type ErrorKind =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'rateLimited'
  | 'catalogUnavailable'
  | 'notFound'
  | 'refused'
  | 'unexpected';

/** The server's error body. A proxy's error page has none. */
export function getErrorBody(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | null>(error) ? error.response?.data : undefined;
  return body?.code === undefined ? undefined : body;
}

export function getErrorKind(error: unknown): ErrorKind {
  if (!isAxiosError(error)) return 'unexpected';
  if (!error.response) return error.code === AxiosError.ERR_NETWORK ? 'offline' : 'timeout';

  const { status } = error.response;
  const code = getErrorBody(error)?.code;
  if (status === 401) return 'unauthorized';
  if (status === 429) return 'rateLimited';
  if (code === 'catalog_unavailable') return 'catalogUnavailable';
  if (code === undefined || status >= 500) return 'unexpected';
  return status === 404 ? 'notFound' : 'refused';
}

/** A request that failed offline needs no message of its own beside the Offline banner. */
export function isOnlineFailure(error: Error | null): boolean {
  return error !== null && getErrorKind(error) !== 'offline';
}

export function getRetryAfterMs(error: unknown): number | undefined {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : NaN;
  return seconds > 0 ? seconds * 1000 : undefined;
}

const CATALOG_UNAVAILABLE_MESSAGE = 'Catalog unavailable, retry';

type ErrorDescription = { title: string; description: string };

export const ERROR_DESCRIPTIONS: Record<ErrorKind, ErrorDescription> = {
  offline: {
    title: 'Not available offline',
    description: 'Connect to the internet and try again.',
  },
  timeout: {
    title: 'This is taking too long',
    description: 'Check your connection and try again.',
  },
  unauthorized: { title: 'You were signed out', description: 'Sign in again to continue.' },
  rateLimited: { title: 'Too many requests', description: 'Wait a moment and try again.' },
  catalogUnavailable: {
    title: CATALOG_UNAVAILABLE_MESSAGE,
    description: 'The podcast catalog isn’t answering right now.',
  },
  notFound: { title: 'Not available', description: 'It may have been removed.' },
  refused: { title: 'That didn’t work', description: 'Check what you entered and try again.' },
  unexpected: { title: 'Something went wrong', description: 'Try again in a moment.' },
};

/** Returns `summary`, such as "Couldn’t follow", followed by what the user can do about `error`. */
export function getErrorMessage(summary: string, error: unknown): string {
  return `${summary}. ${ERROR_DESCRIPTIONS[getErrorKind(error)].description}`;
}
