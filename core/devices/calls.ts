import { z } from 'zod';
import { answers, defineCall, defineChange, defineCreate, defineList, type Page } from '../api/call';
import * as field from '../api/fields';
import { Refusal } from '../api/refusal';
import { afterSync, isPaired, newDevice } from './rules';
import { DEMO_EVENTS, pairingInput, syncReport, wearableEvent, type Device, type DeviceActivity } from './schema';

export const deviceCalls = {
  listDevices: defineList('device', '/devices', "The paired devices of the caller's patients"),
  pairDevice: defineCreate({
    creates: 'device',
    path: '/devices',
    summary: 'Bind a meter or wearable to a patient; 409 while its hwId is paired',
    body: pairingInput,
    build: (input, { facility, at }) => newDevice(input, facility.id, at),
  }),
  unpairDevice: defineChange({
    subject: 'device',
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Unpair a device; its readings stay',
    body: field.noBody,
    apply: (_, device, { at }) => (isPaired(device) ? { unpairedAt: at } : {}),
  }),
  moveDevice: defineCall({
    subject: 'device',
    method: 'POST',
    path: '/devices/:id/move',
    summary: 'Unpair a device and bind it to another patient in one step. A wearable keeps its secret',
    access: 'staff',
    body: z.object({ id: field.id, patientId: field.id }),
    answer: answers<Device>(),
  }),
  reportSync: defineChange({
    subject: 'device',
    method: 'POST',
    path: '/devices/:id/syncs',
    summary: "Record a meter's sync: its battery, its checkpoint and a summary",
    acceptedLate: true,
    body: syncReport,
    apply(report, device, { at }) {
      if (device.kind !== 'glucometer') throw new Refusal('not_a_meter');
      return afterSync(report, device, at);
    },
  }),
  issueDeviceSecret: defineCall({
    subject: 'device',
    method: 'POST',
    path: '/devices/:id/secret',
    summary: "Issue a wearable's secret, shown once; any earlier one dies",
    access: 'staff',
    answer: answers<{ secret: string }>(),
  }),
  postDeviceEvent: defineCall({
    method: 'POST',
    path: '/device-events',
    summary: "A wearable's report of a fall, its battery or its running total of calls",
    access: 'wearable',
    body: wearableEvent,
    answer: answers<{ ignored: string[] }>(),
  }),
  listDeviceActivity: defineCall({
    subject: 'device',
    method: 'GET',
    path: '/devices/:id/activity',
    summary: "A device's recent events and syncs, newest first",
    access: 'staff',
    answer: answers<Page<DeviceActivity>>(),
  }),
  triggerDemoEvent: defineCall({
    subject: 'device',
    method: 'POST',
    path: '/devices/:id/demo-events',
    summary: 'Make a fictional wearable act; 404 outside the demo',
    access: 'staff',
    body: z.object({ event: z.enum(DEMO_EVENTS) }),
  }),
};
