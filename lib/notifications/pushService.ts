import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Alert } from '../../core/alerts/schema';
import { newId, request } from '../api';
import { recordsNow } from '../cache';
import { realtimeEvents } from '../realtime';

/** How alerts get to this device. Its other half is the server's `send`. */
export interface PushService {
  /** Ties this device to whoever is signed in. */
  register: () => Promise<void>;
  /** An alert can come more than once, and comes again when it changes. Gives the way to stop listening. */
  onReceive: (handler: (alerts: Alert[]) => void) => () => void;
}

const TOKEN_KEY = 'pushToken/1';

/** With no vendor, alerts come over the socket, and those that it missed with the lists that follow a reconnection. */
export const pushService: PushService = {
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${newId()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    await request('registerPushToken', { body: { token } });
  },

  onReceive(handler) {
    const live = (alert: Alert): void => handler([alert]);
    const missed = (): void => handler(recordsNow('alert'));
    realtimeEvents.on('alert', live);
    realtimeEvents.on('fall', live);
    realtimeEvents.on('refreshed', missed);
    return () => {
      realtimeEvents.off('alert', live);
      realtimeEvents.off('fall', live);
      realtimeEvents.off('refreshed', missed);
    };
  },
};
