import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import { useWording } from '../../lib/wording';
import { Tag } from '../kit';
import { useAllergies } from './useAllergies';

const BRIEF_LENGTH = 28;

const briefly = (allergens: string[]): string[] =>
  allergens.filter((_name, at) => at === 0 || allergens.slice(0, at + 1).join('').length <= BRIEF_LENGTH);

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
    const shown = brief ? briefly(all) : all;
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

/** The whole list, below a header whose brief one leaves some out. */
export function AllergiesInFull({ patient }: { patient: Patient }): ReactNode {
  const all = useAllergies(patient.id).data.map(({ allergen }) => allergen);
  return briefly(all).length < all.length && <AllergySummary patient={patient} />;
}
