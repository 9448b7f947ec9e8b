import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { MAX_REQUEST_BYTES } from '../core/api/fields';
import { toInstant, type Instant } from '../core/time/instants';
import { randomCode } from './accounts/codes';
import { byEmail, toTerminal, type Mail } from './accounts/mail';
import { openDatabase } from './database/open';
import { serveApi } from './http/api';
import { answerError } from './http/errors';
import { serveWebApp } from './http/webApp';
import { Hub } from './realtime/hub';
import { withinProcess } from './realtime/notices';
import type { Services } from './services';
import type { Settings } from './settings';
import { createCommitter, POSTGRES_GROUPING, SQLITE_GROUPING } from './writes/committer';

const MAX_SOCKET_MESSAGE_BYTES = 1024;

/** What the demo and the tests replace. No setting reaches these. */
export interface Substitutes {
  now?: () => Instant;
  newCode?: () => string;
  mail?: Mail;
  demoEmail?: string;
}

export interface CareServer {
  app: FastifyInstance;
  services: Services;
}

/** The server with its database open, not yet listening or sweeping. `app.close()` closes all of it. */
export async function createServer(settings: Settings, substitutes: Substitutes = {}): Promise<CareServer> {
  const { databaseUrl, smtpUrl, mailFrom, tls } = settings;
  const { now = () => toInstant(Date.now()), newCode = randomCode, demoEmail = null } = substitutes;
  const mail = substitutes.mail ?? (smtpUrl ? await byEmail(smtpUrl, mailFrom) : toTerminal);
  const db = await openDatabase(settings);
  const hub = new Hub();
  const channel = databaseUrl
    ? await (await import('./realtime/postgresChannel')).acrossProcesses(databaseUrl, hub)
    : withinProcess(hub);
  const commit = createCommitter(db, databaseUrl ? POSTGRES_GROUPING : SQLITE_GROUPING, channel, now);
  const services: Services = { db, commit, now, mail, newCode, demoEmail };

  const app = Fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    https: tls ?? null,
    frameworkErrors: answerError,
  }) as unknown as FastifyInstance;
  app.addHook('onClose', async () => {
    // Writes run in order, so an empty one waits for those still queued.
    await Promise.allSettled([commit(null, async () => undefined)]);
    await channel.close();
    await db.destroy();
  });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(serveApi, { prefix: '/api', services, hub });
  await app.register(serveWebApp, { root: settings.webRoot });
  return { app, services };
}
