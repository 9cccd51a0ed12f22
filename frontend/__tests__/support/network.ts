// Installs React Native's own XMLHttpRequest, FormData and WebSocket above a fake native module.
// axios looks for XMLHttpRequest when it loads, so import this file before it.
import { DeviceEventEmitter } from 'react-native';

type Request = { route: string; query: string; headers: Record<string, string>; body: unknown };
type Response = { status?: number; headers?: object; body: object; delayMs?: number } | 'never';

const { Networking } = jest.requireActual('react-native');

Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  WebSocket: jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default,
});

const responsesByRoute = new Map<string, Response>();
let defaultResponse: Response | undefined;
let requests: Request[] = [];
let lastRequestId = 0;

/** `route` is a method and a path, such as "GET /feed". Other routes get a network error. */
export function setResponse(route: string, response: Response): void {
  responsesByRoute.set(route, response);
}

/** A network error on a route without a response would put the app offline. */
export function stallOtherRoutes(): void {
  defaultResponse = 'never';
}

export function getRequests(route: string): Request[] {
  return requests.filter((request) => request.route === route);
}

function emitResponse(requestId: number, response: Response | undefined): void {
  if (response === 'never') return;
  if (response) {
    const { status = 200, headers = {}, body } = response;
    const data = Buffer.isBuffer(body) ? body.toString('base64') : JSON.stringify(body);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, data]);
  }
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, response ? '' : 'No route']);
}

Networking.sendRequest = (
  method: string,
  _trackingName: string,
  url: string,
  headers: Request['headers'],
  body: unknown,
  _responseType: string,
  _isIncremental: boolean,
  _timeoutMs: number,
  onCreated: (requestId: number) => void,
) => {
  const route = `${method} ${new URL(url).pathname}`;
  const requestId = ++lastRequestId;
  requests.push({
    route,
    query: new URL(url).search,
    headers,
    body: typeof body === 'string' ? JSON.parse(body) : body,
  });
  onCreated(requestId);
  const response = responsesByRoute.get(route) ?? defaultResponse;
  setTimeout(() => emitResponse(requestId, response), response === 'never' ? 0 : response?.delayMs);
};

beforeEach(() => {
  responsesByRoute.clear();
  defaultResponse = undefined;
  requests = [];
});
