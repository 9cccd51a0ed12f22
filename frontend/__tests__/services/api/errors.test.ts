import { getErrorKind, getErrorMessage, getRetryAfterMs } from '@/services/api/errors';

import { buildHttpError, NETWORK_ERROR, TIMEOUT_ERROR } from '../../support/builders';

it.each([
  ['a network failure', 'offline', NETWORK_ERROR],
  ['a timeout', 'timeout', TIMEOUT_ERROR],
  ['a 401', 'unauthorized', buildHttpError(401, 'unauthenticated')],
  ['a 404', 'notFound', buildHttpError(404, 'not_found')],
  ['a 422', 'refused', buildHttpError(422, 'invalid_input')],
  ['a 429', 'rateLimited', buildHttpError(429, 'rate_limited')],
  ['a catalog 502', 'catalogUnavailable', buildHttpError(502, 'catalog_unavailable')],
  ['a 503', 'unexpected', buildHttpError(503, 'service_unavailable')],
  ['a 403 page from a proxy', 'unexpected', buildHttpError(403)],
  ['a programming error', 'unexpected', new TypeError('value is undefined')],
])('classifies %s as %s', (_, expectedKind, error) => {
  expect(getErrorKind(error)).toBe(expectedKind);
});

it.each([
  ['30', 30_000],
  ['-1', undefined],
  ['soon', undefined],
  [undefined, undefined],
])('reads Retry-After %p as %p', (header, expectedMs) => {
  const error = buildHttpError(429, 'rate_limited', { 'retry-after': header });
  expect(getRetryAfterMs(error)).toBe(expectedMs);
});

it('follows the summary with what the user can do', () => {
  expect(getErrorMessage('Couldn’t follow', NETWORK_ERROR)).toBe(
    'Couldn’t follow. Connect to the internet and try again.',
  );
});
