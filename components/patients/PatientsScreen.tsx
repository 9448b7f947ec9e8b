import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { byAttention, byName, byRoom, searchPatients } from '../../core/patients/roster';
import { refresh, useRecord, useRecords } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useAttention } from '../../lib/insights/useAttention';
import { useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { Button, EmptyState, IconButton, Loaded, List, Screen, SearchField, Segments } from '../kit';
import { AddReadingSheet } from '../vitals/AddReadingSheet';
import { useRound } from '../vitals/round/roundStore';
import { PatientCard } from './PatientCard';
import { useLookAlikes } from './usePatientLine';

const ORDERS = ['room', 'name', 'attention'] as const;
type Order = (typeof ORDERS)[number];

export function PatientsScreen(): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const patients = useRecords('patient');
  const alike = useLookAlikes();
  const [chosenOrder, setOrder] = useState<Order>('room');
  // A new order redraws every row, which React then does in slices.
  const order = useDeferredValue(chosenOrder);
  const [search, setSearch] = useState('');
  const [refreshing, setRefreshing] = useState(false);
  const [measuredId, setMeasuredId] = useState<string | null>(null);
  const measured = useRecord('patient', measuredId);
  const attention = useDeferredValue(useAttention(order === 'attention'));
  const isAdmin = useStaff().role === 'admin';
  const hasRound = useRound() !== null;

  const sorted = useMemo(
    () => [...patients.data].sort({ room: byRoom, name: byName, attention: byAttention(attention) }[order]),
    [patients.data, order, attention],
  );
  const sought = useDeferredValue(search);
  const found = useMemo(() => searchPatients(sorted, sought), [sorted, sought]);
  const add = { label: t('patients.add'), onPress: () => router.push('/patients/new') };
  const hasPatients = sorted.length > 0;

  async function pull(): Promise<void> {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  const empty = hasPatients ? (
    <EmptyState icon="search" title={t('patients.noMatch.title')} message={t('patients.noMatch.message')} />
  ) : (
    <Loaded query={patients}>
      {() => (
        <EmptyState
          icon="people-outline"
          title={t('patients.empty.title')}
          message={t(isAdmin ? 'patients.empty.adminMessage' : 'patients.empty.message')}
          action={{ ...add, icon: 'add' }}
        />
      )}
    </Loaded>
  );

  return (
    <Screen
      tab
      scroll={false}
      title={t('kit.tabs.patients')}
      actions={
        hasPatients && (
          <Button
            compact
            variant={hasRound ? 'primary' : 'soft'}
            label={t('vitals.round.title')}
            spokenLabel={t(hasRound ? 'vitals.round.resume' : 'vitals.round.title')}
            onPress={() => router.push('/round')}
          />
        )
      }
    >
      <List
        data={found}
        keyExtractor={({ id }) => id}
        refreshing={refreshing}
        onRefresh={pull}
        ListEmptyComponent={empty}
        maxToRenderPerBatch={4}
        ListFooterComponent={
          // An admin restores patients from Settings.
          patients.status === 'ready' && !isAdmin ? (
            <Button
              compact
              variant="quiet"
              className="self-center"
              label={t('patients.archive.title')}
              onPress={() => router.push('/patients/deleted')}
            />
          ) : null
        }
        ListHeaderComponent={
          hasPatients ? (
            <View className="gap-3">
              <View className="flex-row items-center gap-2">
                <SearchField className="flex-1" label={t('patients.search')} value={search} onChange={setSearch} />
                {/* Floating, it would cover the Add reading button of whichever row lay beneath. */}
                <IconButton icon="add" variant="primary" {...add} />
              </View>
              <Segments
                label={t('patients.order.label')}
                options={ORDERS.map((value) => ({ value, label: t(`patients.order.${value}`) }))}
                value={chosenOrder}
                onChange={setOrder}
              />
            </View>
          ) : null
        }
        renderItem={({ item }) => (
          <PatientCard
            patient={item}
            now={now}
            hasLookAlike={alike.has(item.id)}
            reason={attention.get(item.id)?.reason}
            onAddReading={setMeasuredId}
          />
        )}
      />
      {measured && <AddReadingSheet patient={measured} onClose={() => setMeasuredId(null)} />}
    </Screen>
  );
}
