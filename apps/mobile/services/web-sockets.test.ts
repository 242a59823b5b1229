import { createWebSockets } from './web-sockets';

function openSocket() {
  const nativeSocket: Record<string, (event?: object) => void> = {};
  const WebSocketClass = jest.fn(() => nativeSocket) as unknown as typeof WebSocket;
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  createWebSockets(WebSocketClass).openSocket('wss://api.salbei.test/events', listeners);
  return { nativeSocket, listeners };
}

test('a message reaches the listener as text', () => {
  const { nativeSocket, listeners } = openSocket();

  nativeSocket.onmessage!({ data: '{"resources":[]}' });

  expect(listeners.onMessage).toHaveBeenCalledWith('{"resources":[]}');
});

test('a failed connection is reported once', () => {
  const { nativeSocket, listeners } = openSocket();

  nativeSocket.onerror!();
  nativeSocket.onclose!();

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});
