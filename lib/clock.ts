import mitt from 'mitt';
import { useEffect, useState } from 'react';
import { MINUTE, type Instant } from '../core/time/instants';
import { ServerClock } from './api/serverClock';

export const clock = new ServerClock();

/** `jumped` follows a correction or a return to the foreground. */
export const clockEvents = mitt<{ jumped: undefined }>();

// A correction can be found during a render, when no other component may be updated.
clock.onCorrected = () => queueMicrotask(() => clockEvents.emit('jumped'));

/** The time by the server's clock. Use it in place of `Date.now()`. */
export const now = (): Instant => clock.now();

export function useNow(intervalMs: number = MINUTE): Instant {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const tick = (): void => setTime(now());
    const timer = setInterval(tick, intervalMs);
    clockEvents.on('jumped', tick);
    return () => {
      clearInterval(timer);
      clockEvents.off('jumped', tick);
    };
  }, [intervalMs]);
  return time;
}
