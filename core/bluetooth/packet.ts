import { MINUTE } from '../time/instants';

/** `YYYY-MM-DDTHH:mm:ss` on an instrument's own clock, which knows no zone. */
export type LocalTime = string;

export const hasBit = (word: number, bit: number): boolean => (word & (1 << bit)) !== 0;

export const localTimeMs = (time: LocalTime): number => Date.parse(`${time}Z`);

export const toLocalTime = (ms: number): LocalTime => new Date(ms).toISOString().slice(0, -5);

export const addMinutes = (time: LocalTime, minutes: number): LocalTime =>
  toLocalTime(localTimeMs(time) + minutes * MINUTE);

export const toHex = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Takes `0b02`, `0B 02`, `0x0b, 0x02`, `<0b02>` and `(0x) 0B-02`, as sniffers and logs print them. */
export function fromHex(text: string): Uint8Array {
  const groups = text
    .replace(/\(0x\)|\\x|\b0x/gi, ' ')
    .split(/[\s,:;<>[\]{}"'-]+/)
    .filter(Boolean);
  if (!groups.every((group) => /^[\da-f]+$/i.test(group))) {
    throw new Error('The packet must be hexadecimal: only the digits 0-9 and the letters A-F.');
  }
  if (groups.some((group) => group.length % 2 === 1)) {
    throw new Error('The packet has a digit missing: each byte takes two hexadecimal digits.');
  }
  return Uint8Array.from(groups.join('').match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

export const SFLOAT = { nan: 0x07ff, plusInfinity: 0x07fe, minusInfinity: 0x0802 } as const;

const SPECIAL_SFLOATS = new Map([
  [SFLOAT.nan, NaN],
  [0x0800, NaN],
  [0x0801, NaN],
  [SFLOAT.plusInfinity, Infinity],
  [SFLOAT.minusInfinity, -Infinity],
]);

/** Reads little-endian fields in order. Past the end it gives zeros, and `decodeWith` then discards the result. */
export class PacketReader {
  position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  u8(): number {
    return this.bytes[this.position++] ?? 0;
  }

  u16(): number {
    return this.u8() | (this.u8() << 8);
  }

  i16(): number {
    return (this.u16() << 16) >> 16;
  }

  /** The value times ten to the `scale`, which is added to the exponent so that whole numbers stay whole. */
  sfloat(scale = 0): number {
    const word = this.u16();
    const exponent = ((word << 16) >> 28) + scale;
    const mantissa = (word << 20) >> 20;
    return SPECIAL_SFLOATS.get(word) ?? Number(`${mantissa}e${exponent}`);
  }

  take(count: number): Uint8Array {
    return this.bytes.subarray(this.position, (this.position += count));
  }
}

/** Null when the packet is too short for its flags. Trailing bytes are ignored. */
export function decodeWith<Fields>(bytes: Uint8Array, read: (packet: PacketReader) => Fields): Fields | null {
  const packet = new PacketReader(bytes);
  const fields = read(packet);
  return packet.position > bytes.length ? null : fields;
}

export const DATE_TIME_BYTES = 7;

/** Null for a date that is unknown or does not exist. */
export const decodeDateTime = (bytes: Uint8Array): LocalTime | null =>
  decodeWith(bytes, (packet) => {
    const year = packet.u16();
    const [month, day, hour, minute, second] = [packet.u8(), packet.u8(), packet.u8(), packet.u8(), packet.u8()];
    const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
    const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day && hour < 24 && minute < 60;
    return exists && second < 60 && year >= 1582 && year <= 9999 ? toLocalTime(date.getTime()) : null;
  });
