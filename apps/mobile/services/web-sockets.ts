export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called when the connection ends or could not be made. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface WebSockets {
  openSocket(url: string, listeners: SocketListeners): Socket;
}

export function createWebSockets(WebSocketClass: typeof WebSocket): WebSockets {
  return {
    openSocket(url, listeners) {
      const socket = new WebSocketClass(url);
      socket.onopen = () => listeners.onOpen();
      socket.onmessage = (event) => listeners.onMessage(String(event.data));
      // Every error event is followed by a close event.
      socket.onerror = () => undefined;
      socket.onclose = () => listeners.onClose();
      return socket;
    },
  };
}
