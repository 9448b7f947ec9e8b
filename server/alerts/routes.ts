import { handle, isRoomOnly } from '../../core/alerts/lifecycle';
import { address } from '../../core/alerts/recipients';
import type { Alert } from '../../core/alerts/schema';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { actorIdOf } from '../access/actors';
import { insertRows } from '../database/queries';
import { onCreate } from '../http/recordRoutes';
import { onRequest, onWrite, type Route } from '../http/route';
import { alertsWithIds, listAlerts } from './list';
import { activeStaffOf } from './raise';
import { shiftRoutes } from './shiftRoutes';
import { stationRoutes } from './stationRoutes';
import { loadTimeline } from './timeline';

export const alertRoutes: Route[] = [
  onRequest(calls.listAlerts, listAlerts),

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
    const alerts = await alertsWithIds(gate, [...claimed.keys()]);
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
