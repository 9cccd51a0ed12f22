import type { LiveEvent } from '@/services/api/generated';
import { LiveConnection } from '@/services/live/LiveConnection';

const ABNORMAL_CLOSE_CODE = 1006;

class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  emitEvent(event: LiveEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code = ABNORMAL_CLOSE_CODE) {
    this.onclose?.({ code });
  }

  completeHandshake() {
    this.onopen?.();
    this.emitEvent({ type: 'pong' });
  }
}

const callbacks = { onEvent: jest.fn(), onConnectedChange: jest.fn(), onUnauthorized: jest.fn() };
const openSocket = jest.fn(() => {
  socket = new FakeSocket();
  return socket as unknown as WebSocket;
});

/** The most recently opened socket. */
let socket: FakeSocket;
let connection: LiveConnection;

/** Drops the socket and returns the milliseconds until the next one opens. */
function measureReconnectDelay() {
  const droppedSocket = socket;
  const startTime = Date.now();
  droppedSocket.emitClose();
  jest.advanceTimersToNextTimer();
  expect(socket).not.toBe(droppedSocket);
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  connection = new LiveConnection({ openSocket, ...callbacks });
  connection.connect();
});

afterEach(() => jest.useRealTimers());

describe('connecting', () => {
  it('reports a connection only after the first pong', () => {
    socket.onopen?.();
    expect(callbacks.onConnectedChange).not.toHaveBeenCalled();

    socket.emitEvent({ type: 'pong' });
    expect(callbacks.onConnectedChange.mock.calls).toEqual([[true]]);
  });

  it('opens no second socket while it has one', () => {
    connection.connect();

    expect(openSocket).toHaveBeenCalledTimes(1);
  });

  it('forwards every event except a pong', () => {
    socket.completeHandshake();
    socket.emitEvent({ type: 'resync' });

    expect(callbacks.onEvent.mock.calls).toEqual([[{ type: 'resync' }]]);
  });

  it('closes a socket that has not opened after 10 s', () => {
    jest.advanceTimersByTime(10_000);

    expect(socket.close).toHaveBeenCalled();
  });
});

describe('heartbeat', () => {
  beforeEach(() => socket.completeHandshake());

  it('sends the next ping 25 s after a pong', () => {
    jest.advanceTimersByTime(24_999);
    expect(socket.send.mock.calls).toEqual([['ping']]);

    jest.advanceTimersByTime(1);
    expect(socket.send.mock.calls).toEqual([['ping'], ['ping']]);
  });

  it('stays connected while pings are answered', () => {
    for (let pingCount = 0; pingCount < 3; pingCount += 1) {
      jest.advanceTimersByTime(34_999);
      socket.emitEvent({ type: 'pong' });
    }

    expect(callbacks.onConnectedChange.mock.calls).toEqual([[true]]);
  });

  it('drops the connection when a ping is unanswered for 10 s', () => {
    jest.advanceTimersByTime(35_000);

    expect(socket.close).toHaveBeenCalled();
    expect(callbacks.onConnectedChange).toHaveBeenLastCalledWith(false);
  });
});

describe('reconnecting', () => {
  let randomSpy: jest.SpyInstance;

  beforeEach(() => {
    randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
  });

  afterEach(() => randomSpy.mockRestore());

  it('doubles the delay after each failure, up to 30 s', () => {
    const delays = Array.from({ length: 7 }, measureReconnectDelay);

    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('shortens the delay by a jitter of up to half', () => {
    randomSpy.mockReturnValue(0);

    expect(measureReconnectDelay()).toBe(500);
  });

  it('resets the delay after a pong', () => {
    measureReconnectDelay();
    socket.completeHandshake();

    expect(measureReconnectDelay()).toBe(1000);
  });

  it('keeps backing off from a server that accepts the socket and then closes it', () => {
    measureReconnectDelay();
    socket.onopen?.();

    expect(measureReconnectDelay()).toBe(2000);
  });

  it('skips the delay when connect is called', () => {
    socket.emitClose();
    connection.connect();

    expect(openSocket).toHaveBeenCalledTimes(2);
  });
});

describe('closing', () => {
  it('reports close code 4401 as unauthorized and does not reconnect', () => {
    socket.emitClose(4401);

    expect(callbacks.onUnauthorized).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not report another close code as unauthorized', () => {
    socket.emitClose();

    expect(callbacks.onUnauthorized).not.toHaveBeenCalled();
  });

  it('cancels a scheduled reconnect on disconnect', () => {
    socket.emitClose();
    connection.disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('ignores what a socket emits after disconnect', () => {
    connection.disconnect();
    socket.emitEvent({ type: 'resync' });
    socket.emitClose();

    expect(callbacks.onEvent).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });
});
