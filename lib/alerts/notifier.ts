import AsyncStorage from '@react-native-async-storage/async-storage';
import { withStatus } from '../../core/alerts/lifecycle';
import { isEscalated, isMuted, planNotifications, type Told } from '../../core/alerts/notifying';
import type { Alert } from '../../core/alerts/schema';
import { headlineOf } from '../../core/alerts/wording';
import { after, before, DAY, SECOND, type Instant } from '../../core/time/instants';
import { now } from '../clock';
import { reportFault } from '../crashReports';
import { haptics } from '../haptics';
import { cancelNotification, scheduleNotification, showNotification, type LocalNotification } from '../notifications';
import { setPreferences, usePreferences } from '../preferences';
import { wordingNow } from './background';
import { causeOf, type UnsentAlert } from './unsent';

const LEDGER_KEY = 'alertsTold/1';
const SUMMARY_ID = 'alert/summary';
export const UNSENT_ID = 'alert/unsent';
const BURST_LENGTH = 10 * SECOND;
/** Each alert of a burst puts the summary off by this much, so that it sounds once. */
const SUMMARY_DELAY = 2 * SECOND;

/** Kept on disk, so that a restart repeats no notification. It holds only ids and times. */
interface Ledger {
  staffId: string;
  told: Told;
  /** The causes that the author was warned of, each with when its entry left the device. */
  warned: Record<string, Instant | null>;
}

const emptyLedger = (staffId: string): Ledger => ({ staffId, told: {}, warned: {} });

function notify(
  alert: Pick<Alert, 'kind' | 'room' | 'urgent'>,
  rest: Pick<LocalNotification, 'id' | 'body' | 'url'>,
): void {
  const title = headlineOf(alert, wordingNow());
  void showNotification({ ...rest, title, channel: alert.urgent ? 'urgent' : 'alerts' });
}

/** Turns one person's open alerts and unsent entries into notifications, and takes those away again. */
export class Notifier {
  private ledger: Ledger;
  private burst: { urgent: boolean; at: Instant }[] = [];

  constructor(staffId: string) {
    this.ledger = emptyLedger(staffId);
  }

  async restore(): Promise<void> {
    const stored: Ledger | null = JSON.parse((await AsyncStorage.getItem(LEDGER_KEY)) ?? 'null');
    if (stored?.staffId === this.ledger.staffId) this.ledger = stored;
    else {
      // What one person muted must not stay silent for the next.
      if (stored) setPreferences({ mutedAlertKinds: [], doseReminders: true });
      await this.forget();
    }
  }

  /** Keeps only who it was. */
  forget = (): Promise<void> => AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(emptyLedger(this.ledger.staffId)));

  hasWarnedOf = (cause: string): boolean => cause in this.ledger.warned;

  /** Until the list `isWhole`, an alert that is missing from it may still be open. */
  reviewAlerts(alerts: readonly Alert[], isWhole: boolean): void {
    const at = now();
    const { staffId, told: earlier } = this.ledger;
    this.burst = this.burst.filter((shown) => shown.at > before(at, BURST_LENGTH));
    const { told, single, summary, quiet } = planNotifications(withStatus(alerts, 'open'), earlier, {
      staffId,
      mutedKinds: usePreferences.getState().mutedAlertKinds,
      knowsOf: (alert) => this.hasWarnedOf(causeOf(alert)),
      burst: this.burst,
    });
    this.keep({ told: isWhole ? told : { ...earlier, ...told } });

    if (single.length > 0) haptics.warning();
    for (const alert of single.reverse()) {
      this.burst.push({ urgent: alert.urgent, at });
      const body = wordingNow().t(`alerts.notifications.${isEscalated(alert) ? 'escalated' : 'tapToOpen'}`);
      notify(alert, { id: `alert/${alert.id}`, body, url: `/alerts/${alert.id}` });
    }
    if (summary.length > 0) this.summarise(summary);
    if (!isWhole) return;
    for (const id of quiet) if (earlier[id]?.as !== 'nothing') void cancelNotification(`alert/${id}`);
    const summarises = (ledger: Told): boolean => Object.values(ledger).some(({ as }) => as === 'summary');
    if (summarises(earlier) && !summarises(told)) void cancelNotification(SUMMARY_ID);
  }

  reviewUnsent(unsent: readonly UnsentAlert[]): void {
    const earlier = this.ledger.warned;
    const warned: Ledger['warned'] = {};
    for (const [cause, leftAt] of Object.entries(earlier)) {
      if (!leftAt || leftAt > before(now(), DAY)) warned[cause] = leftAt ?? now();
    }
    for (const { cause } of unsent) warned[cause] = null;
    this.keep({ warned });

    const { mutedAlertKinds } = usePreferences.getState();
    const news = unsent.find((alert) => earlier[alert.cause] !== null && !isMuted(alert, mutedAlertKinds));
    if (news) {
      haptics.warning();
      notify(news, {
        id: UNSENT_ID,
        body: wordingNow().t('alerts.banners.unsent'),
        url: `/patients/${news.patientId}`,
      });
    } else if (unsent.length === 0 && Object.values(earlier).includes(null)) void cancelNotification(UNSENT_ID);
  }

  private summarise(alerts: Alert[]): void {
    const { t } = wordingNow();
    void scheduleNotification({
      id: SUMMARY_ID,
      channel: alerts.some(({ urgent }) => urgent) ? 'urgent' : 'alerts',
      title: t('alerts.notifications.more', { count: alerts.length }),
      body: t('alerts.notifications.seeAll'),
      url: '/alerts',
      at: after(now(), SUMMARY_DELAY),
    });
  }

  private keep(changes: Partial<Ledger>): void {
    const ledger = { ...this.ledger, ...changes };
    const stored = JSON.stringify(ledger);
    if (stored !== JSON.stringify(this.ledger)) AsyncStorage.setItem(LEDGER_KEY, stored).catch(reportFault);
    this.ledger = ledger;
  }
}
