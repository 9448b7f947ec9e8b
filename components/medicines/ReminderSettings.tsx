import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { setPreferences, usePreferences } from '../../lib/preferences';
import { openExactAlarmSettings } from '../../lib/reminders/exactAlarms';
import { useExactAlarms } from '../../lib/reminders/permission';
import { useWording } from '../../lib/wording';
import { attempt, Banner, RowGroup, Section, OnOffSetting } from '../kit';

export function InexactRemindersWarning(): ReactNode {
  const { t } = useWording();
  const wanted = usePreferences((preferences) => preferences.doseReminders);
  const exact = useExactAlarms();
  if (exact || !wanted) return null;
  return (
    <Banner
      tone="warning"
      title={t('medicines.reminders.inexact')}
      message={t('medicines.reminders.inexactHint')}
      action={{ label: t('medicines.reminders.allow'), onPress: () => attempt(openExactAlarmSettings) }}
    />
  );
}

export function ReminderSettings(): ReactNode {
  const { t } = useWording();
  const wanted = usePreferences((preferences) => preferences.doseReminders);
  return (
    <Section title={t('medicines.reminders.heading')}>
      <RowGroup>
        <OnOffSetting
          label={t('medicines.reminders.toggle')}
          hint={t(Platform.OS === 'web' ? 'medicines.reminders.hintInBrowser' : 'medicines.reminders.hint')}
          value={wanted}
          onChange={(doseReminders) => setPreferences({ doseReminders })}
        />
      </RowGroup>
      <InexactRemindersWarning />
    </Section>
  );
}
