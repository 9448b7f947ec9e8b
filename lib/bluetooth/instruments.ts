import { GATT, type Characteristic } from '../../core/bluetooth/gatt';
import { decodePressure, decodeWeight } from '../../core/bluetooth/instruments';
import type { LocalTime } from '../../core/bluetooth/packet';
import { MINUTE, SECOND } from '../../core/time/instants';
import { toStored } from '../../core/vitals/units';
import type { Watcher } from './progress';
import { hasProblem, RadioError, type Link, type Radio } from './radio';
import { findNearby, listenFor, withLink } from './waiting';

/** Long enough to put on a cuff and measure: most instruments advertise only once they have a result. */
const MEASURING_TIME = 3 * MINUTE;
/** An instrument first sends the results that it has stored, oldest first, and those may be anyone's. */
const PAUSE_AFTER_LAST = 1.5 * SECOND;

export type InstrumentMetric = 'bp' | 'weight';

/** In stored units. */
interface Measured {
  value1: number;
  value2: number | null;
  /** The instrument's own time for it, where it has a clock. */
  localTime: LocalTime | null;
}

export type InstrumentResult = Measured & { name: string | null };

const INSTRUMENTS: Record<InstrumentMetric, { source: Characteristic; read: (bytes: Uint8Array) => Measured | null }> =
  {
    bp: {
      source: GATT.pressure,
      read(bytes) {
        const record = decodePressure(bytes);
        if (!record?.systolic || !record.diastolic) return null;
        const { systolic, diastolic, localTime } = record;
        return { value1: toStored(systolic, 'mmHg'), value2: toStored(diastolic, 'mmHg'), localTime };
      },
    },
    weight: {
      source: GATT.weight,
      read(bytes) {
        const record = decodeWeight(bytes);
        return record?.kg ? { value1: toStored(record.kg, 'kg'), value2: null, localTime: record.localTime } : null;
      },
    },
  };

async function lastPacket(link: Link, source: Characteristic, signal: AbortSignal): Promise<Uint8Array | null> {
  if (!link.has(source)) throw new RadioError('own_protocol');
  let last: Uint8Array | null = null;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  await listenFor<undefined>(signal, { ms: MEASURING_TIME, then: undefined }, (resolve, reject) => {
    const onPacket = (bytes: Uint8Array): void => {
      last = bytes;
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(() => resolve(undefined), PAUSE_AFTER_LAST);
    };
    // Many instruments switch off as soon as they have sent.
    return link.subscribe(source, onPacket, (error) =>
      last && hasProblem(error, 'link_lost') ? resolve(undefined) : reject(error),
    );
  }).finally(() => clearTimeout(pauseTimer));
  return last;
}

/** The newest result of the first standard cuff or scale that turns up. */
export async function readInstrument(
  radio: Radio,
  metric: InstrumentMetric,
  watcher: Watcher,
): Promise<InstrumentResult> {
  const { source, read } = INSTRUMENTS[metric];
  const { signal } = watcher;
  const advert = await findNearby(
    radio,
    { services: [source.service], accepts: () => true, withinMs: MEASURING_TIME },
    signal,
  );
  const packet = await withLink(radio, advert.address, watcher, (link) => lastPacket(link, source, signal));
  const result = packet && read(packet);
  if (!result) throw new RadioError('failed_measurement');
  return { ...result, name: advert.name };
}
