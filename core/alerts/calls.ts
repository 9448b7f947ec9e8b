import { z } from 'zod';
import type { SignedIn, Staff } from '../accounts/schema';
import { answers, defineCall, defineChange, defineCreate, type Page } from '../api/call';
import * as field from '../api/fields';
import { reporting } from '../api/refusal';
import { handle, newAlert } from './lifecycle';
import { ALERT_STATUSES, type Alert, type Presence, type Station, type Timeline } from './schema';

export const alertCalls = {
  listAlerts: defineCall({
    method: 'GET',
    path: '/alerts',
    summary: "The alerts of the caller's patients and those escalated to the caller, newest first",
    access: 'staffOrStation',
    query: z.object({
      status: z.enum([...ALERT_STATUSES, 'unresolved']).optional(),
      patientId: field.id.optional(),
      after: field.cursor,
    }),
    answer: answers<Page<Alert>>(),
  }),
  getAlert: defineCall({
    method: 'GET',
    path: '/alerts/:id',
    summary: 'One alert',
    access: 'staff',
    subject: 'alert',
    answer: answers<Alert>(),
  }),
  getAlertTimeline: defineCall({
    method: 'GET',
    path: '/alerts/:id/timeline',
    summary: 'Whom an alert was sent to, and whose device received it',
    access: 'staff',
    subject: 'alert',
    answer: answers<Timeline>(),
  }),
  handleAlert: {
    ...defineChange({
      subject: 'alert',
      method: 'PATCH',
      path: '/alerts/:id',
      summary: 'Acknowledge, or resolve with a note. Those who see only the room can only acknowledge',
      body: z
        .object({ status: z.enum(ALERT_STATUSES), note: field.noteOrBlank.optional() })
        .refine(({ status }) => status !== 'open', reporting('alert_cannot_reopen', 'status'))
        .refine(({ status, note }) => status !== 'resolved' || !!note, reporting('alert_needs_note', 'note')),
      apply: (step, alert, { staffId, at }) => handle(alert, step, staffId, at),
    }),
    access: 'staffOrStation' as const,
  },
  reportFall: defineCreate({
    creates: 'alert',
    path: '/falls',
    summary: 'Report a fall by hand',
    acceptedLate: true,
    body: z.object({ id: field.id, patientId: field.id, at: field.instant, note: field.noteOrBlank.optional() }),
    build({ id, patientId, at, note }, { linked, facility, staffId, now }) {
      field.refuseFuture(at, now, 'at');
      const facts = { about: 'fall', at, reportedByHand: true, ...(note && { note }) } as const;
      const circumstances = { id, patient: linked('patient', patientId), facility, authorId: staffId, now };
      return newAlert({ kind: 'fall', facts, sourceId: id }, circumstances);
    },
  }),
  confirmReceipt: defineCall({
    method: 'POST',
    path: '/alert-receipts',
    summary: 'Say that this device has received these sendings of alerts',
    access: 'staffOrStation',
    body: z.object({ items: z.array(z.object({ id: field.id, sentAt: field.instant })).max(field.MAX_BATCH) }),
  }),
  registerPushToken: defineCall({
    method: 'PUT',
    path: '/me/push-token',
    summary: "Keep this device's push token for the caller, in place of whoever used the device before",
    access: 'staff',
    body: z.object({ token: field.name }),
  }),
  setShift: defineCall({
    method: 'PUT',
    path: '/me/shift',
    summary:
      "Start or end the caller's shift. With `signedOutAt`, it goes on if it began later or another of their devices is in use",
    access: 'staff',
    body: z.object({ on: z.boolean(), signedOutAt: field.instant.optional() }),
    answer: answers<Staff>(),
  }),
  listPresence: defineCall({
    method: 'GET',
    path: '/shifts',
    summary: 'Who is on shift, and whether a device of theirs is in contact',
    access: 'admin',
    answer: answers<Page<Presence>>(),
  }),
  addStation: defineCall({
    method: 'POST',
    path: '/stations',
    summary: "Create a station and give its token, which shows each alert's room, kind and time and can acknowledge",
    access: 'admin',
    body: z.object({ name: field.name }),
    answer: answers<SignedIn>(),
  }),
  listStations: defineCall({
    method: 'GET',
    path: '/stations',
    summary: 'The stations that have a token',
    access: 'admin',
    answer: answers<Page<Station>>(),
  }),
  revokeStation: defineCall({
    method: 'POST',
    path: '/stations/revocation',
    summary: "End a station's token",
    access: 'admin',
    body: z.object({ stationId: field.id }),
  }),
};
