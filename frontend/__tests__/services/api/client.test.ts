import { type AxiosAdapter, AxiosError } from 'axios';

import { configureApiClient, REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { getErrorKind } from '@/services/api/errors';
import { listFeed } from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';

import { buildHttpError, NETWORK_ERROR, TIMEOUT_ERROR } from '../../support/builders';

const getToken = jest.fn();
const onUnauthorized = jest.fn();
const onReachabilityChange = jest.fn();

beforeEach(() => {
  getToken.mockReturnValue('current-token');
  configureApiClient({
    apiUrl: 'https://api.invalid',
    getToken,
    onUnauthorized,
    onReachabilityChange,
  });
});

function createFailingAdapter({ message, code, response }: AxiosError): AxiosAdapter {
  return (config) => Promise.reject(new AxiosError(message, code, config, null, response));
}

function sendFailingRequest(error: AxiosError) {
  return listFeed({ adapter: createFailingAdapter(error), throwOnError: false });
}

it('sends the session token as a Bearer header', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: {} });
  await listFeed({ adapter });
  expect(adapter.mock.lastCall[0].headers.Authorization).toBe('Bearer current-token');
});

it('reports a 401 for the current token', async () => {
  await sendFailingRequest(buildHttpError(401, 'unauthenticated'));
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a late 401 for an earlier token', async () => {
  getToken.mockReturnValueOnce('earlier-token');
  await sendFailingRequest(buildHttpError(401, 'unauthenticated'));
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('reports the server as unreachable after a network failure', async () => {
  await sendFailingRequest(NETWORK_ERROR);
  expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
});

it('treats a network error at the deadline as a timeout, as Android reports it', async () => {
  client.setConfig({ adapter: jest.fn().mockResolvedValue({ status: 200, data: {} }) });
  const adapter: AxiosAdapter = (config) => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + REQUEST_TIMEOUT_MS);
    return createFailingAdapter(NETWORK_ERROR)(config);
  };

  expect(await listFeed({ adapter }).catch(getErrorKind)).toBe('timeout');
});

it('reports the server as reachable after an error response', async () => {
  await sendFailingRequest(buildHttpError(500));
  expect(onReachabilityChange).toHaveBeenLastCalledWith(true);
});

it('reports the server as unreachable when the health route times out too', async () => {
  client.setConfig({ adapter: createFailingAdapter(TIMEOUT_ERROR) });
  const reachability = new Promise((resolve) => onReachabilityChange.mockImplementation(resolve));
  await sendFailingRequest(TIMEOUT_ERROR);
  expect(await reachability).toBe(false);
});

it('reports the server as reachable when the health route answers after a timeout', async () => {
  client.setConfig({ adapter: jest.fn().mockResolvedValue({ status: 200, data: {} }) });
  const reachability = new Promise((resolve) => onReachabilityChange.mockImplementation(resolve));
  await sendFailingRequest(TIMEOUT_ERROR);
  expect(await reachability).toBe(true);
});
