import { randomUUID } from 'node:crypto';
import { contactOf } from '../../core/alerts/recipients';
import { calls } from '../../core/api/calls';
import { notFound } from '../access/gate';
import { endTokens, issueToken } from '../access/tokens';
import { insertRows } from '../database/queries';
import { wholeList } from '../http/recordRoutes';
import { onRequest, onWrite, type Route } from '../http/route';

/** A station's row outlives its token, since timelines name it. */
export const stationRoutes: Route[] = [
  onWrite(calls.addStation, async ({ actor: { facility }, body: { name }, write, db }) => {
    const id = randomUUID();
    await insertRows(db, 'station', [{ id, facilityId: facility.id, name }]);
    write.audit('create', 'station', id);
    const token = await issueToken(write, 'station', id, facility.id);
    return { token, email: '', hasPassword: false, staff: null, facility };
  }),

  onRequest(calls.listStations, async ({ actor, db, now }) => {
    const stations = await db
      .selectFrom('station')
      .innerJoin('token', 'token.holder', 'station.id')
      .select(['id', 'name', 'lastUsedAt'])
      .where('station.facilityId', '=', actor.facility.id)
      .orderBy('createdAt')
      .execute();
    return wholeList(stations.map(({ id, name, lastUsedAt }) => ({ id, name, ...contactOf(lastUsedAt, now) })));
  }),

  onWrite(calls.revokeStation, async ({ actor, body: { stationId }, write, db }) => {
    const station = await db.selectFrom('station').selectAll().where('id', '=', stationId).executeTakeFirst();
    if (station?.facilityId !== actor.facility.id) throw notFound();
    await endTokens(write, 'holder', stationId);
    write.audit('revoke', 'station', stationId);
  }),
];
