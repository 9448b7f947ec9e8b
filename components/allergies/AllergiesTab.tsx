import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Allergy } from '../../core/allergies/schema';
import type { Patient } from '../../core/patients/schema';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { AddButton, attempt, Button, EmptyState, Loading, ScrollBody } from '../kit';
import { AllergyCard } from './AllergyCard';
import { AllergySheet } from './AllergySheet';
import { useAllergies } from './useAllergies';

/** "None known" is an answer; an empty list only means that nobody has asked. */
function NoAllergies({ patient, onAdd }: { patient: Patient; onAdd: () => void }): ReactNode {
  const { t } = useWording();
  const asked = patient.noKnownAllergies;
  const toggle = (): Promise<boolean> =>
    attempt(() => save('editPatient', { id: patient.id, body: { noKnownAllergies: !asked } }), t('common.saved'));
  return (
    <View>
      <EmptyState
        icon={asked ? 'shield-checkmark-outline' : 'help-circle-outline'}
        title={t(asked ? 'allergies.noneKnown' : 'allergies.noneRecorded')}
        message={t(asked ? 'allergies.noneKnownHelp' : 'allergies.noneRecordedHelp')}
      />
      <View className="-mt-4 gap-3">
        <Button icon="add" label={t('allergies.add')} onPress={onAdd} />
        <Button
          compact={asked}
          variant={asked ? 'quiet' : 'secondary'}
          label={t(asked ? 'allergies.notAsked' : 'allergies.noneKnown')}
          onPress={toggle}
        />
      </View>
    </View>
  );
}

export function AllergiesTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useWording();
  const { data: allergies, status, retry } = useAllergies(patient.id);
  const [sheet, setSheet] = useState<{ allergy?: Allergy } | null>(null);
  const add = (): void => setSheet({});
  const isEmpty = status === 'ready' && allergies.length === 0;
  return (
    <View className="flex-1">
      <ScrollBody>
        {allergies.map((allergy) => (
          <AllergyCard key={allergy.id} allergy={allergy} onPress={() => setSheet({ allergy })} />
        ))}
        {isEmpty && <NoAllergies patient={patient} onAdd={add} />}
        {status === 'loading' && <Loading />}
        {status === 'failed' && (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('allergies.notLoaded')}
            message={t('errors.unreachable')}
            action={{ label: t('common.retry'), variant: 'secondary', onPress: retry }}
          />
        )}
      </ScrollBody>
      {!isEmpty && <AddButton label={t('allergies.add')} onPress={add} />}
      {sheet && <AllergySheet patient={patient} allergy={sheet.allergy} onClose={() => setSheet(null)} />}
    </View>
  );
}
