import { before, elapsed, SECOND, type Instant } from '../../core/time/instants';
import type { Entry } from './entry';

/** Body fields that say when something happened, as against when it is planned. */
const OBSERVED_TIMES = ['takenAt', 'at', 'owedAt'];
const ALLOWED_LEAD = 30 * SECOND;

/**
 * An entry from the future was made after the device's clock jumped forward, out of the server's reach.
 * It moves back by the size of that jump, which the latest correction of the clock has revealed.
 */
export function retimed(entry: Entry, now: Instant, clockOffset: number): Entry {
  const lead = elapsed(now, entry.enteredAt);
  if (lead <= ALLOWED_LEAD) return entry;
  const jump = Math.max(lead, entry.clockOffset - clockOffset);
  const enteredAt = before(entry.enteredAt, jump);
  // An earlier time was chosen by hand or read from a meter, and may well be right.
  const moved = (fields: object): object => {
    const times = Object.entries(fields).filter(([field, time]) => OBSERVED_TIMES.includes(field) && time > enteredAt);
    return { ...fields, ...Object.fromEntries(times.map(([field, time]) => [field, before(time, jump)])) };
  };
  return {
    ...entry,
    body: moved(entry.body),
    record: entry.change ? entry.record : moved(entry.record),
    enteredAt,
    clockOffset,
  } as Entry;
}
