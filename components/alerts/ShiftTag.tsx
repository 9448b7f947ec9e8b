import { useEffect, type ReactNode } from 'react';
import { isOnShift, type Staff } from '../../core/accounts/schema';
import type { Contact } from '../../core/alerts/schema';
import { useServerRead } from '../../lib/api';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Tag } from '../kit';

export function ContactTag({ contact, label }: { contact?: Contact; label: string }): ReactNode {
  const { t, age } = useWording();
  const now = useNow();
  if (!contact || contact.reachable)
    return <Tag tone={contact ? 'inRange' : 'neutral'} label={label} className="mt-1" />;
  const since = contact.lastSeenAt && t('alerts.shift.lastSeen', { age: age(contact.lastSeenAt, now) });
  return (
    <Tag tone="high" label={[t('alerts.shift.unreachable'), since].filter(Boolean).join(' · ')} className="mt-1" />
  );
}

/** For admins: whether a colleague is on shift, and whether alerts can reach them. */
export function ShiftTag({ staff }: { staff: Staff }): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const onShift = isOnShift(staff, now);
  const { data, refetch } = useServerRead('listPresence', {}, { enabled: onShift });
  useEffect(() => {
    if (onShift) void refetch({ cancelRefetch: false });
  }, [onShift, now, refetch]);
  const contact = data?.items.find(({ staffId }) => staffId === staff.id);
  return onShift ? <ContactTag contact={contact} label={t('alerts.shift.on')} /> : null;
}
