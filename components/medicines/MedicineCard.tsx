import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { capitalised } from '../../core/allergies/wording';
import { isUpcoming, type DoseRecords } from '../../core/medicines/doses';
import { historyOf } from '../../core/medicines/history';
import type { Medication } from '../../core/medicines/schema';
import { describeDates, describeSchedule } from '../../core/medicines/wording';
import type { Instant } from '../../core/time/instants';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { Button, Card, Icon, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { AllergyFlag } from './AllergyFlag';
import type { DoseChoice } from './DoseSheet';
import { HistoryStrip } from './HistoryStrip';

interface MedicineCardProps {
  order: Medication;
  /** Null while the marks are unknown. */
  records: DoseRecords | null;
  now: Instant;
  onMark: (dose: DoseChoice) => void;
}

export function MedicineCard({ order, records, now, onMark }: MedicineCardProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const facility = useFacility();
  const history = records && historyOf(order.seriesId, records, facility, now);
  const waiting = history
    ?.flatMap((day) => day.doses)
    .findLast((dose) => dose.status === 'due' && !isUpcoming(dose, now) && dose.order.id === order.id);
  const action = order.asNeeded
    ? t('medicines.recordDose')
    : waiting && t('medicines.markDue', { time: wording.time(waiting.dueAt) });
  const dates = describeDates(order, wording, now);

  return (
    <Card flush>
      <Pressable
        role="button"
        onPress={() => router.push(`/medications/${order.id}`)}
        className="gap-3 p-4 active:bg-well"
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            <Text size="lead" bold>
              {capitalised(order.name)}
            </Text>
            <Text>{order.dose}</Text>
            <Text size="caption" color="muted">
              {[describeSchedule(order, wording), dates].filter(Boolean).join(' · ')}
            </Text>
            <WaitingMark id={order.id} />
          </View>
          <Icon name="chevron-forward" color="muted" size="small" />
        </View>
        <AllergyFlag order={order} />
        {history && <HistoryStrip history={history} asNeeded={Boolean(order.asNeeded)} />}
      </Pressable>
      {action ? (
        <Button
          compact
          variant={waiting ? 'primary' : 'soft'}
          label={action}
          spokenLabel={`${action}: ${order.name}`}
          onPress={() => onMark({ medicationId: order.id, dueAt: waiting?.dueAt })}
          className="mx-4 mb-4"
        />
      ) : null}
    </Card>
  );
}
