import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord, useRecords, type Row } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { EmptyState, goBack, Loaded, Screen } from '../kit';

const TEXTS = {
  patient: { title: 'patients.sections.label', gone: 'patients.missing' },
  medication: { title: 'medicines.title', gone: 'errors.not_found' },
  dietPlan: { title: 'diet.editPlan', gone: 'diet.planGone' },
  event: { title: 'events.edit', gone: 'events.gone' },
} as const;

type RoutedType = keyof typeof TEXTS;

/** Stands in for a record's screen while it loads, and when it is deleted or out of one's scope. */
export function MissingRecord({ type }: { type: RoutedType }): ReactNode {
  const { t } = useWording();
  const patients = useRecords('patient');
  const records = useRecords(type);
  return (
    <Screen title={t(TEXTS[type].title)}>
      <Loaded<unknown> query={patients.status === 'ready' ? records : patients}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title={t('kit.missing')}
            message={t(TEXTS[type].gone)}
            action={{ label: t('kit.goBack'), onPress: goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

interface RoutedRecordProps<Type extends RoutedType> {
  type: Type;
  children: (record: Row<Type>) => ReactNode;
}

const isDeleted = (record: object): boolean =>
  Boolean(('archived' in record && record.archived) || ('removedAt' in record && record.removedAt));

/** Finds the record that the route's `id` names. */
export function RoutedRecord<Type extends RoutedType>({ type, children }: RoutedRecordProps<Type>): ReactNode {
  const record = useRecord(type, useLocalSearchParams<{ id: string }>().id);
  return record && !isDeleted(record) ? children(record) : <MissingRecord type={type} />;
}
