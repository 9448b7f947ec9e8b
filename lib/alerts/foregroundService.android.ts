import pLimit from 'p-limit';
import { AppState } from 'react-native';
import notifyKit, { AndroidImportance } from 'react-native-notify-kit';
import { i18n } from '../../core/languages';
import { elapsed, type Instant } from '../../core/time/instants';
import { now } from '../clock';
import { reportFault } from '../crashReports';

const SERVICE = 'listening';

// A stop that overtook its start would leave the service running.
const inTurn = pLimit(1);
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
  await notifyKit.displayNotification({
    id: SERVICE,
    title: i18n.t('alerts.notifications.serviceTitle'),
    body: i18n.t('alerts.notifications.serviceBody'),
    android: { channelId, asForegroundService: true, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
  });
}

async function follow(end: Instant | null): Promise<void> {
  if (end === endsAt) return;
  if (!end) {
    finishTask?.();
    await notifyKit.stopForegroundService();
  } else if (!endsAt) {
    // Android refuses to start one from the background. After that, as after a failure, the next call tries again.
    if (AppState.currentState !== 'active') return;
    await start();
  }
  endsAt = end;
  clearTimeout(lapse);
  if (end) lapse = setTimeout(() => listenUntil(null).catch(reportFault), elapsed(now(), end));
}

export const listenUntil = (end: Instant | null): Promise<void> => inTurn(follow, end);

export const batteryRestriction = async (): Promise<(() => Promise<void>) | null> =>
  (await notifyKit.isBatteryOptimizationEnabled()) ? notifyKit.openBatteryOptimizationSettings : null;
