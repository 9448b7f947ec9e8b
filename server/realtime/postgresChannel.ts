import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionSettings } from '../database/postgres';
import { logFailure } from '../log';
import type { NoticeChannel, NoticeListener } from './notices';

const CHANNEL = 'care_notices';
/** A payload holds under 8,000 bytes. The parts of one transaction arrive together and in order. */
const PART_LENGTH = 7900;
const RECONNECT_MS = 500;
/** A connection that dies silently would otherwise look like a quiet night. */
const PROBE_MS = 10_000;

/** Sends inside the transaction, so a process that dies just after its commit still tells the others. */
export async function acrossProcesses(url: string, listener: NoticeListener): Promise<NoticeChannel> {
  let closed = false;
  let client: pg.Client;

  async function listen(): Promise<void> {
    const connection = (client = new pg.Client({ ...connectionSettings(url), query_timeout: PROBE_MS }));
    let received = '';
    connection.on('error', (error) => logFailure('Listening for events', error));
    connection.on('notification', ({ payload = '' }) => {
      const [partsLeft, part] = payload.split(' ');
      received += part;
      if (partsLeft !== '0') return;
      listener.deliver(JSON.parse(Buffer.from(received, 'base64').toString()));
      received = '';
    });
    await connection.connect();
    await connection.query(`listen ${CHANNEL}`);
    const probe = setInterval(() => connection.query('select 1').catch(() => connection.end()), PROBE_MS);
    connection.once('end', () => {
      clearInterval(probe);
      void listenAgain();
    });
  }

  async function listenAgain(): Promise<void> {
    while (!closed) {
      try {
        await listen();
        return closed ? await client.end() : listener.interrupt();
      } catch (error) {
        logFailure('Reconnecting to the database', error);
        await sleep(RECONNECT_MS);
      }
    }
  }

  await listen();
  return {
    async beforeCommit(transaction, notices) {
      const encoded = notices.length ? Buffer.from(JSON.stringify(notices)).toString('base64') : '';
      for (let partsLeft = Math.ceil(encoded.length / PART_LENGTH), start = 0; partsLeft--; start += PART_LENGTH) {
        const payload = `${partsLeft} ${encoded.slice(start, start + PART_LENGTH)}`;
        await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(transaction);
      }
    },
    afterCommit: () => undefined,
    async close() {
      closed = true;
      await client.end();
    },
  };
}
