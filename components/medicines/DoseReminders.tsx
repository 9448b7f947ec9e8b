import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Patient } from '../../core/patients/schema';
import { useRecords } from '../../lib/cache';
import { now, useNow } from '../../lib/clock';
import { reportFault } from '../../lib/crashReports';
import { useNotificationPermission } from '../../lib/notifications';
import { usePreferences } from '../../lib/preferences';
import { openExactAlarmSettings } from '../../lib/reminders/exactAlarms';
import { ReminderKeeper } from '../../lib/reminders/keeper';
import { checkExactAlarms, useExactAlarms } from '../../lib/reminders/permission';
import { useFacility, useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { attempt, confirm } from '../kit';
import { useAllCare } from './useAllCare';

/** Asks once per run; after that the Schedule tab and Settings show that it is missing. */
function useExactAlarmRequest(needed: boolean): boolean {
  const { t } = useWording();
  const exact = useExactAlarms();
  const asked = useRef(false);

  useEffect(() => {
    const check = (): void => void checkExactAlarms().catch(reportFault);
    check();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (exact || !needed || asked.current) return;
    asked.current = true;
    void confirm({
      title: t('medicines.reminders.inexact'),
      message: t('medicines.reminders.inexactHint'),
      confirmLabel: t('medicines.reminders.allow'),
      cancelLabel: t('medicines.reminders.notNow'),
    }).then((agreed) => agreed && attempt(openExactAlarmSettings));
  }, [exact, needed, t]);

  return exact;
}

/** Draws nothing: it keeps the device's reminders set while someone is signed in. */
export function DoseReminders(): ReactNode {
  const wording = useWording();
  const facility = useFacility();
  const { id, role } = useStaff();
  const colleagues = useRecords('staff').data;
  const { records, status } = useAllCare();
  const wanted = usePreferences((preferences) => preferences.doseReminders);
  const permission = useNotificationPermission();
  const exact = useExactAlarmRequest(wanted && records.orders.length > 0);
  const minute = useNow();
  const [keeper] = useState(() => new ReminderKeeper());

  // What was set before a permission was given stays inexact, or was never taken.
  const granted = `${exact} ${permission === 'granted'}`;
  const setUnder = useRef(granted);

  useEffect(() => {
    if (!wanted || setUnder.current !== granted) void keeper.clear();
    setUnder.current = granted;
    if (!wanted || status !== 'ready') return;
    const isMine = ({ caretakerIds }: Patient): boolean =>
      caretakerIds.includes(id) ||
      (role === 'admin' && !colleagues.some((staff) => staff.active && caretakerIds.includes(staff.id)));
    void keeper.update({ ...records, patients: records.patients.filter(isMine) }, facility, wording, now());
  }, [keeper, wanted, granted, status, records, colleagues, id, role, facility, wording, minute]);

  return null;
}
