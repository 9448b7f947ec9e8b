import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SOCKET_SIGNED_OUT } from '../../core/api/records';
import { MINUTE, SECOND } from '../../core/time/instants';
import { ServerClock } from '../api/serverClock';
import { Link } from './link';

let sockets: any[];
let link: Link;
const onSignedOut = vi.fn();

const state = () => link.connection.getState().state;
const say = (type: string) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });

beforeEach(() => {
  vi.useFakeTimers();
  sockets = [];
  link = new Link({
    credentials: { address: 'https://care.example.org', token: 'secret' },
    clock: new ServerClock(),
    openSocket: (url) => sockets[sockets.push({ url, send: vi.fn(), close: vi.fn() }) - 1],
    onMessage: () => undefined,
    onSignedOut,
  });
  link.wake();
  sockets[0].onopen();
  say('ready');
});
afterEach(() => vi.useRealTimers());

it('sends the token as its first message, never in the address', () => {
  expect(sockets[0].url).toBe('wss://care.example.org/api/realtime');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
  expect(state()).toBe('online');
});

it('stays online while pings are answered, and counts silence as a loss', () => {
  vi.advanceTimersByTime(20 * SECOND);
  say('pong');
  vi.advanceTimersByTime(20 * SECOND);
  expect(state()).toBe('online');
  vi.advanceTimersByTime(5 * SECOND);
  expect(state()).toBe('offline');
  expect(sockets[0].close).toHaveBeenCalled();
});

it("answers the server's own pong with a ping", () => {
  say('pong');
  expect(sockets[0].send).toHaveBeenLastCalledWith('{"type":"ping"}');
});

it('backs off, remembers since when it is offline, and tries at once when woken', () => {
  sockets[0].onclose({ code: 1006 });
  const { since } = link.connection.getState();
  const attempts: number[] = [];
  for (let failure = 0; failure < 10; failure++) {
    vi.advanceTimersToNextTimer();
    attempts.push(Date.now());
    sockets.at(-1).onclose({ code: 1006 });
  }
  expect(attempts[1] - attempts[0]).toBeLessThanOrEqual(SECOND);
  expect(attempts[9] - attempts[8]).toBeGreaterThanOrEqual(3.9 * SECOND);
  expect(link.connection.getState()).toEqual({ state: 'offline', since });
  link.wake();
  expect(sockets).toHaveLength(12);
});

it('reports an ended token, and is quiet once stopped', () => {
  sockets[0].onclose({ code: SOCKET_SIGNED_OUT });
  expect(onSignedOut).toHaveBeenCalledOnce();
  link.stop();
  vi.advanceTimersByTime(MINUTE);
  expect(sockets).toHaveLength(1);
});
