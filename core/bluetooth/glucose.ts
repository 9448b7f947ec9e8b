import type { Direction, ReadingContext } from '../vitals/schema';
import { addMinutes, DATE_TIME_BYTES, decodeDateTime, decodeWith, hasBit, toHex, type LocalTime } from './packet';

export const GLUCOSE_FLAG = { offset: 0, concentration: 1, molPerLitre: 2, status: 3, contextFollows: 4 } as const;
export const STATUS_BIT = { batteryLow: 0, sampleTooSmall: 2, tooHigh: 5, tooLow: 6, timeFault: 11 } as const;
const CONTROL_SOLUTION = { type: 10, location: 4 } as const;
/** Bits 1-4 and 7-10: the strip, the sample, the temperature or the sensor failed. */
const FAILURE_BITS = 0b0111_1001_1110;
const MGDL_PER_MMOLL = 18;

/** A Glucose Measurement (2A18). */
export interface GlucoseRecord {
  sequence: number;
  /** What the meter showed: the base time plus this packet's own offset. */
  localTime: LocalTime | null;
  mgdl: number | null;
  range: Direction | null;
  controlSolution: boolean;
  contextFollows: boolean;
  deviceError: boolean;
  baseTime: LocalTime | null;
  /** The base time's bytes, which tell records apart even when they are no date. */
  baseTimeHex: string;
  offsetMinutes: number | null;
  batteryLow: boolean;
  timeFault: boolean;
}

function rangeOf(concentration: number | null, status: number): Direction | null {
  // An infinity outranks the status, whose two bits some makers' code has the wrong way round.
  if (concentration === Infinity) return 'high';
  if (concentration === -Infinity) return 'low';
  if (hasBit(status, STATUS_BIT.tooHigh)) return 'high';
  return hasBit(status, STATUS_BIT.tooLow) ? 'low' : null;
}

export const decodeGlucose = (bytes: Uint8Array): GlucoseRecord | null =>
  decodeWith(bytes, (packet) => {
    const flags = packet.u8();
    const sequence = packet.u16();
    const baseTimeBytes = packet.take(DATE_TIME_BYTES);
    const offsetMinutes = hasBit(flags, GLUCOSE_FLAG.offset) ? packet.i16() : null;
    const readMgdl = (): number =>
      hasBit(flags, GLUCOSE_FLAG.molPerLitre)
        ? Number((packet.sfloat(3) * MGDL_PER_MMOLL).toPrecision(12))
        : packet.sfloat(5);
    const concentration = hasBit(flags, GLUCOSE_FLAG.concentration) ? readMgdl() : null;
    const sample = concentration === null ? 0 : packet.u8();
    const status = hasBit(flags, GLUCOSE_FLAG.status) ? packet.u16() : 0;

    const baseTime = decodeDateTime(baseTimeBytes);
    const range = rangeOf(concentration, status);
    const unusable = concentration !== null && range === null && !(concentration > 0);
    const deviceError = unusable || (status & FAILURE_BITS) !== 0;
    return {
      sequence,
      localTime: baseTime && addMinutes(baseTime, offsetMinutes ?? 0),
      mgdl: range || unusable ? null : concentration,
      range,
      controlSolution: (sample & 0x0f) === CONTROL_SOLUTION.type || sample >> 4 === CONTROL_SOLUTION.location,
      contextFollows: hasBit(flags, GLUCOSE_FLAG.contextFollows),
      deviceError,
      baseTime,
      baseTimeHex: toHex(baseTimeBytes),
      offsetMinutes,
      batteryLow: hasBit(status, STATUS_BIT.batteryLow),
      timeFault: hasBit(status, STATUS_BIT.timeFault),
    };
  });

/** `ketone` is no meal of the standard: CareSens meters mark a ketone test with it. */
export const MEAL = { before: 1, after: 2, fasting: 3, casual: 4, bedtime: 5, ketone: 6 } as const;

const CONTEXT_OF_MEAL: Record<number, ReadingContext> = {
  [MEAL.before]: 'pre-meal',
  [MEAL.after]: 'post-meal',
  [MEAL.fasting]: 'fasting',
  [MEAL.casual]: 'random',
  [MEAL.bedtime]: 'random',
};

/** A Glucose Measurement Context (2A34). */
export interface GlucoseContext {
  sequence: number;
  meal: number | null;
  context: ReadingContext | null;
  ketone: boolean;
}

const FIELDS_BEFORE_MEAL = { extendedFlags: { bit: 7, bytes: 1 }, carbohydrate: { bit: 0, bytes: 3 } };
const FIELDS_AFTER_MEAL = {
  testerAndHealth: { bit: 2, bytes: 1 },
  exercise: { bit: 3, bytes: 3 },
  medication: { bit: 4, bytes: 3 },
  hba1c: { bit: 6, bytes: 2 },
};
export const MEAL_FLAG = 1;

export const decodeContext = (bytes: Uint8Array): GlucoseContext | null =>
  decodeWith(bytes, (packet) => {
    const flags = packet.u8();
    const sequence = packet.u16();
    const skip = (fields: Record<string, { bit: number; bytes: number }>): void => {
      for (const field of Object.values(fields)) if (hasBit(flags, field.bit)) packet.take(field.bytes);
    };
    skip(FIELDS_BEFORE_MEAL);
    const meal = hasBit(flags, MEAL_FLAG) ? packet.u8() : null;
    skip(FIELDS_AFTER_MEAL);
    return { sequence, meal, context: CONTEXT_OF_MEAL[meal ?? 0] ?? null, ketone: meal === MEAL.ketone };
  });
