import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { capitalised } from '../../core/allergies/wording';
import { openConflicts } from '../../core/medicines/orders';
import type { Instant } from '../../core/time/instants';
import { useWording } from '../../lib/wording';
import { EventRow } from '../events/EventRow';
import { Card, Divider, GroupTitle, Icon, Row, Tag, Text } from '../kit';
import { AllergyFlag } from '../medicines/AllergyFlag';
import type { DoseChoice } from '../medicines/DoseSheet';
import { DoseTag } from '../medicines/DoseTag';
import { WaitingMark } from '../offline/WaitingMark';
import { useLookAlikes, whereabouts } from '../patients/usePatientLine';
import type { AgendaItem } from './agenda';

interface FoldProps {
  title: string;
  size: 'body' | 'lead';
  detail: string;
  missed: number;
  open: boolean;
  onPress: () => void;
}

function Fold({ title, size, detail, missed, open, onPress }: FoldProps): ReactNode {
  const { t } = useWording();
  return (
    <Pressable
      role="button"
      aria-expanded={open}
      onPress={onPress}
      hitSlop={4}
      className={`-my-0.5 flex-row items-center gap-2 rounded-field px-4 py-1 active:bg-well ${open ? 'min-h-12' : 'min-h-touch bg-card'}`}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <Text size={size} bold>
          {title}
        </Text>
        <Text size="caption" color="muted">
          {detail}
        </Text>
        {missed > 0 && <Tag tone="high" label={t('medicines.counts.missed', { count: missed })} />}
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" size="small" />
    </Pressable>
  );
}

interface AgendaRowProps {
  item: AgendaItem;
  now: Instant;
  /** Patients whose marks have not loaded. Their doses get no status, since "Due" could be false. */
  unknownIds: ReadonlySet<string>;
  onToggle: (key: string) => void;
  onDose: (dose: DoseChoice) => void;
}

function PatientDoses({ item, now, unknownIds, onDose }: AgendaRowProps & { item: { kind: 'doses' } }): ReactNode {
  const wording = useWording();
  const { patient, doses } = item;
  const hasLookAlike = useLookAlikes().has(patient.id);
  return (
    <Card flush>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pb-2 pt-3">
        <Text bold color="primary" className="shrink">
          {patient.name}
        </Text>
        <Text size="caption" color="muted">
          {whereabouts(patient, hasLookAlike, wording)}
        </Text>
      </View>
      {doses.map((dose) => (
        <View key={`${dose.order.id}${dose.dueAt}`}>
          <Divider />
          <Row
            title={capitalised(dose.order.name)}
            detail={dose.order.dose}
            trailing={!unknownIds.has(patient.id) && <DoseTag dose={dose} now={now} />}
            onPress={() => onDose({ medicationId: dose.order.id, dueAt: dose.dueAt })}
          >
            {!dose.mark && openConflicts(dose.order).length > 0 && <AllergyFlag order={dose.order} />}
            {dose.mark && <WaitingMark id={dose.mark.id} />}
          </Row>
        </View>
      ))}
    </Card>
  );
}

export function AgendaRow(row: AgendaRowProps): ReactNode {
  const { t, time, day } = useWording();
  const { item, now, onToggle } = row;
  if (item.kind === 'doses') return <PatientDoses {...row} item={item} />;
  if (item.kind === 'day') return <GroupTitle className="px-1 pt-3">{day(item.date, now)}</GroupTitle>;
  if (item.kind === 'event') {
    return (
      <View className="gap-3">
        <Text size="lead" bold className="px-4 pb-1 pt-2">
          {time(item.at)}
        </Text>
        <Card flush>
          <EventRow occurrence={item.occurrence} />
        </Card>
      </View>
    );
  }

  const { doses: count, marked, missed } = item.tally;
  const fold = { missed, open: item.open, onPress: () => onToggle(item.key) };
  const doses = t('medicines.schedule.doses', { count });
  if (item.kind === 'slot') {
    const detail = marked > 0 ? t('medicines.schedule.marked', { marked, count }) : doses;
    return <Fold {...fold} size="lead" title={time(item.dueAt)} detail={detail} />;
  }
  const parts = [count > 0 && doses, item.events > 0 && t('medicines.schedule.events', { count: item.events })];
  return (
    <Fold {...fold} size="body" title={t('medicines.schedule.earlier')} detail={parts.filter(Boolean).join(' · ')} />
  );
}
