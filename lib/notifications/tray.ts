import * as Notifications from 'expo-notifications';
import { i18n } from '../../core/languages';
import { CHANNELS, type Channel, type Tray } from './types';

const { AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;

const ALARM_SOUND = 'alarm.wav';
const ALARM_VIBRATION = [0, 600, 200, 600, 200, 600];

type ChannelSettings = Omit<Notifications.NotificationChannelInput, 'name'>;

const ORDINARY: ChannelSettings = { importance: AndroidImportance.HIGH };
/** The alarm stream sounds while the ringer is off. */
const LOUD: ChannelSettings = {
  importance: AndroidImportance.MAX,
  sound: ALARM_SOUND,
  audioAttributes: { usage: AndroidAudioUsage.ALARM },
  vibrationPattern: ALARM_VIBRATION,
  bypassDnd: true,
};

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const createChannel = (channel: Channel): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channel, {
    ...(channel === 'urgent' ? LOUD : ORDINARY),
    name: i18n.t(`alerts.channels.${channel}`),
    enableVibrate: true,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });

let namedIn: string | undefined;

async function createChannels(): Promise<void> {
  if (namedIn === i18n.language) return;
  await Promise.all(CHANNELS.map(createChannel));
  namedIn = i18n.language;
}

export const tray: Tray = {
  async permission(ask) {
    // Android 13 asks only once a channel exists.
    await createChannels();
    const { granted, canAskAgain } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
  },

  async post({ id, channel: channelId, title, body, url }, delayMs) {
    await createChannels();
    const sound = channelId === 'urgent' ? ALARM_SOUND : 'default';
    const later = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: Date.now() + delayMs } as const;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound, data: { url }, interruptionLevel: 'timeSensitive' },
      trigger: delayMs > 0 ? { ...later, channelId } : { channelId },
    });
  },

  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  unschedule: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(url);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
