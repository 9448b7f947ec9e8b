import { OUT_OF_CONTACT } from '../../core/alerts/recipients';
import { i18n } from '../../core/languages';
import { after, before, MINUTE, SECOND, type Instant } from '../../core/time/instants';
import { clock, now } from '../clock';
import { cancelNotification, scheduleNotification, type LocalNotification } from '../notifications';

export const LAPSE_WARNING = 15 * MINUTE;
const CLOCK_JUMP = 30 * SECOND;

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
  private readonly due = new Map<Warning, { at: Instant | null; clockOffset: number }>();

  /** Each contact with the server puts the out-of-contact warning off again. `shiftEndsAt` is null off shift. */
  update(shiftEndsAt: Instant | null, lastContact: Instant): void {
    const silence = after(lastContact, OUT_OF_CONTACT);
    this.arm('outOfContact', shiftEndsAt && silence < shiftEndsAt ? silence : null);
    this.arm('lapse', shiftEndsAt && before(shiftEndsAt, LAPSE_WARNING));
  }

  private arm(warning: Warning, at: Instant | null): void {
    const previous = this.due.get(warning);
    // The system keeps the time by the device's clock, so it needs a new one when that clock turns out to have moved.
    if (previous?.at === at && Math.abs(previous.clockOffset - clock.offset) < CLOCK_JUMP) return;
    this.due.set(warning, { at, clockOffset: clock.offset });
    const notification = warningOf(warning);
    if (!at || !previous?.at || previous.at <= now()) void cancelNotification(notification.id);
    if (at) void scheduleNotification({ ...notification, at });
  }
}
