import { createStore, type StoreApi } from 'zustand/vanilla';
import { SOCKET_SIGNED_OUT, type RealtimeMessage, type Records } from '../../core/api/records';
import { SECOND, type Instant } from '../../core/time/instants';
import { backoff } from '../api/backoff';
import type { Credentials } from '../api/client';
import type { ServerClock } from '../api/serverClock';

const PING_INTERVAL = 15 * SECOND;
const ANSWER_WITHIN = 8 * SECOND;

export interface Connection {
  /** `connecting` is only the first attempt; a later one is still `offline`. */
  state: 'connecting' | 'online' | 'offline';
  since: Instant;
}

/** The socket's events by name. `refreshed` is the app's own: the lists have been fetched again. */
export type RealtimeEvents = { [Type in keyof Records]: Records[Type] } & {
  fall: Records['alert'];
  scope: undefined;
  ready: undefined;
  refreshed: undefined;
};

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'onerror' | 'send' | 'close'>;

export interface LinkParts {
  credentials: Credentials;
  clock: ServerClock;
  openSocket: (url: string) => Socket;
  onMessage: (message: RealtimeMessage) => void;
  onSignedOut: () => void;
}

/** The WebSocket, kept alive. A Wi-Fi dead spot closes nothing, so silence after a ping counts as a loss. */
export class Link {
  readonly connection: StoreApi<Connection>;
  private socket: Socket | null = null;
  private ready = false;
  /** When the server was asked for the answer that is still owed, by the device's clock. */
  private askedAt: number | null = null;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(private readonly parts: LinkParts) {
    this.connection = createStore<Connection>(() => ({ state: 'connecting', since: parts.clock.now() }));
  }

  /** Connects without further delay, or checks a connection that seems alive. */
  wake(): void {
    if (this.stopped) return;
    this.failures = 0;
    if (!this.ready) this.connect();
    else if (this.askedAt === null) this.ping();
  }

  /** The device says that it has no network. */
  lose(): void {
    if (this.stopped) return;
    this.hangUp();
    this.become('offline');
    this.after(backoff(this.failures++), () => this.connect());
  }

  stop(): void {
    this.stopped = true;
    this.hangUp();
  }

  private connect(): void {
    const { credentials, openSocket, onSignedOut } = this.parts;
    this.hangUp();
    const socket = openSocket(`${credentials.address.replace(/^http/, 'ws')}/api/realtime`);
    this.socket = socket;
    this.expectAnswer();
    socket.onopen = () => socket.send(JSON.stringify({ token: credentials.token }));
    socket.onmessage = ({ data }) => this.hear(JSON.parse(String(data)));
    // A close always follows an error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => (code === SOCKET_SIGNED_OUT ? onSignedOut() : this.lose());
  }

  private hear(message: RealtimeMessage & { now?: Instant }): void {
    // A sleeping phone's timers stand still, so the server prompts the heartbeat with a pong of its own.
    if (message.type === 'pong' && this.askedAt === null) return this.ping();
    if (message.type === 'ready' || message.type === 'pong') {
      if (message.now && this.askedAt !== null) this.parts.clock.compare(message.now, this.askedAt);
      this.askedAt = null;
      this.ready = true;
      this.failures = 0;
      this.after(PING_INTERVAL, () => this.ping());
      this.become('online');
    }
    this.parts.onMessage(message);
  }

  private ping(): void {
    this.expectAnswer();
    this.socket?.send(JSON.stringify({ type: 'ping' }));
  }

  private expectAnswer(): void {
    this.askedAt = this.parts.clock.deviceTime();
    this.after(ANSWER_WITHIN, () => this.lose());
  }

  private hangUp(): void {
    clearTimeout(this.timer);
    this.ready = false;
    if (!this.socket) return;
    Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
    this.socket = null;
  }

  private after(delay: number, step: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delay);
  }

  private become(state: Connection['state']): void {
    if (this.connection.getState().state !== state) this.connection.setState({ state, since: this.parts.clock.now() });
  }
}
