import type { ReactNode } from 'react';
import { byName } from '../../core/patients/roster';
import type { Patient } from '../../core/patients/schema';
import { useServerPages } from '../../lib/api';
import { useRecords } from '../../lib/cache';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { attempt, Button, Card, EmptyState, Loaded, List, Row, Screen } from '../kit';
import { whereabouts } from './usePatientLine';

export function DeletedPatients(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const pages = useServerPages('listPatients', { query: { archived: true } });
  const current = new Set(useRecords('patient').data.map(({ id }) => id));
  const deleted = pages.items.filter(({ id, archived }) => archived && !current.has(id)).sort(byName);
  const restore = (patient: Patient): Promise<boolean> =>
    attempt(
      () => save('editPatient', { id: patient.id, current: patient, body: { archived: false } }),
      t('patients.archive.restored'),
    );

  return (
    <Screen scroll={false} title={t('patients.archive.title')}>
      <List
        data={deleted}
        keyExtractor={({ id }) => id}
        onEndReached={() => pages.hasMore && pages.loadMore()}
        ListEmptyComponent={
          <Loaded query={{ ...pages, data: pages.items }}>
            {() => (
              <EmptyState
                icon="archive-outline"
                title={t('patients.archive.empty')}
                message={t('patients.archive.emptyMessage')}
              />
            )}
          </Loaded>
        }
        renderItem={({ item }) => (
          <Card flush>
            <Row
              title={item.name}
              detail={whereabouts(item, true, wording)}
              action={
                <Button
                  compact
                  variant="soft"
                  label={t('patients.archive.restore')}
                  spokenLabel={t('patients.archive.restoreNamed', { name: item.name })}
                  onPress={() => restore(item)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
