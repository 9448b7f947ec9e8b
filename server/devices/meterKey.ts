import type { Device } from '../../core/devices/schema';

/** Claimed once per facility for each record of a meter, whether it was stored or declined as someone else's. */
export const meterKey = ({ facilityId, hwId }: Device, seqKey: string | null): string =>
  JSON.stringify(['meter', facilityId, hwId, seqKey]);
