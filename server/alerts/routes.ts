import { byNewest, handle, isRoomOnly } from '../../core/alerts/lifecycle';
import { address } from '../../core/alerts/recipients';
import type { Alert, AlertStatus } from '../../core/alerts/schema';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { actorIdOf } from '../access/actors';
import { insertRows } from '../database/queries';
import { newestFirst } from '../http/paging';
import { onCreate } from '../http/recordRoutes';
import { onRequest, onWrite, type Route } from '../http/route';
import { activeStaffOf } from './raise';
import { shiftRoutes } from './shiftRoutes';
import { stationRoutes } from './stationRoutes';
import { loadTimeline } from './timeline';

const pages = newestFirst('createdAt', 200);
const UNRESOLVED: AlertStatus[] = ['open', 'acknowledged'];

export const alertRoutes: Route[] = [
  // Each query is shaped to follow an index in order, so that years of resolved alerts are neither sorted nor read.
  onRequest(calls.listAlerts, async ({ actor, gate, db, query: { status, patientId, after } }) => {
    const archived = db
      .selectFrom('patient')
      .select('id')
      .where('facilityId', '=', actor.facility.id)
      .where('archived', '=', true);
    const having = (statuses: AlertStatus[]): Promise<Alert[]> =>
      gate.list('alert', (all) => {
        const page = pages.select(patientId ? all.where('patientId', '=', patientId) : all, after);
        // An entry that arrives after archiving can still raise an alert, which must be seen.
        if (!statuses.includes('resolved')) return page.where('status', 'in', statuses);
        // Named as an exclusion, the status no longer draws SQLite from the patient's index to the facility's.
        if (patientId) return page.where('status', 'not in', UNRESOLVED);
        return page.where('status', '=', 'resolved').where('patientId', 'not in', archived);
      });
    if (status) return pages.pageOf(await having(status === 'unresolved' ? UNRESOLVED : [status]));
    const both = [...(await having(UNRESOLVED)), ...(await having(['resolved']))];
    const alerts = [...new Map(both.map((alert) => [alert.id, alert])).values()];
    return pages.pageOf(alerts.sort(byNewest));
  }),

  onRequest(calls.getAlert, async ({ gate, subject }) => (await gate.view('alert', subject)) as Alert),

  onRequest(calls.getAlertTimeline, async ({ gate, subject, db }) => {
    if (isRoomOnly((await gate.view('alert', subject)) as Alert)) throw new Refusal('forbidden', { status: 403 });
    return loadTimeline(db, subject);
  }),

  onWrite(calls.handleAlert, async ({ actor, gate, subject, body, origin, write, db, now }) => {
    const [authorId, at] = [actorIdOf(actor) as string, origin?.at ?? now];
    const fields = handle((await gate.view('alert', subject)) as Alert, body, authorId, at);
    const alert = await write.update('alert', subject, fields);
    if (body.note && body.note !== alert.note) {
      await insertRows(db, 'alertNote', [{ alertId: alert.id, at, authorId, note: body.note }]);
      write.audit('note', 'alert', alert.id);
    }
    return (await gate.view('alert', alert)) as Alert;
  }),

  onCreate(calls.reportFall, {
    async before(alert, { body, gate, db }) {
      const { caretakerIds } = gate.linked('patient', body.patientId);
      return { ...alert, ...address(alert, { caretakerIds, activeStaff: await activeStaffOf(db, alert.facilityId) }) };
    },
  }),

  // Outside the patient's lock, so that a whole shift's receipts cannot hold up the acknowledgement.
  onRequest(calls.confirmReceipt, async ({ actor, gate, body: { items }, now: receivedAt }, { commit }) => {
    if (!items.length) return;
    const receiverId = actorIdOf(actor) as string;
    const claimed = new Map(items.map(({ id, sentAt }) => [id, sentAt]));
    const alerts = await gate.list('alert', (all) => all.where('id', 'in', [...claimed.keys()]));
    const receipts = alerts.flatMap(({ id: alertId, createdAt, sentAt: lastSentAt }) => {
      const sentAt = claimed.get(alertId) as string;
      return sentAt >= createdAt && sentAt <= lastSentAt ? [{ alertId, sentAt, receiverId, receivedAt }] : [];
    });
    if (!receipts.length) return;
    await commit(receiverId, ({ db }) =>
      db
        .insertInto('alertReceipt')
        .values(receipts)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }),

  onWrite(calls.registerPushToken, async ({ actor, body: { token }, db }) => {
    const staffId = actor.staff.id;
    await db
      .insertInto('pushToken')
      .values({ token, staffId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ staffId }))
      .execute();
  }),

  ...shiftRoutes,
  ...stationRoutes,
];
