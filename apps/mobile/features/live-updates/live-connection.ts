import type { Schemas } from '@/lib/api/schemas';
import type { Socket, WebSockets } from '@/services/web-sockets';

interface LiveConnectionOptions {
  webSockets: WebSockets;
  url: string;
  token: string;
  /** Called when the server has accepted the token. Earlier changes were not reported. */
  onConnect: () => void;
  onChange: (resources: Schemas['Resource'][]) => void;
  onDisconnect: () => void;
}

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
// The server sends a heartbeat every 30 s.
const HEARTBEAT_TIMEOUT_MS = 75_000;

/** Keeps one WebSocket to the server open, and reconnects with exponential backoff. */
export class LiveConnection {
  private socket: Socket | null = null;
  /** The heartbeat timeout while there is a socket, and the reconnect delay while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  private isAuthenticated = false;

  constructor(private readonly options: LiveConnectionOptions) {}

  open(): void {
    const { webSockets, url, token } = this.options;
    const socket = webSockets.openSocket(url, {
      onOpen: () => socket.send(token),
      // A socket that was given up may still deliver events.
      onMessage: (text) => this.socket === socket && this.handleMessage(JSON.parse(text)),
      onClose: () => this.socket === socket && this.scheduleReconnect(),
    });
    this.socket = socket;
    this.isAuthenticated = false;
    this.restartHeartbeatTimeout();
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.close();
  }

  private handleMessage({ resources }: Schemas['LiveUpdate']): void {
    this.restartHeartbeatTimeout();
    if (!this.isAuthenticated) {
      this.isAuthenticated = true;
      this.reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      this.options.onConnect();
    }
    this.options.onChange(resources);
  }

  private restartHeartbeatTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.close();
    this.timer = setTimeout(() => this.open(), this.reconnectDelayMs);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    this.options.onDisconnect();
  }
}
