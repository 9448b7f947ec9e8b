/** On Android each is a channel that the user can tune. `urgent` sounds as an alarm. */
export const CHANNELS = ['urgent', 'alerts', 'reminders', 'status'] as const;
export type Channel = (typeof CHANNELS)[number];

/** A lock screen shows this, so it names rooms and kinds, never people or values. */
export interface LocalNotification {
  /** A notification with the same id replaces this one. */
  id: string;
  channel: Channel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Where the phone or the browser keeps notifications. */
export interface Tray {
  /** Says what is allowed, after asking if `ask` is set and the system still lets the app do so. */
  permission: (ask: boolean) => Promise<Permission>;
  /** Shows it now, or after `delayMs`. */
  post: (notification: LocalNotification, delayMs: number) => Promise<void>;
  pendingIds: () => Promise<string[]>;
  unschedule: (id: string) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  clear: () => Promise<void>;
  /** Also reports the tap that started the app. Gives the way to stop listening. */
  onOpened: (listener: (url: string) => void) => () => void;
}
