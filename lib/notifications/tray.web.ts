import mitt from 'mitt';
import { hideInPage, showInPage, useInPageNotification } from './inPage';
import type { LocalNotification, Tray } from './types';

const pending = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification>();
const taps = mitt<{ opened: string }>();

// A phone's browser has no `Notification`, or one that only a service worker may construct.
const hasSystemTray = (): boolean => 'Notification' in window && !/Android/.test(navigator.userAgent);

function dismiss(id: string): void {
  hideInPage(id);
  shown.get(id)?.close();
  shown.delete(id);
}

function unschedule(id: string): void {
  clearTimeout(pending.get(id));
  pending.delete(id);
}

function show(notification: LocalNotification): void {
  const { id, channel, title, body, url } = notification;
  unschedule(id);
  dismiss(id);
  showInPage(notification);
  if (!hasSystemTray() || Notification.permission !== 'granted') return;
  const system = new Notification(title, { body, tag: id, requireInteraction: channel === 'urgent' });
  system.onclick = () => {
    window.focus();
    dismiss(id);
    taps.emit('opened', url);
  };
  shown.set(id, system);
}

/** Scheduled notifications last only while the page is open. */
export const tray: Tray = {
  async permission(ask) {
    if (!hasSystemTray()) return 'denied';
    const permission = ask ? await Notification.requestPermission() : Notification.permission;
    return permission === 'default' ? 'undetermined' : permission;
  },

  async post(notification, delayMs) {
    if (delayMs <= 0) return show(notification);
    unschedule(notification.id);
    pending.set(notification.id, setTimeout(show, delayMs, notification));
  },

  pendingIds: async () => [...pending.keys()],
  unschedule: async (id) => unschedule(id),
  dismiss: async (id) => dismiss(id),

  async clear() {
    [...pending.keys()].forEach(unschedule);
    [...shown.keys()].forEach(dismiss);
    useInPageNotification.setState(null, true);
  },

  onOpened(listener) {
    taps.on('opened', listener);
    return () => taps.off('opened', listener);
  },
};
