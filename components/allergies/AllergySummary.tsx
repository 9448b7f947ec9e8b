import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import { useWording } from '../../lib/wording';
import { Tag } from '../kit';
import { useAllergies } from './useAllergies';

/** Never cut short: the allergen that is left off may be the one that matters. */
export function AllergySummary({ patient }: { patient: Patient }): ReactNode {
  const { t } = useWording();
  const { data: allergies, status } = useAllergies(patient.id);
  if (allergies.length > 0) {
    const names = allergies.map(({ allergen }) => allergen).join(', ');
    return <Tag tone="high" label={t('allergies.summary', { names })} />;
  }
  if (status !== 'ready') return <Tag tone="low" label={t('allergies.notLoaded')} />;
  return patient.noKnownAllergies ? (
    <Tag tone="neutral" label={t('allergies.noneKnown')} />
  ) : (
    <Tag tone="low" label={t('allergies.noneRecorded')} />
  );
}
