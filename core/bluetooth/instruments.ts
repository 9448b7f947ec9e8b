import { roundTo } from '../vitals/units';
import { DATE_TIME_BYTES, decodeDateTime, decodeWith, hasBit, type LocalTime } from './packet';

const MMHG_PER_KPA = 7.50062;
const KG_PER_STEP = { metric: 0.005, imperial: 0.01 * 0.45359237 };
const FAILED_WEIGHING = 0xffff;

/** A Blood Pressure Measurement (2A35), in mmHg. The pulse is left out, since some cuffs swap its bytes. */
export interface PressureRecord {
  systolic: number | null;
  diastolic: number | null;
  localTime: LocalTime | null;
  deviceError: boolean;
}

export const decodePressure = (bytes: Uint8Array): PressureRecord | null =>
  decodeWith(bytes, (packet) => {
    const flags = packet.u8();
    const readMmHg = (): number | null => {
      const value = packet.sfloat() * (hasBit(flags, 0) ? MMHG_PER_KPA : 1);
      return Number.isFinite(value) && value > 0 ? roundTo(value, 1) : null;
    };
    const [systolic, diastolic] = [readMmHg(), readMmHg(), readMmHg()];
    const localTime = hasBit(flags, 1) ? decodeDateTime(packet.take(DATE_TIME_BYTES)) : null;
    const [pulseBytes, userBytes, statusBytes] = [
      hasBit(flags, 2) ? 2 : 0,
      hasBit(flags, 3) ? 1 : 0,
      hasBit(flags, 4) ? 2 : 0,
    ];
    packet.take(pulseBytes + userBytes + statusBytes);
    return { systolic, diastolic, localTime, deviceError: systolic === null || diastolic === null };
  });

/** A Weight Measurement (2A9D). */
export interface WeightRecord {
  kg: number | null;
  localTime: LocalTime | null;
  deviceError: boolean;
}

export const decodeWeight = (bytes: Uint8Array): WeightRecord | null =>
  decodeWith(bytes, (packet) => {
    const flags = packet.u8();
    const steps = packet.u16();
    const localTime = hasBit(flags, 1) ? decodeDateTime(packet.take(DATE_TIME_BYTES)) : null;
    const [userBytes, bmiAndHeightBytes] = [hasBit(flags, 2) ? 1 : 0, hasBit(flags, 3) ? 4 : 0];
    packet.take(userBytes + bmiAndHeightBytes);
    const deviceError = steps === FAILED_WEIGHING;
    const kg = deviceError ? null : roundTo(steps * KG_PER_STEP[hasBit(flags, 0) ? 'imperial' : 'metric'], 3);
    return { kg, localTime, deviceError };
  });
