// React Native's WebSocket takes headers in a third argument, which the DOM types do not declare.
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openWebSocket(url: string, token: string): WebSocket {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return new NativeWebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
