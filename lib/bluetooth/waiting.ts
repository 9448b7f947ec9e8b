import type { Advert } from '../../core/bluetooth/identity';
import { SECOND } from '../../core/time/instants';
import type { Watcher } from './progress';
import { hasProblem, RadioError, type Link, type Radio, type RadioProblem, type Stop } from './radio';

interface Deadline<Value> {
  ms: number;
  then: Value;
}

/** Listens until `start` settles it, the deadline passes or the signal aborts, and then stops listening. */
export async function listenFor<Value>(
  signal: AbortSignal,
  deadline: Deadline<Value> | null,
  start: (resolve: (value: Value) => void, reject: (error: RadioError) => void) => Stop = () => () => {},
): Promise<Value> {
  const stops: Stop[] = [];
  try {
    return await new Promise<Value>((resolve, reject) => {
      const cancel = (): void => reject(new RadioError('cancelled'));
      if (signal.aborted) return cancel();
      signal.addEventListener('abort', cancel);
      stops.push(() => signal.removeEventListener('abort', cancel));
      if (deadline) {
        const timer = setTimeout(() => resolve(deadline.then), deadline.ms);
        stops.push(() => clearTimeout(timer));
      }
      stops.push(start(resolve, reject));
    });
  } finally {
    for (const stop of stops) stop();
  }
}

export const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  listenFor<undefined>(signal, { ms, then: undefined });

interface Patience {
  on: RadioProblem;
  tries: number;
  pauseMs: number;
}

export const PATIENCE = {
  /** Android's status 133, and a meter that hangs up when a strip goes in. */
  reconnecting: { on: 'link_lost', tries: 4, pauseMs: SECOND },
  /** Android fails the operation that starts bonding, and the caretaker needs time to type the PIN. */
  bonding: { on: 'not_bonded', tries: 15, pauseMs: 2 * SECOND },
  /** A request is refused until the subscriptions are active, and nothing says when they are. */
  requesting: { on: 'refused', tries: 8, pauseMs: 250 },
} as const satisfies Record<string, Patience>;

export async function retrying<Value>(
  { on, tries, pauseMs }: Patience,
  signal: AbortSignal,
  attempt: () => Promise<Value>,
  onRetry?: () => void,
): Promise<Value> {
  for (let tried = 1; ; tried++) {
    try {
      return await attempt();
    } catch (error) {
      if (tried === tries || !hasProblem(error, on)) throw error;
      onRetry?.();
      await pause(pauseMs, signal);
    }
  }
}

export interface Search {
  /** Null also finds what advertises no service, at a cost in battery. */
  services: string[] | null;
  accepts: (advert: Advert) => boolean;
  withinMs: number;
}

export async function findNearby(radio: Radio, search: Search, signal: AbortSignal): Promise<Advert> {
  const found = await listenFor<Advert | null>(signal, { ms: search.withinMs, then: null }, (resolve, reject) =>
    radio.scan(search.services, (advert) => search.accepts(advert) && resolve(advert), reject),
  );
  if (!found) throw new RadioError('not_found');
  return found;
}

/** Connects, runs `work` and disconnects. `work` starts again after a lost link or an unfinished bond. */
export const withLink = <Value>(
  radio: Radio,
  address: string,
  { signal, onProgress }: Watcher,
  work: (link: Link) => Promise<Value>,
): Promise<Value> =>
  retrying(PATIENCE.reconnecting, signal, async () => {
    onProgress({ step: 'connecting' });
    const link = await radio.connect(address);
    // Closing is the only way to end a read that waits for a PIN nobody types.
    const hangUp = (): void => void link.close();
    signal.addEventListener('abort', hangUp);
    try {
      if (signal.aborted) throw new RadioError('cancelled');
      return await retrying(
        PATIENCE.bonding,
        signal,
        () => work(link),
        () => onProgress({ step: 'bonding' }),
      );
    } finally {
      signal.removeEventListener('abort', hangUp);
      await link.close();
    }
  });
