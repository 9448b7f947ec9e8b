import { randomUUID } from 'node:crypto';
import type { Facility, Staff } from '../../core/accounts/schema';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { DEFAULT_LIMITS } from '../../core/vitals/limits';
import { findStaff } from '../access/actors';
import { findRecord } from '../database/queries';
import { idTaken, onChange } from '../http/recordRoutes';
import { onWrite, type Route } from '../http/route';

export const facilityRoutes: Route[] = [
  onWrite(calls.createFacility, async ({ actor, body: { adminName, ...fields }, db, now, write }) => {
    const email = actor.token.holder;
    const member = await findStaff(db, email);
    const existing = await findRecord(db, 'facility', fields.id);
    if (existing && member?.facilityId === existing.id) return existing;
    if (member) throw new Refusal('email_taken', { status: 409 });
    if (existing) throw idTaken();

    const facility: Facility = {
      ...fields,
      formerZones: [],
      glucoseUnit: 'mg/dL',
      weightUnit: 'kg',
      defaultLimits: DEFAULT_LIMITS,
      lowProtocol: '',
      createdAt: now,
    };
    const admin: Staff = {
      id: randomUUID(),
      facilityId: facility.id,
      authSubject: email,
      name: adminName,
      role: 'admin',
      active: true,
      shiftEndsAt: null,
    };
    await write.insert('facility', [facility]);
    await write.insert('staff', [admin]);
    return facility;
  }),

  onChange(calls.editFacility),
];
