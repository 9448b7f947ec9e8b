import { openSettings } from 'expo-linking';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { elapsed, SECOND, type Instant } from '../../core/time/instants';
import { clock } from '../clock';
import { reportFault } from '../crashReports';
import { tray } from './tray';
import type { LocalNotification, Permission } from './types';

export type { Channel, LocalNotification, Permission } from './types';

export interface ScheduledNotification extends LocalNotification {
  /** By the server's clock. */
  at: Instant;
}

/** iOS rounds a time down to the second, and refuses one that has passed by the moment it is handed over. */
const SHORTEST_DELAY = 1.5 * SECOND;

const inTurn = pLimit(1);
/** What this run of the app has scheduled, so that an unchanged notification is left alone. */
const scheduled = new Map<string, { content: string; offset: number; firesAt: number }>();

/** Keeps a cancellation from overtaking what it cancels. A failure is reported and never stops the caller's work. */
const onTray = (work: () => Promise<unknown>): Promise<void> => inTurn(work).then(() => undefined, reportFault);

async function schedule({ at, ...notification }: ScheduledNotification): Promise<void> {
  const content = JSON.stringify([notification, at]);
  const offset = Math.round(clock.offset / (2 * SECOND));
  const earlier = scheduled.get(notification.id);
  // A corrected clock moves a pending notification, but must not sound a past one again.
  if (earlier?.content === content && (earlier.offset === offset || earlier.firesAt <= Date.now())) return;
  const wait = elapsed(clock.now(), at);
  const delay = wait < SHORTEST_DELAY ? 0 : wait;
  await tray.post(notification, delay);
  scheduled.set(notification.id, { content, offset, firesAt: Date.now() + delay });
}

function unschedule(id: string): Promise<void> {
  scheduled.delete(id);
  return tray.unschedule(id);
}

export const showNotification = (notification: LocalNotification): Promise<void> =>
  onTray(() => tray.post(notification, 0));

export const scheduleNotification = (notification: ScheduledNotification): Promise<void> =>
  onTray(() => schedule(notification));

/** Makes these the only pending notifications whose ids start with `prefix`. Those already shown stay. */
export const scheduleOnly = (prefix: string, notifications: readonly ScheduledNotification[]): Promise<void> =>
  onTray(async () => {
    const wanted = new Set(notifications.map(({ id }) => id));
    for (const id of await tray.pendingIds()) if (id.startsWith(prefix) && !wanted.has(id)) await unschedule(id);
    for (const notification of notifications) await schedule(notification);
  });

/** Removes it, whether it is pending or shown. */
export const cancelNotification = (id: string): Promise<void> =>
  onTray(() => Promise.all([unschedule(id), tray.dismiss(id)]));

/** For when the person whom they were meant for has left. */
export const clearNotifications = (): Promise<void> =>
  onTray(() => {
    scheduled.clear();
    return tray.clear();
  });

export const onNotificationOpened = tray.onOpened;

/** Null until the system has answered. */
export const useNotificationPermission = create<Permission | null>(() => null);

export async function checkNotificationPermission({ ask = false } = {}): Promise<Permission> {
  const permission = await tray.permission(ask);
  useNotificationPermission.setState(permission, true);
  return permission;
}

/** Asks, or opens the app's settings once the phone no longer lets it ask. */
export async function allowNotifications(): Promise<void> {
  if (useNotificationPermission.getState() === 'denied') await openSettings();
  else await checkNotificationPermission({ ask: true });
}
