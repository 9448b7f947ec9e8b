import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import { useWording } from '../../lib/wording';
import { Tag } from '../kit';
import { useAllergies } from './useAllergies';

const BRIEF_LENGTH = 28;

interface AllergySummaryProps {
  patient: Patient;
  /** For a header that does not scroll: the gravest allergens that fit, and how many more there are. */
  brief?: boolean;
}

export function AllergySummary({ patient, brief }: AllergySummaryProps): ReactNode {
  const { t } = useWording();
  const { data: allergies, status } = useAllergies(patient.id);
  if (allergies.length > 0) {
    const all = allergies.map(({ allergen }) => allergen);
    const shown = all.filter((_name, at) => !brief || at === 0 || all.slice(0, at + 1).join('').length <= BRIEF_LENGTH);
    const names = shown.join(', ');
    const more = all.length - shown.length;
    return (
      <Tag
        tone="high"
        label={more ? t('allergies.summaryAndMore', { names, more }) : t('allergies.summary', { names })}
      />
    );
  }
  if (status !== 'ready') return <Tag tone="low" label={t('allergies.notLoaded')} />;
  return patient.noKnownAllergies ? (
    <Tag tone="neutral" label={t('allergies.noneKnown')} />
  ) : (
    <Tag tone="low" label={t('allergies.noneRecorded')} />
  );
}
