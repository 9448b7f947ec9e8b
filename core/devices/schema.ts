import type { Instant } from '../time/instants';

export const DEVICE_KINDS = ['glucometer', 'wearable'] as const;

export interface Device {
  id: string;
  facilityId: string;
  patientId: string;
  kind: (typeof DEVICE_KINDS)[number];
  hwId: string;
  batteryPct: number | null;
  lastSync: Instant | null;
  callCount: number | null;
  pairedAt: Instant;
  unpairedAt: Instant | null;
}
