import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { isCurrentReport, isPaired, reportsLowBattery } from '../../core/devices/rules';
import { figuresToIgnore, type Device } from '../../core/devices/schema';
import { notFound } from '../access/gate';
import { endTokens, issueToken } from '../access/tokens';
import { claimKeys, findRecord } from '../database/queries';
import { idTaken, onChange, onCreate, onList, wholeList } from '../http/recordRoutes';
import { onRequest, onWrite, type Route } from '../http/route';
import { logActivity, recentActivity } from './activity';
import { alertOnBattery } from './battery';
import { simulateEvent } from './demo';
import { meterKey } from './meterKey';
import { afterUnpairing, move, prepareToPair, refuseUnpaired } from './pairing';
import { lockDevice, receiveEvent } from './wearables';

function requireWearable(device: Device): void {
  refuseUnpaired(device);
  if (device.kind !== 'wearable') throw new Refusal('not_a_wearable');
}

export const deviceRoutes: Route[] = [
  onList(calls.listDevices, (query) => query.where('unpairedAt', 'is', null)),

  onCreate(calls.pairDevice, { before: (device, { write }) => prepareToPair(write, device) }),

  onChange(calls.unpairDevice, { after: (device, _, { write }) => afterUnpairing(write, device) }),

  onWrite(calls.moveDevice, async ({ subject, body, write, db }) => {
    const repeated = await findRecord(db, 'device', body.id);
    if (!repeated) return move(write, subject, body);
    if (repeated.patientId !== body.patientId) throw idTaken();
    return repeated;
  }),

  onChange(calls.reportSync, {
    async before(fields, device, { body: report, write, db, origin }) {
      if (!isPaired(device)) return fields;
      await claimKeys(
        db,
        report.declinedKeys.map((seqKey) => meterKey(device, seqKey)),
      );
      const { staffId, at, facility } = origin;
      await logActivity(write, device.id, { about: 'sync', staffId, summary: report.summary }, { at });
      if (isCurrentReport(device, at) && reportsLowBattery(report)) {
        const { patient } = await lockDevice(write, device);
        await alertOnBattery(write, { ...device, ...fields }, patient, facility);
      }
      return fields;
    },
  }),

  onWrite(calls.issueDeviceSecret, async ({ subject: device, write }) => {
    requireWearable(device);
    await endTokens(write, 'holder', device.id);
    write.audit('issue secret', 'device', device.id);
    return { secret: await issueToken(write, 'wearable', device.id, device.facilityId) };
  }),

  onWrite(calls.postDeviceEvent, async ({ actor, body, write, request }) => {
    await receiveEvent(write, actor.device, body, actor.facility);
    return { ignored: figuresToIgnore(request.body) };
  }),

  onRequest(calls.listDeviceActivity, async ({ subject, db }) => wholeList(await recentActivity(db, subject.id))),

  onRequest(calls.triggerDemoEvent, async ({ subject: device, body, actor }, { commit, demoEmail }) => {
    if (demoEmail === null) throw notFound();
    requireWearable(device);
    await commit(device.id, (write) => simulateEvent(write, device, body.event, actor.facility));
  }),
];
