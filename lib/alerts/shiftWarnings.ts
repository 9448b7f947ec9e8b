import { OUT_OF_CONTACT } from '../../core/alerts/recipients';
import { i18n } from '../../core/languages';
import { after, before, MINUTE, type Instant } from '../../core/time/instants';
import { now } from '../clock';
import { cancelNotification, scheduleNotification, type LocalNotification } from '../notifications';

export const LAPSE_WARNING = 15 * MINUTE;

type Warning = 'outOfContact' | 'lapse' | 'signedOut';

export const warningOf = (warning: Warning): LocalNotification => ({
  id: `shift/${warning}`,
  channel: 'status',
  title: i18n.t(`alerts.notifications.${warning}Title`),
  body: i18n.t(`alerts.notifications.${warning}Body`),
  url: '/alerts',
});

/** The system holds both warnings, so they come even when the app has been suspended or killed. */
export class ShiftWarnings {
  private readonly due = new Map<Warning, Instant | null>();

  /** Each contact with the server puts the out-of-contact warning off again. `shiftEndsAt` is null off shift. */
  update(shiftEndsAt: Instant | null, lastContact: Instant): void {
    const silence = after(lastContact, OUT_OF_CONTACT);
    this.arm('outOfContact', shiftEndsAt && silence < shiftEndsAt ? silence : null);
    this.arm('lapse', shiftEndsAt && before(shiftEndsAt, LAPSE_WARNING));
  }

  private arm(warning: Warning, at: Instant | null): void {
    const previous = this.due.get(warning);
    if (previous === at) return;
    this.due.set(warning, at);
    const notification = warningOf(warning);
    if (!at || !previous || previous <= now()) void cancelNotification(notification.id);
    if (at) void scheduleNotification({ ...notification, at });
  }
}
