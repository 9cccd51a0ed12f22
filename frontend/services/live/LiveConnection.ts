import type { LiveEvent } from '@/services/api/generated';
import { computeRetryDelayMs } from '@/utils/async';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const RECONNECT_POLICY = { firstDelayMs: 1000, maxDelayMs: 30_000 };
const UNAUTHORIZED_CLOSE_CODE = 4401;

type LiveConnectionOptions = {
  openSocket: () => WebSocket;
  onEvent: (event: LiveEvent) => void;
  onConnectedChange: (isConnected: boolean) => void;
  onUnauthorized: () => void;
};

/** Keeps the /live WebSocket open between `connect` and `disconnect`. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private isConnected = false;
  private failureCount = 0;
  /** The next step: a heartbeat, a response timeout or a reconnect. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Connects at once, without waiting for a scheduled reconnect. */
  connect(): void {
    if (this.socket) return;
    this.socket = this.options.openSocket();
    this.socket.onopen = () => this.sendHeartbeat();
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data) as LiveEvent);
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.setConnected(false);
  }

  // Android sets no read timeout, so only a missing pong reveals a dead connection.
  private sendHeartbeat(): void {
    this.socket?.send('ping');
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private handleEvent(event: LiveEvent): void {
    if (event.type !== 'pong') {
      this.options.onEvent(event);
      return;
    }
    // The server accepts a socket before it checks the token, so the first pong confirms it.
    this.failureCount = 0;
    this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    this.setConnected(true);
  }

  private handleClose(code: number): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.disconnect();
      this.options.onUnauthorized();
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const delayMs = computeRetryDelayMs(RECONNECT_POLICY, this.failureCount);
    this.failureCount += 1;
    this.setTimer(() => this.connect(), delayMs);
  }

  private setConnected(isConnected: boolean): void {
    if (this.isConnected === isConnected) return;
    this.isConnected = isConnected;
    this.options.onConnectedChange(isConnected);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
