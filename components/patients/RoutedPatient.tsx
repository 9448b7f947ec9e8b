import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { PatientRow } from '../../core/patients/schema';
import { useRecord, useRecords } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { EmptyState, Loaded, Screen } from '../kit';

/** Finds the patient that the route's `id` names, or says why there is none. */
export function RoutedPatient({ children }: { children: (patient: PatientRow) => ReactNode }): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const patients = useRecords('patient');
  const patient = useRecord('patient', id);
  if (patient && !patient.archived) return children(patient);
  return (
    <Screen title={t('patients.sections.label')}>
      <Loaded query={patients}>
        {() => (
          <EmptyState
            icon="person-outline"
            title={t('patients.missing.title')}
            message={t('patients.missing.message')}
            action={{ label: t('patients.missing.action'), onPress: () => router.dismissTo('/') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
