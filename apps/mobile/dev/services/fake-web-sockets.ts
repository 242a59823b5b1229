import type { Socket, SocketListeners, WebSockets } from '@/services/web-sockets';

/** Stays silent until a test calls its `listeners`. */
class FakeSocket implements Socket {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly listeners: SocketListeners,
  ) {}

  send(text: string): void {
    this.sentMessages.push(text);
  }

  close(): void {
    this.isClosed = true;
    this.listeners.onClose();
  }
}

export class FakeWebSockets implements WebSockets {
  readonly sockets: FakeSocket[] = [];

  openSocket(url: string, listeners: SocketListeners): Socket {
    const socket = new FakeSocket(url, listeners);
    this.sockets.push(socket);
    return socket;
  }

  getLatestSocket(): FakeSocket {
    const socket = this.sockets.at(-1);
    if (!socket) {
      throw new Error('openSocket has not been called');
    }
    return socket;
  }
}
