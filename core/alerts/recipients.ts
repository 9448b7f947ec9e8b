import { isOnShift, type Staff } from '../accounts/schema';
import { after, elapsed, HOUR, MINUTE, type Instant } from '../time/instants';
import type { Alert, Contact } from './schema';

export const ESCALATION_INTERVAL = 5 * MINUTE;
export const SHIFT_LENGTH = 13 * HOUR;
/** How long a device may go without the server before it and the admins are told. */
export const OUT_OF_CONTACT = 5 * MINUTE;

const idsOf = (staff: readonly Staff[]): string[] => staff.map(({ id }) => id);

/** Everyone on shift, or all active staff when nobody is. */
export function escalationTargets(activeStaff: readonly Staff[], now: Instant): string[] {
  const onShift = activeStaff.filter((staff) => isOnShift(staff, now));
  return idsOf(onShift.length ? onShift : activeStaff);
}

/** Whom a new alert goes to, and when it goes further. */
export function address(
  { authorId, urgent, createdAt: now }: Pick<Alert, 'authorId' | 'urgent' | 'createdAt'>,
  { caretakerIds, activeStaff }: { caretakerIds: readonly string[]; activeStaff: readonly Staff[] },
  { stale = false } = {},
): Pick<Alert, 'recipientIds' | 'escalatesAt'> {
  const assigned = new Set(caretakerIds);
  const covered = activeStaff.some((staff) => assigned.has(staff.id) && isOnShift(staff, now));
  const recipients = activeStaff.filter(
    ({ id, role }) => assigned.has(id) || id === authorId || (!covered && role === 'admin'),
  );
  if (!urgent || stale) return { recipientIds: idsOf(recipients), escalatesAt: null };
  const further = recipients.some((staff) => isOnShift(staff, now)) ? [] : escalationTargets(activeStaff, now);
  return {
    recipientIds: [...new Set([...idsOf(recipients), ...further])],
    escalatesAt: after(now, ESCALATION_INTERVAL),
  };
}

export const contactOf = (lastSeenAt: Instant | null, now: Instant): Contact => ({
  lastSeenAt,
  reachable: lastSeenAt !== null && elapsed(lastSeenAt, now) < OUT_OF_CONTACT,
});
