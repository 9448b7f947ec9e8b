import { useState, type ReactNode } from 'react';
import { SEVERITIES, type Allergy } from '../../core/allergies/schema';
import type { Patient } from '../../core/patients/schema';
import { newId } from '../../lib/api';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Banner, Button, Chips, FormSheet, NoteSheet, showMessage, TextField, useForm } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';
import { AllergenField } from './AllergenField';
import { useAffectedMedicines } from './useAllergies';

interface AllergySheetProps {
  patient: Patient;
  /** Absent for a new one. */
  allergy?: Allergy;
  onClose: () => void;
}

export function AllergySheet({ patient, allergy, onClose }: AllergySheetProps): ReactNode {
  const { t } = useWording();
  const [removing, setRemoving] = useState(false);
  const form = useForm({
    // No severity is chosen for the caretaker: a guessed one would be read as fact.
    initial: {
      allergen: allergy?.allergen ?? '',
      reaction: allergy?.reaction ?? '',
      severity: allergy?.severity ?? '',
    },
    async onSubmit(values, changed) {
      if (allergy) await save('editAllergy', { id: allergy.id, body: changed });
      else await save('addAllergy', { body: { ...values, id: newId(), patientId: patient.id } });
      showMessage(t('allergies.saved'));
      onClose();
    },
  });
  const affected = useAffectedMedicines(patient.id, { allergen: form.values.allergen });
  const subtitle = usePatientLine(patient);

  return (
    <FormSheet
      form={form}
      title={t(allergy ? 'allergies.edit' : 'allergies.add')}
      subtitle={subtitle}
      onClose={onClose}
      startAt={allergy ? undefined : 'allergen'}
    >
      <AllergenField {...form.field('allergen')} />
      {affected.block ? (
        <Banner
          tone="danger"
          title={t('allergies.conflictsWith', { names: affected.block })}
          message={t('allergies.conflictsHelp')}
        />
      ) : null}
      <TextField label={t('allergies.reaction')} hint={t('allergies.reactionHint')} {...form.field('reaction')} />
      <Chips
        label={t('allergies.severityLabel')}
        options={SEVERITIES.map((value) => ({ value, label: t(`allergies.severity.${value}`) }))}
        {...form.field('severity')}
      />
      {allergy && (
        <Button
          compact
          variant="quietDanger"
          icon="trash-outline"
          label={t('allergies.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
      {allergy && removing && (
        <NoteSheet
          title={t('allergies.removeTitle', { allergen: allergy.allergen })}
          subtitle={subtitle}
          message={t('allergies.removeMessage')}
          label={t('common.reason')}
          submitLabel={t('common.delete')}
          submitVariant="danger"
          onClose={() => setRemoving(false)}
          onSubmit={async (reason) => {
            await save('removeAllergy', { id: allergy.id, body: { reason } });
            showMessage(t('allergies.removed'));
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
