import type { Device, SyncSummary } from '../../core/devices/schema';
import type { Wording } from '../../core/languages/wording';
import type { Patient } from '../../core/patients/schema';
import type { IconName } from '../kit';
import { whereabouts } from '../patients/usePatientLine';

export const DEVICE_ICONS = { glucometer: 'water-outline', wearable: 'watch-outline' } satisfies Record<
  Device['kind'],
  IconName
>;

export const deviceName = (device: Device, { t }: Wording): string => device.name || t(`devices.kinds.${device.kind}`);

export const nameAndRoom = (patient: Patient, wording: Wording): string =>
  `${patient.name} · ${whereabouts(patient, false, wording)}`;

/** After a restart only the server knows which of the readings are new. */
export const syncHeadline = ({ readings: count, restarted }: SyncSummary, { t }: Wording): string =>
  count === 0 ? t('devices.summary.nothingNew') : t(`devices.summary.${restarted ? 'reread' : 'readings'}`, { count });

/** What a caretaker should know about a sync besides the number of its readings. */
export function syncRemarks(summary: SyncSummary, { t }: Wording): string[] {
  const counted = ['ketones', 'controls', 'failed', 'declined', 'timeUncertain'] as const;
  const noted = ['clockDoubted', 'restarted'] as const;
  return [
    ...counted
      .filter((kind) => summary[kind] > 0)
      .map((kind) => t(`devices.summary.${kind}`, { count: summary[kind] })),
    ...noted.filter((kind) => summary[kind]).map((kind) => t(`devices.summary.${kind}`)),
  ];
}
