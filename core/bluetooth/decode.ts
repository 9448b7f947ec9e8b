import { GATT, standardUuid } from './gatt';
import { decodeContext, decodeGlucose } from './glucose';
import { decodePressure, decodeWeight } from './instruments';
import { fromHex } from './packet';

const DECODERS = new Map<string, (bytes: Uint8Array) => object | null>([
  [GATT.glucose.uuid, decodeGlucose],
  [GATT.glucoseContext.uuid, decodeContext],
  [GATT.pressure.uuid, decodePressure],
  [GATT.weight.uuid, decodeWeight],
]);

/** One packet's fields, for diagnosing an instrument. The characteristic is `2A18`, `0x2a18` or its full UUID. */
export function decodePacket(characteristic: string, hex: string): object {
  const id = characteristic.trim().toLowerCase().replace(/^0x/, '');
  const decode = DECODERS.get(id.length === 4 ? standardUuid(id) : id);
  if (!decode) throw new Error(`Unknown characteristic "${characteristic}". Use 2A18, 2A34, 2A35 or 2A9D.`);
  return decode(fromHex(hex)) ?? { malformed: true };
}
