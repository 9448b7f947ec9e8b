import { create } from 'zustand';
import type { LocalNotification } from './types';

/** The latest notification, which a browser shows in the page too. Always null on a phone. */
export const useInPageNotification = create<LocalNotification | null>(() => null);

export const showInPage = (notification: LocalNotification): void => useInPageNotification.setState(notification, true);

export function hideInPage(id: string): void {
  if (useInPageNotification.getState()?.id === id) useInPageNotification.setState(null, true);
}
