import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Staff } from '../../core/accounts/schema';
import { fold } from '../../core/text/fold';
import { useRecords } from '../../lib/cache';
import { useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { ShiftTag } from '../alerts/ShiftTag';
import { Banner, Button, Card, EmptyState, List, Loaded, Row, Screen, SearchField, Tag } from '../kit';
import { adminOnly } from './AdminOnly';
import { namesOf, patientsOf, uncovered } from './cover';
import { InviteSheet } from './StaffSheets';

const SEARCH_FROM = 8;
const NAMED_IN_BANNER = 3;

function StaffCard({ staff }: { staff: Staff }): ReactNode {
  const { t } = useWording();
  const { id, name, role, active } = staff;
  const isSelf = useStaff().id === id;
  const count = patientsOf(staff, useRecords('patient').data).length;
  return (
    <Card flush>
      <Row
        title={isSelf ? t('settings.staff.you', { name }) : name}
        detail={`${t(`settings.staff.roles.${role}`)} · ${t('settings.staff.patients', { count })}`}
        onPress={() => router.push(`/staff/${id}`)}
      >
        <ShiftTag staff={staff} />
        {!active && <Tag tone="neutral" label={t('settings.staff.deactivated')} className="mt-1" />}
      </Row>
    </Card>
  );
}

function StaffList({ staff }: { staff: Staff[] }): ReactNode {
  const { t } = useWording();
  const [search, setSearch] = useState('');
  const alone = uncovered(useRecords('patient').data, staff);
  const sorted = useMemo(
    () => [...staff].sort((a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name)),
    [staff],
  );
  return (
    <List
      data={sorted.filter(({ name, authSubject }) => fold(`${name} ${authSubject}`).includes(fold(search)))}
      renderItem={({ item }) => <StaffCard staff={item} />}
      ListEmptyComponent={<EmptyState icon="search" title={t('settings.staff.noMatch')} />}
      ListHeaderComponent={
        <View className="gap-3">
          {alone.length > 0 && (
            <Banner
              tone="warning"
              title={t('settings.staff.uncovered', { count: alone.length })}
              message={namesOf(alone, t, NAMED_IN_BANNER)}
            />
          )}
          {staff.length >= SEARCH_FROM && (
            <SearchField label={t('settings.staff.search')} value={search} onChange={setSearch} />
          )}
        </View>
      }
    />
  );
}

export const StaffScreen = adminOnly(function Colleagues() {
  const { t } = useWording();
  const staff = useRecords('staff');
  const [inviting, setInviting] = useState(false);
  return (
    <Screen
      scroll={false}
      title={t('settings.staff.title')}
      footer={<Button icon="person-add" label={t('settings.staff.invite')} onPress={() => setInviting(true)} />}
    >
      <Loaded query={staff}>{(everyone) => <StaffList staff={everyone} />}</Loaded>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
});
