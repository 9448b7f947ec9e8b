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

/** Moves on at each whole interval, so that a dose due at 08:00 shows as due at 08:00. */
export function useNow(intervalMs: number = MINUTE): Instant {
  const [time, setTime] = useState(now);
  const [firstOffset] = useState(clock.offset);
  useEffect(() => {
    const arm = () => setTimeout(tick, intervalMs - (Date.parse(now()) % intervalMs));
    function tick(): void {
      setTime(now());
      clearTimeout(timer);
      timer = arm();
    }
    // A correction can arrive between the first render and this subscription.
    let timer = clock.offset === firstOffset ? arm() : setTimeout(tick);
    clockEvents.on('jumped', tick);
    return () => {
      clearTimeout(timer);
      clockEvents.off('jumped', tick);
    };
  }, [intervalMs, firstOffset]);
  return time;
}
