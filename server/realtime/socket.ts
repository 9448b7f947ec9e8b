import type { WebSocket } from 'ws';
import { z } from 'zod';
import { SOCKET_SIGNED_OUT, type RealtimeMessage } from '../../core/api/records';
import { Refusal } from '../../core/api/refusal';
import { MINUTE, SECOND } from '../../core/time/instants';
import { admit } from '../access/actors';
import { logFailure } from '../log';
import type { Services } from '../services';
import type { Connection, Hub } from './hub';

const GREETING_TIMEOUT = 10 * SECOND;
const LIVENESS_INTERVAL = MINUTE;
const TRY_AGAIN_LATER = 1013;
const greeting = z.object({ token: z.string() });

/** The first message carries the token. Each later one is a heartbeat, which checks the token again and keeps it alive. */
export function serveSocket(socket: WebSocket, hub: Hub, services: Services): void {
  let token: string | undefined;
  let connection: Connection | undefined;
  let answered = true;
  let spoke = false;
  let busy = false;
  const send = (type: 'ready' | 'pong'): void =>
    socket.send(JSON.stringify({ type, now: services.now() } satisfies RealtimeMessage));

  const deadline = setTimeout(() => socket.close(TRY_AGAIN_LATER), GREETING_TIMEOUT);
  const liveness = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    // Android stops a pocketed phone's timers, and only a message wakes the app to send its heartbeat.
    if (connection && !spoke) send('pong');
    spoke = false;
  }, LIVENESS_INTERVAL);

  async function receive(text: string): Promise<void> {
    token ??= greeting.parse(JSON.parse(text)).token;
    const viewer = await admit('staffOrStation', token, services);
    if (socket.readyState !== socket.OPEN) return;
    send(connection ? 'pong' : 'ready');
    if (connection) connection.viewer = viewer;
    else hub.join((connection = { socket, viewer }));
    clearTimeout(deadline);
  }

  socket.on('pong', () => (answered = true));
  socket.on('close', () => {
    clearTimeout(deadline);
    clearInterval(liveness);
  });
  socket.on('message', async (message) => {
    spoke = true;
    if (busy) return;
    busy = true;
    try {
      await receive(message.toString());
    } catch (error) {
      const refused = token === undefined || error instanceof Refusal;
      if (!refused) logFailure('Admitting a socket', error);
      socket.close(refused ? SOCKET_SIGNED_OUT : TRY_AGAIN_LATER);
    }
    busy = false;
  });
}
