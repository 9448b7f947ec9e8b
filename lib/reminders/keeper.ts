import type { Facility } from '../../core/accounts/schema';
import type { Wording } from '../../core/languages/wording';
import { listDoses } from '../../core/medicines/doses';
import { describeReminder, planReminders, type Reminder, type ReminderRecords } from '../../core/medicines/reminders';
import { after, before, HOUR, type Instant } from '../../core/time/instants';
import { cancelNotification, scheduleOnly, type ScheduledNotification } from '../notifications';

const ID_PREFIX = 'dose/';
/** How far back a reminder in the tray is still taken away when its doses are marked. */
const SHOWN_FOR = 12 * HOUR;

const idOf = (dueAt: Instant): string => `${ID_PREFIX}${dueAt}`;

/** Keeps the device's reminders in step with the records, for one signed-in person. */
export class ReminderKeeper {
  private handedOver: ScheduledNotification[] = [];
  private dismissed = new Set<Instant>();
  private plan?: { basis: unknown[]; reminders: Reminder[] };

  async update(records: ReminderRecords, facility: Facility, wording: Wording, now: Instant): Promise<void> {
    const recent = listDoses(records, { from: before(now, SHOWN_FOR), to: after(now, 1) }, facility, now);
    const unmarked = new Set(recent.filter(({ mark }) => !mark).map(({ dueAt }) => dueAt));
    const passed = this.handedOver.filter(({ at }) => at <= now);
    const slots = [...recent.map(({ dueAt }) => dueAt), ...passed.map(({ at }) => at)];
    const done = new Set(slots.filter((dueAt) => !unmarked.has(dueAt)));
    const toDismiss = [...done].filter((dueAt) => !this.dismissed.has(dueAt));
    this.dismissed = done;

    this.handedOver = [
      // An inexact alarm may still be pending after its time, and must not be cancelled for being late.
      ...passed.filter(({ at }) => unmarked.has(at)),
      ...this.upcoming(records, facility, now).map((reminder) => ({
        ...describeReminder(reminder, wording),
        id: idOf(reminder.dueAt),
        channel: 'reminders' as const,
        url: `/schedule?reminder=${Date.parse(reminder.dueAt)}`,
        at: reminder.dueAt,
      })),
    ];
    await Promise.all([
      ...toDismiss.map((dueAt) => cancelNotification(idOf(dueAt))),
      scheduleOnly(ID_PREFIX, this.handedOver),
    ]);
  }

  /** Takes back every pending reminder; the next update sets them anew. */
  clear(): Promise<void> {
    this.handedOver = [];
    return scheduleOnly(ID_PREFIX, []);
  }

  /** Records change with every reading, so the plan is made again only when something that it rests on has. */
  private upcoming(records: ReminderRecords, facility: Facility, now: Instant): Reminder[] {
    const { patients, orders, marks } = records;
    const hour = now.slice(0, 13);
    const facts = [
      patients.map(({ id, room, absences }) => [id, room, absences]),
      marks.filter(({ dueAt }) => dueAt > now).map(({ id, retractedAt }) => [id, retractedAt]),
    ];
    const basis = [orders, facility, hour, JSON.stringify(facts)];
    const { plan } = this;
    if (plan?.basis.every((part, index) => part === basis[index]) && plan.reminders.every(({ dueAt }) => dueAt > now)) {
      return plan.reminders;
    }
    this.plan = { basis, reminders: planReminders(records, facility, now) };
    return this.plan.reminders;
  }
}
