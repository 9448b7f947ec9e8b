import type { ReactNode } from 'react';
import { useRecords } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { EmptyState, Loaded, Screen } from '../kit';

/** Stands in for a medicine's screen while its records load, or when they are out of one's scope. */
export function MissingRecord(): ReactNode {
  const { t } = useWording();
  const patients = useRecords('patient');
  const orders = useRecords('medication');
  return (
    <Screen title={t('medicines.title')}>
      <Loaded<unknown> query={patients.status === 'ready' ? orders : patients}>
        {() => <EmptyState icon="help-circle-outline" title={t('errors.not_found')} />}
      </Loaded>
    </Screen>
  );
}
