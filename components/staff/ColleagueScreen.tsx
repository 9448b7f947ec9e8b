import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Staff } from '../../core/accounts/schema';
import { byRoom } from '../../core/patients/roster';
import { recordsNow, useRecord, useRecords } from '../../lib/cache';
import { useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { attempt, Banner, Button, confirm, EmptyState, Loaded, Row, RowGroup, Screen } from '../kit';
import { adminOnly } from './AdminOnly';
import { changeStaff } from './changeStaff';
import { namesOf, patientsOf, uncovered } from './cover';
import { SignInHelp } from './SignInHelp';
import { AssignSheet, EditSheet } from './StaffSheets';

function Colleague({ staff }: { staff: Staff }): ReactNode {
  const { t } = useWording();
  const { id, name, role, active } = staff;
  const isSelf = useStaff().id === id;
  const patients = patientsOf(staff, useRecords('patient').data).sort(byRoom);
  const [sheet, setSheet] = useState<'edit' | 'assign'>();
  const close = (): void => setSheet(undefined);

  async function deactivate(): Promise<void> {
    const others = recordsNow('staff').filter((other) => other.id !== id);
    const alone = uncovered(patients, others);
    const warning = alone.length > 0 ? [t('settings.staff.leftUncovered', { names: namesOf(alone, t) })] : [];
    const agreed = await confirm({
      title: t('settings.staff.deactivateQuestion', { name }),
      message: [t('settings.staff.deactivateMessage'), ...warning].join('\n\n'),
      confirmLabel: t('settings.staff.deactivate'),
      danger: true,
    });
    if (agreed) await attempt(() => changeStaff(id, { active: false }), t('common.saved'));
  }

  const reactivate = (): unknown =>
    attempt(() => changeStaff(id, { active: true }), t('settings.staff.reactivated', { name }));

  return (
    <Screen
      title={name}
      subtitle={staff.authSubject}
      footer={
        active ? (
          <Button label={t('settings.staff.assign')} onPress={() => setSheet('assign')} />
        ) : (
          <Button label={t('settings.staff.reactivate')} onPress={reactivate} />
        )
      }
    >
      {!active && <Banner tone="neutral" title={t('settings.staff.deactivated')} />}
      <RowGroup>
        <Row
          icon="id-card-outline"
          title={t('settings.staff.edit')}
          detail={t(`settings.staff.roles.${role}`)}
          onPress={() => setSheet('edit')}
        />
        <Row
          icon="people-outline"
          title={t('settings.staff.patients', { count: patients.length })}
          detail={namesOf(patients, t)}
        />
      </RowGroup>
      {active && !isSelf && (
        <>
          <SignInHelp staff={staff} />
          <Button compact variant="quietDanger" label={t('settings.staff.deactivate')} onPress={deactivate} />
        </>
      )}
      {sheet === 'edit' && <EditSheet staff={staff} onClose={close} />}
      {sheet === 'assign' && <AssignSheet staff={staff} onClose={close} />}
    </Screen>
  );
}

export const ColleagueScreen = adminOnly(function FoundColleague() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const everyone = useRecords('staff');
  const staff = useRecord('staff', id);
  if (staff) return <Colleague staff={staff} />;
  return (
    <Screen title={t('settings.staff.title')}>
      <Loaded query={everyone}>{() => <EmptyState icon="person-outline" title={t('settings.staff.unknown')} />}</Loaded>
    </Screen>
  );
});
