import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Records } from '../../core/api/records';
import { useRecord, useRecords } from '../../lib/cache';
import { EmptyState, Loaded, Screen } from '../kit';

interface RoutedRecordProps<Type extends 'dietPlan' | 'event'> {
  type: Type;
  title: string;
  goneMessage: string;
  children: (record: Records[Type]) => ReactNode;
}

/** Finds the record that the route's `id` names. */
export function RoutedRecord<Type extends 'dietPlan' | 'event'>(props: RoutedRecordProps<Type>): ReactNode {
  const { type, title, goneMessage, children } = props;
  const list = useRecords(type);
  const record = useRecord(type, useLocalSearchParams<{ id: string }>().id);
  if (record && !record.removedAt) return children(record as Records[Type]);
  return (
    <Screen title={title}>
      <Loaded query={list}>{() => <EmptyState icon="trash-outline" title={goneMessage} />}</Loaded>
    </Screen>
  );
}
