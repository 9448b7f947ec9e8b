import pLimit from 'p-limit';
import { RadioError, type Radio } from './radio';

// A phone runs one scan at a time, and connects reliably only while it is not scanning.
const oneAtATime = pLimit(1);
let background: AbortController | null = null;

/** Runs what a caretaker asked for, as soon as the background work has made way. */
export function inForeground<Value>(radio: Radio, signal: AbortSignal, job: () => Promise<Value>): Promise<Value> {
  background?.abort();
  return oneAtATime(async () => {
    if (signal.aborted) throw new RadioError('cancelled');
    if ((await radio.state()) === 'denied') await radio.askPermission();
    const state = await radio.state();
    if (state !== 'ready') throw new RadioError(state);
    return job();
  });
}

/** Runs a job that is cancelled by `signal`, and also whenever a caretaker wants the radio. */
export const inBackground = <Value>(
  signal: AbortSignal,
  job: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> =>
  oneAtATime(async () => {
    if (signal.aborted || oneAtATime.pendingCount > 0) throw new RadioError('cancelled');
    const turn = (background = new AbortController());
    const cancel = (): void => turn.abort();
    signal.addEventListener('abort', cancel);
    try {
      return await job(turn.signal);
    } finally {
      signal.removeEventListener('abort', cancel);
    }
  });
