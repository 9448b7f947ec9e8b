import { GATT, type Characteristic } from '../../core/bluetooth/gatt';
import { identify, type Advert, type MeterIdentity } from '../../core/bluetooth/identity';
import type { MeterClock } from '../../core/bluetooth/meterTime';
import { decodeDateTime } from '../../core/bluetooth/packet';
import {
  checkpointAfter,
  gapsIn,
  lacksContext,
  mergeRecords,
  recordsAfter,
  wholeRecords,
  type MeterRecord,
} from '../../core/bluetooth/records';
import type { Checkpoint } from '../../core/devices/schema';
import type { Instant } from '../../core/time/instants';
import type { Watcher } from './progress';
import { hasProblem, RadioError, type Link, type Radio } from './radio';
import { RecordChannel, type Transfer } from './recordChannel';
import { withLink } from './waiting';

export interface Download {
  identity: MeterIdentity;
  advert: Advert;
  batteryPct: number | null;
  clock: MeterClock;
  /** The records after the checkpoint, oldest first and without gaps. */
  records: MeterRecord[];
  malformed: number;
  restarted: boolean;
  /** What cut the download short, if anything did. */
  interruption: RadioError | null;
}

export interface DownloadOptions extends Watcher {
  /** The meter that this must be; any other is left before a record is asked for. Null takes whichever it is. */
  expected: { hwId: string; checkpoint: Checkpoint | null } | null;
  now: () => Instant;
}

const readIfPresent = async (link: Link, characteristic: Characteristic): Promise<Uint8Array | null> =>
  link.has(characteristic) ? link.read(characteristic) : null;

/** A meter that will not tell its battery or clock still has readings to give. */
const readIfWilling = (link: Link, characteristic: Characteristic): Promise<Uint8Array | null> =>
  readIfPresent(link, characteristic).catch((error: unknown) => {
    if (hasProblem(error, 'refused')) return null;
    throw error;
  });

async function readIdentity(link: Link, advert: Advert): Promise<MeterIdentity> {
  if (!link.has(GATT.glucose)) throw new RadioError('own_protocol');
  const information = {
    maker: await readIfPresent(link, GATT.maker),
    model: await readIfPresent(link, GATT.model),
    serial: await readIfPresent(link, GATT.serial),
    systemId: await readIfPresent(link, GATT.systemId),
  };
  const identity = identify(information, advert.name);
  if (!identity) throw new RadioError('no_identity');
  return identity;
}

async function readClock(link: Link, now: () => Instant): Promise<MeterClock> {
  const characteristic = [GATT.currentTime, GATT.glucoseClock].find(link.has);
  if (!characteristic) return 'absent';
  const bytes = await readIfWilling(link, characteristic);
  const shows = bytes && decodeDateTime(bytes);
  return shows ? { shows, at: now() } : 'unreadable';
}

async function readBattery(link: Link): Promise<number | null> {
  const level = (await readIfWilling(link, GATT.battery))?.[0];
  return level !== undefined && level <= 100 ? level : null;
}

/**
 * Asks a second time before doing without a record, which the checkpoint would pass for good,
 * or without a promised context, which alone tells a ketone test.
 */
async function fetchWhole(channel: RecordChannel, from: number | null, renumbers: boolean): Promise<Transfer> {
  const first = await channel.fetch(from);
  const split = first.records.find(lacksContext);
  if (first.failure || first.unasked || !(first.short || split)) return first;
  const second = await channel.fetch(split && !first.short ? split.sequence : from);
  const failure = hasProblem(second.failure, 'refused') ? null : second.failure;
  return { ...first, records: mergeRecords(first.records, second.records, renumbers), failure };
}

/**
 * Adds the records after `cursor` to the download, and throws if the transfer broke off.
 * A gap that is already in `seenGaps` has come twice, and so is taken for the meter's own.
 */
async function receive(
  channel: RecordChannel,
  download: Download,
  cursor: Checkpoint | null,
  seenGaps: Set<string>,
): Promise<void> {
  const { hwId, renumbers } = download.identity;
  const from = renumbers ? null : (cursor?.sequence ?? null);
  let transfer = await fetchWhole(channel, from, renumbers);
  const lostItsPlace = transfer.failure
    ? transfer.failure.problem === 'refused'
    : !recordsAfter(cursor, transfer.records);
  if (lostItsPlace && from !== null && !transfer.unasked) transfer = await fetchWhole(channel, null, renumbers);

  const newer = recordsAfter(cursor, transfer.records);
  download.malformed = Math.max(download.malformed, transfer.malformed);
  if (transfer.failure) {
    // A renumbering meter may send its newest record first, so a part of its memory marks no place to resume from.
    if (newer && !renumbers) {
      const newGaps = gapsIn(newer, from).filter((gap) => !seenGaps.has(`${hwId} ${gap}`));
      download.records = download.records.concat(wholeRecords(newer, newGaps[0]));
      for (const gap of newGaps) seenGaps.add(`${hwId} ${gap}`);
    }
    throw transfer.failure;
  }
  download.restarted ||= newer === null;
  download.records = download.records.concat(newer ?? transfer.records);
}

/** Outlives a sync, since some meters allow only one connection each time they wake. */
const gapsSeenBy = new WeakMap<Radio, Set<string>>();

/** Reads a meter's new records, reconnecting and resuming where the link drops. It only ever copies. */
export async function downloadMeter(radio: Radio, advert: Advert, options: DownloadOptions): Promise<Download> {
  const { expected, now, signal, onProgress } = options;
  let partial = null as Download | null;
  const seenGaps = gapsSeenBy.get(radio) ?? new Set<string>();
  gapsSeenBy.set(radio, seenGaps);

  async function attempt(link: Link): Promise<Download> {
    const identity = await readIdentity(link, advert);
    if (expected && identity.hwId !== expected.hwId) throw new RadioError('other_meter');
    const condition = { batteryPct: await readBattery(link), clock: await readClock(link, now) };
    const nothingYet = { records: [], malformed: 0, restarted: false, interruption: null };
    const download = (partial ??= { identity, advert, ...condition, ...nothingYet });
    const earlier = download.records.length;
    const channel = new RecordChannel(link, {
      renumbers: identity.renumbers,
      signal,
      onRecord: (received, total) =>
        onProgress({ step: 'receiving', received: earlier + received, expected: total && earlier + total }),
    });
    try {
      await receive(channel, download, checkpointAfter(download.records, expected?.checkpoint ?? null), seenGaps);
      return download;
    } finally {
      channel.close();
    }
  }

  try {
    return await withLink(radio, advert.address, options, attempt);
  } catch (error) {
    if (error instanceof RadioError && partial?.records.length) return { ...partial, interruption: error };
    throw error;
  }
}
