import { router, usePathname, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { isOnShift } from '../../core/accounts/schema';
import { withStatus } from '../../core/alerts/lifecycle';
import { OUT_OF_CONTACT } from '../../core/alerts/recipients';
import type { Alert } from '../../core/alerts/schema';
import { headlineOf } from '../../core/alerts/wording';
import type { Wording } from '../../core/languages/wording';
import { elapsed, SECOND } from '../../core/time/instants';
import { UNSENT_ID } from '../../lib/alerts/notifier';
import { setShift, useShiftIsStarting } from '../../lib/alerts/shift';
import { LAPSE_WARNING } from '../../lib/alerts/shiftWarnings';
import { useUnsentAlerts } from '../../lib/alerts/unsent';
import { useRecords } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { allowNotifications, useNotificationPermission, type LocalNotification } from '../../lib/notifications';
import { hideInPage, useInPageNotification } from '../../lib/notifications/inPage';
import { useConnection } from '../../lib/realtime';
import { useStaff } from '../../lib/session';
import { useAppIsActive } from '../../lib/useAppIsActive';
import { useWording } from '../../lib/wording';
import { attempt, Banner } from '../kit';

const IN_PAGE_FOR = 15 * SECOND;
const MOST_PRESSING_LAST: Alert['kind'][] = ['vital_low', 'fall'];

const Notice = (banner: Parameters<typeof Banner>[0]): ReactNode => (
  <View className="px-4 pb-2">
    <Banner {...banner} />
  </View>
);

function firstOf(alerts: Pick<Alert, 'kind' | 'room' | 'urgent'>[], wording: Wording): string {
  const [first, ...others] = alerts;
  const headline = first ? headlineOf(first, wording) : '';
  return others.length ? `${headline}, ${wording.t('alerts.andMore', { total: others.length })}` : headline;
}

function Urgent(): ReactNode {
  const wording = useWording();
  const path = usePathname();
  const unsent = useUnsentAlerts();
  const all = useRecords('alert').data;
  const waitingForAnyone = all.filter(({ urgent, recipientIds }) => urgent && recipientIds.length > 0);
  const urgent = withStatus(waitingForAnyone, 'open').filter(({ id }) => path !== `/alerts/${id}`);
  // Of the most pressing kind, the one that has waited longest is named, so that new ones cannot keep it out of sight.
  const [named] = urgent
    .reverse()
    .sort((a, b) => MOST_PRESSING_LAST.indexOf(b.kind) - MOST_PRESSING_LAST.indexOf(a.kind));
  return (
    <>
      {named && (
        <Notice
          tone="urgent"
          title={firstOf(urgent, wording)}
          action={{ label: wording.t('alerts.banners.view'), onPress: () => router.push(`/alerts/${named.id}`) }}
        />
      )}
      {unsent.length > 0 && (
        <Notice
          tone={unsent[0]?.urgent ? 'urgent' : 'danger'}
          title={firstOf(unsent, wording)}
          message={wording.t('alerts.banners.unsent')}
        />
      )}
    </>
  );
}

function Shift(): ReactNode {
  const { t, time } = useWording();
  const staff = useStaff();
  const now = useNow(15 * SECOND);
  const starting = useShiftIsStarting();
  const { state, since } = useConnection();
  const start = (): Promise<boolean> => attempt(() => setShift(true), t('alerts.shift.started'));

  if (!staff.shiftEndsAt || !isOnShift(staff, now)) {
    const action = { label: t('alerts.shift.start'), onPress: start };
    return starting ? null : <Notice tone="neutral" icon="moon" message={t('alerts.shift.off')} action={action} />;
  }
  if (state !== 'online' && elapsed(since, now) >= OUT_OF_CONTACT) {
    return <Notice tone="warning" message={t('alerts.banners.outOfContact', { time: time(since) })} />;
  }
  if (elapsed(now, staff.shiftEndsAt) > LAPSE_WARNING) return null;
  const message = t('alerts.banners.lapsing', { time: time(staff.shiftEndsAt) });
  return <Notice icon="time" message={message} action={{ label: t('alerts.shift.extend'), onPress: start }} />;
}

/** A browser shows notifications in the page whatever its permission, so there only Settings mentions it. */
function NotificationsOff(): ReactNode {
  const { t } = useWording();
  const permission = useNotificationPermission();
  if (Platform.OS === 'web' || permission === null || permission === 'granted') return null;
  const action = { label: t('alerts.banners.turnOn'), onPress: () => attempt(allowNotifications) };
  return (
    <Notice tone="warning" icon="notifications-off" message={t('alerts.banners.notificationsOff')} action={action} />
  );
}

const hasOwnBanner = ({ id, channel }: LocalNotification): boolean =>
  id === UNSENT_ID || id.startsWith('shift/') || (id.startsWith('alert/') && channel === 'urgent');

function InPage(): ReactNode {
  const { t } = useWording();
  const notification = useInPageNotification();
  const inView = useAppIsActive();
  const path = usePathname();
  useEffect(() => {
    if (!notification || !inView) return;
    const timer = setTimeout(() => hideInPage(notification.id), IN_PAGE_FOR);
    return () => clearTimeout(timer);
  }, [notification, inView]);
  if (!notification || hasOwnBanner(notification) || notification.url === path) return null;

  const { id, title, body, url } = notification;
  function open(): void {
    hideInPage(id);
    router.navigate(url as Href);
  }
  const words = id.startsWith('alert/') ? { message: title } : { title, message: body };
  return <Notice icon="notifications" {...words} action={{ label: t('alerts.banners.view'), onPress: open }} />;
}

export const AlertBanners = (): ReactNode => (
  <>
    <Urgent />
    <InPage />
    <Shift />
    <NotificationsOff />
  </>
);
