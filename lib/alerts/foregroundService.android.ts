import { AppState } from 'react-native';
import notifyKit, { AndroidImportance } from 'react-native-notify-kit';
import { i18n } from '../../core/languages';
import { elapsed, type Instant } from '../../core/time/instants';
import { now } from '../clock';
import { reportFault } from '../crashReports';

const SERVICE = 'listening';

let endsAt: Instant | null = null;
let lapse: ReturnType<typeof setTimeout> | undefined;
let finishTask: (() => void) | undefined;

// React Native runs timers in the background only while such a task is unfinished, and reconnecting needs them.
notifyKit.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));
// The library warns without a handler. A press only has to open the app, which Android does.
notifyKit.onBackgroundEvent(async () => undefined);

async function start(): Promise<void> {
  const name = i18n.t('alerts.channels.service');
  const channelId = await notifyKit.createChannel({ id: SERVICE, name, importance: AndroidImportance.LOW });
  if (!endsAt) return;
  await notifyKit.displayNotification({
    id: SERVICE,
    title: i18n.t('alerts.notifications.serviceTitle'),
    body: i18n.t('alerts.notifications.serviceBody'),
    android: { channelId, asForegroundService: true, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
  });
}

export async function listenUntil(end: Instant | null): Promise<void> {
  const running = endsAt !== null;
  // Android refuses to start one from the background; the next call in the foreground does.
  if (end === endsAt || (!running && AppState.currentState !== 'active')) return;
  endsAt = end;
  clearTimeout(lapse);
  if (!end) {
    finishTask?.();
    return notifyKit.stopForegroundService();
  }
  lapse = setTimeout(() => listenUntil(null).catch(reportFault), elapsed(now(), end));
  if (!running) await start();
}

export const batteryRestriction = async (): Promise<(() => Promise<void>) | null> =>
  (await notifyKit.isBatteryOptimizationEnabled()) ? notifyKit.openBatteryOptimizationSettings : null;
