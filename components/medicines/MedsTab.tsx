import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { capitalised } from '../../core/allergies/wording';
import { isCurrent, latestOfEachMedicine } from '../../core/medicines/orders';
import { describeDates } from '../../core/medicines/wording';
import type { Patient } from '../../core/patients/schema';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { AddButton, Banner, Button, EmptyState, Loaded, Row, RowGroup, ScrollBody, Section } from '../kit';
import { DoseSheet, type DoseChoice } from './DoseSheet';
import { MarksUnknown } from './MarksUnknown';
import { MedicineCard } from './MedicineCard';
import { useCare } from './useCare';

export function MedsTab({ patient }: { patient: Patient }): ReactNode {
  const wording = useWording();
  const { t, facility } = wording;
  const now = useNow();
  const care = useCare(patient);
  const { records, ordersStatus, marksStatus, retry } = care;
  const [marking, setMarking] = useState<DoseChoice | null>(null);
  if (ordersStatus !== 'ready')
    return <Loaded query={{ data: null, status: ordersStatus, retry }}>{() => null}</Loaded>;

  const orders = latestOfEachMedicine(records.orders);
  const current = orders.filter((order) => isCurrent(order, now, facility.timeZone));
  const ended = orders.filter((order) => !current.includes(order));
  const add = { label: t('medicines.add'), onPress: () => router.push(`/medications/new?patientId=${patient.id}`) };

  return (
    <View className="flex-1">
      <ScrollBody>
        {patient.away && current.length > 0 && <Banner message={t('medicines.pausedWhileAway')} />}
        <MarksUnknown care={care} />
        {current.length === 0 && (
          <EmptyState
            icon="medkit-outline"
            title={t('medicines.none')}
            message={t('medicines.noneHint')}
            action={{ ...add, icon: 'add' }}
          />
        )}
        {current.map((order) => (
          <MedicineCard
            key={order.id}
            order={order}
            records={marksStatus === 'ready' ? records : null}
            now={now}
            onMark={setMarking}
          />
        ))}
        {ended.length > 0 && (
          <Section title={t('medicines.ended')}>
            <RowGroup>
              {ended.map((order) => (
                <Row
                  key={order.id}
                  title={capitalised(order.name)}
                  detail={`${order.dose} · ${describeDates(order, wording, now)}`}
                  onPress={() => router.push(`/medications/${order.id}`)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Button
          compact
          variant="quiet"
          icon="search"
          label={t('medicines.lookUp')}
          onPress={() => router.push('/drugs')}
        />
      </ScrollBody>
      {current.length > 0 && <AddButton {...add} />}
      {marking && <DoseSheet {...marking} onClose={() => setMarking(null)} />}
    </View>
  );
}
