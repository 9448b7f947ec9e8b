import type { Instant } from '../../core/time/instants';

/** Keeps the socket alive until then, with the app in the background; null stops that. Only Android can. */
export const listenUntil = async (_end: Instant | null): Promise<void> => undefined;

/** Where the system's battery saving may cut the socket off, gives the way to the setting that lifts it. */
export const batteryRestriction = async (): Promise<(() => Promise<void>) | null> => null;
