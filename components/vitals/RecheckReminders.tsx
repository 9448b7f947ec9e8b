import { useEffect, useRef } from 'react';
import { recheckDueAt } from '../../core/vitals/status';
import { useRecords } from '../../lib/cache';
import { now } from '../../lib/clock';
import { cancelNotification, scheduleOnly } from '../../lib/notifications';
import { useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';

const PREFIX = 'recheck/';

/** Follows the latest glucose, so a low from any source sets the reminder and any newer reading ends it. */
export function RecheckReminders(): null {
  const { t } = useWording();
  const staffId = useStaff().id;
  const { data: patients, status } = useRecords('patient');
  const standing = useRef<string[]>([]);

  useEffect(() => {
    if (status !== 'ready') return;
    const reminders = patients.flatMap((patient) => {
      const { id, room, caretakerIds, latestGlucose } = patient;
      const at = recheckDueAt(patient);
      const isMine = latestGlucose?.enteredBy === staffId || caretakerIds.includes(staffId);
      if (!at || !isMine) return [];
      const words = { title: t('vitals.low.reminderTitle'), body: t('common.room', { room }) };
      return [
        { ...words, id: `${PREFIX}${latestGlucose?.id}`, channel: 'alerts' as const, url: `/patients/${id}`, at },
      ];
    });
    // One that has already fired leaves the tray too, or it would send someone to a patient who was rechecked.
    const ids = reminders.map(({ id }) => id);
    for (const id of standing.current) if (!ids.includes(id)) void cancelNotification(id);
    standing.current = ids;
    void scheduleOnly(
      PREFIX,
      reminders.filter(({ at }) => at > now()),
    );
  }, [patients, status, staffId, t]);

  return null;
}
