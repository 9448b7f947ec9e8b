import { sql } from 'kysely';
import { calls } from '../../core/api/calls';
import { version } from '../../package.json';
import { onRequest, type Route } from '../http/route';

export const operationRoutes: Route[] = [
  onRequest(calls.health, async ({ db, now }, { mail, demoEmail }) => {
    await sql`select 1`.execute(db);
    return { version, now, codesGoTo: mail.codesGoTo, demo: demoEmail !== null };
  }),
];
