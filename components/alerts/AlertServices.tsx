import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import '../../lib/alerts/shift';
import { watchAlerts } from '../../lib/alerts/watch';
import { onNotificationOpened } from '../../lib/notifications';

export function AlertServices(): ReactNode {
  useEffect(watchAlerts, []);
  useEffect(() => onNotificationOpened((url) => router.navigate(url as Href)), []);
  return null;
}
