import { AppState } from 'react-native';
import { isOnShift } from '../../core/accounts/schema';
import type { Alert } from '../../core/alerts/schema';
import { SECOND, type Instant } from '../../core/time/instants';
import { now } from '../clock';
import { reportFault } from '../crashReports';
import {
  cancelNotification,
  checkNotificationPermission,
  clearNotifications,
  showNotification,
} from '../notifications';
import { pushService } from '../notifications/pushService';
import { sessionStore } from '../session/store';
import type { Workspace } from '../session/workspace';
import { succeeds } from './background';
import { listenUntil } from './foregroundService';
import { Notifier } from './notifier';
import { confirmReceipts } from './receipts';
import { ShiftWarnings, warningOf } from './shiftWarnings';
import { unsentAlerts, useUnsentAlerts } from './unsent';

/** How long an entry may take on a connection that seems to work, before its author is warned. */
const SENDING_TIME = 3 * SECOND;

/** Everything that brings alerts to one signed-in person's attention. */
class Watch {
  private readonly notifier: Notifier;
  private readonly warnings = new ShiftWarnings();
  private readonly stops: (() => void)[] = [];
  private lastContact = now();
  private shiftEndsAt: Instant | null = null;
  private reviewed: Alert[] | null = null;
  private sendingTimer?: ReturnType<typeof setTimeout>;
  private registered = false;
  private stopped = false;

  constructor(readonly workspace: Workspace) {
    this.notifier = new Notifier(workspace.owner);
  }

  async start(): Promise<void> {
    const { workspace } = this;
    this.stops.push(confirmReceipts(({ recipientIds }) => recipientIds.includes(workspace.owner)));
    void cancelNotification(warningOf('signedOut').id);
    checkNotificationPermission({ ask: true }).catch(reportFault);
    await this.notifier.restore().catch(reportFault);
    if (this.stopped) return;

    const appState = AppState.addEventListener('change', () => {
      checkNotificationPermission().catch(reportFault);
      this.reviewShift();
      this.reviewUnsent();
    });
    this.stops.push(
      () => appState.remove(),
      // The cache gathers its news with a timer. That suits a flood, but a sleeping phone would hold it back.
      pushService.onReceive((alerts) => {
        if (AppState.currentState !== 'active' || alerts.some(({ urgent }) => urgent)) this.reviewRecords();
      }),
      workspace.subscribe(this.reviewRecords),
      workspace.currentAt.subscribe(this.noteContact),
      workspace.outbox.state.subscribe(() => this.reviewUnsent()),
      workspace.link.connection.subscribe(() => this.reviewUnsent()),
    );
    this.noteContact();
    this.reviewRecords();
    this.reviewUnsent();
  }

  stop({ byServer }: { byServer: boolean }): void {
    this.stopped = true;
    for (const stop of this.stops) stop();
    clearTimeout(this.sendingTimer);
    useUnsentAlerts.setState([], true);
    Promise.all([listenUntil(null), this.notifier.forget(), clearNotifications()]).catch(reportFault);
    if (byServer && this.shiftEndsAt) void showNotification(warningOf('signedOut'));
  }

  private noteContact = (): void => {
    this.lastContact = now();
    this.reviewShift();
    if (this.registered) return;
    this.registered = true;
    void succeeds(pushService.register()).then((done) => (this.registered = done));
  };

  private reviewRecords = (): void => {
    const { views } = this.workspace;
    const alerts = views.list('alert');
    if (alerts !== this.reviewed) this.notifier.reviewAlerts(alerts, views.status('list/alert') === 'ready');
    this.reviewed = alerts;
    this.reviewShift();
  };

  private reviewShift(): void {
    const { staff } = this.workspace;
    this.shiftEndsAt = staff && isOnShift(staff, now()) ? staff.shiftEndsAt : null;
    this.warnings.update(this.shiftEndsAt, this.lastContact);
    listenUntil(this.shiftEndsAt).catch(reportFault);
  }

  private reviewUnsent({ overdue = false } = {}): void {
    const { waiting, refused, held, stalled } = this.workspace.outbox.state.getState();
    const unsent = unsentAlerts([...refused, ...held, ...waiting]);
    const stuck = overdue || stalled || this.workspace.link.connection.getState().state === 'offline';
    const due = unsent.filter(({ cause }) => stuck || this.notifier.hasWarnedOf(cause));
    this.notifier.reviewUnsent(due);
    if (due.length + useUnsentAlerts.getState().length > 0) useUnsentAlerts.setState(due, true);

    if (due.length < unsent.length) {
      this.sendingTimer ??= setTimeout(() => this.reviewUnsent({ overdue: true }), SENDING_TIME);
    } else {
      clearTimeout(this.sendingTimer);
      this.sendingTimer = undefined;
    }
  }
}

let watch: Watch | null = null;

function followSession(): void {
  const { status, workspace, expiredEmail } = sessionStore.getState();
  const signedIn = status === 'staff' ? workspace : null;
  if (signedIn === (watch?.workspace ?? null)) return;
  watch?.stop({ byServer: expiredEmail !== null });
  watch = signedIn && new Watch(signedIn);
  watch?.start().catch(reportFault);
}

/** Follows the session and not a component, since Android's service goes on after the app is swiped away. */
export function watchAlerts(): void {
  sessionStore.subscribe(followSession);
  followSession();
}
