import type { Instant } from '../time/instants';
import type { Limits } from '../vitals/limits';
import type { UnitChoice } from '../vitals/units';

export const ROLES = ['admin', 'caretaker'] as const;
export const MIN_PASSWORD = 8;

export interface Facility extends UnitChoice {
  id: string;
  name: string;
  timeZone: string;
  /** Doses that fell due under an earlier zone keep their times. */
  formerZones: { timeZone: string; until: Instant }[];
  defaultLimits: Limits;
  /** The facility's own instructions for a low glucose. */
  lowProtocol: string;
  createdAt: Instant;
}

export interface Staff {
  id: string;
  facilityId: string;
  /** The address that signs in as this member of staff. */
  authSubject: string;
  name: string;
  role: (typeof ROLES)[number];
  active: boolean;
  shiftEndsAt: Instant | null;
}

export const isOnShift = (staff: Staff, now: Instant): boolean =>
  staff.active && staff.shiftEndsAt !== null && staff.shiftEndsAt > now;

export interface Me {
  email: string;
  hasPassword: boolean;
  staff: Staff | null;
  facility: Facility | null;
}

export interface SignedIn extends Me {
  token: string;
}

export interface ServerInfo {
  version: string;
  now: Instant;
  codesGoTo: 'email' | 'terminal';
  /** True only under `diabetes-care demo`. */
  demo: boolean;
}
