import { FakeWebSockets } from '@/dev/services/fake-web-sockets';
import { LiveConnection } from './live-connection';

jest.useFakeTimers();

const heartbeat = JSON.stringify({ resources: [] });

function openConnection() {
  const options = {
    webSockets: new FakeWebSockets(),
    url: 'wss://api.salbei.test/events',
    token: 'secret',
    onConnect: jest.fn(),
    onChange: jest.fn(),
    onDisconnect: jest.fn(),
  };
  const connection = new LiveConnection(options);
  connection.open();
  return { ...options, connection };
}

function measureReconnectDelay(webSockets: FakeWebSockets) {
  const startTime = jest.now();
  webSockets.getLatestSocket().close();
  jest.advanceTimersToNextTimer();
  return jest.now() - startTime;
}

afterEach(() => jest.clearAllTimers());

test('the token is the first message', () => {
  const socket = openConnection().webSockets.getLatestSocket();

  socket.listeners.onOpen();

  expect(socket.sentMessages).toEqual(['secret']);
});

test("onConnect is called for a socket's first message only", () => {
  const { webSockets, onConnect } = openConnection();

  webSockets.getLatestSocket().listeners.onMessage(heartbeat);
  webSockets.getLatestSocket().listeners.onMessage(heartbeat);

  expect(onConnect).toHaveBeenCalledTimes(1);
});

test('the reconnect delay doubles up to one minute', () => {
  const { webSockets } = openConnection();

  const delaysInSeconds = Array.from({ length: 8 }, () => measureReconnectDelay(webSockets) / 1000);

  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a successful connection resets the reconnect delay', () => {
  const { webSockets } = openConnection();
  measureReconnectDelay(webSockets);

  webSockets.getLatestSocket().listeners.onMessage(heartbeat);

  expect(measureReconnectDelay(webSockets)).toBe(1000);
});

test('a socket without a heartbeat is replaced', () => {
  const { webSockets } = openConnection();

  jest.advanceTimersByTime(76_000);

  expect(webSockets.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('a closed connection does not reconnect', () => {
  const { webSockets, connection } = openConnection();

  connection.close();
  jest.runAllTimers();

  expect(webSockets.sockets).toHaveLength(1);
});
