import type { Device } from '../../core/devices/schema';
import { fold } from '../../core/text/fold';

/** Claimed once per facility for each record of a meter, whether it was stored or declined as someone else's. */
export const meterKey = ({ facilityId, hwId }: Device, seqKey: string): string =>
  JSON.stringify(['meter', facilityId, fold(hwId), seqKey]);
