import { SERVICE } from './gatt';
import { toHex } from './packet';

export interface Advert {
  /** A MAC address on Android and a per-phone UUID on iOS, so it means nothing to another phone. */
  address: string;
  name: string | null;
  /** The signal's strength in dBm. */
  rssi: number;
  services: string[];
}

const STANDARD_METER_NAMES = /^(meter\+|accu-?chek|contour|niprobgm|caresens|relion|beurer ?gl|fora|tng|diamond)/i;
const OWN_PROTOCOL_NAMES = /one ?touch|verio/i;

/** Whether this is a meter that follows the Glucose Service, a meter with its maker's own protocol, or neither. */
export function meterProtocol({ name, services }: Advert): 'standard' | 'own' | null {
  if (services.includes(SERVICE.glucose)) return 'standard';
  if (services.includes(SERVICE.oneTouch) || OWN_PROTOCOL_NAMES.test(name ?? '')) return 'own';
  return STANDARD_METER_NAMES.test(name ?? '') ? 'standard' : null;
}

export const signalOf = ({ rssi }: Advert): 'strong' | 'fair' | 'weak' =>
  rssi >= -60 ? 'strong' : rssi >= -80 ? 'fair' : 'weak';

/** The Device Information characteristics, null where the meter has none. */
export type DeviceInformation = Record<'maker' | 'model' | 'serial' | 'systemId', Uint8Array | null>;

export interface MeterIdentity {
  hwId: string;
  name: string;
  /** TaiDoc's meters may number their newest record 0, so that every test renumbers the rest. */
  renumbers: boolean;
}

const MAX_PART = 60;

const printable = (text: string): string =>
  text
    .replace(/[^\x20-\x7e]/g, '')
    .trim()
    .slice(0, MAX_PART);

const textOf = (bytes: Uint8Array | null): string => printable(String.fromCharCode(...(bytes ?? [])));

export const hwIdOf = (maker: string, model: string, unit: string): string =>
  [maker, model, unit].filter(Boolean).join(' / ');

/** Null when nothing tells this meter from others of its model: a placeholder such as "Serial Number" does not. */
export function identify(information: DeviceInformation, advertisedName: string | null): MeterIdentity | null {
  const [maker, model, serial] = [textOf(information.maker), textOf(information.model), textOf(information.serial)];
  const systemId = toHex(information.systemId?.subarray(0, 8) ?? new Uint8Array());
  const advertised = printable(advertisedName ?? '');
  const unit = [
    /[1-9]/.test(serial) && serial,
    /[^0f]/.test(systemId) && systemId,
    /\d{6}/.test(advertised) && advertised,
  ].find(Boolean);
  if (!unit) return null;
  return {
    hwId: hwIdOf(maker, model, unit),
    name: `${maker} ${model}`.trim() || advertised,
    renumbers: /taidoc/i.test(maker),
  };
}
