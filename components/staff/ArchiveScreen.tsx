import { useState, type ReactNode } from 'react';
import { byName, searchPatients } from '../../core/patients/roster';
import type { PatientRow } from '../../core/patients/schema';
import { useServerRead } from '../../lib/api';
import { useRecords } from '../../lib/cache';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { attempt, Button, Card, EmptyState, List, Loaded, Row, Screen, SearchField } from '../kit';
import { whereabouts } from '../patients/usePatientLine';
import { adminOnly } from './AdminOnly';

function ArchivedCard({ patient }: { patient: PatientRow }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { id, name } = patient;
  const restore = (): unknown =>
    attempt(
      () => save('editPatient', { id, current: patient, body: { archived: false } }),
      t('settings.archive.restored', { name }),
    );
  return (
    <Card flush>
      <Row
        title={name}
        detail={whereabouts(patient, true, wording)}
        action={
          <Button
            compact
            variant="soft"
            label={t('settings.archive.restore')}
            spokenLabel={t('settings.archive.restoreThis', { name })}
            onPress={restore}
          />
        }
      />
    </Card>
  );
}

function Archive({ patients }: { patients: PatientRow[] }): ReactNode {
  const { t } = useWording();
  const [search, setSearch] = useState('');
  // One restored a moment ago is among the current patients before the server knows.
  const currentIds = new Set(useRecords('patient').data.map(({ id }) => id));
  const archived = patients.filter(({ id }) => !currentIds.has(id)).sort(byName);
  if (archived.length === 0)
    return (
      <EmptyState
        icon="archive-outline"
        title={t('settings.archive.empty')}
        message={t('settings.archive.emptyMessage')}
      />
    );
  return (
    <List
      data={searchPatients(archived, search)}
      renderItem={({ item }) => <ArchivedCard patient={item} />}
      ListHeaderComponent={<SearchField label={t('patients.search')} value={search} onChange={setSearch} />}
      ListEmptyComponent={<EmptyState icon="search" title={t('patients.noMatch.title')} />}
    />
  );
}

export const ArchiveScreen = adminOnly(function ArchivedPatients() {
  const { t } = useWording();
  const archived = useServerRead('listPatients', { query: { archived: true } });
  return (
    <Screen scroll={false} title={t('settings.archive.title')}>
      <Loaded query={archived}>{({ items }) => <Archive patients={items} />}</Loaded>
    </Screen>
  );
});
